import moment from 'moment-timezone';
import {
  arrangeCards,
  listByJoinDate,
  listByJoinYear,
} from '../../../src/screens/members/DirectoryScreen/directoryItems';
import { buildMember } from '../../builders/member';

const buildIndexedMember = (overrides) => ({ entry: buildMember(overrides), values: [] });

afterEach(() => moment.tz.setDefault());

// A roster date is midnight UTC, which is the previous afternoon in Los Angeles.
it('lists a roster date by its day, so that no heading repeats west of UTC', () => {
  moment.tz.setDefault('America/Los_Angeles');
  const [laterMember, rosterMember, eveningMember, earlierMember] = [
    '2026-12-02T10:00-08:00',
    '2026-12-01T00:00Z',
    '2026-11-30T19:00-08:00',
    '2026-11-20T10:00-08:00',
  ].map((time) => buildIndexedMember({ joinedAt: Date.parse(time) }));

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
    buildIndexedMember({ joinedAt: Date.UTC(2027, 0, 5, 12, minute) }),
  );

  expect(listByJoinDate(members, Date.UTC(2027, 0, 7)).items).toEqual([
    'This week',
    members[1],
    members[0],
  ]);
});

it('lists the longest-standing members first, under the year in which they joined', () => {
  const members = [Date.UTC(1998, 0, 1), Date.UTC(1998, 5, 1, 12), Date.UTC(2020, 0, 1)].map(
    (joinedAt) => buildIndexedMember({ joinedAt }),
  );

  expect(listByJoinYear([...members].reverse()).items).toEqual([
    '1998',
    members[0],
    members[1],
    '2020',
    members[2],
  ]);
});

it('starts a new row of cards at each heading', () => {
  const [first, second, third, fourth] = [{}, {}, {}, {}].map(buildIndexedMember);

  expect(arrangeCards(['This week', first, second, third, 'December', fourth], 2)).toEqual([
    'This week',
    [first, second],
    [third],
    'December',
    [fourth],
  ]);
});
