import { collections, mailSettingsSchema } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';

/** Returns true once an admin has turned notifications by e-mail on. */
export async function isMailEnabled(firestore: Firestore): Promise<boolean> {
  const snapshot = await firestore.doc(collections.mailSettings.getDocumentPath()).get();
  return parseDocument(snapshot, mailSettingsSchema)?.isEnabled ?? false;
}

export const setMailEnabled: CallableHandler<'setMailEnabled'> = async (
  context,
  { input, caller },
) => {
  const { firestore } = context;
  const batch = firestore.batch();
  batch.set(firestore.doc(collections.mailSettings.getDocumentPath()), input);
  const action = input.isEnabled ? 'mail_enabled' : 'mail_disabled';
  writeAuditEntry(context, batch, { groupId: null, actorId: caller.id, action, targetId: null });
  await batch.commit();
};
