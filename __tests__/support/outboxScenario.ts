import { HOUR_MS, type ContentDestination } from '@clubroom/domain';
import type { SimpleFaker } from '@faker-js/faker';
import { invariant, range } from 'es-toolkit';
import {
  getOperationContent,
  getOperationPath,
  type Operation,
  type OperationPayloads,
  type OperationType,
} from '../../src/api/operations/operations';
import { connectivityChanged, selectIsOnline } from '../../src/reducers/connectivity.reducer';
import { draftChanged } from '../../src/reducers/drafts.reducer';
import type { OutboxEntry } from '../../src/reducers/outbox.reducer';
import { sendDraft, sendEditDraft } from '../../src/store/outbox/contentDrafts';
import { enqueueOperation } from '../../src/store/outbox/outboxActions';
import type { AppDispatch } from '../../src/store/storeTypes';
import { buildLocalAttachment, VOICE_FIELDS } from '../builders/attachment';
import { buildMessage } from '../builders/message';
import { buildPoll } from '../builders/poll';

/** One action of a member, which queues one operation. */
export interface ScenarioStep {
  runStep: (dispatch: AppDispatch, earlierEntries: OutboxEntry[]) => Promise<void>;
  /** What the operation writes, or null if it deletes its document. */
  expectedFields: object | null;
}

type ScenarioIds = Record<
  'channelId' | 'multiChannelId' | 'groupId' | 'postId' | 'eventId' | 'otherMemberId',
  string
>;

function findContentPath(entries: OutboxEntry[], text: string) {
  const entry = entries.find(({ operation }) => getOperationContent(operation).text === text);
  invariant(entry, `no entry has text=${text}`);
  return getOperationPath(entry.operation, entry.memberId);
}

function createStep<TType extends OperationType>(
  type: TType,
  getPayload: (earlierEntries: OutboxEntry[]) => OperationPayloads[TType],
  expectedFields: object | null,
): ScenarioStep {
  return {
    expectedFields,
    runStep: (dispatch, entries) =>
      dispatch(enqueueOperation({ type, payload: getPayload(entries) } as Operation)),
  };
}

function listContentSteps(destination: ContentDestination, round: number): ScenarioStep[] {
  const { kind } = destination;
  const [firstText, secondText] = [`<${kind} ${round}a>`, `<${kind} ${round}b>`];
  const creations = [firstText, secondText].map((text): ScenarioStep => ({
    expectedFields: { text },
    runStep: (dispatch) => {
      dispatch(draftChanged({ key: kind, changes: { text } }));
      return dispatch(sendDraft(kind, () => destination));
    },
  }));
  const edits = [`<${kind} ${round}c>`, `<${kind} ${round}d>`].map((text): ScenarioStep => ({
    expectedFields: { text },
    runStep: (dispatch, entries) => {
      const key = `edit/${kind}`;
      dispatch(draftChanged({ key, changes: { text, editedFields: ['text'] } }));
      return dispatch(sendEditDraft(key, buildMessage(), findContentPath(entries, firstText)));
    },
  }));
  const linkChanges = (kind === 'post' ? [true, false] : []).map((isPublicPreviewEnabled) =>
    createStep(
      'editContent',
      (entries) => ({ documentPath: findContentPath(entries, firstText), isPublicPreviewEnabled }),
      { isPublicPreviewEnabled },
    ),
  );
  const reactions = (kind === 'message' ? (['👍', null, '🙏'] as const) : []).map((emoji) =>
    createStep(
      'setReaction',
      (entries) => ({
        documentPath: findContentPath(entries, firstText),
        emoji,
        previousEmoji: null,
        contentUpdatedAt: 0,
      }),
      emoji && { emoji },
    ),
  );
  const deletion = createStep(
    'deleteContent',
    (entries) => ({ documentPath: findContentPath(entries, secondText) }),
    { text: '' },
  );
  return [...creations, ...edits, ...linkChanges, ...reactions, deletion];
}

