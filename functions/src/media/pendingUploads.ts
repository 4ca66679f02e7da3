import { timestampSchema } from '@clubroom/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

/** A signed upload that `sweepUploads` has not yet found in a document. */
export const pendingUploadSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  url: z.string(),
  createdAt: timestampSchema,
});

export function getPendingUploadCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('pendingUploads');
}
