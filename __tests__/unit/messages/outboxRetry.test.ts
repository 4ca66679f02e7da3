import { mockDeliverMessage } from './mockDeliverMessage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { rootReducer } from '../../../src/reducers';
import { channelShown } from '../../../src/reducers/chats.reducer';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { outboxMessageSaved, selectChannelOutbox } from '../../../src/reducers/outbox.reducer';
import { memberActivated, memberDeactivated } from '../../../src/reducers/session.reducer';
import { DurableStorage } from '../../../src/services/storage/DurableStorage';
import { registerMessageListeners } from '../../../src/store/listeners/messages.listeners';
import type { AppStartListening } from '../../../src/store/storeTypes';
import { buildOutboxMessage } from '../../builders/message';
import { createMemoryStorage } from '../../builders/services';

function listAttempts() {
  return mockDeliverMessage.mock.calls.map(([, { text }]) => text).join(' ');
}

/** Queues one message per text. Its first character is its channel, which is on screen. */
async function startOutbox(...texts: string[]) {
  const listeners = createListenerMiddleware({
    extra: { durableStorage: new DurableStorage(createMemoryStorage()) },
  });
  registerMessageListeners(listeners.startListening as AppStartListening);
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().prepend(listeners.middleware),
  });
  store.dispatch(memberActivated({ memberId: 'me' }));
  for (const channelId of ['a', 'b']) store.dispatch(channelShown(channelId));
  texts.forEach((text, queuedAt) =>
    store.dispatch(
      outboxMessageSaved(buildOutboxMessage({ text, channelId: text.charAt(0), queuedAt })),
    ),
  );
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockDeliverMessage.mockReset().mockResolvedValue('pending');
});
afterEach(() => jest.useRealTimers());

test('the retry delay doubles from one second up to a minute', async () => {
  await startOutbox('a1');
  for (const [index, delaySeconds] of [1, 2, 4, 8, 16, 32, 60, 60].entries()) {
    await jest.advanceTimersByTimeAsync(delaySeconds * 1000 - 1);
    expect(mockDeliverMessage).toHaveBeenCalledTimes(index + 1);
    await jest.advanceTimersByTimeAsync(1);
    expect(mockDeliverMessage).toHaveBeenCalledTimes(index + 2);
  }
});

test('a pending message holds up only its own channel', async () => {
  mockDeliverMessage.mockImplementation((_services, { text }) =>
    Promise.resolve(text === 'a1' ? 'pending' : 'sent'),
  );
  await startOutbox('a1', 'a2', 'b1', 'b2');
  expect(listAttempts()).toBe('a1 b1 b2');
});

test('nothing is attempted offline, and a reconnect ends the delay', async () => {
  const store = await startOutbox('a1', 'a2');
  store.dispatch(connectivityChanged(false));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(listAttempts()).toBe('a1');

  mockDeliverMessage.mockResolvedValue('sent');
  store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(0);
  expect(listAttempts()).toBe('a1 a1 a2');
});

test('a sent message stays briefly, until the listener has its copy', async () => {
  mockDeliverMessage.mockResolvedValue('sent');
  const store = await startOutbox('a1');
  expect(selectChannelOutbox(store.getState(), 'a')).toMatchObject([{ status: 'sent' }]);
  await jest.runOnlyPendingTimersAsync();
  expect(selectChannelOutbox(store.getState(), 'a')).toEqual([]);
});

test('a failed read of the stored outbox delays delivery and does not end it', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(DurableStorage.prototype, 'readAll').mockRejectedValueOnce(new Error('disk I/O'));
  mockDeliverMessage.mockResolvedValue('sent');
  await startOutbox('a1');
  expect(warn).toHaveBeenCalledTimes(1);
  expect(listAttempts()).toBe('');

  await jest.advanceTimersByTimeAsync(1000);
  expect(listAttempts()).toBe('a1');
});

test('the end of the session stops the retries', async () => {
  const store = await startOutbox('a1');
  store.dispatch(memberDeactivated({ memberId: 'me' }));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(listAttempts()).toBe('a1');
});
