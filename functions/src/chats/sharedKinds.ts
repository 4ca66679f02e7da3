import { listSharedKinds, messageSchema } from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseDocument } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';

const indexedMessageSchema = messageSchema.extend({ sharedKinds: z.array(z.string()).default([]) });

function listMissingKinds(snapshot: DocumentSnapshot): string[] {
  const message = parseDocument(snapshot, indexedMessageSchema);
  return message ? difference(listSharedKinds(message), message.sharedKinds) : [];
}

/**
 * Adds the update to `batch` that lists the message `snapshot` in Chat info, or returns false if it
 * needs none. A kind is never removed: a list learns of an edit or deletion only while it matches.
 */
export function addSharedKindsUpdate(snapshot: DocumentSnapshot, batch: WriteBatch): boolean {
  const kinds = listMissingKinds(snapshot);
  if (kinds.length > 0)
    batch.update(snapshot.ref, { sharedKinds: FieldValue.arrayUnion(...kinds) });
  return kinds.length > 0;
}

export async function updateSharedKinds(eventSnapshot: DocumentSnapshot): Promise<void> {
  if (listMissingKinds(eventSnapshot).length === 0) return;
  const { ref } = eventSnapshot;
  await retryOnConflict(async () => {
    const batch = ref.firestore.batch();
    if (addSharedKindsUpdate(await ref.get(), batch)) await batch.commit();
  });
}
