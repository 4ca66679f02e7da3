import moment from 'moment';
import { z } from 'zod';

const DAYS_PER_WEEK = 7;
/** Most months lack a fifth of any weekday, so a fifth repeats only as the last. */
const MAX_WEEKDAY_ORDINAL = 4;

/** The weekday and the day of the month are those of the date from which it repeats. */
const frequencySchema = z.enum([
  'weekly',
  'biweekly',
  'monthlyByDate',
  'monthlyByWeekday',
  'monthlyByLastWeekday',
]);

/** `untilDate` is inclusive, in the event's time zone. */
export const recurrenceSchema = z.object({ frequency: frequencySchema, untilDate: z.iso.date() });

/** Stored in each occurrence, which is an event document of its own. */
export const eventSeriesSchema = z.object({
  id: z.string(),
  recurrence: recurrenceSchema,
  /** The date that `recurrence` gives this occurrence. Moving only this occurrence keeps it. */
  date: z.iso.date(),
});

/** `following` also applies a change to the later occurrences of the event's series. */
export const seriesScopeSchema = z.enum(['single', 'following']);

type WeekdayOrdinal = 1 | 2 | 3 | 4 | 5;
export type RecurrenceFrequency = z.infer<typeof frequencySchema>;
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type EventSeries = z.infer<typeof eventSeriesSchema>;
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

/** Returns 2 if `date` is the second Tuesday of its month. */
export function getWeekdayOrdinal(date: string): WeekdayOrdinal {
  return Math.ceil(moment.utc(date).date() / DAYS_PER_WEEK) as WeekdayOrdinal;
}

/** Lists the frequencies whose pattern `date` fits. */
export function listFrequencies(date: string): RecurrenceFrequency[] {
  const day = moment.utc(date);
  return frequencySchema.options.filter((frequency) =>
    frequency === 'monthlyByLastWeekday'
      ? day.date() + DAYS_PER_WEEK > day.daysInMonth()
      : frequency !== 'monthlyByWeekday' || getWeekdayOrdinal(date) <= MAX_WEEKDAY_ORDINAL,
  );
}

/** Returns `frequency`, or the other weekday pattern if `date` fits only that one. */
export function resolveFrequency(
  frequency: RecurrenceFrequency,
  date: string,
): RecurrenceFrequency {
  if (listFrequencies(date).includes(frequency)) return frequency;
  return frequency === 'monthlyByWeekday' ? 'monthlyByLastWeekday' : 'monthlyByWeekday';
}
