import {
  DAY_MS,
  eventFieldsSchema,
  listFrequencies,
  MINUTE_MS,
  type EventFields,
  type OrganizationEvent,
  type RecurrenceFrequency,
} from '@clubroom/domain';
import { memoize } from 'es-toolkit';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { createEventCalendar } from '../../../functions/src/sharing/createEventCalendar';
import { buildEvent, buildEventFields } from '../../builders/event';
import { buildSeries, editSeries } from '../../builders/series';

// The oracle shares no code with the server: ical.js expands the rule, and Intl resolves the zones.
// A wall-clock time is held as the epoch ms of the same reading in UTC.

/** Includes changes at midnight, of 30 minutes, and in the southern hemisphere. */
const TIMEZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
];
/** In the past, where the zone data of Node and of the app agree. */
const FIRST_DAY_MS = Date.parse('2020-01-01');
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

function splitWallTime(wallMs: number) {
  const text = new Date(wallMs).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

function toWallTime(epochMs: number, timezone: string) {
  return Date.parse(`${getFormatter(timezone).format(epochMs).replace(' ', 'T')}Z`);
}

/** RFC 5545, 3.3.5: a repeated or skipped time has the offset from before the change. */
function resolveWallTime(wallMs: number, timezone: string) {
  const candidates = [wallMs - DAY_MS, wallMs + DAY_MS].map(
    (epochMs) => wallMs - (toWallTime(epochMs, timezone) - epochMs),
  );
  return candidates.find((epochMs) => toWallTime(epochMs, timezone) === wallMs) ?? candidates[0]!;
}

function listExpectedDates(firstDate: string, frequency: RecurrenceFrequency, untilDate: string) {
  const firstDay = ICAL.Time.fromDateString(firstDate);
  const weekday = WEEKDAYS[new Date(firstDate).getUTCDay()];
  const rule = {
    weekly: 'FREQ=DAILY;INTERVAL=7',
    biweekly: 'FREQ=DAILY;INTERVAL=14',
    monthlyByDate: `FREQ=MONTHLY;BYMONTHDAY=${firstDay.day}`,
    monthlyByWeekday: `FREQ=MONTHLY;BYDAY=${Math.floor((firstDay.day + 6) / 7)}${weekday}`,
    monthlyByLastWeekday: `FREQ=MONTHLY;BYDAY=-1${weekday}`,
  }[frequency];
  const iterator = ICAL.Recur.fromString(rule).iterator(firstDay);
  const dates: string[] = [];
  for (let date = String(iterator.next()); date <= untilDate; date = String(iterator.next()))
    dates.push(date);
  return dates;
}

function getExpectedPeriod({ start, end, timezone, isAllDay }: EventFields, date: string) {
  if (isAllDay) {
    const lastDayMs = Date.parse(date) + Date.parse(end.date) - Date.parse(start.date);
    return [date, splitWallTime(lastDayMs + DAY_MS).date];
  }
  const durationMs =
    Date.parse(`${end.date}T${end.time}Z`) - Date.parse(`${start.date}T${start.time}Z`);
  const startsAt = resolveWallTime(Date.parse(`${date}T${start.time}Z`), timezone);
  const endsAt = resolveWallTime(toWallTime(startsAt, timezone) + durationMs, timezone);
  return [startsAt, endsAt].map((epochMs) => new Date(epochMs).toISOString().replace('.000', ''));
}

function parseCalendar(events: OrganizationEvent[]) {
  const text = createEventCalendar({ linkBaseUrl: 'https://example.org' }, events, {
    name: 'Club',
  });
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function parsePeriods(events: OrganizationEvent[]) {
  return parseCalendar(events).map(({ startDate, endDate }) => [
    String(startDate),
    String(endDate),
  ]);
}

/** Prefers the hours in which clocks change. */
const timingArbitrary = fc.record({
  timezone: fc.constantFrom(...TIMEZONES),
  startQuarter: fc.oneof(fc.nat(13), fc.nat(95)),
  durationQuarters: fc.oneof(fc.nat(12), fc.nat(300)),
  isAllDay: fc.nat(4).map((value) => value === 4),
});

function createSchedule(
  date: string,
  timing: typeof timingArbitrary extends fc.Arbitrary<infer T> ? T : never,
) {
  const { startQuarter, durationQuarters, ...options } = timing;
  const getTime = (quarter: number) => splitWallTime(Date.parse(date) + quarter * 15 * MINUTE_MS);
  return {
    ...options,
    start: getTime(startQuarter),
    end: getTime(startQuarter + durationQuarters),
  };
}

/** A year of Sundays whose start is skipped or repeated on one of them, which few random runs hit. */
const TRANSITION_EXAMPLES = Object.entries({
  'Europe/Berlin': 10,
  'America/New_York': 6,
  'America/Santiago': 0,
  'Australia/Lord_Howe': 9,
}).map(([timezone, startQuarter]) => {
  const timing = { timezone, startQuarter, durationQuarters: 4, isAllDay: false };
  const editedTiming = { ...timing, isAllDay: true };
  return { dayIndex: 4, dayCount: 365, frequencyIndex: 0, editIndex: 1, timing, editedTiming };
});

test('the subscription holds the dates of a series, before and after an edit of the following', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.record({
        // Clocks change on Sundays.
        dayIndex: fc.oneof(
          fc.nat(1000),
          fc.nat(140).map((weekIndex) => 4 + 7 * weekIndex),
        ),
        dayCount: fc.integer({ min: 0, max: 730 }),
        frequencyIndex: fc.nat(),
        editIndex: fc.nat(),
        timing: timingArbitrary,
        editedTiming: timingArbitrary,
      }),
      async ({ dayIndex, dayCount, frequencyIndex, editIndex, timing, editedTiming }) => {
        const getDate = (index: number) => splitWallTime(FIRST_DAY_MS + index * DAY_MS).date;
        const [firstDate, untilDate] = [getDate(dayIndex), getDate(dayIndex + dayCount)];
        const frequencies = listFrequencies(firstDate);
        const frequency = frequencies[frequencyIndex % frequencies.length]!;
        const dates = listExpectedDates(firstDate, frequency, untilDate);
        const splitIndex = editIndex % dates.length;
        const [fields, editedFields] = [
          createSchedule(firstDate, timing),
          createSchedule(dates[splitIndex]!, editedTiming),
        ].map(
          (schedule) =>
            eventFieldsSchema.safeParse(
              buildEventFields({ ...schedule, recurrence: { frequency, untilDate } }),
            ).data,
        );
        fc.pre(fields !== undefined && editedFields !== undefined);

        const events = await buildSeries(fields);
        const expectedPeriods = dates.map((date) => getExpectedPeriod(fields, date));
        expect(parsePeriods(events)).toEqual(expectedPeriods);

        const editedPeriods = dates
          .slice(splitIndex)
          .map((date) => getExpectedPeriod(editedFields, date));
        fc.pre(String(editedPeriods[0]) !== String(expectedPeriods[splitIndex]));
        const editedEvents = await editSeries(events, splitIndex, editedFields);
        expect(parsePeriods(editedEvents)).toEqual([
          ...expectedPeriods.slice(0, splitIndex),
          ...editedPeriods,
        ]);
        expect(editedEvents.map(({ id }) => id)).toEqual(
          parseCalendar(events).map(({ uid }) => uid),
        );
      },
    ),
    {
      numRuns: 60,
      seed: 22,
      examples: TRANSITION_EXAMPLES.map((example): [typeof example] => [example]),
    },
  );
});

test('a start that daylight saving skips moves with the clocks', async () => {
  const events = await buildSeries({
    start: { date: '2027-03-21', time: '02:30' },
    end: { date: '2027-03-21', time: '03:00' },
    recurrence: { frequency: 'weekly', untilDate: '2027-04-04' },
  });
  expect(parsePeriods(events)).toEqual([
    ['2027-03-21T01:30:00Z', '2027-03-21T02:00:00Z'],
    ['2027-03-28T01:30:00Z', '2027-03-28T02:00:00Z'],
    ['2027-04-04T00:30:00Z', '2027-04-04T01:00:00Z'],
  ]);
});

test('text cannot add a property or an event, and loses its control characters', () => {
  const description = 'a;b,c\\d\r\nEND:VEVENT\rBEGIN:VEVENT\u0000\u000b😀';
  expect(parseCalendar([buildEvent({ description })]).map((event) => event.description)).toEqual([
    'a;b,c\\d\nEND:VEVENT\nBEGIN:VEVENT😀',
  ]);
});
