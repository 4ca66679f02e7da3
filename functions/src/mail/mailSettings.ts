import { collections, mailSettingsSchema } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { saveSettings } from '../admin/saveSettings';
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
  const path = collections.mailSettings.getDocumentPath();
  const action = input.isEnabled ? 'mail_enabled' : 'mail_disabled';
  await saveSettings(context, path, input, { actorId: caller.id, action });
};
