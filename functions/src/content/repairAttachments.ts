import { attachmentListSchema } from '@clubroom/domain';
import { isEqual } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { retryOnConflict } from '../core/retryOnConflict';

/**
 * Adds the update to `batch` that reduces the `attachments` of `snapshot` to what their schema
 * accepts. Returns false if they need none.
 */
export function addAttachmentRepair(snapshot: DocumentSnapshot, batch: WriteBatch): boolean {
  const storedAttachments: unknown = snapshot.get('attachments') ?? [];
  const attachments = attachmentListSchema.parse(storedAttachments);
  if (isEqual(attachments, storedAttachments)) return false;
  batch.update(
    snapshot.ref,
    { attachments, updatedAt: FieldValue.serverTimestamp() },
    { lastUpdateTime: snapshot.updateTime },
  );
  return true;
}

/** Removes malformed and oversized attachments, which the rules cannot check: they have no loops. */
export async function repairAttachments(eventSnapshot: DocumentSnapshot): Promise<void> {
  const { ref } = eventSnapshot;
  let attemptCount = 0;
  await retryOnConflict(async () => {
    const snapshot = attemptCount++ === 0 ? eventSnapshot : await ref.get();
    const batch = ref.firestore.batch();
    if (addAttachmentRepair(snapshot, batch)) await batch.commit();
  });
}
