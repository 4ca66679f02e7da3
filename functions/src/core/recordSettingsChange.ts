import { collections, type SettingsChanges } from '@clubroom/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { AtomicWriter } from './documents';

/** Makes every device read the setting that `field` names. Call it in the commit that changes it. */
export function recordSettingsChange(
  firestore: Firestore,
  writer: AtomicWriter,
  field: keyof SettingsChanges,
): void {
  const reference = firestore.doc(collections.settingsChanges.getDocumentPath());
  writer.set(reference, { [field]: FieldValue.serverTimestamp() }, { merge: true });
}
