import { getClosedReason, getOtherMemberId, type ClosedReason } from '@clubroom/domain';
import { useEffect } from 'react';
import { chatsApi } from '../../../api/chats.api';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useAccount } from '../../../hooks/useAccount';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { selectChannelsById } from '../../../store/chats/channelSelectors';
import { selectChatListStatus, selectChats } from '../../../store/chats/chatListSelectors';

/** Returns true if `otherId` accepts no new chat from the member. Only the server knows that. */
function useIsNewChatRestricted(channelId: string, otherId: string | null): boolean {
  const account = useAccount();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const isNew = useAppSelector(
    (state) => otherId !== null && !selectChannelsById(state)[channelId],
  );
  const isConfirmedNew = useAppSelector((state) => isNew && !selectChatListStatus(state).isStale);
  const hasFailedMessage = useAppSelector(
    (state) =>
      isNew &&
      selectChats(state).some(
        (chat) => chat.channelId === channelId && chat.outboxStatus === 'failed',
      ),
  );
  const [readPermission, { currentData, originalArgs }] =
    chatsApi.useLazyGetDirectChatPermissionQuery();
  const checkedId = isConfirmedNew && isVisible && isOnline ? otherId : null;
  // A new group or role changes the result, and a failed message suggests that the policy has changed.
  useEffect(() => {
    if (checkedId !== null) void readPermission({ memberId: checkedId });
  }, [readPermission, checkedId, account, hasFailedMessage]);
  return isNew && originalArgs?.memberId === otherId && currentData?.isAllowed === false;
}

export function useClosedReason(channelId: string): ClosedReason | null {
  const account = useAccount();
  const getMember = useMemberLookup();
  const blockedMemberIds = useBlockedMemberIds();
  const otherId = getOtherMemberId(channelId, account.id);
  const isRestricted = useIsNewChatRestricted(channelId, otherId);
  const otherMember =
    otherId === null
      ? null
      : {
          status: getMember(otherId).status,
          isBlocked: blockedMemberIds.has(otherId),
          isRestricted,
        };
  return getClosedReason(account, channelId, otherMember);
}
