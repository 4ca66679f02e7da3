import type { Channel } from '@clubroom/domain';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';
import { selectChannels } from '../../store/chats/channelSelectors';
import { useAppSelector } from '../useAppStore';
import type { Subscription } from '../useSubscription';
import { useChatListResult } from './useChatListResult';
import { useOlderChats } from './useOlderChats';

/** Returns all of the member's channels, newest first. `isStale` is true until the last page. */
export function useChannels(): Subscription<Channel[]> {
  const channels = useAppSelector(selectChannels);
  const hasOlderChats = useOlderChats(true);
  const sortedChannels = useMemo(
    () => orderBy(channels, [({ lastMessage }) => lastMessage?.createdAt ?? 0], ['desc']),
    [channels],
  );
  const result = useChatListResult(sortedChannels);
  return { ...result, isStale: result.isStale || hasOlderChats };
}
