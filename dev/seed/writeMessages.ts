import { collections, listSharedKinds, type Message } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { toTimestamp } from '../../functions/src/core/documents';
import { writeDocuments } from './writeDocuments';

/**
 * Stores `messages` in batches, bypassing the rules. A device that has read their chat receives only
 * those whose `updatedAt` is the present time.
 */
export function writeMessages(messages: readonly Message[], firestore?: Firestore): Promise<void> {
  return writeDocuments(
    messages.map(({ id, createdAt, updatedAt, editedAt, deletedAt, ...fields }) => [
      collections.messages.getDocumentPath(fields.channelId, id),
      {
        ...fields,
        sharedKinds: listSharedKinds(fields),
        createdAt: toTimestamp(createdAt),
        updatedAt: toTimestamp(updatedAt),
        editedAt: editedAt === null ? null : toTimestamp(editedAt),
        deletedAt: deletedAt === null ? null : toTimestamp(deletedAt),
      },
    ]),
    firestore,
  );
}
