import { getMembershipState, type GroupMembership, type MembershipState } from '@clubroom/domain';

type MemberListSection = 'admins' | 'moderators' | 'members' | 'newestMembers' | 'banned';

/** A string is the heading of the memberships that follow it. */
export type MemberListItem = MemberListSection | GroupMembership;

interface MemberListOptions {
  /** Member id → position among the directory's matches. A member without one sorts last. */
  ranks: ReadonlyMap<string, number>;
  /** True while members load in pages: sorting those by name would move rows during a scroll. */
  isPaginated: boolean;
}

/** Groups `memberships` by role, followed by bans, and omits an empty section. */
export function buildMemberListItems(
  memberships: GroupMembership[],
  { ranks, isPaginated }: MemberListOptions,
): MemberListItem[] {
  const getRank = ({ memberId }: GroupMembership): number => ranks.get(memberId) ?? ranks.size;
  const sections: [MemberListSection, MembershipState][] = [
    ['admins', 'admin'],
    ['moderators', 'moderator'],
    [isPaginated ? 'newestMembers' : 'members', 'member'],
    ['banned', 'banned'],
  ];
  return sections.flatMap(([section, state]) => {
    const rows = memberships.filter((membership) => getMembershipState(membership) === state);
    if (section !== 'newestMembers') rows.sort((left, right) => getRank(left) - getRank(right));
    return rows.length > 0 ? [section, ...rows] : [];
  });
}
