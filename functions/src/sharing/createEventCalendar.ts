import {
  DAY_MS,
  getEventDateRange,
  getRevisionTime,
  getShareUrl,
  SECOND_MS,
  type OrganizationEvent,
} from '@clubroom/domain';
import {
  ICalCalendar,
  ICalEventStatus,
  type ICalCalendarData,
  type ICalEventData,
} from 'ical-generator';
import type { FunctionsConfig } from '../core/FunctionsContext';

/** RFC 5545 allows no control character in a text, and a strict parser rejects the whole file. */
function toCalendarText(text: string): string {
  return text.replace(/[^\P{Cc}\r\n\t]/gu, '');
}

function toCalendarPeriod(
  event: OrganizationEvent,
): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  if (!event.isAllDay) return { start: new Date(event.startsAt), end: new Date(event.endsAt) };
  const { firstDate, lastDate } = getEventDateRange(event);
  return { allDay: true, start: new Date(firstDate), end: new Date(Date.parse(lastDate) + DAY_MS) };
}

/** Returns `events` as an iCalendar file. Times are in UTC, which needs no time zone definition. */
export function createEventCalendar(
  { linkBaseUrl }: Pick<FunctionsConfig, 'linkBaseUrl'>,
  events: OrganizationEvent[],
  options: Pick<ICalCalendarData, 'name' | 'ttl'> = {},
): string {
  const calendar = new ICalCalendar({
    ...options,
    prodId: { company: 'Clubroom', product: 'Clubroom' },
    events: events.map((event) => ({
      id: event.id,
      // A calendar replaces an imported event only with one of a higher sequence.
      sequence: Math.floor(getRevisionTime(event) / SECOND_MS),
      stamp: new Date(getRevisionTime(event)),
      ...toCalendarPeriod(event),
      summary: toCalendarText(event.title),
      location: toCalendarText(event.location) || null,
      description: toCalendarText(event.description) || null,
      url: getShareUrl(linkBaseUrl, 'events', event.id),
      status: event.cancelledAt === null ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    })),
  });
  // RFC 5545 ends every line with CRLF, but ical-generator omits the last one.
  return `${calendar.toString()}\r\n`;
}
