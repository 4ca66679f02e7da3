import {
  addMonths,
  eventFieldsSchema,
  getEventPhase,
  getMonthStartMs,
  groupEventsByDate,
  shiftEventEnd,
  toEventFields,
  toEventPeriod,
  type EventFields,
} from '@clubroom/domain';
import { pickBy } from 'es-toolkit';
import moment from 'moment-timezone';
import { formatTimezone, searchTimezones } from '../../../src/utils/events/timezones';
import { buildEvent, buildEventFields } from '../../builders/event';

function buildSchedule(start: string, end: string, timezone = 'Europe/Berlin') {
  const parseLocalDateTime = (text: string) => ({ date: text.slice(0, 10), time: text.slice(11) });
  return buildEventFields({
    start: parseLocalDateTime(start),
    end: parseLocalDateTime(end),
    timezone,
  });
}

const listIssues = (fields: EventFields) =>
  eventFieldsSchema
    .safeParse(fields)
    .error?.issues.map(({ path, message }) => `${String(path[0])}: ${message}`) ?? [];

describe.each(['America/New_York', 'Asia/Kolkata', 'Pacific/Auckland', 'America/Santiago'])(
  'on a device in %s',
  (deviceTimezone) => {
    beforeAll(() => void moment.tz.setDefault(deviceTimezone));
    afterAll(() => void moment.tz.setDefault());

    const toDeviceInstant = (text: string) => moment.tz(text, deviceTimezone).valueOf();

    function listMarkedDates(start: string, end: string, month: string) {
      const event = { startsAt: toDeviceInstant(start), endsAt: toDeviceInstant(end) };
      return Object.keys(pickBy(groupEventsByDate([event], month), (events) => events.length > 0));
    }

    test('2027-03-28 19:00 Europe/Berlin is 17:00Z, also when it is saved again', () => {
      const period = toEventPeriod(buildSchedule('2027-03-28 19:00', '2027-03-28 21:00'));
      expect(period.startsAt).toBe(Date.parse('2027-03-28T17:00Z'));
      expect(toEventPeriod(toEventFields(buildEvent(period)))).toEqual(period);
    });

    test.each([
      ['2027-03-28 02:30', '2027-03-28 05:00', 'Europe/Berlin', ['start: skipped_local_time']],
      ['2027-03-27 22:00', '2027-03-28 02:00', 'Europe/Berlin', ['end: skipped_local_time']],
      [
        '2027-10-03 02:15',
        '2027-10-03 05:00',
        'Australia/Lord_Howe',
        ['start: skipped_local_time'],
      ],
      ['2027-03-28 19:00', '2027-03-28 18:55', 'Europe/Berlin', ['end: end_before_start']],
      // New York skips this time; Berlin does not.
      ['2027-03-14 02:30', '2027-03-14 03:00', 'Europe/Berlin', []],
      ['2027-10-31 02:30', '2027-10-31 02:30', 'Europe/Berlin', []],
    ])('%s to %s in %s has the issues %j', (start, end, timezone, expectedIssues) => {
      expect(listIssues(buildSchedule(start, end, timezone))).toEqual(expectedIssues);
    });

    test('an event marks each of its dates, in every month that it touches', () => {
      const period = ['2027-01-30 23:45', '2027-02-01 00:15'] as const;
      expect(listMarkedDates(...period, '2027-01')).toEqual(['2027-01-30', '2027-01-31']);
      expect(listMarkedDates(...period, '2027-02')).toEqual(['2027-02-01']);
      expect(listMarkedDates('2027-08-01 10:00', '2027-10-31 10:00', '2027-09')).toHaveLength(30);
    });

    test('an event that ends at midnight does not mark the next date', () => {
      expect(listMarkedDates('2027-01-09 20:00', '2027-01-10 00:00', '2027-01')).toEqual([
        '2027-01-09',
      ]);
      expect(listMarkedDates('2027-01-10 00:00', '2027-01-10 00:00', '2027-01')).toEqual([
        '2027-01-10',
      ]);
    });

    test('a month starts at local midnight', () => {
      expect(getMonthStartMs(addMonths('2026-12', 1))).toBe(toDeviceInstant('2027-01-01 00:00'));
    });
  },
);

