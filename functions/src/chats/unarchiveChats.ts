import {
  chatPrefSchema,
  collections,
  isChannelMuted,
  type ChatPref,
  type Message,
} from '@clubroom/domain';
import { chunk } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';

const BATCH_SIZE = 100;

function shouldUnarchive(pref: ChatPref | null, messageCreatedAt: number): boolean {
  return (
    pref !== null &&
    (pref.archivedAt ?? 0) < messageCreatedAt &&
    !isChannelMuted(pref.mutedUntil, messageCreatedAt)
  );
}

/** Un-archives the chat for each member who archived it before `message` and has not muted it. */
export function unarchiveChats(firestore: Firestore, message: Message): Promise<void> {
  const archivedQuery = firestore
    .collection(collections.chatPrefs.getPath())
    .where('channelId', '==', message.channelId)
    .where('archived', '==', true);
  return retryOnConflict(async () => {
    const snapshots = (await archivedQuery.get()).docs.filter((snapshot) =>
      shouldUnarchive(parseDocument(snapshot, chatPrefSchema), message.createdAt),
    );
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
