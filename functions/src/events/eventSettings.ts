import { collections, eventSettingsSchema } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { saveSettings } from '../admin/saveSettings';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';

export async function areGroupEventsEnabled(firestore: Firestore): Promise<boolean> {
  const snapshot = await firestore.doc(collections.eventSettings.getDocumentPath()).get();
  return parseDocument(snapshot, eventSettingsSchema)?.areGroupEventsEnabled ?? true;
}

export const setGroupEventsEnabled: CallableHandler<'setGroupEventsEnabled'> = async (
  context,
  { input, caller },
) => {
  const path = collections.eventSettings.getDocumentPath();
  const action = input.areGroupEventsEnabled ? 'group_events_enabled' : 'group_events_disabled';
  await saveSettings(context, path, input, { actorId: caller.id, action });
};
