import { chatPrefSchema, collections, type Message } from '@clubroom/domain';
import { chunk } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';

const BATCH_SIZE = 100;

/** Un-archives the chat for each member who archived it before `message` and has not muted it. */
export function unarchiveChats(firestore: Firestore, message: Message): Promise<void> {
  const archivedQuery = firestore
    .collection(collections.chatPrefs.getPath())
    .where('channelId', '==', message.channelId)
    .where('archived', '==', true)
    // Null sorts before every timestamp. A cursor includes it, and a `<=` filter would not.
    .orderBy('mutedUntil')
    .endAt(toTimestamp(message.createdAt));
  return retryOnConflict(async () => {
    const snapshots = (await archivedQuery.get()).docs.filter((snapshot) => {
      const pref = parseDocument(snapshot, chatPrefSchema);
      return pref !== null && (pref.archivedAt ?? 0) < message.createdAt;
    });
    for (const batchSnapshots of chunk(snapshots, BATCH_SIZE)) {
      const batch = firestore.batch();
      for (const { ref, updateTime } of batchSnapshots) {
        batch.update(
          ref,
          { archived: false, archivedAt: null, updatedAt: FieldValue.serverTimestamp() },
          { lastUpdateTime: updateTime },
        );
      }
      await batch.commit();
    }
  });
}
