import { getDirectoryShardIndex, getIndexLetter, sortMembersByName } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { selectUnsortedMembers } from '../../../src/store/members/directorySelectors';
import { buildDirectory, buildMember } from '../../builders/member';

const listMembers = (directory) =>
  sortMembersByName(selectUnsortedMembers.resultFunc(directory.value));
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

  it('groups each name under its base letter', () => {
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
