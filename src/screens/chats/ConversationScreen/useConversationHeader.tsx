import { getChannelKind, getOtherMemberId, type ClosedReason } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { ChannelAvatar } from '../../../components/chats/ChannelAvatar';
import { ParticipantAvatarStack } from '../../../components/chats/MultiChatAvatar';
import type { ScreenHeaderProps } from '../../../components/common/ScreenHeader';
import { MemberBadges } from '../../../components/members/MemberBadges';
import type { SheetAction } from '../../../context/DialogContext';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useChannelSubtitle } from '../../../hooks/chats/useChannelSubtitle';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import { useChatMenuActions } from '../../../hooks/chats/useChatMenuActions';
import { useChatSubjectAction } from '../../../hooks/chats/useChatSubjectAction';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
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
  const kind = getChannelKind(channelId);
  const subtitle = useChannelSubtitle(channelId);
  const title = useChannelTitle(channelId);
  const chatActions = useChatMenuActions(channelId);
  const subjectAction = useChatSubjectAction(channelId);
  const blockAction = useBlockAction(otherId ?? memberId);

  if (closedReason === 'notParticipant') {
    return { title: t(kind === 'multi' ? 'multiChats.untitled' : 'chats.groupChat') };
  }

  const openChatInfo = (): void => navigation.navigate('ChatInfo', { channelId });

  function getMenuActions(): SheetAction[] {
    return compact<SheetAction | false | null>([
      { label: t('chatInfo.title'), icon: 'information-circle-outline', onPress: openChatInfo },
      subjectAction,
      ...chatActions,
      kind === 'direct' && closedReason !== 'deleted' && blockAction,
    ]);
  }

  return {
    title,
    subtitle:
      kind === 'direct' && closedReason === null ? (
        <Deferred fallback={subtitle}>
          <TypingStatus channelId={channelId}>{subtitle}</TypingStatus>
        </Deferred>
      ) : (
        subtitle
      ),
    leading:
      kind === 'multi' ? (
        <ParticipantAvatarStack channelId={channelId} maxCount={2} background="header" />
      ) : (
        <ChannelAvatar channelId={channelId} title={title} size="sm" />
      ),
    titleAccessory: otherMember && <MemberBadges badges={otherMember.badges} />,
    onTitlePress: openChatInfo,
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
