import { countWeeklyJoins, DAY_MS } from '@clubroom/domain';

const NOW_MS = Date.UTC(2027, 0, 8);
const createJoin = (ageDays: number, isJoinYearOnly = false) => ({
  joinedAt: NOW_MS - ageDays * DAY_MS,
  isJoinYearOnly,
});

test('counts the joins of each week, oldest first', () => {
  const joins = [0, 6.9, 7, 27.9].map((ageDays) => createJoin(ageDays));
  expect(countWeeklyJoins(joins, 4, NOW_MS)).toEqual([1, 0, 1, 2]);
});

test('omits earlier joins, future joins and joins with only a year', () => {
  const joins = [createJoin(14), createJoin(-1), createJoin(7, true)];
  expect(countWeeklyJoins(joins, 2, NOW_MS)).toEqual([0, 0]);
});
