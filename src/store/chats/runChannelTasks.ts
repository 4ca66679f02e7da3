import { SECOND_MS } from '@clubroom/domain';
import type { RootState } from '../../reducers';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import { getRetryDelayMs } from '../retryWithBackoff';
import type { AppListenerApi } from '../storeTypes';
import { isChatStateEqual } from './channelSelectors';
import { selectChatListStatus } from './chatListSelectors';

/** Coalesces a burst of messages into few requests. */
const MIN_BATCH_INTERVAL_MS = SECOND_MS / 2;

export type ChannelTask<TInput> = [channelId: string, input: TInput];

/**
 * Runs the tasks of `selectTasks` in batches whenever the chats change, and retries failed ones
 * with backoff. Nothing runs while the chat list is stale, because its tasks may be obsolete.
 */
export async function runChannelTasks<TInput>(
  api: AppListenerApi,
  selectTasks: (state: RootState) => ChannelTask<TInput>[],
  runTask: (...task: ChannelTask<TInput>) => Promise<void>,
): Promise<never> {
  let failureCount = 0;
  for (;;) {
    const state = api.getState();
    const isReady = selectIsOnline(state) && !selectChatListStatus(state).isStale;
    const tasks = isReady ? selectTasks(state) : [];
    const results = await api.pause(Promise.allSettled(tasks.map((task) => runTask(...task))));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) console.warn('Cannot sync the read state of a chat', failure.reason);
    failureCount = failure ? failureCount + 1 : 0;
    if (tasks.length > 0) await api.delay(MIN_BATCH_INTERVAL_MS);

    const hasChanged = (): boolean =>
      !isChatStateEqual(api.getState(), state) ||
      api.getState().connectivity !== state.connectivity;
    const retryDelayMs = failure && getRetryDelayMs(failureCount);
    if (!hasChanged()) await api.condition(hasChanged, retryDelayMs);
  }
}
