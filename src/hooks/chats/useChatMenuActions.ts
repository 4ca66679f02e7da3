import {
  getMutedUntil,
  MUTE_DURATION_MS,
  MUTE_DURATIONS,
  MUTED_FOREVER,
  type MuteDuration,
} from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { Operation } from '../../api/operations/operations';
import type { SheetAction } from '../../context/DialogContext';
import { i18n } from '../../i18n';
import type { RootState } from '../../reducers';
import { selectServerClockOffsetMs } from '../../reducers/connectivity.reducer';
import {
  selectChannelsById,
  selectIsChatArchived,
  selectMutedUntil,
} from '../../store/chats/channelSelectors';
import type { IconName } from '../../types/icon';
import { formatDateTime } from '../../utils/formatDate';
import { showToast } from '../../utils/toast';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';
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
  const currentMutedUntil = useAppSelector((state) => selectMutedUntil(state, channelId));
  const clockOffsetMs = useAppSelector(selectServerClockOffsetMs);
  const enqueueOperation = useEnqueueOperation();

  function createOperation(mutedUntil: number | null, durationMs?: number): Operation {
    return { type: 'setChatMuted', payload: { channelId, mutedUntil, durationMs } };
  }

  function changeMute(mutedUntil: number | null, durationMs?: number): void {
    const onUndo = (): void => enqueueOperation(createOperation(currentMutedUntil));
    enqueueOperation(createOperation(mutedUntil, durationMs), () =>
      showToast(formatMuteState(mutedUntil), { onUndo }),
    );
  }

  function muteChat(duration: MuteDuration): void {
    const durationMs = duration === 'forever' ? undefined : MUTE_DURATION_MS[duration];
    changeMute(getMutedUntil(duration, Date.now() + clockOffsetMs), durationMs);
  }

  function chooseDuration(): void {
    showActionSheet({
      title: t('chats.mute.title'),
      actions: MUTE_DURATIONS.map((duration) => ({
        label: t(`chats.mute.durations.${duration}`),
        icon: duration === 'forever' ? 'infinite-outline' : 'time-outline',
        requiresConnection: true,
        onPress: () => muteChat(duration),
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
  const isArchived = useAppSelector((state) => selectIsChatArchived(state, channelId));
  const store = useStore<RootState>();
  const enqueueOperation = useEnqueueOperation();

  function saveArchived(archived: boolean, onQueued?: () => void): void {
    // Selecting it would render the conversation's header at every message.
    const state = store.getState();
    const isMuted = selectMutedUntil(state, channelId) !== null;
    const lastMessage = isMuted ? null : selectChannelsById(state)[channelId]?.lastMessage;
    const payload = { channelId, archived, lastMessageAt: lastMessage?.createdAt };
    enqueueOperation({ type: 'setChatArchived', payload }, onQueued);
  }

  return {
    label: t(isArchived ? 'chats.archive.unarchive' : 'chats.archive.archive'),
    icon: isArchived ? 'file-tray-full-outline' : 'archive-outline',
    requiresConnection: true,
    onPress: () =>
      saveArchived(!isArchived, () =>
        showToast(t(isArchived ? 'chats.archive.unarchived' : 'chats.archive.archived'), {
          onUndo: () => saveArchived(isArchived),
        }),
      ),
  };
}

/** Returns Mute and Archive, or their reverses. */
export function useChatMenuActions(channelId: string): [mute: ChatAction, archive: ChatAction] {
  return [useMuteAction(channelId), useArchiveAction(channelId)];
}
