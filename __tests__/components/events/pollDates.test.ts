import { eventFieldsSchema } from '@clubroom/domain';
import moment from 'moment-timezone';
import { createPollEventFields } from '../../../src/utils/events/eventFormValues';
import { formatPollOption, getForeignTimezoneCity } from '../../../src/utils/pollDates';
import { buildPoll } from '../../builders/poll';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

afterEach(() => void moment.tz.setDefault());

test.each([
  ['Europe/Berlin', '2021-02-02', 'Tuesday 2 February 2021', null],
  ['Europe/Berlin', '2021-02-02T19:00', 'Tue 2 Feb 2021, 19:00', null],
  ['America/New_York', '2021-03-28T02:30', 'Sun 28 Mar 2021, 02:30', 'New York'],
  ['Unknown/Zone', '2021-02-02T19:00', 'Tue 2 Feb 2021, 19:00', null],
  ['Europe/Berlin', '2021-02-30', '2021-02-30', null],
  [null, '2021-02-02', '2021-02-02', null],
])('in Paris, an option in %s of %s reads %s', (timezone, option, expectedLabel, expectedCity) => {
  moment.tz.setDefault('Europe/Paris');
  const poll = buildPoll({ timezone, options: [option] });
  expect(formatPollOption(poll, option)).toBe(expectedLabel);
  expect(getForeignTimezoneCity(poll)).toBe(expectedCity);
});

test('the winning date fills in a valid event in the zone of its poll', () => {
  const option = { date: '2030-02-02', time: '23:00' };
  const fields = createPollEventFields('Quiz night\nBring a pen.', option, 'Asia/Tokyo');
  expect(eventFieldsSchema.parse(fields)).toMatchObject({
    title: 'Quiz night',
    timezone: 'Asia/Tokyo',
    start: option,
    end: { date: '2030-02-03', time: '01:00' },
  });
});
