import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { messagesApi } from '../../api/messages.api';
import { selectUnreadDirectChannelIds } from '../../store/chats/chatListSelectors';
import { subscribeToLiveQuery } from '../../store/liveQueries';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useIsScreenVisible } from '../useIsScreenVisible';

/** Each chat that the member then leaves unopened costs a page of reads. */
const MAX_PREFETCH_COUNT = 3;

/** While the screen is visible, follows the newest unread direct chats, so that they open at once. */
export function usePrefetchUnreadChats(): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const channelIds = useAppSelector(
    (state) => (isVisible ? selectUnreadDirectChannelIds(state).slice(0, MAX_PREFETCH_COUNT) : []),
    shallowEqual,
  );
  useEffect(() => {
    const unsubscribers = channelIds.map((channelId) =>
      dispatch(
        subscribeToLiveQuery(messagesApi.endpoints.listMessages, { channelId, anchor: null }),
      ),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [dispatch, channelIds]);
}
