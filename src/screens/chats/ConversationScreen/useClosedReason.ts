import { getClosedReason, getOtherMemberId, type ClosedReason } from '@clubroom/domain';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useAccount } from '../../../hooks/useAccount';

export function useClosedReason(channelId: string): ClosedReason | null {
  const account = useAccount();
  const getMember = useMemberLookup();
  const blockedMemberIds = useBlockedMemberIds();
  const otherId = getOtherMemberId(channelId, account.id);
  const otherMember =
    otherId === null
      ? null
      : { status: getMember(otherId).status, isBlocked: blockedMemberIds.has(otherId) };
  return getClosedReason(account, channelId, otherMember);
}
