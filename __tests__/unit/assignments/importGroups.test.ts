import { MAX_IMPORT_GROUP_COUNT, type Group } from '@clubroom/domain';
import { range } from 'es-toolkit';
import {
  matchImportGroups,
  resolveImportTargets,
} from '../../../functions/src/assignments/importGroups';
import { mergeAssignments } from '../../../functions/src/assignments/mergeAssignments';
import { parseRosterRows } from '../../../functions/src/roster/parseRosterCsv';
import { buildAccount } from '../../builders/account';
import { buildGroup } from '../../builders/group';

const importer = buildAccount({ groupIds: ['own', 'joined'], adminGroupIds: ['own'] });

function createRows(...cells: string[]) {
  const lines = cells.map((cell, index) => `person${index}@example.org,${cell}`);
  return parseRosterRows(['E-mail,Chapter', ...lines].join('\n'), {
    mapping: { columnUses: ['email', 'groups'], excludedStatuses: [] },
  }).rows;
}

test.each<[Partial<Group>, string]>([
  [{ visibility: 'public' }, 'matched'],
  [{ visibility: 'hidden', id: 'own' }, 'matched'],
  [{ visibility: 'request', importedName: 'Leeds' }, 'matched'],
  [{ visibility: 'request', importedName: 'Leeds', name: 'Renamed' }, 'matched'],
  [{ visibility: 'public', archivedAt: 1 }, 'unavailable'],
  [{ visibility: 'request' }, 'unavailable'],
  [{ visibility: 'hidden', id: 'joined' }, 'unavailable'],
  [{ visibility: 'hidden', importedName: 'Leeds', createdBy: importer.id }, 'new'],
  [{ visibility: 'hidden', importedName: 'Leeds', id: 'joined' }, 'unavailable'],
  [{ visibility: 'hidden', importedName: 'York' }, 'new'],
  [{ visibility: 'hidden' }, 'new'],
  [{ visibility: 'public', name: 'York' }, 'new'],
])('a group with %j is %s', (overrides, status) => {
  const groups = [buildGroup({ name: 'Leeds', ...overrides })];
  expect(matchImportGroups(createRows('Leeds', 'LEEDS'), groups, importer)).toMatchObject([
    { name: 'Leeds', status, personCount: 2 },
  ]);
});

test('names that differ in case or final punctuation are one group, in the most frequent spelling', () => {
  const rows = createRows('london.', 'London', 'London', 'St. Ives', 'St Ives', 'U1.5', 'U15');
  expect(matchImportGroups(rows, [], importer)).toMatchObject([
    { name: 'London', personCount: 3 },
    { name: 'St. Ives', personCount: 2 },
    { name: 'U1.5' },
    { name: 'U15' },
  ]);
});

test('a public group is preferred to a hidden one of the same name', () => {
  const groups = [
    buildGroup({ name: 'Leeds', id: 'own', visibility: 'hidden' }),
    buildGroup({ name: 'Leeds', id: 'public' }),
  ];
  const [match] = matchImportGroups(createRows('Leeds'), groups, importer);
  expect(match.existingGroup?.id).toBe('public');
});

test('the current name of a hidden imported group is not revealed', () => {
  const groups = [buildGroup({ name: 'Secret', importedName: 'Leeds', visibility: 'hidden' })];
  const matches = matchImportGroups(createRows('Leeds'), groups, importer);
  expect(JSON.stringify(matches)).not.toContain('Secret');
});

test('a file with too many groups is refused', () => {
  const rows = createRows(...range(MAX_IMPORT_GROUP_COUNT + 1).map((index) => `Team ${index}`));
  expect(matchImportGroups(rows.slice(1), [], importer)).toHaveLength(MAX_IMPORT_GROUP_COUNT);
  expect(() => matchImportGroups(rows, [], importer)).toThrow('too_many_import_groups');
});

test.each([
  { cells: ['Leeds', 'York'], expectedIds: null },
  { cells: ['', 'Leeds'], expectedIds: null },
  { cells: ['York', 'Leeds'], expectedIds: ['York'] },
  { cells: ['Choir', 'Board'], expectedIds: ['Leeds', 'Choir'] },
])('after Leeds, the first row of $cells has the groups $expectedIds', async (testCase) => {
  async function mergeFirstRow(cells: string[], stored?: Parameters<typeof mergeAssignments>[2]) {
    const rows = createRows(...cells);
    const groups = matchImportGroups(rows, [], importer).map((group) => ({
      ...group,
      isSkipped: false,
    }));
    const targets = await resolveImportTargets(groups, { actorId: importer.id });
    return mergeAssignments(rows[0], targets, stored)?.assignments;
  }
  const merged = await mergeFirstRow(testCase.cells, await mergeFirstRow(['Leeds']));
  expect(merged ? Object.keys(merged.groups) : null).toEqual(testCase.expectedIds);
});
