import { contentSchema, listSharedKinds } from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseDocument } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';

const indexedContentSchema = contentSchema
  .pick({ text: true, attachments: true })
  .extend({ sharedKinds: z.array(z.string()).default([]) });

function listMissingKinds(snapshot: DocumentSnapshot): string[] {
  const content = parseDocument(snapshot, indexedContentSchema);
  return content ? difference(listSharedKinds(content), content.sharedKinds) : [];
}

/**
 * Adds the update to `batch` that lists a message in Chat info, or a post in Files and the search.
 * Returns false if `snapshot` needs none. A kind is never removed, since a device derives the kinds
 * from the content. `updatedAt` delivers it to a device whose query preceded this write.
 */
export function addSharedKindsUpdate(snapshot: DocumentSnapshot, batch: WriteBatch): boolean {
  const kinds = listMissingKinds(snapshot);
  if (kinds.length > 0)
    batch.update(snapshot.ref, {
      sharedKinds: FieldValue.arrayUnion(...kinds),
      updatedAt: FieldValue.serverTimestamp(),
    });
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
