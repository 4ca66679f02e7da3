import type { Account } from '../auth/account';
import { isGroupArchived, type Group } from './group';
import type { GroupRole } from './membership';

type GroupAccess = Pick<Group, 'id' | 'visibility'>;

export function isGroupMember(account: Account, groupId: string): boolean {
  return account.groupIds.includes(groupId);
}

/** Organization admins cannot change a group's settings unless they are also its admins. */
export function isGroupAdmin(account: Account, groupId: string): boolean {
  return account.adminGroupIds.includes(groupId);
}

/** Admins and moderators handle a group's requests, reports and content. */
export function canModerateGroup(account: Account, groupId: string): boolean {
  return isGroupAdmin(account, groupId) || account.moderatorGroupIds.includes(groupId);
}

/** Returns undefined for a non-member. */
export function getGroupRole(account: Account, groupId: string): GroupRole | undefined {
  return (['admin', 'moderator', 'member'] as const).find((role) =>
    hasGroupRole(account, groupId, role),
  );
}

export function listModeratedGroupIds(account: Account): string[] {
  return [...account.adminGroupIds, ...account.moderatorGroupIds];
}

/** Returns true if `account` has `role` or a higher one in `groupId`. */
export function hasGroupRole(account: Account, groupId: string, role: GroupRole): boolean {
  const hasRole = { member: isGroupMember, moderator: canModerateGroup, admin: isGroupAdmin }[role];
  return hasRole(account, groupId);
}

/** Only an admin acts against an admin or a moderator. */
export function canModerateRole(account: Account, groupId: string, targetRole: GroupRole): boolean {
  return hasGroupRole(account, groupId, targetRole === 'member' ? 'moderator' : 'admin');
}

/** Returns true if `account` may know that `group` exists, and read its name and description. */
export function canSeeGroup(account: Account, group: GroupAccess): boolean {
  return group.visibility !== 'hidden' || isGroupMember(account, group.id);
}

/** Returns true if Discover and the suggestions offer `group` to `account`. */
export function isGroupJoinable(account: Account, group: Group): boolean {
  return !isGroupMember(account, group.id) && !isGroupArchived(group);
}

/** Covers the posts, their comments and the member list. The chat needs membership. */
export function canReadGroupPosts(account: Account, group: GroupAccess): boolean {
  return group.visibility === 'public' || isGroupMember(account, group.id);
}

/** An admin can delete a group only as its sole member. */
export function canDeleteGroup({ memberCount }: Pick<Group, 'memberCount'>): boolean {
  return memberCount === 1;
}
