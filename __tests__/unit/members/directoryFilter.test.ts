import {
  countFieldValues,
  createFieldIndex,
  decodeDirectoryEntry,
  DEFAULT_PROFILE_FIELDS,
  encodeDirectoryEntry,
  findCommonValues,
  type ProfileField,
} from '@clubroom/domain';
import { mapValues } from 'es-toolkit';
import { describeMember } from '../../../src/screens/members/DirectoryScreen/describeMember';
import {
  filterMembers,
  INITIAL_FILTER,
  searchDirectory,
} from '../../../src/screens/members/DirectoryScreen/directoryFilter';
import { listFilterOptions } from '../../../src/screens/members/DirectoryScreen/filterOptions';
import { selectListedMembers } from '../../../src/store/members/directorySelectors';
import { getShortName } from '../../../src/utils/members/getShortName';
import { buildMember } from '../../builders/member';

const NOW_MS = Date.UTC(2027, 0, 7);
const regionField: ProfileField = {
  ...DEFAULT_PROFILE_FIELDS[0],
  id: 'region',
  type: 'choice',
  options: [{ id: 'first', label: 'Highlands' }],
};
const fields = [...DEFAULT_PROFILE_FIELDS, regionField];
const VALUES_BY_ID = {
  ada: { jobTitle: ['Hydrologist'], company: ['Example Water'], city: ['london'] },
  dan: { jobTitle: ['Engineer'], company: ['Hydro Department'], city: ['London'] },
  ines: { jobTitle: ['Hydrologist'], city: ['Zürich'], region: ['first'] },
  priya: { city: ['London'], interests: ['Chess', 'Hydroponics'], region: ['removedOption'] },
  zed: { interests: ['Art'] },
  unlisted: { city: ['Bath'] },
  inactive: { city: ['Bath'] },
};
const entries = [
  buildMember({ id: 'ada', displayName: 'Ada Sample', joinedAt: NOW_MS }),
  buildMember({ id: 'dan', displayName: 'Dan Brooks', badges: ['admin'] }),
  buildMember({ id: 'ines', displayName: 'Ines Moreau' }),
  buildMember({ id: 'priya', displayName: 'Priya Nair' }),
  buildMember({ id: 'zed', displayName: 'Zed London' }),
  buildMember({ id: 'unlisted', isUnlisted: true }),
  buildMember({ id: 'inactive', status: 'inactive' }),
].map((member) => decodeDirectoryEntry(member.id, encodeDirectoryEntry(member)));
const shards = fields.map(({ id }) => ({
  fieldId: id,
  entries: mapValues(VALUES_BY_ID, (values) => values[id] ?? []),
}));
const createIndex = (indexedFields) =>
  createFieldIndex(selectListedMembers.resultFunc(entries), indexedFields, shards);
const index = createIndex(fields);
const getIds = (members) => members.map(({ entry }) => entry.id);

describe('search', () => {
  it.each([
    ['london', ['zed', 'ada', 'dan', 'priya']],
    ['hydrologist london', ['ada']],
    ['a hydrologist in London', ['ada']],
    ['hydrolgist', ['ada', 'ines']],
    ['moreau hydro', ['ines']],
    ['zuerich', ['ines']],
    ['highlands', ['ines']],
    ['art', ['zed']],
    ['removedOption', []],
    ['bath', []],
  ])('for %j finds %j', (query, expected) => {
    expect(getIds(searchDirectory(index, query))).toEqual(expected);
  });

  it.each([{ visibility: 'admins' }, { isRetired: true }])(
    'ignores the cached values and the selection of a field with %j',
    (changes) => {
      const nextIndex = createIndex(
        fields.map((field) => (field.id === 'city' ? { ...field, ...changes } : field)),
      );
      const filter = { badge: null, labelsByFieldId: { city: ['London'] } };

      expect(getIds(nextIndex.search('london'))).toEqual(['zed']);
      expect(filterMembers(nextIndex.members, nextIndex.fields, filter, NOW_MS).all).toHaveLength(
        5,
      );
    },
  );
});

describe('filters', () => {
  it('counts the spellings of a value together, under the most frequent one', () => {
    expect(countFieldValues(index.members, 'city')).toMatchObject([
      { label: 'London', count: 3 },
      { label: 'Zürich', count: 1 },
    ]);
  });

  it('requires one selected value in each field, and the badge', () => {
    const city = ['LONDON', 'Zürich'];
    const applyFilter = (filter) =>
      mapValues(filterMembers(index.members, fields, filter, NOW_MS), getIds);

    expect(applyFilter({ labelsByFieldId: { city, jobTitle: ['Hydrologist'] } })).toEqual({
      all: ['ada', 'ines'],
      new: ['ada'],
    });
    expect(applyFilter({ labelsByFieldId: { city }, badge: 'admin' })).toEqual({
      all: ['dan'],
      new: [],
    });
  });

  it('counts the options under the query, the tab and the other fields', () => {
    const filter = {
      ...INITIAL_FILTER,
      labelsByFieldId: { city: ['Leeds'], jobTitle: ['Hydrologist'] },
    };

    expect(
      listFilterOptions(index.search('hydro'), fields, filter, { fieldId: 'city', nowMs: NOW_MS }),
    ).toMatchObject([
      { label: 'Leeds', count: 0, countInAll: 0 },
      { label: 'London', count: 1, countInAll: 1 },
      { label: 'Zürich', count: 0, countInAll: 1 },
    ]);
  });
});

it.each([
  [0, '', '', [{ text: 'Hydrologist' }, { text: 'London' }]],
  [0, 'ada water', 'ada', [{ text: 'Example Water', query: 'water' }, { text: 'Hydrologist' }]],
  [3, 'hydro', '', [{ text: 'Hydroponics, Chess', query: 'hydro' }]],
])(
  'describes member %i for the query %j, matches first',
  (memberIndex, query, nameQuery, details) => {
    expect(describeMember(index.members[memberIndex], fields, query)).toMatchObject({
      nameQuery,
      details,
    });
  },
);

it('finds common values in any spelling, in published fields only', () => {
  const [jobField, , cityField] = fields;
  const commonValues = findCommonValues(
    [{ ...jobField, visibility: 'admins' }, cityField],
    VALUES_BY_ID.ada,
    { jobTitle: ['Hydrologist'], city: ['London'] },
  );

  expect(commonValues).toEqual([{ field: cityField, value: 'London' }]);
});

it.each([
  ['Ada Q. Sample', [], 'Ada'],
  ['Dr Ada Sample', [], 'Dr Ada Sample'],
  ['Sample, Ada', [], 'Sample, Ada'],
  ['Riverside Café', ['company' as const], 'Riverside Café'],
])('greets %s with badges %j as %s', (displayName, badges, expected) => {
  expect(getShortName({ displayName, badges })).toBe(expected);
});
