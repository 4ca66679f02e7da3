import { DAY_MS, DomainError, getEventDateRange } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { maxBy } from 'es-toolkit/array/maxBy';
import { pick } from 'es-toolkit/object/pick';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { CalendarEntry, CalendarService } from '../CalendarService';

/** The codes of iOS and Android. */
const notFoundErrorSchema = z.object({
  code: z.enum(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND']),
});

function toSchedule(entry: CalendarEntry): Partial<Calendar.Event> {
  const { startsAt, endsAt, timezone, isAllDay } = entry;
  if (!isAllDay)
    return { startDate: new Date(startsAt), endDate: new Date(endsAt), timeZone: timezone };
  const { firstDate, lastDate } = getEventDateRange(entry);
  // iOS takes local times on the first and last day. Android takes UTC midnights, the end exclusive.
  return Platform.OS === 'ios'
    ? { startDate: new Date(`${firstDate}T00:00:00`), endDate: new Date(`${lastDate}T23:59:59`) }
    : {
        startDate: new Date(firstDate),
        endDate: new Date(Date.parse(lastDate) + DAY_MS),
        timeZone: 'UTC',
      };
}

function toEventDetails(entry: CalendarEntry): Partial<Calendar.Event> {
  const schedule = toSchedule(entry);
  return {
    ...schedule,
    title: entry.title,
    allDay: entry.isAllDay,
    location: entry.location,
    notes: compact([entry.description, entry.url]).join('\n\n'),
    ...(Platform.OS === 'ios' ? { url: entry.url } : { endTimeZone: schedule.timeZone }),
  };
}

async function listWritableCalendars(): Promise<Calendar.Calendar[]> {
  // Without the entity type, iOS also requires the reminders permission.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications);
}

async function getTargetCalendarId(): Promise<string> {
  // Android has no default calendar. A hidden one would make the entry seem lost.
  const preferredCalendar = maxBy(
    await listWritableCalendars(),
    ({ isVisible, isPrimary }) => (isVisible ? 2 : 0) + (isPrimary ? 1 : 0),
  );
  if (!preferredCalendar) throw new DomainError('no_calendar');
  return (Platform.OS === 'ios' ? await Calendar.getDefaultCalendarAsync() : preferredCalendar).id;
}

async function readEvent(entryId: string): Promise<Calendar.Event | null> {
  try {
    return await Calendar.getEventAsync(entryId);
  } catch (error) {
    if (notFoundErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

export function createCalendarService(): CalendarService {
  return {
    findEntryId: async ({ startsAt, endsAt, url }) => {
      const calendarIds = (await listWritableCalendars()).map(({ id }) => id);
      if (calendarIds.length === 0) return null;
      const events = await Calendar.getEventsAsync(
        calendarIds,
        new Date(startsAt - DAY_MS),
        new Date(endsAt + DAY_MS),
      );
      // `notes` is null for an event without notes, despite its declared type.
      return events.find(({ notes }: { notes: string | null }) => notes?.includes(url))?.id ?? null;
    },

    createEntry: async (entry) =>
      Calendar.createEventAsync(await getTargetCalendarId(), toEventDetails(entry)),

    updateEntry: async (entryId, entry) => {
      const event = await readEvent(entryId);
      if (event === null) return false;
      // iOS resets these fields when an update omits them.
      const memberFields = Platform.OS === 'ios' ? pick(event, ['alarms', 'availability']) : {};
      const details = { ...memberFields, ...toEventDetails(entry) };
      await Calendar.updateEventAsync(entryId, details);
      // The iOS module assigns `allDay` last, so the times above went to an all-day event.
      if (Platform.OS === 'ios' && event.allDay && !entry.isAllDay)
        await Calendar.updateEventAsync(entryId, details);
      return true;
    },

    removeEntry: async (entryId) => {
      if (await readEvent(entryId)) await Calendar.deleteEventAsync(entryId);
    },
  };
}
