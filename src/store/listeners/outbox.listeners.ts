import { collections, SECOND_MS } from '@clubroom/domain';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { waitForOwnWrites } from '../../api/core/replica/waitForOwnWrites';
import { REQUEST_TIMEOUT_MS } from '../../api/core/withTimeout';
import { messagesApi } from '../../api/messages.api';
import { resetConnection } from '../../api/network.api';
import { getOperationPath } from '../../api/operations/operations';
import type { RootState } from '../../reducers';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import { draftChanged } from '../../reducers/drafts.reducer';
import {
  outboxEntryRemoved,
  outboxEntryReplicated,
  outboxEntrySaved,
  outboxRestored,
  selectEntriesByTarget,
  selectTargetEntries,
  type OutboxEntry,
} from '../../reducers/outbox.reducer';
import { memberActivated, memberDeactivated } from '../../reducers/session.reducer';
import { subscribeToLiveQuery } from '../liveQueries';
import { deliverEntry, outboxRequestTimedOut } from '../outbox/deliverEntry';
import { saveDraft } from '../outbox/draftStorage';
import { restoreOutbox } from '../outbox/outboxStorage';
import { getRetryDelayMs } from '../retryWithBackoff';
import type { AppListenerApi, AppStartListening } from '../storeTypes';

/** A sent entry stands in for what a trigger derives from it, such as a count or a chat's preview. */
const SENT_RETENTION_MS = 30 * SECOND_MS;

const drainStarted = createAction<string>('outbox/drainStarted');

function selectNextEntry(state: RootState, target: string): OutboxEntry | undefined {
  return selectTargetEntries(state, target).find(({ status }) => status === 'pending');
}

/** A message that is delivered while its chat is closed would be missing from the offline cache. */
function cacheDeliveredMessage({ operation }: OutboxEntry, api: AppListenerApi): void {
  if (operation.type !== 'createContent' || operation.payload.destination.kind !== 'message')
    return;
  const { channelId } = operation.payload.destination;
  const state = api.getState();
  // One read after the last of a batch covers them all.
  const isLast = selectNextEntry(state, collections.messages.getPath(channelId)) === undefined;
  if (!isLast || state.chats.visibleChannelIds.includes(channelId)) return;
  const unsubscribe = api.dispatch(
    subscribeToLiveQuery(messagesApi.endpoints.listMessages, { channelId, anchor: null }),
  );
  unsubscribe();
}

async function reportReplication(
  { id, operation, memberId }: OutboxEntry,
  api: AppListenerApi,
): Promise<void> {
  const documentPath = getOperationPath(operation, memberId);
  const collectionPath = documentPath.slice(0, documentPath.lastIndexOf('/'));
  await Promise.all(
    api.extra.replicas.listReplicas(memberId, collectionPath).map(waitForOwnWrites),
  );
  api.dispatch(outboxEntryReplicated(id));
}

/** A member's action also restores the outbox, which ends the backoff. */
async function waitForRestoredOutbox(memberId: string, api: AppListenerApi): Promise<void> {
  for (let failureCount = 1; ; failureCount++) {
    const [result] = await api.pause(Promise.allSettled([api.dispatch(restoreOutbox(memberId))]));
    if (result.status === 'fulfilled') return;
    console.warn(`Cannot restore the outbox: ${String(result.reason)}`);
    await api.take(outboxRestored.match, getRetryDelayMs(failureCount));
  }
}

export function registerOutboxListeners(startListening: AppStartListening): void {
  const activeTargets = new Set<string>();

  async function drainTarget(target: string, api: AppListenerApi): Promise<void> {
    // The new row is painted before the SDK prepares its write.
    await api.delay(0);
    for (;;) {
      const entry = selectNextEntry(api.getState(), target);
      if (entry === undefined) break;
      // Discard ends the entry's upload or backoff, so the next entry does not wait for either.
      const stopListening = startListening({
        predicate: (action, _state, previousState) =>
          outboxEntryRemoved.match(action) &&
          action.payload === entry.id &&
          previousState.outbox.entities[entry.id]?.status === 'pending',
        effect: (_action, { dispatch }) => {
          api.cancel();
          dispatch(drainStarted(target));
        },
      });
      await deliverEntry(api, entry).finally(stopListening);
    }
    activeTargets.delete(target);
  }

  async function runOutbox(memberId: string, api: AppListenerApi): Promise<never> {
    activeTargets.clear();
    await waitForRestoredOutbox(memberId, api);
    for (;;) {
      for (const target of Object.keys(selectEntriesByTarget(api.getState()))) {
        if (activeTargets.has(target) || !selectNextEntry(api.getState(), target)) continue;
        activeTargets.add(target);
        api.dispatch(drainStarted(target));
      }
      await api.take(outboxEntrySaved.match);
    }
  }

  startListening({
    matcher: isAnyOf(memberActivated, memberDeactivated, drainStarted),
    effect: async (action, api) => {
      if (drainStarted.match(action)) return drainTarget(action.payload, api);
      api.cancelActiveListeners();
      if (memberActivated.match(action)) await runOutbox(action.payload.memberId, api);
    },
  });

  // The SDK does not detect a half-open connection. One reset per timeout serves every target.
  startListening({
    actionCreator: outboxRequestTimedOut,
    effect: async (_action, api) => {
      if (!selectIsOnline(api.getState())) return;
      api.unsubscribe();
      void resetConnection(api.extra, true);
      await api.take(memberDeactivated.match, REQUEST_TIMEOUT_MS);
      api.subscribe();
    },
  });

  startListening({
    actionCreator: outboxEntrySaved,
    effect: async ({ payload: entry }, api) => {
      if (entry.status !== 'sent') return;
      cacheDeliveredMessage(entry, api);
      await Promise.all([
        reportReplication(entry, api),
        api.take(memberDeactivated.match, SENT_RETENTION_MS),
      ]);
      api.dispatch(outboxEntryRemoved(entry.id));
    },
  });

  startListening({
    actionCreator: draftChanged,
    effect: ({ payload }, { dispatch }) => dispatch(saveDraft(payload.key)),
  });
}
