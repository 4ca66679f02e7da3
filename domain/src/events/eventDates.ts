import { range } from 'es-toolkit/math/range';
import moment from 'moment';
import type { OrganizationEvent } from './event';
import { createZonedMoment } from './timezoneDatabase';

// Dates (`YYYY-MM-DD`) and months (`YYYY-MM`) are in the device's time zone.
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const ISO_MONTH_FORMAT = 'YYYY-MM';

export type EventPeriod = Pick<OrganizationEvent, 'startsAt' | 'endsAt'>;
export type EventSchedule = EventPeriod & Pick<OrganizationEvent, 'timezone' | 'isAllDay'>;
export type EventPhase = 'upcoming' | 'inProgress' | 'ended' | 'cancelled';

export function toIsoDate(epochMs: number): string {
  return moment(epochMs).format(ISO_DATE_FORMAT);
}

export function toIsoMonth(date: string): string {
  return date.slice(0, ISO_MONTH_FORMAT.length);
}

export function addMonths(month: string, monthCount: number): string {
  return moment(month).add(monthCount, 'months').format(ISO_MONTH_FORMAT);
}

export function getMonthStartMs(month: string): number {
  return moment(month).valueOf();
}

export function getEventPhase(
  event: EventPeriod & Pick<OrganizationEvent, 'cancelledAt'>,
  nowMs: number,
): EventPhase {
  if (event.cancelledAt !== null) return 'cancelled';
  if (event.endsAt <= nowMs) return 'ended';
  return event.startsAt <= nowMs ? 'inProgress' : 'upcoming';
}

/** Returns true while members can RSVP to an event and add it to their calendar. */
export function isEventOpen(phase: EventPhase): boolean {
  return phase === 'upcoming' || phase === 'inProgress';
}

/**
 * The end is exclusive: an event that ends at midnight does not reach the next date. An all-day
 * event has the same dates in every zone.
 */
export function getEventDateRange({ startsAt, endsAt, timezone, isAllDay }: EventSchedule): {
  firstDate: string;
  lastDate: string;
} {
  const toDate = (epochMs: number): string =>
    isAllDay ? createZonedMoment(epochMs, timezone).format(ISO_DATE_FORMAT) : toIsoDate(epochMs);
  return { firstDate: toDate(startsAt), lastDate: toDate(Math.max(startsAt, endsAt - 1)) };
}

/** Returns, for every date of `month`, the `events` that take place on it. */
export function groupEventsByDate<TEvent extends EventSchedule>(
  events: TEvent[],
  month: string,
): Record<string, TEvent[]> {
  const dateRanges = events.map((event) => ({ event, ...getEventDateRange(event) }));
  return Object.fromEntries(
    range(moment(month).daysInMonth()).map((dayIndex) => {
      const date = moment(month).add(dayIndex, 'days').format(ISO_DATE_FORMAT);
      const matches = dateRanges.filter(
        ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
      );
      return [date, matches.map(({ event }) => event)];
    }),
  );
}
