import { getMutedUntil, MUTE_DURATIONS, MUTED_FOREVER } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { chatsApi } from '../../api/chats.api';
import type { SheetAction } from '../../context/DialogContext';
import { i18n } from '../../i18n';
import { selectIsChatArchived, selectMutedUntil } from '../../store/chats/channelSelectors';
import type { IconName } from '../../types/icon';
import { formatDateTime } from '../../utils/formatDate';
import { showErrorToast, showToast } from '../../utils/toast';
import { useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useDialogs } from '../useDialogs';

export interface ChatAction extends SheetAction {
  icon: IconName;
}

function formatMuteState(mutedUntil: number | null): string {
  if (mutedUntil === null) return i18n.t('chats.mute.unmuted');
  if (mutedUntil >= MUTED_FOREVER) return i18n.t('chats.mute.mutedForever');
  return i18n.t('chats.mute.mutedUntil', { time: formatDateTime(mutedUntil) });
}

function useMuteAction(channelId: string): ChatAction {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const memberId = useMemberId();
  const currentMutedUntil = useAppSelector((state) => selectMutedUntil(state, channelId));
  const [setChatMutedUntil] = chatsApi.useSetChatMutedUntilMutation();

  function saveMute(mutedUntil: number | null): void {
    setChatMutedUntil({ memberId, channelId, mutedUntil }).unwrap().catch(showErrorToast);
  }

  function changeMute(mutedUntil: number | null): void {
    saveMute(mutedUntil);
    showToast(formatMuteState(mutedUntil), { onUndo: () => saveMute(currentMutedUntil) });
  }

  function chooseDuration(): void {
    showActionSheet({
      title: t('chats.mute.title'),
      actions: MUTE_DURATIONS.map((duration) => ({
        label: t(`chats.mute.durations.${duration}`),
        icon: duration === 'forever' ? 'infinite-outline' : 'time-outline',
        requiresConnection: true,
        onPress: () => changeMute(getMutedUntil(duration, Date.now())),
      })),
    });
  }

  return currentMutedUntil === null
    ? {
        label: t('chats.mute.mute'),
        icon: 'notifications-off-outline',
        requiresConnection: true,
        onPress: chooseDuration,
      }
    : {
        label: t('chats.mute.unmute'),
        description: formatMuteState(currentMutedUntil),
        icon: 'notifications-outline',
        requiresConnection: true,
        onPress: () => changeMute(null),
      };
}

function useArchiveAction(channelId: string): ChatAction {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const isArchived = useAppSelector((state) => selectIsChatArchived(state, channelId));
  const [setChatArchived] = chatsApi.useSetChatArchivedMutation();

  function saveArchived(archived: boolean): void {
    setChatArchived({ memberId, channelId, archived }).unwrap().catch(showErrorToast);
  }

  return {
    label: t(isArchived ? 'chats.archive.unarchive' : 'chats.archive.archive'),
    icon: isArchived ? 'file-tray-full-outline' : 'archive-outline',
    requiresConnection: true,
    onPress: () => {
      saveArchived(!isArchived);
      showToast(t(isArchived ? 'chats.archive.unarchived' : 'chats.archive.archived'), {
        onUndo: () => saveArchived(isArchived),
      });
    },
  };
}

/** Returns Mute and Archive, or their reverses. */
export function useChatMenuActions(channelId: string): [mute: ChatAction, archive: ChatAction] {
  return [useMuteAction(channelId), useArchiveAction(channelId)];
}
