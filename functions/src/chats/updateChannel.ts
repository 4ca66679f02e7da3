import {
  channelSchema,
  collections,
  getDirectMemberIds,
  messageSchema,
  summarizeMessage,
  type LastMessage,
} from '@clubroom/domain';
import { isEqual, pick } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';
import { applyPreviewCutoff, toLastMessageData } from './previewCutoff';

/** Firestore breaks a `createdAt` tie by id. */
async function readLastMessage(channelReference: DocumentReference): Promise<LastMessage | null> {
  const { docs } = await channelReference
    .collection(collections.messages.id)
    .where('deletedAt', '==', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .get();
  const message = parseDocument(docs[0], messageSchema);
  return (
    message && { ...pick(message, ['id', 'senderId', 'createdAt']), ...summarizeMessage(message) }
  );
}

/**
 * Derives `lastMessage` from the current messages and advances `updatedAt` to `committedAt`, the
 * commit time of a message write. The result is independent of the order and number of calls.
 * A precondition guards the write: a transaction per message aborts under a burst.
 */
export function updateChannel(
  firestore: Firestore,
  channelId: string,
  committedAt: number,
): Promise<void> {
  const reference = firestore.doc(collections.channels.getDocumentPath(channelId));
  const memberIds = getDirectMemberIds(channelId);
  return retryOnConflict(async () => {
    // The channel is read first, so that its precondition also covers the message query.
    const snapshot = await reference.get();
    const channel = parseDocument(snapshot, channelSchema);
    const lastMessage = applyPreviewCutoff(
      await readLastMessage(reference),
      channel?.previewCutoff,
    );
    const updatedAt = Math.max(committedAt, channel?.updatedAt ?? 0);
    if (channel?.updatedAt === updatedAt && isEqual(channel.lastMessage, lastMessage)) return;

    const fields = {
      lastMessage: toLastMessageData(lastMessage),
      updatedAt: toTimestamp(updatedAt),
    };
    if (snapshot.exists) {
      // A later message lists a direct chat again for a member whose account was moved.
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
