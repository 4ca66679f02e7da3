import { selectUnreadCount } from '../../store/chats/channelSelectors';
import { useAppSelector } from '../useAppStore';

export function useUnreadCount(channelId: string): number {
  return useAppSelector((state) => selectUnreadCount(state, channelId));
}
