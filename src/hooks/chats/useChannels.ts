import type { Channel } from '@clubroom/domain';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';
import { selectChannels } from '../../store/chats/channelSelectors';
import { useAppSelector } from '../useAppStore';
import type { Subscription } from '../useSubscription';
import { useChatListResult } from './useChatListResult';

/** Returns all of the member's channels, newest first. */
export function useChannels(): Subscription<Channel[]> {
  const channels = useAppSelector(selectChannels);
  const sortedChannels = useMemo(
    () => orderBy(channels, [({ lastMessage }) => lastMessage?.createdAt ?? 0], ['desc']),
    [channels],
  );
  return useChatListResult(sortedChannels);
}
