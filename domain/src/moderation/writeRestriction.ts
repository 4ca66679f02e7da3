import type { Account } from '../auth/account';
import { isGroupArchived, type Group } from '../groups/group';
import { canModerateGroup } from '../groups/groupPermissions';
import type { GroupPause } from './sanction';

/** An edit counts as a write of the edited kind. Deleting one's own content is never restricted. */
export type GroupWriteKind = 'post' | 'comment' | 'message' | 'reaction';

export const WRITE_POLICY_FIELDS = ['postPolicy', 'chatPolicy'] as const;

export type WritePolicyField = (typeof WRITE_POLICY_FIELDS)[number];

export type WriteRestriction =
  { type: 'archived' | WritePolicyField } | ({ type: 'paused' } & GroupPause);

const POLICY_FIELDS_BY_KIND: Partial<Record<GroupWriteKind, WritePolicyField>> = {
  post: 'postPolicy',
  message: 'chatPolicy',
};

/**
 * Returns why `account`, a member of `group`, cannot write `kind` there at `nowMs`, or null if it
 * can. `canWriteInGroup` in firestore.rules is the same check.
 */
export function getWriteRestriction(
  account: Account,
  group: Group,
  kind: GroupWriteKind,
  nowMs: number,
): WriteRestriction | null {
  if (isGroupArchived(group)) return { type: 'archived' };
  const pause = account.groupPauses[group.id];
  if (pause && pause.endsAt > nowMs) return { type: 'paused', ...pause };
  const field = POLICY_FIELDS_BY_KIND[kind];
  return field && group[field] === 'moderators' && !canModerateGroup(account, group.id)
    ? { type: field }
    : null;
}
