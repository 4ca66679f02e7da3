import { outboxMessageSchema, SECOND_MS, type OutboxMessage } from '@clubroom/domain';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { resetConnection } from '../../api/network.api';
import { deliverMessage } from '../../api/outbox.api';
import type { RootState } from '../../reducers';
import { connectivityChanged, selectIsOnline } from '../../reducers/connectivity.reducer';
import {
  outboxMessageRemoved,
  outboxMessageSaved,
  outboxRestored,
  selectUnsentMessages,
} from '../../reducers/outbox.reducer';
import { memberActivated, memberDeactivated } from '../../reducers/session.reducer';
import { prefetchMessages } from '../chats/prefetchMessages';
import { OUTBOX_COLLECTION } from '../outbox';
import { retryWithBackoff } from '../retryWithBackoff';
import type { AppListenerApi, AppStartListening } from '../storeTypes';

/** The acknowledgement can precede the listener's copy; the row must not vanish between them. */
const SENT_RETENTION_MS = 30 * SECOND_MS;

const deliveryStarted = createAction<OutboxMessage>('outbox/deliveryStarted');

function selectPendingMessages(state: RootState): OutboxMessage[] {
  return selectUnsentMessages(state).filter(({ status }) => status === 'pending');
}

async function settleMessage(message: OutboxMessage, api: AppListenerApi): Promise<void> {
  const { id, senderId, status } = message;
  const { durableStorage } = api.extra;
  api.dispatch(outboxMessageSaved(message));
  const storageUpdate =
    status === 'sent'
      ? durableStorage.remove(senderId, OUTBOX_COLLECTION, id)
      : durableStorage.write(senderId, OUTBOX_COLLECTION, id, message);
  // The stored record then stays pending, and the next launch settles it again.
  storageUpdate.catch((error: unknown) =>
    console.warn(`Cannot settle outbox message ${id}`, error),
  );
  if (status !== 'sent') return;
  await api.delay(SENT_RETENTION_MS);
  api.dispatch(outboxMessageRemoved(id));
}

async function deliverWithBackoff(message: OutboxMessage, api: AppListenerApi): Promise<void> {
  const status = await retryWithBackoff(api, async () => {
    while (!selectIsOnline(api.getState())) await api.take(connectivityChanged.match);
    const result = await api.pause(deliverMessage(api.extra, message));
    if (result !== 'pending') return result;
    // No answer while online suggests a half-open connection, which the SDK does not detect.
    if (selectIsOnline(api.getState())) void resetConnection(api.extra, true);
    return undefined;
  });
  await settleMessage({ ...message, status }, api);
}

/** Retries a failed read, because delivering newer messages first would reorder a chat. */
async function restoreOutbox(memberId: string, api: AppListenerApi): Promise<void> {
  const records = await retryWithBackoff(api, () =>
    api.extra.durableStorage
      .readAll(memberId, OUTBOX_COLLECTION, outboxMessageSchema)
      .catch((error: unknown) => {
        console.warn('Cannot read the stored outbox', error);
        return undefined;
      }),
  );
  api.throwIfCancelled();
  api.dispatch(outboxRestored(Object.values(records)));
}

/** Restores the outbox, then delivers one message at a time per channel until it is cancelled. */
async function runOutbox(memberId: string, api: AppListenerApi): Promise<never> {
  await restoreOutbox(memberId, api);
  const startedMessages = new WeakSet<OutboxMessage>();
  for (;;) {
    for (const message of uniqBy(
      selectPendingMessages(api.getState()),
      ({ channelId }) => channelId,
    )) {
      if (startedMessages.has(message)) continue;
      startedMessages.add(message);
      api.dispatch(deliveryStarted(message));
    }
    const [{ payload }] = await api.take(outboxMessageSaved.match);
    // A new message's bubble is painted before the SDK prepares its write.
    if (payload.status === 'pending') await api.delay(0);
  }
}

export function registerMessageListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(memberActivated, memberDeactivated, deliveryStarted),
    effect: async (action, api) => {
      if (deliveryStarted.match(action)) return deliverWithBackoff(action.payload, api);
      api.cancelActiveListeners();
      if (memberActivated.match(action)) await runOutbox(action.payload.memberId, api);
    },
  });

  // A message that is delivered while its chat is closed would be missing from the offline cache.
  startListening({
    actionCreator: outboxMessageSaved,
    effect: ({ payload: { status, channelId } }, api) => {
      if (status !== 'sent' || api.getState().chats.visibleChannelIds.includes(channelId)) return;
      // One read after the last of a batch covers them all.
      if (selectPendingMessages(api.getState()).some((next) => next.channelId === channelId))
        return;
      api.dispatch(prefetchMessages(channelId));
    },
  });
}
