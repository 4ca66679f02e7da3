import { collections, getChatOwnerId, MAX_CHAT_PARTICIPANT_COUNT } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chatsApi } from '../../../api/chats.api';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { RowIcon } from '../../../components/common/RowIcon';
import type { SheetAction } from '../../../context/DialogContext';
import { useChannelTitle } from '../../../hooks/chats/useChannelTitle';
import { useMultiChat } from '../../../hooks/chats/useMultiChat';
import { createReportAction } from '../../../hooks/content/useContentActions';
import { useMemberSummaries } from '../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { showToast } from '../../../utils/toast';
import { ActionCard } from './ActionCard';
import { ParticipantRow } from './ParticipantRow';

function useLeaveAction(channelId: string, isLastParticipant: boolean): SheetAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const title = useChannelTitle(channelId);
  const [sendDeparture, { isLoading }] = chatsApi.useLeaveChatMutation();

  async function leaveChat(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('multiChats.leave.title', { title }),
      message: t(isLastParticipant ? 'multiChats.leave.lastMessage' : 'multiChats.leave.message'),
      confirmLabel: t('multiChats.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendDeparture({ channelId }).unwrap();
    showToast(t('multiChats.leave.done'));
    navigation.popToTop();
  }

  return {
    label: t('multiChats.leave.action'),
    icon: 'exit-outline',
    isDestructive: true,
    requiresConnection: true,
    disabled: isLoading,
    onPress: leaveChat,
  };
}

export function MultiChatSections({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useMemberId();
  const chat = useMultiChat(channelId);
  const participants = useMemberSummaries(chat?.memberIds ?? []);
  const leaveAction = useLeaveAction(channelId, participants.length === 1);
  const ownerId = getChatOwnerId(participants);
  const isFull = participants.length >= MAX_CHAT_PARTICIPANT_COUNT;
  const isNameReportable = !!chat?.name && chat.namedBy !== memberId;
  const reportAction: SheetAction = {
    ...createReportAction(navigation, {
      documentPath: collections.channels.getDocumentPath(channelId),
      authorId: chat?.namedBy ?? memberId,
      groupId: null,
    }),
    label: t('multiChats.name.report'),
  };

  return (
    <>
      <CardSection title={t('chatInfo.participants')} isPadded={false}>
        <ListRow
          leading={<RowIcon name="person-add" />}
          title={t('multiChats.add.title')}
          subtitle={isFull ? t('multiChats.add.full') : undefined}
          disabled={isFull}
          onPress={() => navigation.navigate('AddChatParticipants', { channelId })}
        />
        {participants.map((participant) => (
          <ParticipantRow
            key={participant.id}
            channelId={channelId}
            participant={participant}
            ownerId={ownerId}
          />
        ))}
      </CardSection>
      <ActionCard actions={isNameReportable ? [reportAction, leaveAction] : [leaveAction]} />
    </>
  );
}
