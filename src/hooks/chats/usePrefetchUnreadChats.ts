import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { messagesApi } from '../../api/messages.api';
import { selectUnreadDirectChannelIds } from '../../store/chats/chatListSelectors';
import { connectLiveQuery } from '../../store/liveQueries';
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
    const subscriptions = channelIds.map((channelId) =>
      dispatch(messagesApi.endpoints.listMessages.initiate({ channelId, anchor: null })),
    );
    // A cancelled press may have left the query cache-only.
    for (const subscription of subscriptions)
      void subscription.then(({ data }) => data && dispatch(connectLiveQuery(data.queryId)));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, channelIds]);
}
