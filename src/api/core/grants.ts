import {
  getChatHistoryStart,
  listModeratedGroupIds,
  listMultiChannelIds,
  type Account,
} from '@clubroom/domain';
import { difference } from 'es-toolkit/array/difference';

/**
 * A grant names a reason for read access: the id of a group or multi-person chat, or an admin role.
 * When one is revoked, the cache drops what names it, and the live queries that name it restart.
 */
export type Grant = string;

/** `groupId` is null for the organization. A group's moderators read what its admins read. */
export function getAdminGrant(groupId: string | null): Grant {
  return `admin:${groupId ?? 'organization'}`;
}

export function listAccountGrants(account: Account): Grant[] {
  const adminScopes = [
    ...listModeratedGroupIds(account),
    ...(account.isOrganizationAdmin ? [null] : []),
  ];
  return [...account.groupIds, ...listMultiChannelIds(account), ...adminScopes.map(getAdminGrant)];
}

export function listRevokedGrants(previousAccount: Account, account: Account): Grant[] {
  const previousGrants = listAccountGrants(previousAccount);
  // Leaving and rejoining between two snapshots of the account shows only as a later history start.
  const rejoinedChannelIds = previousGrants.filter(
    (grant) =>
      (getChatHistoryStart(account, grant) ?? 0) >
      (getChatHistoryStart(previousAccount, grant) ?? 0),
  );
  return [...difference(previousGrants, listAccountGrants(account)), ...rejoinedChannelIds];
}
