import type { RootState } from '../../reducers';
import { unreadSinceChanged } from '../../reducers/chats.reducer';
import { loadListPage } from '../liveQueries';
import type { AppListenerApi, AppThunk } from '../storeTypes';
import {
  isChatStateEqual,
  selectChatSources,
  selectPageEndChannel,
  selectUnreadCount,
} from './channelSelectors';
import { selectChatListStatus } from './chatListSelectors';

export function loadOlderChats(): AppThunk {
  return (dispatch, getState) =>
    dispatch(loadListPage(selectChatSources(getState()).directChannels.queryId, 'older'));
}

function mayHaveOlderUnreadChats(state: RootState): boolean {
  const lastChannel = selectPageEndChannel(state);
  return lastChannel !== undefined && lastChannel.updatedAt >= state.chats.readState.unreadSince;
}

function selectUnreadSince(state: RootState): number {
  const channels = selectChatSources(state).directChannels.value ?? [];
  const oldestUnreadChannel = channels.findLast(({ id }) => selectUnreadCount(state, id) > 0);
  return (oldestUnreadChannel ?? channels[0])?.updatedAt ?? 0;
}

/**
 * Loads direct chats back to the oldest unread one, so that the tab counts all of them. A new
 * message moves its chat to the first page, so chats older than `unreadSince` stay read.
 */
export async function loadUnreadChats(api: AppListenerApi): Promise<never> {
  for (;;) {
    const state = api.getState();
    if (mayHaveOlderUnreadChats(state)) {
      api.dispatch(loadOlderChats());
    } else if (!selectChatListStatus(state).isStale) {
      const unreadSince = selectUnreadSince(state);
      if (unreadSince !== state.chats.readState.unreadSince)
        api.dispatch(unreadSinceChanged(unreadSince));
    }
    const hasChanged = (): boolean => !isChatStateEqual(api.getState(), state);
    if (!hasChanged()) await api.condition(hasChanged);
  }
}
