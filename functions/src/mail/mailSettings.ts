import { collections, mailSettingsSchema } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

/** Returns true once an admin has turned notifications by e-mail on. */
export async function isMailEnabled(firestore: Firestore): Promise<boolean> {
  const snapshot = await firestore.doc(collections.mailSettings.getDocumentPath()).get();
  return parseDocument(snapshot, mailSettingsSchema)?.isEnabled ?? false;
}
