import { MINUTE_MS } from '@clubroom/domain';
import { mutesChecked } from '../../reducers/chats.reducer';
import { selectChatSources } from '../chats/channelSelectors';
import { loadUnreadChats } from '../chats/loadUnreadChats';
import { cacheReadState, syncReadCursors, syncUnreadCounts } from '../chats/syncReadState';
import type { AppListenerApi, AppStartListening } from '../storeTypes';
import { registerSessionTask, type SessionTask } from './registerSessionTask';

/** A timer stops while the phone sleeps, so a long mute is also checked at this interval. */
const MUTE_CHECK_INTERVAL_MS = MINUTE_MS;

async function expireMutes(api: AppListenerApi): Promise<never> {
  for (;;) {
    const nowMs = Date.now();
    api.dispatch(mutesChecked(nowMs));
    const { prefs } = selectChatSources(api.getState());
    const remainingTimesMs = (prefs.value ?? [])
      .map(({ mutedUntil }) => (mutedUntil ?? 0) - nowMs)
      .filter((remainingMs) => remainingMs > 0);
    await api.condition(
      (_action, state) => selectChatSources(state).prefs !== prefs,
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
];

export function registerChatListeners(startListening: AppStartListening): void {
  for (const runTask of SESSION_TASKS) registerSessionTask(startListening, runTask);
}
