import { collections, RSVP_STATUSES } from '@clubroom/domain';
import { isEqual, zipObject } from 'es-toolkit';
import type { FunctionsContext } from '../core/FunctionsContext';

/**
 * Sets `rsvpCounts` from the current answers, and repeats until they match, which corrects a count
 * that a concurrent call overwrote. `updatedAt` stays: calendars use it as the event's version.
 */
export async function syncRsvpCounts(context: FunctionsContext, eventId: string): Promise<void> {
  const eventSnapshot = await context.firestore
    .doc(collections.events.getDocumentPath(eventId))
    .get();
  if (!eventSnapshot.exists) return;
  const rsvps = context.firestore
    .collection(collections.rsvps.getPath())
    .where('eventId', '==', eventId);
  const countSnapshots = await Promise.all(
    RSVP_STATUSES.map((status) => rsvps.where('status', '==', status).count().get()),
  );
  const rsvpCounts = zipObject(
    RSVP_STATUSES,
    countSnapshots.map((snapshot) => snapshot.data().count),
  );
  if (isEqual(rsvpCounts, eventSnapshot.get('rsvpCounts'))) return;
  await eventSnapshot.ref.update({ rsvpCounts });
  await syncRsvpCounts(context, eventId);
}
