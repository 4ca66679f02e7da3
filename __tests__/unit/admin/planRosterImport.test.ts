import type { RosterFields, RosterListEntry } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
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

function hasUniqueIdentities(entries: RosterFields[]) {
  const identities = entries
    .filter(({ name, membershipNumber }) => name && membershipNumber)
    .map(({ name, membershipNumber }) => `${name} ${Number(membershipNumber)}`);
  return uniq(identities).length === identities.length;
}

const ADA = { name: 'Ada Sample', membershipNumber: '007' };

test.each(['Ada Sample', 'SAMPLE, Adá'])(
  'corrects the address of the entry with the same number and the name %j',
  (name) => {
    const entry = buildRosterEntry(ADA);
    const row = buildRosterFields({ ...ADA, name });
    expect(applyImport([row], [entry])).toEqual([{ ...entry, ...row }]);
  },
);

describe.each([null, 'member'])('with memberId %j', (memberId) => {
  test.each([
    ['1', 'Ada Sample', 'Tom Tester'],
    ['1', 'Ada Sample', 'Tom Sample'],
    ['1', 'Ada Sample', null],
    ['1', null, null],
    ['1', '-', '-'],
    ['TBC', 'New member', 'New member'],
  ])('the number %j does not match %j to %j', (membershipNumber, storedName, name) => {
    const entry = buildRosterEntry({ membershipNumber, name: storedName, memberId });
    const row = buildRosterFields({ membershipNumber, name });
    expect(planRosterImport([row], [entry])).toMatchObject({
      additions: [row],
      changes: [],
      rejections: [],
      unmatchedEntries: [entry],
    });
  });
});

test('two rows with one name and number are matched by address', () => {
  const entry = buildRosterEntry(ADA);
  const sameNameFields = buildRosterFields(ADA);
  expect(planRosterImport([sameNameFields, entry], [entry])).toMatchObject({
    additions: [sameNameFields],
    unchangedCount: 1,
  });
});

test('rejects a new address after the first sign-in', () => {
  const entry = buildRosterEntry({ ...ADA, memberId: 'member' });
  const row = buildRosterFields(ADA);
  expect(planRosterImport([row], [entry])).toMatchObject({
    additions: [],
    changes: [],
    rejections: [{ row, code: 'email_locked' }],
  });
});

test("rejects a row with one entry's name and number and another's address", () => {
  const other = buildRosterEntry();
  const row = buildRosterFields({ ...ADA, email: other.email });
  const { rejections } = planRosterImport([row], [buildRosterEntry(ADA), other]);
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
  const entry = buildRosterEntry({ ...ADA, membershipNumber: '12.001' });
  const row = buildRosterFields({ ...ADA, membershipNumber: '12001' });
  expect(applyImport([row], [entry])).toEqual([{ ...entry, email: row.email }]);
});

test('any import keeps every person listed, addresses unique and addresses locked, and is idempotent', () => {
  const fieldsList = fc
    .uniqueArray(
      fc.record({
        email: fc.constantFrom(...'abcdef'),
        membershipNumber: fc.option(fc.constantFrom(...'1234', '01', '02')),
        name: fc.option(fc.constantFrom('Ada', 'Tom')),
      }),
      { selector: ({ email }) => email, maxLength: 6 },
    )
    .map((list) => list.map(buildRosterFields));

  fc.assert(
    fc.property(fieldsList, fieldsList, fc.nat(3), (rows, storedFields, signedInCount) => {
      const entries = storedFields.map((fields, index) =>
        buildRosterEntry({ ...fields, memberId: index < signedInCount ? fields.email : null }),
      );
      const result = applyImport(rows, entries);
      const emails = result.map(({ email }) => email);
      expect(emails).toEqual(uniq(emails));
      const replacedEntries = entries.filter(
        ({ email, name }, index) =>
          email !== emails[index] && !(name && name === result[index].name),
      );
      expect(replacedEntries).toEqual([]);
      expect(result.filter(({ memberId, email }) => memberId && memberId !== email)).toEqual([]);
      // A row is rejected only while its name and number identify a single entry.
      const hasRejections = planRosterImport(rows, entries).rejections.length > 0;
      fc.pre(!hasRejections || [entries, result].every(hasUniqueIdentities));
      expect(planRosterImport(rows, result)).toMatchObject({ additions: [], changes: [] });
    }),
    { seed: 1, numRuns: 3000 },
  );
});
