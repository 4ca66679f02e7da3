import { range } from 'es-toolkit';
import { buildMemberListItems } from '../../../src/utils/groups/buildMemberListItems';
import { formatNameList } from '../../../src/utils/groups/formatNameList';
import { buildMembership } from '../../builders/group';

describe('buildMemberListItems', () => {
  const [unknown, kofi, ada] = range(3).map(() => buildMembership());
  const zoe = buildMembership({ role: 'admin' });
  const mei = buildMembership({ role: 'moderator' });
  const ben = buildMembership({ status: 'banned' });
  const ranks = new Map([ada, ben, kofi, zoe].map(({ memberId }, index) => [memberId, index]));

  it('lists admins, moderators, members and bans, each in the order of the directory', () => {
    const items = buildMemberListItems([ben, unknown, kofi, ada, mei, zoe], {
      ranks,
      isPaginated: false,
    });
    expect(items).toEqual([
      'admins',
      zoe,
      'moderators',
      mei,
      'members',
      ada,
      kofi,
      unknown,
      'banned',
      ben,
    ]);
  });

  it('keeps the order of pages, and omits empty sections', () => {
    const items = buildMemberListItems([kofi, ada], { ranks, isPaginated: true });
    expect(items).toEqual(['newestMembers', kofi, ada]);
  });
});

describe('formatNameList', () => {
  it.each([
    [['Ada'], 'Ada'],
    [['Ada', 'Ben'], 'Ada and Ben'],
    [['Ada', 'Ben', 'Kofi'], 'Ada, Ben and Kofi'],
  ])('formats %j', (names, expected) => {
    expect(formatNameList(names)).toBe(expected);
  });

  it('counts the names after the twentieth', () => {
    expect(formatNameList(range(1, 1221).map(String))).toMatch(/^1, 2, .*, 20 and 1,200 others$/);
  });
});
