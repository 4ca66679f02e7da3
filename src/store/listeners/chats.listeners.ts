import { MINUTE_MS } from '@clubroom/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import {
  chatPrefsSource,
  directChannelsSource,
  groupChannelsSource,
  membershipsSource,
} from '../../api/chats.api';
import type { RootState } from '../../reducers';
import {
  mutesChecked,
  olderChatsRequested,
  selectHasOlderChats,
} from '../../reducers/chats.reducer';
import { memberActivated, memberDeactivated } from '../../reducers/session.reducer';
import { selectGroupIds, selectUnreadCount } from '../chats/channelSelectors';
import { syncReadState } from '../chats/syncReadState';
import { watchChatSource } from '../chats/watchChatSource';
import type { AppListenerApi, AppStartListening } from '../storeTypes';

/** A timer stops while the phone sleeps, so a long mute is also checked at this interval. */
const MUTE_CHECK_INTERVAL_MS = MINUTE_MS;

async function expireMutes({ dispatch, getState, condition }: AppListenerApi): Promise<never> {
  for (;;) {
    const nowMs = Date.now();
    dispatch(mutesChecked(nowMs));
    const { prefs } = getState().chats.sources;
    const remainingTimesMs = (prefs.value ?? [])
      .map(({ mutedUntil }) => (mutedUntil ?? 0) - nowMs)
      .filter((remainingMs) => remainingMs > 0);
    await condition(
      (_action, state) => state.chats.sources.prefs !== prefs,
      remainingTimesMs.length > 0 ? Math.min(...remainingTimesMs, MUTE_CHECK_INTERVAL_MS) : undefined,
    );
  }
}

/** The tab counts unread chats, so pages load until one ends with a chat that was read. */
function shouldLoadOlderChats(state: RootState): boolean {
  const oldestChannel = state.chats.sources.directChannels.value?.at(-1);
  return (
    oldestChannel !== undefined &&
    selectHasOlderChats(state) &&
    selectUnreadCount(state, oldestChannel.id) > 0
  );
}

async function watchChats(api: AppListenerApi, memberId: string): Promise<void> {
  const selectGroupsArgument = (state: RootState) => ({ memberId, groupIds: selectGroupIds(state) });
  api.fork(() => expireMutes(api));
  api.fork(() =>
    watchChatSource(api, 'directChannels', directChannelsSource, (state) => ({
      memberId,
      maxCount: state.chats.maxDirectChannelCount,
    })),
  );
  api.fork(() => watchChatSource(api, 'groupChannels', groupChannelsSource, selectGroupsArgument));
  api.fork(() => watchChatSource(api, 'memberships', membershipsSource, () => ({ memberId })));
  api.fork(() => watchChatSource(api, 'prefs', chatPrefsSource, selectGroupsArgument));
  await syncReadState(api, memberId);
}

export function registerChatListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(memberActivated, memberDeactivated),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      if (memberActivated.match(action)) await watchChats(api, action.payload.memberId);
    },
  });

  startListening({
    predicate: (_action, state) => shouldLoadOlderChats(state),
    effect: (_action, { dispatch }) => {
      dispatch(olderChatsRequested());
    },
  });
}
