import {
  collections,
  EVERYONE_MENTION_ID,
  getChannelKind,
  listMentionIds,
  revisionSchema,
  timestampSchema,
  type NotificationRequest,
} from '@clubroom/domain';
import { difference, intersection, without } from 'es-toolkit';
import { readContent, type ContentRecord } from '../content/readContent';
import { parseDocuments, type DocumentChange } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createAddressedNotification } from './contentNotifications';
import { sendNotification } from './notificationQueue';

/** Omits whom a revision mentions, so that removing and adding a mention does not repeat its push. */
async function readAddedMentionIds({ before, after }: DocumentChange): Promise<string[]> {
  const addedIds = difference(
    listMentionIds(String(after.get('text'))),
    listMentionIds(String(before.get('text'))),
  );
  if (addedIds.length === 0) return [];
  const { docs } = await after.ref.firestore
    .collection(collections.revisions.getPath())
    .where('documentPath', '==', after.ref.path)
    .get();
  const earlierIds = parseDocuments(docs, revisionSchema)
    .filter(({ replacedAt }) => replacedAt < timestampSchema.parse(after.updateTime))
    .flatMap(({ text }) => listMentionIds(text));
  return difference(addedIds, earlierIds);
}

/** Returns null for a direct chat, which has no mention notification. */
function createMemberMention(
  record: ContentRecord,
  memberIds: string[],
): NotificationRequest | null {
  if (record.kind === 'message' && getChannelKind(record.content.channelId) === 'direct')
    return null;
  return createAddressedNotification('Mention', record, record.authorId, memberIds);
}

/** The rules check the author's role for `mentionIds`, but not for a token in `text`. */
function createEveryoneMention(
  { kind, content: { id, mentionIds }, authorId: actorId, groupId }: ContentRecord,
  excludedMemberIds: string[],
): NotificationRequest | null {
  if (groupId === null || !mentionIds?.includes(EVERYONE_MENTION_ID)) return null;
  const envelope = {
    actorId,
    groupId,
    audience: { type: 'group', groupId },
    excludedMemberIds,
  } as const;
  return kind === 'post'
    ? { ...envelope, type: 'postEveryoneMention', parameters: { postId: id } }
    : { ...envelope, type: 'everyoneMention', parameters: { channelId: groupId, messageId: id } };
}

/** Notifies those whom `change`, the edit of a post, comment or message, mentions for the first time. */
export async function sendAddedMentions(
  context: FunctionsContext,
  change: DocumentChange,
): Promise<void> {
  const addedIds = await readAddedMentionIds(change);
  const record = addedIds.length > 0 && (await readContent(context, change.after.ref.path));
  if (!record) return;
  const mentionIds = intersection(addedIds, listMentionIds(record.content.text));
  const memberIds = without(mentionIds, EVERYONE_MENTION_ID);
  for (const notification of [
    memberIds.length > 0 && createMemberMention(record, memberIds),
    mentionIds.includes(EVERYONE_MENTION_ID) && createEveryoneMention(record, memberIds),
  ]) {
    if (notification) await sendNotification(context, notification);
  }
}
