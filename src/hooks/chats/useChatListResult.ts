import { useCallback, useMemo } from 'react';
import { selectChatSources } from '../../store/chats/channelSelectors';
import { selectChatListStatus } from '../../store/chats/chatListSelectors';
import { retryLiveQuery } from '../../store/liveQueries';
import type { AppThunk } from '../../store/storeTypes';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useIsOnline } from '../useIsOnline';
import type { Subscription } from '../useSubscription';

function retryChatSources(): AppThunk {
  return (dispatch, getState) => {
    for (const { queryId } of Object.values(selectChatSources(getState())))
      dispatch(retryLiveQuery(queryId));
  };
}

/** Pairs `items`, derived from the chat list, with that list's loading and error state. */
export function useChatListResult<TItem>(items: TItem[]): Subscription<TItem[]> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isLoaded, isStale, error } = useAppSelector(selectChatListStatus);
  const retry = useCallback(() => dispatch(retryChatSources()), [dispatch]);

  return useMemo(() => {
    // Returns the cached pages while the remaining pages cannot be loaded.
    const hasValue = isLoaded || ((!isOnline || error !== null) && items.length > 0);
    const visibleError = isOnline ? error : null;
    return {
      value: hasValue ? items : undefined,
      isLoading: !hasValue && visibleError === null,
      isStale,
      error: visibleError,
      retry,
    };
  }, [items, isLoaded, isOnline, isStale, error, retry]);
}
