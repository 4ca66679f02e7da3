import {
  getLapseCutoffDate,
  getMembershipStatus,
  inferEndReason,
  isRenewalReminderDue,
  shouldLapse,
  type RosterFields,
  type RosterListEntry,
  type SuppressionReason,
} from '@clubroom/domain';
import { prepareRosterRows } from '../../../functions/src/lifecycle/prepareRosterRows';
import { listIdentityHashes } from '../../../functions/src/lifecycle/suppressedIdentities';
import { buildRosterEntry, buildRosterFields } from '../../builders/rosterEntry';

const NOW_MS = new Date(2027, 0, 8, 12).getTime();

test.each([
  [null, 'current', false],
  ['2027-02-08', 'current', false],
  ['2027-02-07', 'due', true],
  ['2027-01-08', 'due', true],
  ['2027-01-07', 'overdue', true],
])('memberUntil %s is %s', (memberUntil, status, isReminderDue) => {
  const entry = buildRosterEntry({ memberUntil });
  expect(getMembershipStatus(entry, NOW_MS)).toBe(status);
  expect(isRenewalReminderDue(entry, NOW_MS)).toBe(isReminderDue);
  expect(isRenewalReminderDue({ ...entry, remindedAt: NOW_MS - 1 }, NOW_MS)).toBe(false);
  expect(isRenewalReminderDue({ ...entry, endReason: 'deceased' }, NOW_MS)).toBe(false);
});

test.each<[Partial<RosterListEntry>, boolean]>([
  [{ memberUntil: '2026-12-31' }, true],
  [{ memberUntil: '2026-12-31', endedMemberUntil: '2025-12-31' }, true],
  [{ memberUntil: '2026-12-31', endedMemberUntil: '2026-12-31' }, false],
  [{ memberUntil: '2026-12-31', endReason: 'deceased' }, false],
  [{ memberUntil: '2027-01-01' }, false],
  [{ memberUntil: null }, false],
])('with a grace period of 7 days, shouldLapse(%j) is %s', (overrides, expected) => {
  expect(shouldLapse(buildRosterEntry(overrides), getLapseCutoffDate(7, NOW_MS))).toBe(expected);
});

test.each([
  ['Deceased 2024', 'deceased'],
  ['EXPIRED', 'lapsed'],
  ['Resigned', 'left'],
  ['', 'left'],
])('the status "%s" means %s', (status, endReason) => {
  expect(inferEndReason(status)).toBe(endReason);
});

describe('prepareRosterRows', () => {
  const person = { email: 'ada@example.org', name: 'Ada Sample', membershipNumber: '7' };
  const otherEmail = 'other@example.org';
  const lapsed = {
    endReason: 'lapsed',
    memberUntil: '2027-06-30',
    endedMemberUntil: '2027-06-30',
  } as const;

  function prepareRows(
    rows: Partial<RosterFields>[],
    entries: Partial<RosterListEntry>[],
    reasons = new Map<string, SuppressionReason>(),
  ) {
    const { acceptedRows, notices } = prepareRosterRows(
      rows.map((row, index) => ({ ...buildRosterFields(row), rowNumber: index + 1 })),
      entries.map(buildRosterEntry),
      reasons,
      NOW_MS,
    );
    return {
      emails: acceptedRows.map(({ email }) => email),
      types: notices.map(({ type }) => type),
    };
  }

  test.each<[Partial<RosterListEntry>, string | null, string[]]>([
    [{}, '2027-12-31', []],
    [lapsed, '2027-12-31', ['renewed']],
    [lapsed, '2027-06-30', ['lapsed']],
    [lapsed, null, ['lapsed']],
    [{ endReason: 'lapsed' }, '2026-12-31', ['lapsed']],
    [{ endReason: 'left' }, '2027-12-31', ['left']],
    [{ ...lapsed, isSuspended: true }, '2027-12-31', ['suspended']],
  ])('for the entry %j, memberUntil %s yields %j', (entry, memberUntil, types) => {
    expect(prepareRows([{ ...person, memberUntil }], [{ ...person, ...entry }])).toEqual({
      emails: [person.email],
      types,
    });
  });

  test.each([{ email: person.email }, { ...person, email: otherEmail }])(
    'drops the row %j of a deceased or deleted person',
    (row) => {
      const reasons = new Map(listIdentityHashes(person).map((hash) => [hash, 'deleted' as const]));
      expect(prepareRows([row], [], reasons)).toEqual({ emails: [], types: ['deleted'] });
      expect(prepareRows([row], [{ ...person, endReason: 'deceased' }])).toEqual({
        emails: [],
        types: ['deceased'],
      });
      // An admin has added the deleted person again.
      expect(prepareRows([row], [person], reasons)).toEqual({ emails: [row.email], types: [] });
    },
  );

  test('replaces a former address, unless another row or entry holds it', () => {
    const entry = { ...person, formerEmails: [otherEmail] };
    const row = { email: otherEmail };
    expect(prepareRows([row], [entry]).emails).toEqual([person.email]);
    expect(prepareRows([row, person], [entry]).emails).toEqual([otherEmail, person.email]);
    expect(prepareRows([row], [entry, row]).emails).toEqual([otherEmail]);
  });
});
