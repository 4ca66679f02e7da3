import type { Account } from '../auth/account';
import { isChannelParticipant } from '../chats/channel';

/** A chat stays readable for every reason except `notParticipant`. */
export type ClosedReason = 'notParticipant' | 'deleted' | 'inactive' | 'blocked' | 'restricted';

/**
 * Returns why `account` cannot write to `channelId`, or null if it can. `otherMember` is null unless
 * the chat is direct. Being blocked by the other member is not a reason, because a block is not disclosed.
 */
export function getClosedReason(
  account: Account,
  channelId: string,
  otherMember: { status: string; isBlocked: boolean; isRestricted?: boolean } | null,
): ClosedReason | null {
  if (!isChannelParticipant(account, channelId)) return 'notParticipant';
  if (otherMember?.status === 'deleted' || otherMember?.status === 'inactive') {
    return otherMember.status;
  }
  if (otherMember?.isBlocked) return 'blocked';
  return otherMember?.isRestricted ? 'restricted' : null;
}
