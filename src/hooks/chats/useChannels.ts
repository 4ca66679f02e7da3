import type { Channel } from '@clubroom/domain';
import { orderBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { olderChatsRequested, selectHasOlderChats } from '../../reducers/chats.reducer';
import { selectChannels } from '../../store/chats/channelSelectors';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import type { Subscription } from '../useSubscription';
import { useChatListResult } from './useChatListResult';

/** Returns all of the member's channels, newest first. `isStale` is true until the last page. */
export function useChannels(): Subscription<Channel[]> {
  const dispatch = useAppDispatch();
  const channels = useAppSelector(selectChannels);
  const hasOlderChats = useAppSelector(selectHasOlderChats);
  const result = useChatListResult(
    useMemo(
      () => orderBy(channels, [({ lastMessage }) => lastMessage?.createdAt ?? 0], ['desc']),
      [channels],
    ),
  );

  useEffect(() => {
    dispatch(olderChatsRequested());
  }, [dispatch, channels]);

  return useMemo(() => ({ ...result, isStale: result.isStale || hasOlderChats }), [result, hasOlderChats]);
}
