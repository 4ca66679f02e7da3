import { getOtherMemberId } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { useMyGroups } from '../groups/useMyGroups';
import { useMemberSummary } from '../members/useMemberSummary';
import { useMemberId } from '../useAccount';

/** Returns the name of the other member or of the group. */
export function useChannelTitle(channelId: string): string {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const otherMemberId = getOtherMemberId(channelId, memberId);
  const { displayName } = useMemberSummary(otherMemberId ?? memberId);
  const groups = useMyGroups().value;
  if (otherMemberId !== null) return displayName;
  return groups?.find(({ id }) => id === channelId)?.name ?? t('chats.groupChat');
}
