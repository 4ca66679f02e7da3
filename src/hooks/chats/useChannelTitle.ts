import { getOtherMemberId } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { useMyGroups } from '../groups/useMyGroups';
import { useMemberSummary } from '../members/useMemberSummary';
import { useMemberId } from '../useAccount';

/** `useChannelTitle` for the rows of a list, which subscribes to the groups once for all of them. */
export function useChannelRowTitle(channelId: string, groupName: string | undefined): string {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const otherMemberId = getOtherMemberId(channelId, memberId);
  const { displayName } = useMemberSummary(otherMemberId ?? memberId);
  return otherMemberId === null ? (groupName ?? t('chats.groupChat')) : displayName;
}

/** Returns the name of the other member or of the group. */
export function useChannelTitle(channelId: string): string {
  const group = useMyGroups().value?.find(({ id }) => id === channelId);
  return useChannelRowTitle(channelId, group?.name);
}
