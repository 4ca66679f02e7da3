import {
  channelSchema,
  collections,
  getDirectMemberIds,
  MAX_RECENT_MESSAGE_COUNT,
  messageSchema,
  summarizeMessage,
  type Channel,
  type Cursor,
  type Message,
} from '@clubroom/domain';
import { pick } from 'es-toolkit';
import {
  FieldPath,
  FieldValue,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { parseDocument, parseDocuments, toTimestamp } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';
import { applyPreviewCutoff, toPreviewData, type Preview } from './previewCutoff';

/** Returns the newest undeleted messages after `start`, newest first. */
async function readNewestMessages(
  channelReference: DocumentReference,
  start: Cursor | null,
): Promise<Message[]> {
  const query = channelReference
    .collection(collections.messages.id)
    .where('deletedAt', '==', null)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(MAX_RECENT_MESSAGE_COUNT);
  const boundedQuery = start ? query.endBefore(toTimestamp(start.createdAt), start.id) : query;
  return parseDocuments((await boundedQuery.get()).docs, messageSchema);
}

/** `messages` are newest first, and follow those of `preview` without a gap. */
export function extendPreview(
  messages: Message[],
  preview: Preview = { lastMessage: null },
): Preview {
  const [message] = messages;
  const recentMessages = [...messages, ...(preview.recentMessages ?? [])];
  return {
    lastMessage: message
      ? { ...pick(message, ['id', 'senderId', 'createdAt']), ...summarizeMessage(message) }
      : preview.lastMessage,
    recentMessages: recentMessages.slice(0, MAX_RECENT_MESSAGE_COUNT),
  };
}

/** Returns null if `channel` already reflects the message write. */
async function readChanges(
  reference: DocumentReference,
  channel: Channel | null,
  committedAt: number,
  createdId: string | undefined,
): Promise<{ preview: Preview; isRevision: boolean } | null> {
  const isCreated = ({ id }: Cursor): boolean => id === createdId;
  if (committedAt <= (channel?.revisedAt ?? -1) || channel?.recentMessages?.some(isCreated))
    return null;
  if (createdId !== undefined && channel?.recentMessages) {
    const messages = await readNewestMessages(reference, channel.lastMessage);
    if (messages.some(isCreated))
      return { preview: extendPreview(messages, channel), isRevision: false };
  }
  return { preview: extendPreview(await readNewestMessages(reference, null)), isRevision: true };
}

/**
 * Derives the channel from the current messages, after a message write at `committedAt`. For the
 * creation of `createdId` it reads only the new ones. The order and number of calls do not matter.
 * A precondition guards the write: a transaction per message aborts under a burst.
 */
export function updateChannel(
  firestore: Firestore,
  channelId: string,
  committedAt: number,
  createdId?: string,
): Promise<void> {
  const reference = firestore.doc(collections.channels.getDocumentPath(channelId));
  const memberIds = getDirectMemberIds(channelId);
  return retryOnConflict(async () => {
    // The channel is read first, so that its precondition also covers the message query.
    const snapshot = await reference.get();
    const channel = parseDocument(snapshot, channelSchema);
    const changes = await readChanges(reference, channel, committedAt, createdId);
    if (changes === null) return;

    const preview = applyPreviewCutoff(changes.preview, channel?.previewCutoff);
    const fields = {
      ...toPreviewData(preview),
      ...(changes.isRevision && { revisedAt: toTimestamp(committedAt) }),
      updatedAt: FieldValue.serverTimestamp(),
    };
    if (snapshot.exists) {
      // A later message lists a direct chat again for a member whose account was moved.
      const { lastMessage } = preview;
      const isListed = memberIds !== null && lastMessage !== null && !lastMessage.isJoinNotice;
      await reference.update(
        { ...fields, ...(isListed && { memberIds }) },
        { lastUpdateTime: snapshot.updateTime },
      );
    } else if (memberIds !== null) {
      // Direct channels only: a missing group channel was deleted with its group.
      await reference.create({ kind: 'direct', memberIds, groupId: null, ...fields });
    }
  });
}
