import { getShareUrl, SECOND_MS, type OrganizationEvent } from '@clubroom/domain';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { FunctionsConfig } from '../core/FunctionsContext';

/** Returns `event` as an iCalendar file. Times are in UTC, which needs no time zone definition. */
export function createEventCalendar(config: FunctionsConfig, event: OrganizationEvent): string {
  const calendar = new ICalCalendar({ prodId: { company: 'Clubroom', product: 'Clubroom' } });
  calendar.createEvent({
    id: event.id,
    // A calendar replaces an imported event only with one of a higher sequence.
    sequence: Math.floor(event.updatedAt / SECOND_MS),
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    location: event.location || null,
    description: event.description || null,
    url: getShareUrl(config.linkBaseUrl, 'events', event.id),
    status: event.cancelledAt === null ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
  });
  // RFC 5545 ends every line with CRLF, but ical-generator omits the last one.
  return `${calendar.toString()}\r\n`;
}
