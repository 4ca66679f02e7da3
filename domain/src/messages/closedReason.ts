import type { Account } from '../auth/account';
import { getDirectMemberIds } from '../chats/channel';
import { isGroupMember } from '../groups/groupPermissions';

/** A chat stays readable for every reason except `notParticipant`. */
export type ClosedReason = 'notParticipant' | 'deleted' | 'inactive' | 'blocked';

/**
 * Returns why `account` cannot write to `channelId`, or null if it can. `otherMember` is null for a
 * group. Being blocked by the other member is not a reason, because a block is not disclosed.
 */
export function getClosedReason(
  account: Account,
  channelId: string,
  otherMember: { status: string; isBlocked: boolean } | null,
): ClosedReason | null {
  const isParticipant =
    getDirectMemberIds(channelId)?.includes(account.id) ?? isGroupMember(account, channelId);
  if (!isParticipant) return 'notParticipant';
  if (otherMember?.status === 'deleted' || otherMember?.status === 'inactive') {
    return otherMember.status;
  }
  return otherMember?.isBlocked ? 'blocked' : null;
}
