import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { ATTACHMENT_LIMITS, boundedAttachmentSchema } from '../media/attachment';
import { coverSchema } from '../media/cover';
import { rsvpSettingsSchema } from '../rsvps/rsvp';
import { createNameSchema, createTextSchema } from '../text';
import { createWebUrlSchema } from '../webUrl';
import type { OrganizationEvent } from './event';
import { getEventDateRange, ISO_DATE_FORMAT, type EventPeriod } from './eventDates';
import { recurrenceSchema } from './recurrence';
import { createZonedMoment, timezoneDatabase } from './timezoneDatabase';

export const ISO_TIME_FORMAT = 'HH:mm';
export const MIN_EVENT_DATE = '2000-01-01';
export const MAX_EVENT_DATE = '2099-12-31';
/** The times in the fields of an all-day event. The form offers them when `isAllDay` is unset. */
const ALL_DAY_TIMES = { start: '09:00', end: '17:00' };

/** A wall-clock reading. It becomes an instant only with the event's zone, never the device's. */
const localDateTimeSchema = z.object({
  date: z.iso.date().refine((date) => date >= MIN_EVENT_DATE && date <= MAX_EVENT_DATE),
  time: z.iso.time({ precision: z.TimePrecision.Minute }),
});

export type LocalDateTime = z.infer<typeof localDateTimeSchema>;

/** Returns epoch ms. A time that occurs twice, when clocks go back, is its first occurrence. */
export function toInstant({ date, time }: LocalDateTime, timezone: string): number {
  return createZonedMoment(`${date}T${time}`, timezone).valueOf();
}

export function toLocalDateTime(epochMs: number, timezone: string): LocalDateTime {
  const zonedTime = createZonedMoment(epochMs, timezone);
  return { date: zonedTime.format(ISO_DATE_FORMAT), time: zonedTime.format(ISO_TIME_FORMAT) };
}

/** moment moves a time that daylight saving skips, so it does not survive a round trip. */
function isSkippedTime(localDateTime: LocalDateTime, timezone: string): boolean {
  return toLocalDateTime(toInstant(localDateTime, timezone), timezone).time !== localDateTime.time;
}

function createAllDayRange(
  firstDate: string,
  lastDate: string,
): Record<'start' | 'end', LocalDateTime> {
  return {
    start: { date: firstDate, time: ALL_DAY_TIMES.start },
    end: { date: lastDate, time: ALL_DAY_TIMES.end },
  };
}

export const eventFieldsSchema = z
  .object({
    title: createNameSchema(MAX_TITLE_LENGTH),
    start: localDateTimeSchema,
    end: localDateTimeSchema,
    timezone: z.string().refine((name) => timezoneDatabase.names().includes(name)),
    isAllDay: z.boolean(),
    recurrence: recurrenceSchema.nullable(),
    location: createTextSchema(),
    onlineUrl: createWebUrlSchema(MAX_TEXT_LENGTH, { isOptional: true }),
    description: createTextSchema(),
    cover: coverSchema.nullable(),
    attachments: z
      .array(boundedAttachmentSchema.refine(({ kind }): boolean => kind === 'file'))
      .max(ATTACHMENT_LIMITS.event.file),
    isPublicPreviewEnabled: z.boolean(),
    rsvpSettings: rsvpSettingsSchema,
  })
  .overwrite((fields) =>
    fields.isAllDay
      ? { ...fields, ...createAllDayRange(fields.start.date, fields.end.date) }
      : fields,
  )
  .superRefine(({ start, end, timezone }, context) => {
    const addIssue = (fieldName: 'start' | 'end', message: string): void =>
      context.addIssue({ code: 'custom', path: [fieldName], message });
    const isScheduleMalformed = context.issues.some(({ path }) =>
      ['start', 'end', 'timezone'].includes(String(path?.[0])),
    );
    if (isScheduleMalformed) return;
    if (isSkippedTime(start, timezone)) addIssue('start', 'skipped_local_time');
    else if (isSkippedTime(end, timezone)) addIssue('end', 'skipped_local_time');
    else if (toInstant(end, timezone) < toInstant(start, timezone))
      addIssue('end', 'end_before_start');
  });

export type EventFields = z.infer<typeof eventFieldsSchema>;

export function toEventFields(event: OrganizationEvent): EventFields {
  const { firstDate, lastDate } = getEventDateRange(event);
  return {
    ...pick(event, [
      'title',
      'timezone',
      'isAllDay',
      'location',
      'onlineUrl',
      'description',
      'cover',
      'attachments',
      'isPublicPreviewEnabled',
      'rsvpSettings',
    ]),
    recurrence: event.series?.recurrence ?? null,
    start: toLocalDateTime(event.startsAt, event.timezone),
    end: toLocalDateTime(event.endsAt, event.timezone),
    ...(event.isAllDay && createAllDayRange(firstDate, lastDate)),
  };
}

export function toEventPeriod({ start, end, timezone, isAllDay }: EventFields): EventPeriod {
  const [startsAt, endsAt] = [toInstant(start, timezone), toInstant(end, timezone)];
  if (!isAllDay) return { startsAt, endsAt };
  return {
    startsAt: createZonedMoment(startsAt, timezone).startOf('day').valueOf(),
    endsAt: createZonedMoment(endsAt, timezone).add(1, 'day').startOf('day').valueOf(),
  };
}

export function getWallClockDurationMs(start: LocalDateTime, end: LocalDateTime): number {
  return toInstant(end, 'UTC') - toInstant(start, 'UTC');
}

/** Returns the end that keeps the wall-clock duration when the start moves to `nextStart`. */
export function shiftEventEnd(
  { start, end }: Pick<EventFields, 'start' | 'end'>,
  nextStart: LocalDateTime,
): LocalDateTime {
  const durationMs = getWallClockDurationMs(start, end);
  return durationMs < 0 ? end : toLocalDateTime(toInstant(nextStart, 'UTC') + durationMs, 'UTC');
}
