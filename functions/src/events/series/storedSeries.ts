import {
  collections,
  eventSchema,
  type EventSeries,
  type OrganizationEvent,
  type SeriesScope,
} from '@clubroom/domain';
import { difference, partition, sortBy } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { hasDependents } from '../../collections/deleteDocuments';
import { parseDocuments } from '../../core/documents';
import { releaseUploads } from '../../media/pendingUploads';
import { createTombstone } from '../createTombstone';
import { listEventUploadUrls } from '../eventUploads';

export type SeriesEvent = OrganizationEvent & { series: EventSeries };
export type SeriesLink = Pick<SeriesEvent, 'id' | 'series'>;
/** The other occurrences of one event's series, each list by date. */
export type Siblings = Record<'earlier' | 'later', SeriesEvent[]>;

/** Reads nothing unless `scope` reaches beyond `event`. */
export async function readSiblings(
  firestore: Firestore,
  transaction: Transaction,
  event: OrganizationEvent | null,
  scope: SeriesScope,
): Promise<Siblings> {
  if (!event?.series || scope === 'single') return { earlier: [], later: [] };
  const { id, date } = event.series;
  const { docs } = await transaction.get(
    firestore.collection(collections.events.getPath()).where('series.id', '==', id),
  );
  const siblings = parseDocuments(docs, eventSchema).filter(
    (sibling): sibling is SeriesEvent => sibling.series !== null && sibling.id !== event.id,
  );
  const [earlier, later] = partition(
    sortBy(siblings, [({ series }) => series.date]),
    ({ series }) => series.date < date,
  );
  return { earlier, later };
}

/** Returns the links that make the last of `events` the end of their series. */
export function endSeries(events: SeriesEvent[]): SeriesLink[] {
  const untilDate = events.at(-1)?.series.date;
  if (untilDate === undefined) return [];
  return events.map(({ id, series }) => ({
    id,
    series: { ...series, recurrence: { ...series.recurrence, untilDate } },
  }));
}

export function writeSeriesLinks(
  firestore: Firestore,
  transaction: Transaction,
  links: SeriesLink[],
): void {
  for (const { id, series } of links) {
    const reference = firestore.doc(collections.events.getDocumentPath(id));
    transaction.update(reference, { series, updatedAt: FieldValue.serverTimestamp() });
  }
}

/** Returns those of `events` that have no dependent document, such as an RSVP or a comment. */
export async function findUnusedEvents<TEvent extends OrganizationEvent>(
  firestore: Firestore,
  transaction: Transaction,
  events: TEvent[],
): Promise<TEvent[]> {
  const usageFlags = await Promise.all(
    events.map(({ id }) =>
      hasDependents(transaction, firestore.doc(collections.events.getDocumentPath(id))),
    ),
  );
  return events.filter((_event, index) => !usageFlags[index]);
}

/**
 * Takes `events` out of their series, as the last read of `transaction`. One with an RSVP or a
 * comment stays, as cancelled. The others are deleted, so that they do not fill the calendar.
 * Returns those that it cancelled.
 */
export async function removeOccurrences(
  firestore: Firestore,
  transaction: Transaction,
  events: SeriesEvent[],
): Promise<SeriesEvent[]> {
  const getReference = ({ id }: SeriesEvent) =>
    firestore.doc(collections.events.getDocumentPath(id));
  const unused = await findUnusedEvents(firestore, transaction, events);
  const used = difference(events, unused);
  const cancelled = used.filter(({ cancelledAt }) => cancelledAt === null);
  const updatedAt = FieldValue.serverTimestamp();
  for (const event of used) {
    const cancellation = event.cancelledAt === null && {
      cancelledAt: updatedAt,
      revisedAt: updatedAt,
    };
    transaction.update(getReference(event), { series: null, updatedAt, ...cancellation });
  }
  for (const event of unused) transaction.set(getReference(event), createTombstone(event));
  releaseUploads(firestore, transaction, [...new Set(unused.flatMap(listEventUploadUrls))]);
  return cancelled;
}
