import { FieldValue, type DocumentData } from 'firebase-admin/firestore';

/** Returns the update that soft-deletes a post, comment or message. */
export function createRemovalFields(): DocumentData {
  const now = FieldValue.serverTimestamp();
  return { text: '', attachments: [], deletedAt: now, updatedAt: now };
}
