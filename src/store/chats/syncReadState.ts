import { isCursorAfter, readStateSchema, type Cursor, type UnreadRange } from '@clubroom/domain';
import { isEqual, pickBy } from 'es-toolkit';
import { countUnreadMessages, saveReadCursor } from '../../api/chats.api';
import type { RootState } from '../../reducers';
import { readStateRestored, unreadMessagesCounted } from '../../reducers/chats.reducer';
import type { AppListenerApi } from '../storeTypes';
import { selectChannels, selectSavedCursor, selectUnreadRange } from './channelSelectors';
import { runChannelTasks } from './runChannelTasks';

const READ_STATE_CACHE_KEY = 'chats/readState';

function selectUncountedRanges(state: RootState): Record<string, UnreadRange> {
  const { countedRanges } = state.chats.readState;
  return Object.fromEntries(
    selectChannels(state).flatMap(({ id }) => {
      const range = selectUnreadRange(state, id);
      return range === null || isEqual(range, countedRanges[id]?.range) ? [] : [[id, range]];
    }),
  );
}

/** A device that was offline therefore never moves the cursor of another device back. */
function selectUnsavedCursors(state: RootState): Partial<Record<string, Cursor>> {
  return pickBy(state.chats.readState.localCursors, (cursor, channelId) =>
    isCursorAfter(cursor, selectSavedCursor(state, channelId)),
  );
}

/** Keeps unread counts and read cursors in step with the server and the offline cache. */
export async function syncReadState(api: AppListenerApi, memberId: string): Promise<never> {
  const { dispatch, getState, extra: services } = api;
  const { offlineCache } = services;
  const cachedState = await api.pause(offlineCache.read(memberId, READ_STATE_CACHE_KEY, readStateSchema));
  if (cachedState) dispatch(readStateRestored(cachedState));

  api.fork(() =>
    runChannelTasks(api, selectUncountedRanges, async (channelId, range) => {
      const count = await api.pause(countUnreadMessages(services, { memberId, channelId }, range));
      dispatch(unreadMessagesCounted({ channelId, range, count }));
    }),
  );
  api.fork(() =>
    runChannelTasks(api, selectUnsavedCursors, (channelId, cursor) =>
      saveReadCursor(services, { memberId, channelId }, cursor),
    ),
  );

  for (;;) {
    const { readState } = getState().chats;
    await api.condition((_action, state) => state.chats.readState !== readState);
    void offlineCache.write(memberId, READ_STATE_CACHE_KEY, getState().chats.readState);
  }
}
