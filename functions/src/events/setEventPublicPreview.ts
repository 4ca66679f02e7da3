import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { assertCanWrite } from '../moderation/assertCanWrite';
import { readManagedEvent } from './readEvent';

/** Unlike `saveEvent`, it also accepts a cancelled event, whose page would otherwise stay public. */
export async function setEventPublicPreview(
  context: FunctionsContext,
  {
    caller,
    input: { eventId, isPublicPreviewEnabled },
  }: CallableInvocation<'setEventPublicPreview'>,
): Promise<void> {
  const { firestore } = context;
  const { groupId } = await readManagedEvent(firestore, caller, eventId);
  if (isPublicPreviewEnabled && groupId !== null)
    await assertCanWrite(context, caller, groupId, 'post');
  await firestore
    .doc(collections.events.getDocumentPath(eventId))
    .update({ isPublicPreviewEnabled, updatedAt: FieldValue.serverTimestamp() });
}
