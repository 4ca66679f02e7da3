import { useTranslation } from 'react-i18next';
import type { ChatAction } from '../../../hooks/chats/useChatMenuActions';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { markChatRead } from '../../../store/chats/markChatRead';
import type { Chat } from '../../../types/Chat';

/** Returns "Mark as read" for a chat with unread messages, and otherwise no action. */
export function useMarkReadActions({ channelId, unreadCount }: Chat): ChatAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (unreadCount === 0) return [];
  return [
    {
      label: t('chats.markRead'),
      icon: 'checkmark-done-outline',
      onPress: () => dispatch(markChatRead(channelId)),
    },
  ];
}
