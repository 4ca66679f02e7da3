import { collections, getDirectChannelId } from '@clubroom/domain';
import { readCachedMessages } from '../../../src/api/messages.api';
import { draftChanged, selectDraft } from '../../../src/reducers/drafts.reducer';
import { discardMessage, retryMessage } from '../../../src/store/outbox';
import { adminFirestore, createTestMember, endpoints, type TestMember } from '../../support/admin';
import { waitUntil } from '../../support/waitUntil';
import { readStoredTexts, startDevice } from './startDevice';
import { startFaultProxy } from './startFaultProxy';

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
  expect(await secondLaunch.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('/outbox/'),
  );
  // The chat was never opened, but offline it must show what has left the outbox.
  await waitUntil(async () => {
    const cachedMessages = await secondLaunch.store.dispatch((_dispatch, _getState, services) =>
      readCachedMessages(services, sender.id, channelId),
    );
    expect(cachedMessages.map(({ text }) => text)).toEqual(['C', 'B', 'A']);
  });
});

test('a lost acknowledgement and its retry give one message, shown as sent', async () => {
  const proxy = await startFaultProxy(endpoints.ports.firestore);
  const device = await startDevice(sender, { firestorePort: proxy.port });
  proxy.scheduleFault('Acknowledge me', 'dropAcknowledgement');
  await device.sendText(channelId, 'Acknowledge me');
  await device.waitForDelivery();

  expect(proxy.firedFaults).toEqual(['dropAcknowledgement']);
  expect(device.listUnsent()).toEqual([]);
  expect(await readStoredTexts(channelId)).toEqual(['Acknowledge me']);
});

test('rejected messages hold up nothing, survive a restart, and can be retried or discarded', async () => {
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
    { text: 'Retried', status: 'failed' },
    { text: 'Discarded', status: 'failed' },
  ]);
  expect(await readStoredTexts(channelId)).toEqual(['Later']);

  const [retriedId = '', discardedId = ''] = listUnsent().map(({ id }) => id);
  await store.dispatch(retryMessage(retriedId));
  await store.dispatch(discardMessage(discardedId));
  await waitForDelivery();
  expect(listUnsent()).toEqual([]);
  expect(await readStoredTexts(channelId)).toEqual(['Later', 'Retried']);
});

test('the draft is cleared only after the message is stored, and keeps what was typed meanwhile', async () => {
  const { store, sendText, waitForDelivery } = await startDevice(sender);
  const sendPromise = sendText(channelId, ' Hello ');
  expect(selectDraft(store.getState(), channelId).text).toBe(' Hello ');
  store.dispatch(draftChanged({ key: channelId, changes: { text: ' Hello An' } }));
  await sendPromise;
  expect(selectDraft(store.getState(), channelId).text).toBe('An');
  await waitForDelivery();
  expect(await readStoredTexts(channelId)).toEqual(['Hello']);
});

test('a full device rejects the send and keeps the draft', async () => {
  const { store, storage, sendText, listUnsent } = await startDevice(sender);
  storage.isFull = true;
  await expect(sendText(channelId, 'Hello')).rejects.toMatchObject({ code: 'storage_full' });
  expect(selectDraft(store.getState(), channelId).text).toBe('Hello');
  expect(listUnsent()).toEqual([]);
});
