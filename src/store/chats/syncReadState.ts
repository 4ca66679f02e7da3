import {
  isChannelAccessible,
  isCursorAfter,
  readStateSchema,
  type Cursor,
  type UnreadRange,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { countUnreadMessages, saveReadCursor } from '../../api/chats.api';
import type { RootState } from '../../reducers';
import { readStateRestored, unreadMessagesCounted } from '../../reducers/chats.reducer';
import { selectAccount } from '../../reducers/session.reducer';
import type { AppListenerApi } from '../storeTypes';
import {
  selectChannels,
  selectGroupIds,
  selectSavedCursor,
  selectUnreadRange,
} from './channelSelectors';
import { runChannelTasks, type ChannelTask } from './runChannelTasks';

const READ_STATE_CACHE_KEY = 'chats/readState';

function selectUncountedRanges(state: RootState): ChannelTask<UnreadRange>[] {
  const { countedRanges } = state.chats.readState;
  return selectChannels(state).flatMap(({ id }) => {
    const range = selectUnreadRange(state, id);
    return range === null || isEqual(range, countedRanges[id]?.range) ? [] : [[id, range]];
  });
}

/** Skips a cursor that another device has passed, so that it never moves back. */
function selectUnsavedCursors(state: RootState): ChannelTask<Cursor>[] {
  return Object.entries(state.chats.readState.localCursors).filter(
    ([channelId, cursor]) =>
      isChannelAccessible(channelId, selectGroupIds(state)) &&
      isCursorAfter(cursor, selectSavedCursor(state, channelId)),
  );
}

export function syncUnreadCounts(api: AppListenerApi): Promise<never> {
  return runChannelTasks(api, selectUncountedRanges, async (channelId, range) => {
    const account = selectAccount(api.getState());
    if (account === null) return;
    const count = await countUnreadMessages(api.extra, account, channelId, range);
    api.throwIfCancelled();
    api.dispatch(unreadMessagesCounted({ channelId, range, count }));
  });
}

export function syncReadCursors(api: AppListenerApi, memberId: string): Promise<never> {
  return runChannelTasks(api, selectUnsavedCursors, (channelId, cursor) =>
    saveReadCursor(api.extra, { memberId, channelId }, cursor),
  );
}

export async function cacheReadState(api: AppListenerApi, memberId: string): Promise<never> {
  const { offlineCache } = api.extra;
  const cachedState = await api.pause(
    offlineCache.read(memberId, READ_STATE_CACHE_KEY, readStateSchema),
  );
  api.dispatch(readStateRestored(cachedState));
  for (;;) {
    const { readState } = api.getState().chats;
    await api.condition((_action, state) => state.chats.readState !== readState);
    void offlineCache.write(memberId, READ_STATE_CACHE_KEY, api.getState().chats.readState);
  }
}
