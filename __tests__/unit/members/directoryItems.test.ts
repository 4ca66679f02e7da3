import moment from 'moment-timezone';
import { listByJoinDate } from '../../../src/screens/members/DirectoryScreen/directoryItems';
import { buildMember } from '../../builders/member';

afterEach(() => moment.tz.setDefault());

// A roster date is midnight UTC, which is the previous afternoon in Los Angeles.
it('lists a roster date by its day, so that no heading repeats west of UTC', () => {
  moment.tz.setDefault('America/Los_Angeles');
  const [laterMember, rosterMember, eveningMember, earlierMember] = [
    '2026-12-02T10:00-08:00',
    '2026-12-01T00:00Z',
    '2026-11-30T19:00-08:00',
    '2026-11-20T10:00-08:00',
  ].map((time) => buildMember({ joinedAt: Date.parse(time) }));

  const { items } = listByJoinDate(
    [earlierMember, eveningMember, rosterMember, laterMember],
    Date.UTC(2027, 0, 7),
  );

  expect(items).toEqual([
    'December',
    laterMember,
    rosterMember,
    'November',
    eveningMember,
    earlierMember,
  ]);
});

it('lists the members of one day newest first', () => {
  const members = [10, 11].map((minute) =>
    buildMember({ joinedAt: Date.UTC(2027, 0, 5, 12, minute) }),
  );

  expect(listByJoinDate(members, Date.UTC(2027, 0, 7)).items).toEqual([
    'This week',
    members[1],
    members[0],
  ]);
});
