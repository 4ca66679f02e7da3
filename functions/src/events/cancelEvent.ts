import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueCancellationNotifications } from './eventNotifications';
import { readManagedEvent } from './readEvent';
import {
  endSeries,
  readSiblings,
  removeOccurrences,
  writeSeriesLinks,
} from './series/storedSeries';

/** Idempotent: only the call that cancels an event notifies its attendees. */
export async function cancelEvent(
  context: FunctionsContext,
  { caller, input: { eventId, scope } }: CallableInvocation<'cancelEvent'>,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const event = await readManagedEvent(firestore, caller, eventId, transaction);
    const isEndingSeries = scope === 'following' && event.series !== null;
    const wasCancelled = event.cancelledAt !== null;
    if (wasCancelled && !isEndingSeries) return;

    const { earlier, later } = await readSiblings(firestore, transaction, event, scope);
    const laterCancelled = await removeOccurrences(firestore, transaction, later);
    writeSeriesLinks(firestore, transaction, endSeries(earlier));
    const updatedAt = FieldValue.serverTimestamp();
    transaction.update(firestore.doc(collections.events.getDocumentPath(eventId)), {
      updatedAt,
      ...(!wasCancelled && { cancelledAt: updatedAt, revisedAt: updatedAt }),
      ...(isEndingSeries && { series: null }),
    });
    await enqueueCancellationNotifications(context, transaction, {
      actorId: caller.id,
      events: wasCancelled ? laterCancelled : [event, ...laterCancelled],
      scope: isEndingSeries ? 'following' : 'single',
    });
  });
}
