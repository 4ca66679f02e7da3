import { useTranslation } from 'react-i18next';
import type { ChatAction } from '../../../hooks/chats/useChatMenuActions';
import { useEnqueueOperation } from '../../../hooks/outbox/useEnqueueOperation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { isChatUnread } from '../../../store/chats/chatListSelectors';
import { markChatRead } from '../../../store/chats/markChatRead';
import type { Chat } from '../../../types/Chat';

/** Returns Pin and "Mark as unread", or their reverses, where they apply. All work offline. */
export function useRowActions(chat: Chat): ChatAction[] {
  const { channelId, lastMessage, isArchived, isPinned, isMarkedUnread } = chat;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enqueueOperation = useEnqueueOperation();

  function toggleUnreadMark(): void {
    const payload = { channelId, isMarkedUnread: !isMarkedUnread };
    enqueueOperation({ type: 'setChatMarkedUnread', payload });
  }

  function markRead(): void {
    dispatch(markChatRead(channelId));
    if (isMarkedUnread) toggleUnreadMark();
  }

  const actions: ChatAction[] = [];
  if (!isArchived) {
    actions.push({
      label: t(isPinned ? 'chats.pin.unpin' : 'chats.pin.pin'),
      icon: 'pin-outline',
      onPress: () =>
        enqueueOperation({ type: 'setChatPinned', payload: { channelId, isPinned: !isPinned } }),
    });
  }
  if (isChatUnread(chat)) {
    actions.push({ label: t('chats.markRead'), icon: 'checkmark-done-outline', onPress: markRead });
  } else if (lastMessage !== null) {
    const label = t('chats.markUnread');
    actions.push({ label, icon: 'mail-unread-outline', onPress: toggleUnreadMark });
  }
  return actions;
}
