import type { RootState } from '../../reducers';
import { olderChatsRequested, unreadSinceChanged } from '../../reducers/chats.reducer';
import type { AppListenerApi } from '../storeTypes';
import { selectUnreadCount } from './channelSelectors';
import { selectChatListStatus } from './chatListSelectors';

function mayHaveOlderUnreadChats({ chats }: RootState): boolean {
  const lastChannel = chats.sources.directChannels.value?.[chats.maxDirectChannelCount - 1];
  return lastChannel !== undefined && lastChannel.updatedAt >= chats.readState.unreadSince;
}

function selectUnreadSince(state: RootState): number {
  const channels = state.chats.sources.directChannels.value ?? [];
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
      api.dispatch(olderChatsRequested());
      continue;
    }
    if (!selectChatListStatus(state).isStale) {
      const unreadSince = selectUnreadSince(state);
      if (unreadSince !== state.chats.readState.unreadSince)
        api.dispatch(unreadSinceChanged(unreadSince));
    }
    const { chats } = api.getState();
    await api.condition((_action, nextState) => nextState.chats !== chats);
  }
}
