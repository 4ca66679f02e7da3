import {
  selectArchivedChatCount,
  selectUnreadChatCount,
} from '../../store/chats/chatListSelectors';
import { useAppSelector } from '../useAppStore';

/** Returns the number of chats in `scope` that have unread messages and are not muted. */
export function useUnreadChatCount(scope?: 'all' | 'archived'): number {
  return useAppSelector((state) => selectUnreadChatCount(state, scope));
}

export function useArchivedChatCount(): number {
  return useAppSelector(selectArchivedChatCount);
}
