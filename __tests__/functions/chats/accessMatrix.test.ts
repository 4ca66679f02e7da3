import { randomUUID } from 'node:crypto';
import { collections, DomainError, getMultiChannelId } from '@clubroom/domain';
import { mapValues } from 'es-toolkit';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import { buildMessageData, DELETION } from '../../rules/messages/createRulesChat';
import { adminFirestore, createTestMember } from '../../support/admin';
import { createTestChat, storeCurrentMessage } from '../../support/chats';
import { createTestClient } from '../../support/client';
import { callAs, createMembers, setAccountStatus } from '../groups/groupHelpers';

const WHOLE_HISTORY_ROLES = ['creator', 'participant'] as const;
const PARTICIPANT_ROLES = [
  ...WHOLE_HISTORY_ROLES,
  'lateParticipant',
  'readdedParticipant',
] as const;
const ROLES = [
  ...PARTICIPANT_ROLES,
  'departedParticipant',
  'removedParticipant',
  'nonParticipant',
  'organizationAdmin',
  'suspendedCreator',
  'signedOut',
] as const;
const REPORT_DETAILS = randomUUID();

type Role = (typeof ROLES)[number];
type Fixture = Awaited<ReturnType<typeof createFixture>>;
type Operation = [allowedRoles: readonly Role[], run: (fixture: Fixture) => Promise<unknown>];

/** The chat has one message from before the subject's join or departure, and one from after. */
async function createFixture(role: Role) {
  const [sender, other, third, invitee] = await createMembers(4);
  const subject = await createTestMember({ isOrganizationAdmin: role === 'organizationAdmin' });
  const others = [sender, other, third];
  const isFirstParticipant = !['lateParticipant', 'nonParticipant', 'organizationAdmin'].includes(
    role,
  );
  const channelId = await createTestChat(
    role === 'creator' || role === 'suspendedCreator'
      ? [subject, ...others]
      : [...others, ...(isFirstParticipant ? [subject] : [])],
  );
  const sendPhoto = () =>
    storeCurrentMessage({
      channelId,
      senderId: sender.id,
      attachments: [buildAttachment({ url: buildMediaUrl(sender.id) })],
    });

  const earlier = await sendPhoto();
  if (role === 'departedParticipant' || role === 'readdedParticipant')
    await callAs(subject, 'leaveChat', { channelId });
  if (role === 'removedParticipant')
    await callAs(sender, 'removeChatParticipant', { channelId, memberId: subject.id });
  if (role === 'lateParticipant' || role === 'readdedParticipant')
    await callAs(sender, 'addChatParticipants', { channelId, memberIds: [subject.id] });
  if (PARTICIPANT_ROLES.some((name) => name === role))
    await callAs(subject, 'renameChat', { channelId, name: 'First name' });
  await callAs(sender, 'renameChat', { channelId, name: 'Second name' });
  if (role === 'suspendedCreator') await setAccountStatus(subject, 'suspended');
  const later = await sendPhoto();

  const account = await adminFirestore.doc(`accounts/${subject.id}`).get();
  const { seconds, nanoseconds } =
    account.get(`chatHistoryStarts.${channelId}`) ?? (await later.get()).get('createdAt');
  const ownNotices = await later.parent
    .where('senderId', '==', subject.id)
    .orderBy('createdAt', 'desc')
    .get();
  const caller = role === 'signedOut' ? null : subject;
  const { firestore } = await createTestClient(caller ?? undefined);
  return {
    firestore,
    subject,
    caller,
    channelId,
    other,
    invitee,
    historyStart: new Timestamp(seconds, nanoseconds),
    messageIds: {
      earlier: earlier.id,
      later: later.id,
      ownNotice: ownNotices.docs[0]?.id ?? randomUUID(),
    },
  };
}

function createMessageOperations(age: 'earlier' | 'later'): Record<string, Operation> {
  const roles = age === 'earlier' ? WHOLE_HISTORY_ROLES : PARTICIPANT_ROLES;
  const getPath = ({ channelId, messageIds }: Fixture) =>
    collections.messages.getDocumentPath(channelId, messageIds[age]);
  return {
    [`read the ${age} message`]: [
      roles,
      (fixture) => getDocFromServer(doc(fixture.firestore, getPath(fixture))),
    ],
    [`react to the ${age} message`]: [
      roles,
      ({ firestore, channelId, messageIds, subject }) =>
        setDoc(
          doc(
            firestore,
            collections.reactions.getDocumentPath(channelId, messageIds[age], subject.id),
          ),
          { messageId: messageIds[age], memberId: subject.id, emoji: '👍' },
        ),
    ],
    [`createDownloadUrls for the ${age} message`]: [
      roles,
      async (fixture) => {
        const result = await callAs(fixture.caller, 'createDownloadUrls', {
          documentPaths: [getPath(fixture)],
          urls: [],
        });
        if (Object.keys(result.downloadUrls).length === 0) throw new DomainError('not_found');
      },
    ],
    [`reportContent for the ${age} message`]: [
      roles,
      (fixture) => reportDocument(fixture, getPath(fixture)),
    ],
  };
}

