import type { Account } from '../auth/account';
import type { OrganizationEvent } from '../events/event';
import { canManageEvent } from '../events/eventPermissions';
import { isGroupMember } from '../groups/groupPermissions';
import { HOUR_MS } from '../time';

/** Everyone sees a public group's events, but only its members RSVP. The rules repeat this. */
export function isInvitedToEvent(account: Account, { groupId }: OrganizationEvent): boolean {
  return groupId === null || isGroupMember(account, groupId);
}

/** Assumes that `account` sees `event`. The rules repeat this. */
export function canSeeAttendees(account: Account, event: OrganizationEvent): boolean {
  return !event.rsvpSettings.isAttendeeListHidden || canManageEvent(account, event);
}

/** Returns epoch ms. After it, the rules only let a member decline or bring fewer guests. */
export function getRsvpDeadline({
  startsAt,
  rsvpSettings: { deadlineHours },
}: Pick<OrganizationEvent, 'startsAt' | 'rsvpSettings'>): number | null {
  return deadlineHours === null ? null : startsAt - deadlineHours * HOUR_MS;
}
