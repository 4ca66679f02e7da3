import { collections, eventSettingsSchema } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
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
  const { firestore } = context;
  const batch = firestore.batch();
  batch.set(firestore.doc(collections.eventSettings.getDocumentPath()), input);
  const action = input.areGroupEventsEnabled ? 'group_events_enabled' : 'group_events_disabled';
  writeAuditEntry(context, batch, { groupId: null, actorId: caller.id, action, targetId: null });
  await batch.commit();
};
