import { collections, eventSchema, MINUTE_MS, type OrganizationEvent } from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocuments } from '../core/documents';
import { readEvent } from '../events/readEvent';
import { isMailableEvent } from './mailedContent';

/** A series has up to 105 documents, so the mails of one minute share a read. */
let cachedSeries: { key: string; events: Promise<OrganizationEvent[]> } | undefined;

async function readOccurrences(
  firestore: Firestore,
  event: OrganizationEvent,
): Promise<OrganizationEvent[]> {
  if (event.series === null) return [event];
  const key = [event.series.id, event.updatedAt, Math.floor(Date.now() / MINUTE_MS)].join();
  if (cachedSeries?.key !== key) {
    const query = firestore
      .collection(collections.events.getPath())
      .where('series.id', '==', event.series.id);
    cachedSeries = {
      key,
      events: query.get().then(({ docs }) => parseDocuments(docs, eventSchema)),
    };
  }
  return cachedSeries.events;
}

/** Returns the event `eventId`, or all remaining occurrences of its series, by start. */
export async function readMailableEvents(
  firestore: Firestore,
  eventId: string,
): Promise<OrganizationEvent[]> {
  const event = await readEvent(firestore, eventId);
  const occurrences = event ? await readOccurrences(firestore, event) : [];
  // Mail is forwarded, and reaches people who have no account.
  return sortBy(occurrences.filter(isMailableEvent), ['startsAt']).map((occurrence) => ({
    ...occurrence,
    onlineUrl: '',
  }));
}
