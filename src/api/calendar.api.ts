import {
  collections,
  DAY_MS,
  eventSchema,
  getRevisionTime,
  getShareUrl,
  type OrganizationEvent,
} from '@clubroom/domain';
import { pick } from 'es-toolkit/object/pick';
import { doc } from 'firebase/firestore';
import { z } from 'zod';
import type { CalendarEntry } from '../services/CalendarService';
import { createSerialQueue } from '../services/createSerialQueue';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { readDocument } from './core/documents';
import { toAppError } from './core/toAppError';
import type { MemberArgument, StoreServices } from './StoreServices';

/** Event id → the calendar entry that this device wrote for it. */
const COLLECTION = 'calendarEntries';
/** An event that was postponed at short notice may get its new date after the old one. */
const TRACKING_PERIOD_AFTER_END_MS = 30 * DAY_MS;

type EventArgument = MemberArgument & { event: OrganizationEvent };

const recordSchema = z.object({
  entryId: z.string(),
  /** The revision time of the event as it was written. */
  eventUpdatedAt: z.number(),
  /** Absent in an earlier release's record, until its next synchronization. */
  endsAt: z.number().optional(),
});
/** Without it, two overlapping calls would both find no entry and create one each. */
const runExclusively = createSerialQueue();

function readRecords({ durableStorage }: StoreServices, memberId: string) {
  return durableStorage.readAll(memberId, COLLECTION, recordSchema);
}

function writeRecord(
  { durableStorage }: StoreServices,
  memberId: string,
  event: OrganizationEvent,
  entryId: string,
): Promise<void> {
  return durableStorage.write(memberId, COLLECTION, event.id, {
    entryId,
    eventUpdatedAt: getRevisionTime(event),
    endsAt: event.endsAt,
  });
}

function toCalendarEntry({ config }: StoreServices, event: OrganizationEvent): CalendarEntry {
  return {
    ...pick(event, [
      'title',
      'startsAt',
      'endsAt',
      'timezone',
      'isAllDay',
      'location',
      'description',
    ]),
    url: getShareUrl(config.linkBaseUrl, 'events', event.id),
  };
}

async function addEvent(
  services: StoreServices,
  memberId: string,
  event: OrganizationEvent,
): Promise<void> {
  const { calendar } = services;
  const entry = toCalendarEntry(services, event);
  const records = await readRecords(services, memberId);
  const entryId = records[event.id]?.entryId ?? (await calendar.findEntryId(entry));
  const isUpdated = entryId !== null && (await calendar.updateEntry(entryId, entry));
  await writeRecord(
    services,
    memberId,
    event,
    isUpdated ? entryId : await calendar.createEntry(entry),
  );
}

/** Never re-creates an entry that the member deleted in their calendar. */
async function syncEntry(
  services: StoreServices,
  memberId: string,
  eventId: string,
  event: OrganizationEvent | null,
): Promise<void> {
  const { calendar, durableStorage } = services;
  const record = (await readRecords(services, memberId))[eventId];
  if (record === undefined) return;
  const { entryId, eventUpdatedAt } = record;
  const removeRecord = () => durableStorage.remove(memberId, COLLECTION, eventId);
  if (event === null || event.cancelledAt !== null) {
    await calendar.removeEntry(entryId);
    await removeRecord();
  } else if (getRevisionTime(event) > eventUpdatedAt) {
    const isUpdated = await calendar.updateEntry(entryId, toCalendarEntry(services, event));
    await (isUpdated ? writeRecord(services, memberId, event, entryId) : removeRecord());
  } else if (Date.now() > event.endsAt + TRACKING_PERIOD_AFTER_END_MS) {
    await removeRecord();
  } else if (record.endsAt !== event.endsAt) {
    await writeRecord(services, memberId, event, entryId);
  }
}

/** Returns null for a deleted event, and for one whose group the member has lost. */
async function readTrackedEvent(
  { firebase: { firestore } }: StoreServices,
  eventId: string,
): Promise<OrganizationEvent | null> {
  try {
    return await readDocument(
      doc(firestore, collections.events.getDocumentPath(eventId)),
      eventSchema,
    );
  } catch (error) {
    if (toAppError(error).code !== 'permission_denied') throw error;
    // Every active member can read this. It throws for a revoked session, which keeps its entries.
    await readDocument(doc(firestore, collections.eventSettings.getDocumentPath()), z.unknown());
    return null;
  }
}

/** `events` must be current. A tracked event that is not among them is read from the server. */
async function syncEntries(
  services: StoreServices,
  { memberId, events }: MemberArgument & { events: OrganizationEvent[] },
): Promise<void> {
  if ((await services.permissions.getStatus('calendar')) !== 'granted') return;
  const syncEvent = async (eventId: string): Promise<void> => {
    const event =
      events.find(({ id }) => id === eventId) ?? (await readTrackedEvent(services, eventId));
    await runExclusively(() => syncEntry(services, memberId, eventId, event));
  };
  await Promise.all(Object.keys(await readRecords(services, memberId)).map(syncEvent));
}

export const calendarApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['CalendarEntries'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getCalendarRecords: build.query({
        ...createRequest((services, { memberId }: MemberArgument) =>
          readRecords(services, memberId),
        ),
        providesTags: ['CalendarEntries'],
      }),

      addToCalendar: build.mutation({
        ...createRequest((services, { memberId, event }: EventArgument) =>
          runExclusively(() => addEvent(services, memberId, event)),
        ),
        invalidatesTags: ['CalendarEntries'],
      }),

      syncCalendar: build.mutation({
        ...createRequest(syncEntries),
        invalidatesTags: ['CalendarEntries'],
      }),
    }),
  });
