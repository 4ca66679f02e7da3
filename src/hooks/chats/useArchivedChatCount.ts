import { selectArchivedChatCount } from '../../store/chats/chatListSelectors';
import { useAppSelector } from '../useAppStore';

export function useArchivedChatCount(): number {
  return useAppSelector(selectArchivedChatCount);
}
