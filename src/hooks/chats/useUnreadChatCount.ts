import { selectUnreadChatCount } from '../../store/chats/chatListSelectors';
import { useAppSelector } from '../useAppStore';

/** Returns the number of chats that have unread messages and are not muted. */
export function useUnreadChatCount(): number {
  return useAppSelector(selectUnreadChatCount);
}
