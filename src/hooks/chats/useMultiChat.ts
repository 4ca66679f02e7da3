import { getChannelKind, type Channel } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { selectChannelsById } from '../../store/chats/channelSelectors';
import { useAppSelector } from '../useAppStore';

type MultiChat = Pick<Channel, 'name' | 'namedBy' | 'createdAt'> & { memberIds: string[] };

/**
 * Returns null unless `channelId` is a loaded multi-person chat of the member's. A new message does
 * not render the caller again.
 */
export function useMultiChat(channelId: string): MultiChat | null {
  return useAppSelector((state) => {
    const channel = getChannelKind(channelId) === 'multi' && selectChannelsById(state)[channelId];
    if (!channel) return null;
    const { name, namedBy, createdAt, memberIds } = channel;
    return { name, namedBy, createdAt, memberIds: memberIds ?? [] };
  }, isEqual);
}
