import { MINUTE_MS } from '@clubroom/domain';
import { blocksApi } from '../../api/blocks.api';
import { chatPrefsSource, directChannelsSource, groupChannelsSource } from '../../api/chats.api';
import { ownMembershipsSource } from '../../api/memberships.api';
import { mutesChecked } from '../../reducers/chats.reducer';
import { memberActivated } from '../../reducers/session.reducer';
import { selectGroupIds } from '../chats/channelSelectors';
import { loadUnreadChats } from '../chats/loadUnreadChats';
import { cacheReadState, syncReadCursors, syncUnreadCounts } from '../chats/syncReadState';
import { watchChatSource } from '../chats/watchChatSource';
import type { AppListenerApi, AppStartListening } from '../storeTypes';
import { registerSessionTask, type SessionTask } from './registerSessionTask';

/** A timer stops while the phone sleeps, so a long mute is also checked at this interval. */
const MUTE_CHECK_INTERVAL_MS = MINUTE_MS;

async function expireMutes(api: AppListenerApi): Promise<never> {
  for (;;) {
    const nowMs = Date.now();
    api.dispatch(mutesChecked(nowMs));
    const { prefs } = api.getState().chats.sources;
    const remainingTimesMs = (prefs.value ?? [])
      .map(({ mutedUntil }) => (mutedUntil ?? 0) - nowMs)
      .filter((remainingMs) => remainingMs > 0);
    await api.condition(
      (_action, state) => state.chats.sources.prefs !== prefs,
      remainingTimesMs.length > 0
        ? Math.min(...remainingTimesMs, MUTE_CHECK_INTERVAL_MS)
        : undefined,
    );
  }
}

const SESSION_TASKS: SessionTask[] = [
  cacheReadState,
  expireMutes,
  loadUnreadChats,
  syncReadCursors,
  syncUnreadCounts,
  (api, memberId) =>
    watchChatSource(api, 'directChannels', directChannelsSource, ({ chats }) => ({
      memberId,
      maxCount: chats.maxDirectChannelCount,
    })),
  (api, memberId) =>
    watchChatSource(api, 'groupChannels', groupChannelsSource, (state) => ({
      memberId,
      groupIds: selectGroupIds(state),
    })),
  (api, memberId) =>
    watchChatSource(api, 'prefs', chatPrefsSource, (state) => ({
      memberId,
      groupIds: selectGroupIds(state),
    })),
  (api, memberId) =>
    watchChatSource(api, 'memberships', ownMembershipsSource, () => ({ memberId })),
];

export function registerChatListeners(startListening: AppStartListening): void {
  for (const runTask of SESSION_TASKS) registerSessionTask(startListening, runTask);

  // Loaded ahead of the first screen, so that a blocked member's content never shows briefly.
  startListening({
    actionCreator: memberActivated,
    effect: ({ payload: { memberId } }, { dispatch }) => {
      void dispatch(blocksApi.endpoints.getBlocks.initiate({ memberId }));
    },
  });
}
