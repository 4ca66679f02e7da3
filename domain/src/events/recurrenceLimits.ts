import moment from 'moment';
import { DAY_MS } from '../time';
import { ISO_DATE_FORMAT } from './eventDates';
import { getWallClockDurationMs, MAX_EVENT_DATE, type EventFields } from './eventFields';
import type { RecurrenceFrequency } from './recurrence';

/** At most 105 weekly occurrences, which one transaction writes. */
const MAX_SERIES_MONTHS = 24;
const DEFAULT_SERIES_MONTHS = 6;
const MIN_INTERVAL_DAYS: Record<RecurrenceFrequency, number> = {
  weekly: 7,
  biweekly: 14,
  monthlyByDate: 28,
  monthlyByWeekday: 28,
  monthlyByLastWeekday: 28,
};

export const SERIES_ERROR_CODES = [
  'series_ends_before_start',
  'series_too_long',
  'occurrences_overlap',
  'occurrence_too_many_files',
] as const;

function getDateAfter(startDate: string, monthCount: number): string {
  const date = moment.utc(startDate).add(monthCount, 'months').format(ISO_DATE_FORMAT);
  return date < MAX_EVENT_DATE ? date : MAX_EVENT_DATE;
}

export function getDefaultUntilDate(startDate: string): string {
  return getDateAfter(startDate, DEFAULT_SERIES_MONTHS);
}

export function getMaxUntilDate(startDate: string): string {
  return getDateAfter(startDate, MAX_SERIES_MONTHS);
}

/** Not part of `eventFieldsSchema`, because a single occurrence may move past `untilDate`. */
export function getRecurrenceError({
  start,
  end,
  recurrence,
}: Pick<EventFields, 'start' | 'end' | 'recurrence'>): (typeof SERIES_ERROR_CODES)[number] | null {
  if (recurrence === null) return null;
  if (recurrence.untilDate < start.date) return 'series_ends_before_start';
  if (recurrence.untilDate > getMaxUntilDate(start.date)) return 'series_too_long';
  const durationMs = getWallClockDurationMs(start, end);
  return durationMs > MIN_INTERVAL_DAYS[recurrence.frequency] * DAY_MS
    ? 'occurrences_overlap'
    : null;
}