test.each([
  ['timezone', buildEventFields({ timezone: 'Mars/Olympus' })],
  ['timezone', buildEventFields({ timezone: '__proto__' })],
  ['start', buildSchedule('2027-02-30 10:00', '2027-03-01 10:00')],
  ['start', buildSchedule('0001-01-01 10:00', '2027-03-01 10:00')],
  ['end', buildSchedule('2027-03-01 10:00', '2027-03-01 24:30')],
])('a malformed %s is the only issue', (fieldName, fields) => {
  expect(listIssues(fields)).toEqual([expect.stringMatching(`^${fieldName}: `)]);
});

test('the schedule is validated while the title is still empty', () => {
  const fields = { ...buildSchedule('2027-03-01 10:00', '2027-03-01 09:00'), title: '' };
  expect(listIssues(fields)).toEqual(['title: too_short', 'end: end_before_start']);
});

test('moving the start keeps the duration', () => {
  const fields = buildSchedule('2027-03-01 19:00', '2027-03-01 21:00');
  expect(shiftEventEnd(fields, { date: '2027-03-31', time: '23:30' })).toEqual({
    date: '2027-04-01',
    time: '01:30',
  });
});

test('an event is in progress until its end', () => {
  const event = buildEvent();
  const phases = [event.startsAt - 1, event.startsAt, event.endsAt - 1, event.endsAt].map((nowMs) =>
    getEventPhase(event, nowMs),
  );
  expect(phases).toEqual(['upcoming', 'inProgress', 'inProgress', 'ended']);
  expect(getEventPhase({ ...event, cancelledAt: 1 }, 0)).toBe('cancelled');
});

test('time zones are found by city and show the offset of the event date', () => {
  expect(searchTimezones('new york', 'UTC')).toMatchObject([{ timezone: 'America/New_York' }]);
  expect(searchTimezones('São Paulo', 'UTC')).toMatchObject([{ timezone: 'America/Sao_Paulo' }]);
  expect(searchTimezones('', 'Asia/Tokyo')[0].timezone).toBe('Asia/Tokyo');
  expect(formatTimezone('America/New_York', Date.UTC(2027, 6))).toBe(
    'America/New York (UTC-04:00)',
  );
});

test.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['Pacific/Auckland', '2027-01-30', '2027-02-01', '2027-01-29T11:00Z', '2027-02-01T11:00Z'],
  // Daylight saving skips midnight on 2027-09-05.
  ['America/Santiago', '2027-09-04', '2027-09-04', '2027-09-04T04:00Z', '2027-09-05T04:00Z'],
  ['America/Santiago', '2027-09-05', '2027-09-05', '2027-09-05T04:00Z', '2027-09-06T03:00Z'],
])(
  'an all-day event in %s covers %s to %s, whatever its times',
  (timezone, first, last, ...instants) => {
    const schedule = buildSchedule(`${first} 02:30`, `${last} 00:30`, timezone);
    const fields = eventFieldsSchema.parse({ ...schedule, isAllDay: true });
    const period = toEventPeriod(fields);
    expect([period.startsAt, period.endsAt]).toEqual(instants.map(Date.parse));
    expect(toEventFields(buildEvent({ ...period, timezone, isAllDay: true }))).toEqual(fields);
  },
);

test.each([
  [' ', ''],
  ['meet.example.org/a?pwd=1', 'https://meet.example.org/a?pwd=1'],
  ['javascript:alert(1)', undefined],
  ['https://example.org@example.com', undefined],
  ['ask the chair', undefined],
])('the online link %j parses to %j', (onlineUrl, expectedUrl) => {
  expect(eventFieldsSchema.safeParse(buildEventFields({ onlineUrl })).data?.onlineUrl).toBe(
    expectedUrl,
  );
});
