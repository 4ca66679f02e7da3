import { getOtherMemberId, type ClosedReason } from '@clubroom/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelAvatar } from '../../../components/chats/ChannelAvatar';
import type { ScreenHeaderProps } from '../../../components/common/ScreenHeader';
import { MemberBadges } from '../../../components/members/MemberBadges';
import type { SheetAction } from '../../../context/DialogContext';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import { useChatMenuActions } from '../../../hooks/chats/useChatMenuActions';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatCount } from '../../../utils/formatNumber';
import { formatJoinDate } from '../../../utils/members/formatJoinDate';
import { Deferred } from './Deferred';
import { TypingStatus } from './presence/TypingStatus';

export function useConversationHeader(
  channelId: string,
  closedReason: ClosedReason | null,
): ScreenHeaderProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showActionSheet } = useDialogs();
  const memberId = useMemberId();
  const getMember = useMemberLookup();
  const otherId = getOtherMemberId(channelId, memberId);
  const otherMember = otherId === null ? null : getMember(otherId);
  const group = useGroup(otherId === null ? channelId : null).value;
  const title = useChannelTitle(channelId);
  const chatActions = useChatMenuActions(channelId);
  const blockAction = useBlockAction(otherId ?? memberId);

  if (closedReason === 'notParticipant') return { title: t('chats.groupChat') };

  function renderSubtitle(): ReactNode {
    if (otherMember) {
      const joinDate = formatJoinDate(otherMember);
      if (closedReason !== null) return joinDate;
      return (
        <Deferred fallback={joinDate}>
          <TypingStatus channelId={channelId}>{joinDate}</TypingStatus>
        </Deferred>
      );
    }
    if (!group) return undefined;
    const count = group.memberCount;
    return t('messages.memberCount', { count, formattedCount: formatCount(count) });
  }

  function openDetails(): void {
    if (otherId === null) navigation.navigate('Group', { groupId: channelId });
    else navigation.navigate('MemberProfile', { memberId: otherId });
  }

  function getMenuActions(): SheetAction[] {
    if (closedReason === 'deleted') return chatActions;
    return otherId === null
      ? [
          { label: t('messages.viewGroup'), icon: 'people-outline', onPress: openDetails },
          ...chatActions,
        ]
      : [
          { label: t('messages.viewProfile'), icon: 'person-outline', onPress: openDetails },
          ...chatActions,
          blockAction,
        ];
  }

  return {
    title,
    subtitle: renderSubtitle(),
    leading: <ChannelAvatar channelId={channelId} title={title} size="sm" />,
    titleAccessory: otherMember && <MemberBadges badges={otherMember.badges} />,
    onTitlePress: closedReason === 'deleted' ? undefined : openDetails,
    actions: [
      {
        icon: 'search',
        label: t('messages.search'),
        onPress: () => navigation.navigate('ChatSearch', { channelId }),
      },
      {
        icon: 'ellipsis-horizontal',
        label: t('common.moreOptions'),
        onPress: () => showActionSheet({ title, actions: getMenuActions() }),
      },
    ],
  };
}
