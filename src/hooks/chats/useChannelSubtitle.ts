import { getChannelGroupId, getOtherMemberId } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../../utils/formatNumber';
import { formatJoinDate } from '../../utils/members/formatJoinDate';
import { useGroup } from '../groups/useGroup';
import { useMemberSummary } from '../members/useMemberSummary';
import { useMemberId } from '../useAccount';
import { useMultiChat } from './useMultiChat';

/** Returns when the other member joined, or the number of participants. */
export function useChannelSubtitle(channelId: string): string | undefined {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const otherId = getOtherMemberId(channelId, memberId);
  const otherMember = useMemberSummary(otherId ?? memberId);
  const chat = useMultiChat(channelId);
  const count = useGroup(getChannelGroupId(channelId)).value?.memberCount;
  if (otherId !== null) return formatJoinDate(otherMember);
  if (chat) return t('multiChats.participantCount', { count: chat.memberIds.length });
  if (count === undefined) return undefined;
  return t('messages.memberCount', { count, formattedCount: formatCount(count) });
}
