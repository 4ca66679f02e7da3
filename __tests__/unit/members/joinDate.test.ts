import {
  DAY_MS,
  getJoinedAt,
  hasJoinYearOnly,
  hasRosterDate,
  isNewMember,
  UNKNOWN_JOINED_AT,
} from '@clubroom/domain';

const nowMs = Date.parse('2027-01-07T10:00:00Z');

describe('join dates', () => {
  it.each([
    [89, true],
    [91, false],
  ])('a member who joined %i days ago is new: %s', (dayCount, expected) => {
    expect(isNewMember(nowMs - dayCount * DAY_MS, nowMs)).toBe(expected);
  });

  it.each([
    [null, 1998, '1998-01-01T00:00:00Z', { isNew: false, isYearOnly: true }],
    [null, 2027, '2027-01-07T10:00:00Z', { isNew: true, isYearOnly: false }],
    [null, null, '2027-01-07T10:00:00Z', { isNew: true, isYearOnly: false }],
    ['2009-05-17', 1998, '2009-05-17T00:00:00Z', { isNew: false, isYearOnly: false }],
    ['2026-12-18', 2026, '2026-12-18T00:00:00Z', { isNew: true, isYearOnly: false }],
    ['2027-01-01', 2027, '2027-01-01T00:00:00Z', { isNew: true, isYearOnly: false }],
  ])(
    'a first sign-in today with roster date %s and join year %s joins at %s',
    (memberSince, joinYear, expectedDate, expected) => {
      const joinedAt = getJoinedAt({ memberSince, joinYear, createdAt: nowMs });

      expect(joinedAt).toBe(Date.parse(expectedDate));
      expect({
        isNew: isNewMember(joinedAt, nowMs),
        isYearOnly: hasJoinYearOnly({ joinedAt, joinYear, createdAt: nowMs }),
      }).toEqual(expected);
    },
  );

  it.each([
    [null, UNKNOWN_JOINED_AT],
    [2027, UNKNOWN_JOINED_AT],
    [1998, Date.UTC(1998, 0, 1)],
  ])(
    'an existing member without a date and with join year %s is not new',
    (joinYear, expectedJoinedAt) => {
      const member = { joinYear, createdAt: nowMs };
      const joinedAt = getJoinedAt({ ...member, memberSince: null, isExistingMember: true });

      expect(joinedAt).toBe(expectedJoinedAt);
      expect(isNewMember(joinedAt, nowMs)).toBe(false);
      expect(hasRosterDate({ ...member, joinedAt })).toBe(false);
    },
  );
});
