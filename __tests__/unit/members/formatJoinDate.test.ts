import moment from 'moment-timezone';
import { formatJoinDate, formatJoinPeriod } from '../../../src/utils/members/formatJoinDate';

describe.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'join dates in %s',
  (timeZone) => {
    const toEpochMs = (localTime) => moment.tz(localTime, timeZone).valueOf();
    const nowMs = toEpochMs('2027-01-07T00:30');
    beforeAll(() => moment.tz.setDefault(timeZone));
    afterAll(() => moment.tz.setDefault());

    it.each([
      [Date.UTC(2028, 2, 1), 'Joins 1 March 2028', 'Joining soon'],
      [Date.UTC(2027, 0, 8), 'Joins 8 January', 'Joining soon'],
      [Date.UTC(2027, 0, 7), 'Joined today', 'This week'],
      [toEpochMs('2027-01-07T00:10'), 'Joined today', 'This week'],
      [toEpochMs('2027-01-06T23:50'), 'Joined yesterday', 'This week'],
      [toEpochMs('2027-01-01T09:10'), 'Joined 6 days ago', 'This week'],
      [toEpochMs('2026-12-31T09:10'), 'Joined 31 December', 'December'],
      [Date.UTC(2026, 11, 1), 'Joined 1 December', 'December'],
      [Date.UTC(1965, 2, 1), 'Member since Mar 1965', 'March'],
    ])('formats %i as "%s"', (joinedAt, expectedText, expectedPeriod) => {
      expect(formatJoinDate({ joinedAt, isJoinYearOnly: false }, nowMs)).toBe(expectedText);
      expect(formatJoinPeriod(joinedAt, nowMs)).toBe(expectedPeriod);
    });

    it('shows a join year alone', () => {
      expect(formatJoinDate({ joinedAt: Date.UTC(1998, 0, 1), isJoinYearOnly: true }, nowMs)).toBe(
        'Member since 1998',
      );
    });
  },
);
