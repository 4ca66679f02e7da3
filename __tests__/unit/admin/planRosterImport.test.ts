import type { RosterFields, RosterListEntry } from '@clubroom/domain';
import { compact, uniq, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { planRosterImport } from '../../../functions/src/roster/planRosterImport';
import { buildRosterEntry, buildRosterFields } from '../../builders/rosterEntry';

function applyImport(rows: RosterFields[], entries: RosterListEntry[]) {
  const { additions, changes } = planRosterImport(rows, entries);
  return [
    ...entries.map((entry) => ({
      ...entry,
      ...changes.find(({ before }) => before === entry)?.after,
    })),
    ...additions.map(buildRosterEntry),
  ];
}

test('matches by membership number and corrects the address before the first sign-in', () => {
  const entry = buildRosterEntry({ membershipNumber: '007' });
  const row = buildRosterFields({ membershipNumber: '007' });
  expect(applyImport([row], [entry])).toEqual([{ ...entry, email: row.email }]);
});

test('rejects a new address after the first sign-in', () => {
  const entry = buildRosterEntry({ membershipNumber: '007', memberId: 'member' });
  const row = buildRosterFields({ membershipNumber: '007' });
  expect(planRosterImport([row], [entry])).toMatchObject({
    additions: [],
    changes: [],
    rejections: [{ row, code: 'email_locked' }],
  });
});

test("rejects a row with one entry's number and another's address", () => {
  const other = buildRosterEntry();
  const row = buildRosterFields({ email: other.email, membershipNumber: '007' });
  const { rejections } = planRosterImport(
    [row],
    [buildRosterEntry({ membershipNumber: '007' }), other],
  );
  expect(rejections).toEqual([{ row, code: 'email_in_use' }]);
});

test('matches by address, and a blank cell erases nothing', () => {
  const entry = buildRosterEntry({ name: 'Ada', memberSince: '2019-03-25' });
  const row = buildRosterFields({ email: entry.email, membershipNumber: '007' });
  expect(applyImport([row], [entry])).toEqual([{ ...entry, membershipNumber: '007' }]);
});

test.each([
  ['007', '7'],
  ['12.001', '12001'],
])('keeps the membership number %s if the row has %s', (storedNumber, importedNumber) => {
  const entry = buildRosterEntry({ membershipNumber: storedNumber });
  const row = buildRosterFields({ email: entry.email, membershipNumber: importedNumber });
  expect(applyImport([row], [entry])).toEqual([entry]);
});

test('changes the address of an entry whose stored number has separators', () => {
  const entry = buildRosterEntry({ membershipNumber: '12.001' });
  const row = buildRosterFields({ email: 'new@example.org', membershipNumber: '12001' });
  expect(applyImport([row], [entry])).toEqual([{ ...entry, email: row.email }]);
});

test('any import keeps identifiers unique and addresses locked, and is idempotent', () => {
  const fieldsList = fc
    .uniqueArray(
      fc.record({
        email: fc.constantFrom(...'abcdef'),
        membershipNumber: fc.option(fc.constantFrom(...'1234', '01', '02')),
        name: fc.option(fc.constantFrom('Ada', 'Tom')),
      }),
      { selector: ({ email }) => email, maxLength: 6 },
    )
    .map((list) =>
      uniqBy(list, (fields) => fields.membershipNumber ?? fields.email).map(buildRosterFields),
    );

  fc.assert(
    fc.property(fieldsList, fieldsList, fc.nat(3), (rows, storedFields, signedInCount) => {
      const entries = storedFields.map((fields, index) =>
        buildRosterEntry({ ...fields, memberId: index < signedInCount ? fields.email : null }),
      );
      const result = applyImport(rows, entries);
      const identifiers = compact(result.flatMap((entry) => [entry.email, entry.membershipNumber]));
      expect(identifiers).toEqual(uniq(identifiers));
      expect(result.filter(({ memberId, email }) => memberId && memberId !== email)).toEqual([]);
      expect(planRosterImport(rows, result)).toMatchObject({ additions: [], changes: [] });
    }),
    { numRuns: 3000 },
  );
});
