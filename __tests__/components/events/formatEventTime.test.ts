import moment from 'moment-timezone';
import { formatEventPeriod, formatEventStart } from '../../../src/utils/events/formatEventTime';
import { buildEvent } from '../../builders/event';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

const event = buildEvent({ startsAt: Date.parse('2027-03-28T17:00Z'), timezone: 'Europe/Berlin' });
const BERLIN_TIMES = 'Sun 28 Mar, 7:00 PM – 9:00 PM in Berlin';

afterEach(() => void moment.tz.setDefault());

test.each([
  ['Europe/Paris', 'Sunday 28 March 2027', '7:00 PM – 9:00 PM', null, '7:00 PM'],
  ['America/New_York', 'Sunday 28 March 2027', '1:00 PM – 3:00 PM', BERLIN_TIMES, '1:00 PM'],
  ['Pacific/Auckland', 'Monday 29 March 2027', '6:00 AM – 8:00 AM', BERLIN_TIMES, '6:00 AM'],
  [
    'Asia/Kolkata',
    '28 – 29 March 2027',
    'Sun 10:30 PM – Mon 12:30 AM',
    BERLIN_TIMES,
    '10:30 PM until 29 Mar',
  ],
])('a 12-hour device in %s shows %s, %s', (timezone, dates, times, zonedTimes, startText) => {
  moment.tz.setDefault(timezone);
  expect(formatEventPeriod(event)).toEqual({ dates, times, zonedTimes });
  expect(formatEventStart(event)).toBe(startText);
});

test.each([
  ['2027-03-28T17:00Z', 'Sunday 28 March 2027', '7:00 PM'],
  ['2027-04-04T17:00Z', '28 March – 4 April 2027', 'Sun 7:00 PM – Sun 7:00 PM'],
  ['2028-01-01T17:00Z', '28 March 2027 – 1 January 2028', 'Sun 7:00 PM – Sat 6:00 PM'],
])('an event that ends at %s shows %s, %s', (endTime, dates, times) => {
  moment.tz.setDefault(event.timezone);
  const endsAt = Date.parse(endTime);
  expect(formatEventPeriod({ ...event, endsAt })).toEqual({ dates, times, zonedTimes: null });
});

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'an all-day event keeps its date in %s',
  (timezone) => {
    moment.tz.setDefault(timezone);
    const [startsAt, endsAt] = ['2027-03-28T00:00+01:00', '2027-03-29T00:00+02:00'].map(Date.parse);
    const allDayEvent = { ...event, isAllDay: true, startsAt, endsAt };
    expect(formatEventPeriod(allDayEvent)).toEqual({
      dates: 'Sunday 28 March 2027',
      times: 'All day',
      zonedTimes: null,
    });
    expect(formatEventStart(allDayEvent)).toBe('All day');
  },
);
