import {
  mayHaveReceivedMessages,
  readStateSchema,
  SECOND_MS,
  type Account,
  type CountedRange,
  type Cursor,
  type UnreadEstimate,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { countUnreadMessages, hasMentionInRange, saveReadCursor } from '../../api/chats.api';
import type { RootState } from '../../reducers';
import { readStateRestored, unreadMessagesCounted } from '../../reducers/chats.reducer';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import { selectAccount } from '../../reducers/session.reducer';
import { READ_STATE_CACHE_KEY } from '../../services/storage/OfflineCache';
import { getRetryDelayMs } from '../retryWithBackoff';
import type { AppListenerApi } from '../storeTypes';
import {
  isChatStateEqual,
  selectChannels,
  selectSavedCursor,
  selectUnreadEstimate,
} from './channelSelectors';
import { selectChatListStatus } from './chatListSelectors';

/** Coalesces a burst of messages into few requests. */
const MIN_BATCH_INTERVAL_MS = SECOND_MS / 2;

type ChannelTask<TInput> = [channelId: string, input: TInput];

/**
 * Runs the tasks of `selectTasks` in batches whenever the chats change, and retries failed ones
 * with backoff. Nothing runs while the chat list is stale, because its tasks may be obsolete.
 */
async function runChannelTasks<TInput>(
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

function selectUncountedRanges(state: RootState): ChannelTask<UnreadEstimate>[] {
  const { countedRanges } = state.chats.readState;
  return selectChannels(state).flatMap(({ id }) => {
    const estimate = selectUnreadEstimate(state, id);
    return !estimate || isEqual(estimate.range, countedRanges[id]?.range) ? [] : [[id, estimate]];
  });
}

/**
 * Skips a cursor that another device has passed, so that it never moves back, and one that has
 * passed only the member's own messages, which no device counts.
 */
function selectUnsavedCursors(state: RootState, memberId: string): ChannelTask<Cursor>[] {
  return selectChannels(state).flatMap((channel) => {
    const start = selectSavedCursor(state, channel.id);
    const end = state.chats.readState.localCursors[channel.id];
    return end && mayHaveReceivedMessages(channel, memberId, { start, end })
      ? [[channel.id, end]]
      : [];
  });
}

async function countRange(
  { extra }: AppListenerApi,
  account: Account,
  channelId: string,
  { isExact, ...estimate }: UnreadEstimate,
): Promise<CountedRange> {
  if (isExact) return estimate;
  const { range } = estimate;
  const count = await countUnreadMessages(extra, account, channelId, range);
  const hasMention = count > 0 && (await hasMentionInRange(extra, account, channelId, range));
  return { range, count, hasMention };
}

/** Also stores an exact estimate, which later ones extend once its messages are no longer recent. */
export function syncUnreadCounts(api: AppListenerApi): Promise<never> {
  return runChannelTasks(api, selectUncountedRanges, async (channelId, estimate) => {
    const account = selectAccount(api.getState());
    if (account === null) return;
    const countedRange = await api.pause(countRange(api, account, channelId, estimate));
    api.dispatch(unreadMessagesCounted({ channelId, ...countedRange }));
  });
}

export function syncReadCursors(api: AppListenerApi, memberId: string): Promise<never> {
  // The replica shows a cursor only some time after its acknowledgement.
  const acknowledgedCursors = new WeakSet<Cursor>();
  return runChannelTasks(
    api,
    (state) =>
      selectUnsavedCursors(state, memberId).filter(
        ([, cursor]) => !acknowledgedCursors.has(cursor),
      ),
    async (channelId, cursor) => {
      await saveReadCursor(api.extra, { memberId, channelId }, cursor);
      acknowledgedCursors.add(cursor);
    },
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
