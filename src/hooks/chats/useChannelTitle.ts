import { getChannelKind } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { formatMultiChatTitle } from '../../utils/chats/formatMultiChatTitle';
import { useJoinedGroup } from '../groups/useMyGroups';
import { useMemberSummaries } from '../members/useMemberSummary';
import { useMemberId } from '../useAccount';
import { useChannelParticipantIds } from './useChannelParticipantIds';
import { useMultiChat } from './useMultiChat';

/** `useChannelTitle` for the rows of a list, which subscribes to the groups once for all of them. */
export function useChannelRowTitle(channelId: string, groupName: string | undefined): string {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const chat = useMultiChat(channelId);
  const participantIds = useChannelParticipantIds(channelId) ?? [];
  const otherMembers = useMemberSummaries(participantIds.filter((id) => id !== memberId));
  switch (getChannelKind(channelId)) {
    case 'direct':
      return otherMembers[0]?.displayName ?? '';
    case 'multi':
      return formatMultiChatTitle(chat?.name, otherMembers);
    case 'group':
      return groupName ?? t('chats.groupChat');
  }
}

/** Returns the name of the other member, the multi-person chat or the group. */
export function useChannelTitle(channelId: string): string {
  const group = useJoinedGroup(channelId);
  return useChannelRowTitle(channelId, group?.name);
}
