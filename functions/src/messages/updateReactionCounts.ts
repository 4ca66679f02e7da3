import {
  collections,
  createReactionCounts,
  messageSchema,
  REACTION_EMOJIS,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

/**
 * Derives `reactionCounts` of `messageId` from its current reactions, so repeated and reordered
 * events give the same result. One aggregation per emoji keeps the cost flat in a large group.
 */
export async function updateReactionCounts(
  { firestore }: Pick<FunctionsContext, 'firestore'>,
  channelId: string,
  messageId: string,
): Promise<void> {
  const messageRef = firestore.doc(collections.messages.getDocumentPath(channelId, messageId));
  const reactions = firestore
    .collection(collections.reactions.getPath(channelId))
    .where('messageId', '==', messageId);

  await firestore.runTransaction(async (transaction) => {
    const message = parseDocument(await transaction.get(messageRef), messageSchema);
    if (message === null || message.deletedAt !== null) return;
    const snapshots = await Promise.all(
      REACTION_EMOJIS.map((emoji) =>
        transaction.get(reactions.where('emoji', '==', emoji).count()),
      ),
    );
    const reactionCounts = createReactionCounts((_, index) => snapshots[index]?.data().count ?? 0);
    if (isEqual(reactionCounts, message.reactionCounts)) return;
    transaction.update(messageRef, { reactionCounts, updatedAt: FieldValue.serverTimestamp() });
  });
}
