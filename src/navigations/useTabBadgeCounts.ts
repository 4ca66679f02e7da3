import { useUnreadChatCount } from '../hooks/chats/useUnreadChatCount';
import { usePendingRequestCount } from '../hooks/groups/usePendingRequestCount';

export function useTabBadgeCounts(): Record<'ChatsTab' | 'GroupsTab', number> {
  return {
    ChatsTab: useUnreadChatCount(),
    GroupsTab: usePendingRequestCount(),
  };
}
