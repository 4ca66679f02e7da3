import { getDirectoryShardIndex, getIndexLetter } from '@clubroom/domain';
import { sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { selectMemberSearchIndex } from '../../../src/store/members/directorySelectors';
import { buildDirectory, buildMember } from '../../builders/member';

const listMembers = (directory) => selectMemberSearchIndex.resultFunc(directory.value).filter('');
const getIds = (members) => members.map(({ id }) => id);

describe('alphabetical order', () => {
  const expectedNames = [
    'ada',
    'Émile',
    'Eva',
    'Łukasz',
    'Luna',
    'Oscar',
    'Øystein',
    'Zoë',
    'Ελένη',
    'Олена',
    '3D Print',
    '王小明',
  ];
  const members = expectedNames.map((displayName) => buildMember({ displayName }));

  it('ignores case and accents, and lists names without an index letter last', () => {
    expect(getIds(listMembers(buildDirectory([...members].reverse())))).toEqual(getIds(members));
  });

  it('equals a comparison sort for many names with shared prefixes and duplicates', () => {
    const name = fc
      .tuple(
        fc.constantFrom('Ann', 'Anna Maria ', 'Án', '3D', '12', '王', '𐐀𐐁', 'A😀'),
        fc.stringOf(fc.constantFrom('a', 'b'), { maxLength: 3 }),
      )
      .map((parts) => parts.join(''));
    const sampleMembers = fc
      .sample(name, { seed: 1, numRuns: 5000 })
      .map((displayName) => buildMember({ displayName }));

    const listedMembers = listMembers(buildDirectory(sampleMembers));

    expect(getIds(listedMembers).sort()).toEqual(getIds(sampleMembers).sort());
    expect(listedMembers).toEqual(
      sortBy(listedMembers, [(member) => getIndexLetter(member) === '#', 'normalizedName', 'id']),
    );
  });

  it('files each name under its base letter', () => {
    expect(uniq(listMembers(buildDirectory(members)).map(getIndexLetter))).toEqual([...'AELOZΕО#']);
  });
});

it('skips a malformed entry and lists the rest of its shard', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const member = buildMember();
  const directory = buildDirectory([member]);
  const shardIndex = getDirectoryShardIndex(member.id);
  directory.value[shardIndex] = { malformed: '[null]', ...directory.value[shardIndex] };

  expect(getIds(listMembers(directory))).toEqual([member.id]);
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});
