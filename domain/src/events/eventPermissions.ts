import type { Account } from '../auth/account';
import type { Group } from '../groups/group';
import { isGroupAdmin, isGroupMember } from '../groups/groupPermissions';
import type { OrganizationEvent } from './event';

type EventScope = Pick<OrganizationEvent, 'groupId'>;

/** `group` is the event's, and matters only for a non-member. The rules repeat this check. */
export function canSeeEvent(
  account: Account,
  { groupId }: EventScope,
  group: Pick<Group, 'visibility'> | null,
): boolean {
  return groupId === null || isGroupMember(account, groupId) || group?.visibility === 'public';
}

/** Organization admins do not manage a group's events. The rules repeat this check. */
export function canManageEvent(account: Account, { groupId }: EventScope): boolean {
  return groupId === null ? account.isOrganizationAdmin : isGroupAdmin(account, groupId);
}

/** Returns the last author of the event's content, whom a report names. */
export function getEventAuthorId({ createdBy, editedBy }: OrganizationEvent): string {
  return editedBy ?? createdBy;
}
