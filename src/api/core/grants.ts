import type { Account } from '@clubroom/domain';

/**
 * A grant names a reason for read access: a group's id, or an admin role. When one is revoked, the
 * cache drops what names it, and the live queries that name it ask the server again.
 */
export type Grant = string;

/** `groupId` is null for the organization. */
export function getAdminGrant(groupId: string | null): Grant {
  return `admin:${groupId ?? 'organization'}`;
}

export function listAccountGrants(account: Account): Grant[] {
  const adminScopes = [...account.adminGroupIds, ...(account.isOrganizationAdmin ? [null] : [])];
  return [...account.groupIds, ...adminScopes.map(getAdminGrant)];
}
