import { collections, DAY_MS, getDirectChannelId, HOUR_MS, messageSchema } from '@clubroom/domain';
import { selectMutedUntil } from '../../../src/store/chats/channelSelectors';
import {
  discardEntry,
  enqueueOperation,
  retryEntry,
} from '../../../src/store/outbox/outboxActions';
import { adminFirestore, createTestMember, type TestMember } from '../../support/admin';
import { readChannel, readChatPref, storeMessage, writeChatPrefs } from '../../support/chats';
import { waitUntil } from '../../support/waitUntil';
import { readStoredTexts, startDevice } from '../messages/startDevice';

let sender: TestMember;
let recipient: TestMember;
let channelId: string;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createTestMember(), createTestMember()]);
  channelId = getDirectChannelId(sender.id, recipient.id);
});

afterEach(() => jest.restoreAllMocks());

test('A, B and C, queued offline, arrive once each after a restart and a reconnect', async () => {
  const firstLaunch = await startDevice(sender);
  firstLaunch.setOnline(false);
  await firstLaunch.sendText(channelId, 'A');
  // The device's clock moves back between two messages.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await firstLaunch.sendText(channelId, 'B');
  await firstLaunch.sendText(channelId, 'C');
  clock.mockRestore();
  await firstLaunch.terminateApp();

  const secondLaunch = await startDevice(sender, { storage: firstLaunch.storage, isOnline: false });
  await waitUntil(() => secondLaunch.listUnsent().length === 3);
  expect(await readStoredTexts(channelId)).toEqual([]);
  secondLaunch.setOnline(true);
  await secondLaunch.waitForDelivery();

  expect(await readStoredTexts(channelId)).toEqual(['A', 'B', 'C']);
  expect(secondLaunch.listUnsent()).toEqual([]);
  // The chat was never opened, but offline it must show what has left the outbox.
  const tableKey = collections.messages.getPath(channelId);
  const location = { schema: messageSchema, tableKey, resultKey: 'newest' };
  await waitUntil(async () => {
    const cachedMessages = await secondLaunch.store.dispatch((_dispatch, _getState, services) =>
      services.offlineCache.withView(sender.id, location, (view) => view.readResult() ?? []),
    );
    expect(cachedMessages.map(({ text }) => text)).toEqual(['C', 'B', 'A']);
  });
});

test('a rejected message does not block the queue, survives a restart, and can be retried or discarded', async () => {
  const block = adminFirestore.doc(collections.blocks.getDocumentPath(recipient.id, sender.id));
  await block.set({});
  const firstLaunch = await startDevice(sender);
  await firstLaunch.sendText(channelId, 'Retried');
  await firstLaunch.sendText(channelId, 'Discarded');
  await firstLaunch.waitForDelivery();
  await block.delete();
  await firstLaunch.sendText(channelId, 'Later');
  await firstLaunch.waitForDelivery();
  await firstLaunch.terminateApp();

  const { store, listUnsent, waitForDelivery } = await startDevice(sender, {
    storage: firstLaunch.storage,
  });
  await waitUntil(() => listUnsent().length > 0);
  expect(listUnsent()).toMatchObject([
    { operation: { payload: { text: 'Retried' } }, status: 'failed' },
    { operation: { payload: { text: 'Discarded' } }, status: 'failed' },
  ]);
  expect(await readStoredTexts(channelId)).toEqual(['Later']);

  const [retriedId = '', discardedId = ''] = listUnsent().map(({ id }) => id);
  await store.dispatch(retryEntry(retriedId));
  await store.dispatch(discardEntry(discardedId));
  await waitForDelivery();
  expect(listUnsent()).toEqual([]);
  expect(await readStoredTexts(channelId)).toEqual(['Later', 'Retried']);
});

test('a message that arrives while Archive is queued, or after it, leaves the chat in the list', async () => {
  const { createdAt } = await storeMessage({ channelId, senderId: recipient.id });
  await waitUntil(() => readChannel(channelId));
  const { store, waitForDelivery } = await startDevice(sender);

  for (const [lastMessageAt, archived] of [
    [createdAt - 1, false],
    [createdAt, true],
  ] as const) {
    const payload = { channelId, archived: true, lastMessageAt };
    await store.dispatch(enqueueOperation({ type: 'setChatArchived', payload }));
    await waitForDelivery();
    expect(await readChatPref(sender.id, channelId)).toMatchObject({ archived });
  }

  await storeMessage({ channelId, senderId: recipient.id, createdAt: Date.now() + 1 });
  await waitUntil(async () =>
    expect((await readChatPref(sender.id, channelId))?.archived).toBe(false),
  );
});

test('a chat shows as muted on a device whose clock is past the end of the mute', async () => {
  const mutedUntil = Date.now() + HOUR_MS;
  await writeChatPrefs([{ memberId: sender.id, channelId, mutedUntil }]);
  const getRealTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + DAY_MS);
  const { store } = await startDevice(sender);

  await waitUntil(() => expect(selectMutedUntil(store.getState(), channelId)).toBe(mutedUntil));
});