/** Messages that are written offline, so that the outbox uploads their attachments. */
function listAttachmentSteps(channelId: string, round: number): ScenarioStep[] {
  const file = buildLocalAttachment({ kind: 'file', mime: 'text/plain', fileName: 'minutes.txt' });
  const attachmentLists = [
    [buildLocalAttachment(), file],
    [buildLocalAttachment(VOICE_FIELDS)],
    [],
  ];
  return attachmentLists.map((attachments, index) => {
    const text = `<attachments ${round}.${index}>`;
    const url = expect.stringMatching(/^fake:/);
    return {
      expectedFields: { text, attachments: attachments.map(({ id, kind }) => ({ id, kind, url })) },
      runStep: (dispatch) => {
        const wasOnline = dispatch((_dispatch, getState) => selectIsOnline(getState()));
        dispatch(connectivityChanged(false));
        dispatch(draftChanged({ key: channelId, changes: { text, attachments } }));
        const submission = dispatch(
          sendDraft(channelId, () => ({ kind: 'message', channelId, replyToId: null })),
        );
        dispatch(connectivityChanged(wasOnline));
        return submission;
      },
    };
  });
}

function listPollSteps(channelId: string, round: number): ScenarioStep[] {
  const content = { text: `<poll ${round}>`, poll: buildPoll() };
  const creation: ScenarioStep = {
    expectedFields: content,
    runStep: (dispatch) => {
      dispatch(draftChanged({ key: 'poll', changes: content }));
      return dispatch(sendDraft('poll', () => ({ kind: 'message', channelId, replyToId: null })));
    },
  };
  const votes = [[0], [1]].map((optionIndexes) =>
    createStep(
      'setVote',
      (entries) => ({
        documentPath: findContentPath(entries, content.text),
        optionIndexes,
        previousIndexes: [],
        contentUpdatedAt: 0,
      }),
      { optionIndexes },
    ),
  );
  return [creation, ...votes];
}

/** Each step of a sequence contradicts the one before it, so a late repeat changes the result. */
export function listSequences(ids: ScenarioIds, round: number): ScenarioStep[][] {
  const { channelId, groupId, postId, eventId, otherMemberId: blockedMemberId } = ids;
  return [
    listContentSteps({ kind: 'message', channelId, replyToId: null }, round),
    listAttachmentSteps(ids.multiChannelId, round),
    listPollSteps(ids.multiChannelId, round),
    [createStep('confirmNotice', () => ({ postId }), { postId })],
    listContentSteps({ kind: 'post', groupId, isPublicPreviewEnabled: false }, round),
    listContentSteps({ kind: 'comment', postId }, round),
    [true, false].map((isFollowing) =>
      createStep('setThreadFollowed', () => ({ kind: 'post', id: postId, isFollowing }), {
        isFollowing,
      }),
    ),
    (['going', 'no'] as const).map((status) =>
      createStep('setRsvp', () => ({ eventId, status, guestCount: 0 }), { status }),
    ),
    [true, false].map((isBlocked) =>
      createStep(
        'setMemberBlocked',
        () => ({ blockedMemberId, isBlocked }),
        isBlocked ? { blockedMemberId } : null,
      ),
    ),
    [
      ...[true, false].map((archived) =>
        createStep('setChatArchived', () => ({ channelId, archived }), { archived }),
      ),
      createStep('setChatPinned', () => ({ channelId, isPinned: true }), { isPinned: true }),
      createStep('setChatMarkedUnread', () => ({ channelId, isMarkedUnread: true }), {
        isMarkedUnread: true,
      }),
      createStep('setChatMuted', () => ({ channelId, mutedUntil: 0, durationMs: HOUR_MS }), {
        mutedUntil: expect.anything(),
      }),
      createStep('setChatMuted', () => ({ channelId, mutedUntil: null }), { mutedUntil: null }),
    ],
    [true, false].map((isReadReceiptEnabled) =>
      createStep('updateMemberSettings', () => ({ isReadReceiptEnabled }), {
        isReadReceiptEnabled,
      }),
    ),
  ];
}

/** Returns steps that cover every operation in each round, interleaved as `faker` decides. */
export function createOutboxScenario(faker: SimpleFaker, ids: ScenarioIds, roundCount = 1) {
  return range(roundCount).flatMap((round) =>
    faker.helpers
      .shuffle(listSequences(ids, round).flatMap((sequence) => sequence.map(() => sequence)))
      .flatMap((sequence) => sequence.splice(0, 1)),
  );
}
