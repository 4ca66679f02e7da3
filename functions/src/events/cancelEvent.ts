import { collections, DomainError, eventSchema } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';

/** Idempotent: only the call that cancels the event notifies its attendees. */
export async function cancelEvent(
  context: FunctionsContext,
  { caller, input: { eventId } }: CallableInvocation<'cancelEvent'>,
): Promise<void> {
  const reference = context.firestore.doc(collections.events.getDocumentPath(eventId));
  await context.firestore.runTransaction(async (transaction) => {
    const event = parseDocument(await transaction.get(reference), eventSchema);
    if (event === null) throw new DomainError('not_found', `event not found: eventId=${eventId}`);
    if (event.cancelledAt !== null) return;
    const cancelledAt = FieldValue.serverTimestamp();
    transaction.update(reference, { cancelledAt, updatedAt: cancelledAt });
    enqueueNotification(context, transaction, {
      type: 'eventCancelled',
      parameters: { eventId },
      audience: { type: 'attendees', eventId },
      actorId: caller.id,
      groupId: null,
    });
  });
}
