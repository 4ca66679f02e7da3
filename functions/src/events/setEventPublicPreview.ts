import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readManagedEvent } from './readEvent';

/** Unlike `saveEvent`, it also accepts a cancelled event, whose page would otherwise stay public. */
export async function setEventPublicPreview(
  { firestore }: FunctionsContext,
  {
    caller,
    input: { eventId, isPublicPreviewEnabled },
  }: CallableInvocation<'setEventPublicPreview'>,
): Promise<void> {
  await readManagedEvent(firestore, caller, eventId);
  await firestore
    .doc(collections.events.getDocumentPath(eventId))
    .update({ isPublicPreviewEnabled, updatedAt: FieldValue.serverTimestamp() });
}
