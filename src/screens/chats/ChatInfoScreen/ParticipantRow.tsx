import { getDirectChannelId } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chatsApi } from '../../../api/chats.api';
import { Icon } from '../../../components/common/Icon';
import { Tag } from '../../../components/common/Tag';
import { InactiveTag } from '../../../components/members/InactiveTag';
import { MemberRow } from '../../../components/members/MemberRow';
import type { SheetAction } from '../../../context/DialogContext';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import type { MemberSummary } from '../../../types/MemberSummary';

interface ParticipantRowProps {
  channelId: string;
  participant: MemberSummary;
  ownerId: string | null;
}

export function ParticipantRow({
  channelId,
  participant: { id: memberId, displayName: name, status },
  ownerId,
}: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm, showActionSheet } = useDialogs();
  const ownId = useMemberId();
  const blockAction = useBlockAction(memberId);
  const [sendRemoval, { isLoading }] = chatsApi.useRemoveChatParticipantMutation();
  const subtitle = memberId === ownerId ? t('chatInfo.owner') : undefined;

  async function removeParticipant(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('multiChats.remove.title', { name }),
      message: t('multiChats.remove.message'),
      confirmLabel: t('multiChats.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sendRemoval({ channelId, memberId }).unwrap();
  }

  function openMenu(): void {
    const actions: SheetAction[] = [
      {
        label: t('messages.viewProfile'),
        icon: 'person-outline',
        onPress: () => navigation.navigate('MemberProfile', { memberId }),
      },
      {
        label: t('chatInfo.message'),
        icon: 'chatbubble-outline',
        onPress: () =>
          navigation.navigate('Conversation', { channelId: getDirectChannelId(ownId, memberId) }),
      },
      blockAction,
    ];
    if (ownId === ownerId) {
      actions.push({
        label: t('multiChats.remove.action'),
        icon: 'person-remove-outline',
        isDestructive: true,
        requiresConnection: true,
        onPress: removeParticipant,
      });
    }
    showActionSheet({ title: name, actions });
  }

  if (memberId === ownId) {
    return (
      <MemberRow memberId={memberId} subtitle={subtitle} tags={<Tag label={t('messages.you')} />} />
    );
  }
  return (
    <MemberRow
      memberId={memberId}
      subtitle={subtitle}
      tags={status === 'inactive' && <InactiveTag />}
      trailing={<Icon name="ellipsis-horizontal" size="md" color="textSecondary" />}
      disabled={isLoading}
      onPress={openMenu}
    />
  );
}
