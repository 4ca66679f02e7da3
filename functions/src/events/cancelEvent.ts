import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';
import { readManagedEvent } from './readEvent';

/** Idempotent: only the call that cancels the event notifies its attendees. */
export async function cancelEvent(
  context: FunctionsContext,
  { caller, input: { eventId } }: CallableInvocation<'cancelEvent'>,
): Promise<void> {
  const reference = context.firestore.doc(collections.events.getDocumentPath(eventId));
  await context.firestore.runTransaction(async (transaction) => {
    const event = await readManagedEvent(context.firestore, caller, eventId, transaction);
    if (event.cancelledAt !== null) return;
    const cancelledAt = FieldValue.serverTimestamp();
    transaction.update(reference, { cancelledAt, updatedAt: cancelledAt });
    enqueueNotification(context, transaction, {
      type: 'eventCancelled',
      parameters: { eventId },
      audience: { type: 'attendees', eventId },
      actorId: caller.id,
      groupId: event.groupId,
    });
  });
}