function reportDocument({ caller }: Fixture, documentPath: string) {
  return callAs(caller, 'reportContent', { documentPath, reason: 'spam', details: REPORT_DETAILS });
}

const OPERATIONS: Record<string, Operation> = {
  'read the channel': [
    PARTICIPANT_ROLES,
    ({ firestore, channelId }) => getDocFromServer(doc(firestore, 'channels', channelId)),
  ],
  'list messages from the history start': [
    PARTICIPANT_ROLES,
    ({ firestore, channelId, historyStart }) =>
      getDocsFromServer(
        query(
          collection(firestore, collections.messages.getPath(channelId)),
          where('createdAt', '>=', historyStart),
        ),
      ),
  ],
  'list photos without a history start': [
    [],
    ({ firestore, channelId }) =>
      getDocsFromServer(
        query(
          collection(firestore, collections.messages.getPath(channelId)),
          where('sharedKinds', 'array-contains', 'media'),
        ),
      ),
  ],
  ...createMessageOperations('earlier'),
  ...createMessageOperations('later'),
  'send a message': [PARTICIPANT_ROLES, (fixture) => sendMessage(fixture)],
  'forge a notice': [
    [],
    (fixture) => sendMessage(fixture, { notice: { type: 'left', memberIds: [] } }),
  ],
  'forge sharedKinds': [[], (fixture) => sendMessage(fixture, { sharedKinds: ['media'] })],
  'delete an own notice': [
    [],
    ({ firestore, channelId, messageIds }) =>
      updateDoc(
        doc(firestore, collections.messages.getDocumentPath(channelId, messageIds.ownNotice)),
        DELETION,
      ),
  ],
  'mute the chat': [
    PARTICIPANT_ROLES,
    ({ firestore, channelId, subject }) =>
      setDoc(doc(firestore, collections.chatPrefs.getDocumentPath(subject.id, channelId)), {
        memberId: subject.id,
        channelId,
        mutedUntil: new Date(),
        muteChangedAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      }),
  ],
  'write the channel': [
    [],
    ({ firestore, channelId, subject }) =>
      updateDoc(doc(firestore, 'channels', channelId), { memberIds: [subject.id] }),
  ],
  'write a history start': [
    [],
    ({ firestore, channelId, subject }) =>
      updateDoc(doc(firestore, 'accounts', subject.id), {
        chatHistoryStarts: { [channelId]: new Date(0) },
      }),
  ],
  'reportContent for the name': [
    PARTICIPANT_ROLES,
    (fixture) => reportDocument(fixture, `channels/${fixture.channelId}`),
  ],
  repairChannel: [
    PARTICIPANT_ROLES,
    ({ caller, channelId }) => callAs(caller, 'repairChannel', { channelId }),
  ],
  renameChat: [
    PARTICIPANT_ROLES,
    ({ caller, channelId }) => callAs(caller, 'renameChat', { channelId, name: 'Third name' }),
  ],
  addChatParticipants: [
    PARTICIPANT_ROLES,
    ({ caller, channelId, invitee }) =>
      callAs(caller, 'addChatParticipants', { channelId, memberIds: [invitee.id] }),
  ],
  removeChatParticipant: [
    ['creator'],
    ({ caller, channelId, other }) =>
      callAs(caller, 'removeChatParticipant', { channelId, memberId: other.id }),
  ],
};

function sendMessage({ firestore, channelId, subject }: Fixture, overrides = {}) {
  const path = collections.messages.getDocumentPath(channelId, randomUUID());
  return setDoc(doc(firestore, path), buildMessageData(channelId, subject.id, overrides));
}

/** Returns `allowed` or the error code of each operation. */
async function runOperations(fixture: Fixture) {
  const results: Record<string, string> = {};
  for (const [name, [, run]] of Object.entries(OPERATIONS)) {
    results[name] = await run(fixture).then(
      () => 'allowed',
      (error) => error.details?.code ?? error.code,
    );
  }
  return results;
}

afterAll(async () => {
  const { docs } = await adminFirestore
    .collection('reports')
    .where('details', '==', REPORT_DETAILS)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
});

it.each(ROLES)('a multi-person chat grants the role %s exactly its operations', async (role) => {
  expect(await runOperations(await createFixture(role))).toEqual(
    mapValues(OPERATIONS, ([allowedRoles]) =>
      allowedRoles.includes(role)
        ? 'allowed'
        : expect.stringMatching(/^(permission.denied|not_found|unauthenticated)$/),
    ),
  );
});

it('returns the same results to a non-participant for an existing and a missing chat', async () => {
  const fixture = await createFixture('nonParticipant');
  expect(await runOperations({ ...fixture, channelId: getMultiChannelId(randomUUID()) })).toEqual(
    await runOperations(fixture),
  );
});
