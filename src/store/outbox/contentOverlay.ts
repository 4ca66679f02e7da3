import {
  applyReactionChange,
  applyVoteChange,
  commentSchema,
  getCreationFields,
  messageSchema,
  postSchema,
  toDisplayAttachments,
  type Content,
} from '@clubroom/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import type { z } from 'zod';
import { isVisibleEdit, type ContentCreation } from '../../api/operations/contentOperations';
import type { OperationPayloads } from '../../api/operations/operations';
import type { OutboxEntry } from '../../reducers/outbox.reducer';

const SCHEMAS_BY_KIND = { post: postSchema, comment: commentSchema, message: messageSchema };

export type ContentByKind = {
  [TKind in keyof typeof SCHEMAS_BY_KIND]: z.infer<(typeof SCHEMAS_BY_KIND)[TKind]>;
};

/** Content as its author sees it. */
export type LocalContent<TContent extends Content> = TContent & {
  /** The creation or the latest edit, while the outbox holds it. */
  outboxEntry?: OutboxEntry;
};

type AnyContent = LocalContent<Content>;

/** Returns false while the creation of `content` is pending or has failed. */
export function isPublished({ outboxEntry }: LocalContent<Content>): boolean {
  return outboxEntry?.operation.type !== 'createContent' || outboxEntry.status === 'sent';
}

function applyEdit(content: AnyContent, edit: OperationPayloads['editContent']): AnyContent {
  const attachments = edit.attachments
    ? toDisplayAttachments(edit.attachments)
    : content.attachments;
  return { ...content, ...omit(edit, ['documentPath']), attachments };
}

function applyVote(
  content: AnyContent,
  { previousIndexes, optionIndexes, contentUpdatedAt }: OperationPayloads['setVote'],
  status: OutboxEntry['status'],
): AnyContent {
  const { poll, pollTally, updatedAt } = content;
  const isCounted = status === 'sent' && updatedAt !== contentUpdatedAt;
  if (!poll || poll.isAnonymous || isCounted) return content;
  return {
    ...content,
    pollTally: applyVoteChange({ poll, pollTally }, previousIndexes, optionIndexes),
  };
}

// Both are memoized, because lists compare their rows by identity.
const buildContent = weakMapMemoize(
  (
    entry: OutboxEntry,
    { id, destination, text, attachments, poll }: ContentCreation,
  ): AnyContent => {
    const content = SCHEMAS_BY_KIND[destination.kind].parse({
      ...getCreationFields(destination, entry.memberId, entry.queuedAt),
      id,
      text,
      attachments: [],
      ...(poll && { poll }),
    });
    return { ...content, attachments: toDisplayAttachments(attachments), outboxEntry: entry };
  },
);

const applyEntry = weakMapMemoize((content: AnyContent, entry: OutboxEntry): AnyContent => {
  const { operation, status, queuedAt } = entry;
  if (content.deletedAt !== null) return content;
  if (operation.type === 'editContent' && isVisibleEdit(operation.payload))
    return { ...applyEdit(content, operation.payload), editedAt: queuedAt, outboxEntry: entry };
  if (status === 'failed') return content;
  if (operation.type === 'setVote') return applyVote(content, operation.payload, status);
  if (operation.type === 'editContent')
    return { ...applyEdit(content, operation.payload), outboxEntry: entry };
  if (operation.type !== 'setReaction')
    return { ...content, text: '', attachments: [], deletedAt: queuedAt, outboxEntry: undefined };
  const { previousEmoji, emoji, contentUpdatedAt } = operation.payload;
  // A trigger counts the acknowledged reaction in the content's next version.
  if (status === 'sent' && content.updatedAt !== contentUpdatedAt) return content;
  const reactionCounts = applyReactionChange(content.reactionCounts ?? {}, previousEmoji, emoji);
  return { ...content, reactionCounts };
});

function isChangeOf({ operation }: OutboxEntry, contentId: string): boolean {
  return 'documentPath' in operation.payload && operation.payload.documentPath.endsWith(contentId);
}

/** Returns `content` after the edits, deletions and reactions among `entries`. */
export function applyQueuedChanges<TContent extends Content>(
  content: TContent,
  entries: readonly OutboxEntry[],
): LocalContent<TContent> {
  return entries
    .filter((entry) => isChangeOf(entry, content.id))
    .reduce((current, entry) => applyEntry(current, entry) as TContent, content);
}

/** Returns the content of `kind` that `entries` create, in their order. */
export function listQueuedContent<TKind extends keyof ContentByKind>(
  kind: TKind,
  entries: readonly OutboxEntry[],
): LocalContent<ContentByKind[TKind]>[] {
  const changes = entries.filter(({ operation }) => operation.type !== 'createContent');
  return entries.flatMap((entry) => {
    const { type, payload } = entry.operation;
    if (type !== 'createContent' || payload.destination.kind !== kind) return [];
    return [applyQueuedChanges(buildContent(entry, payload) as ContentByKind[TKind], changes)];
  });
}
