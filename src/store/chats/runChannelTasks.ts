import { MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import type { RootState } from '../../reducers';
import { connectivityChanged, selectIsOnline } from '../../reducers/connectivity.reducer';
import type { AppListenerApi } from '../storeTypes';
import { selectChatListStatus } from './chatListSelectors';

/** Coalesces a burst of messages into few requests. */
const MIN_TASK_INTERVAL_MS = SECOND_MS / 2;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/**
 * Runs `runTask` for each channel that `selectTasks` has an input for, until it has none. Tasks of
 * one channel run in sequence and retry with backoff; none runs while the chat list is stale.
 */
export async function runChannelTasks<TInput>(
  api: AppListenerApi,
  selectTasks: (state: RootState) => Partial<Record<string, TInput>>,
  runTask: (channelId: string, input: TInput) => Promise<void>,
): Promise<never> {
  const runningChannelIds = new Set<string>();

  function getTasks(): Partial<Record<string, TInput>> {
    const state = api.getState();
    return selectIsOnline(state) && !selectChatListStatus(state).isStale ? selectTasks(state) : {};
  }

  async function drainTasks(channelId: string): Promise<void> {
    let retryDelayMs = SECOND_MS;
    for (let input = getTasks()[channelId]; input !== undefined; input = getTasks()[channelId]) {
      const [result] = await api.pause(Promise.allSettled([runTask(channelId, input)]));
      if (result.status === 'rejected') {
        console.warn(`Cannot sync the read state of channel ${channelId}`, result.reason);
        await api.take(connectivityChanged.match, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      } else {
        await api.delay(MIN_TASK_INTERVAL_MS);
      }
    }
    runningChannelIds.delete(channelId);
  }

  for (;;) {
    for (const channelId of Object.keys(getTasks())) {
      if (runningChannelIds.has(channelId)) continue;
      runningChannelIds.add(channelId);
      api.fork(() => drainTasks(channelId));
    }
    await api.condition(
      (action, state, previousState) =>
        state.chats !== previousState.chats || connectivityChanged.match(action),
    );
  }
}
