import type { Account } from '../auth/account';
import type { Group } from './group';

type GroupAccess = Pick<Group, 'id' | 'visibility'>;

export function isGroupMember(account: Account, groupId: string): boolean {
  return account.groupIds.includes(groupId);
}

/** Organization admins cannot change a group's settings unless they are also its admins. */
export function isGroupAdmin(account: Account, groupId: string): boolean {
  return account.adminGroupIds.includes(groupId);
}

/** Returns true if `account` may know that `group` exists, and read its name and description. */
export function canSeeGroup(account: Account, group: GroupAccess): boolean {
  return group.visibility !== 'hidden' || isGroupMember(account, group.id);
}

/** Covers the posts, their comments and the member list. The chat needs membership. */
export function canReadGroupPosts(account: Account, group: GroupAccess): boolean {
  return group.visibility === 'public' || isGroupMember(account, group.id);
}

/** An admin can delete a group only as its sole member. */
export function canDeleteGroup({ memberCount }: Pick<Group, 'memberCount'>): boolean {
  return memberCount === 1;
}
