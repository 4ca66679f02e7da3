import { compareCursors, DAY_MS, getDirectChannelId, MINUTE_MS } from '@clubroom/domain';
import { asyncNoop, noop, range, uniqBy } from 'es-toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { ReplicaRegistry } from '../../../src/api/core/replica/ReplicaRegistry';
import { findStoredMessage } from '../../../src/api/messageHistory';
import { findMatches } from '../../../src/api/search/findMatches';
import { MessageScan } from '../../../src/api/search/MessageScan';
import { OfflineCache } from '../../../src/services/storage/OfflineCache';
import { buildChannel, buildLastMessage } from '../../builders/channel';
import { buildMessage } from '../../builders/message';
import { createMemoryStorage } from '../../builders/services';
import { createRulesMember, getFirestoreAs } from '../../support/rules';
import { triggerlessContext } from '../../support/triggerlessContext';
import { waitUntil } from '../../support/waitUntil';

const OPEN_SCOPE = { senderId: null, channelId: null, startMs: null, endMs: null };
const NEWEST_AT = Date.UTC(2026, 5, 1);

/** Without a token's time, only the channels and messages advance a replica's cursor. */
const AUTH = { authStateReady: asyncNoop, currentUser: null };

let member, account, messages, channels;

const getIds = (items) => items.map(({ id }) => id);
const getScannedIds = (scan) => getIds(findMatches(scan.getState(), OPEN_SCOPE, ''));
const waitUntilStopped = (scan) => waitUntil(() => !scan.getState().isScanning);

function buildDirectMessages(count, getCreatedAt) {
  const otherId = randomUUID();
  return range(count).map((index) =>
    buildMessage({
      channelId: getDirectChannelId(member.id, otherId),
      senderId: index % 2 ? member.id : otherId,
      createdAt: getCreatedAt(index),
    }),
  );
}

function buildChannels(chatMessages) {
  return uniqBy(chatMessages, ({ channelId }) => channelId).map(({ channelId, id, createdAt }) =>
    buildChannel({ id: channelId, lastMessage: buildLastMessage({ id, createdAt }) }),
  );
}

async function startDevice(storage = createMemoryStorage()) {
  const firestore = getFirestoreAs(member.id);
  const offlineCache = new OfflineCache(storage);
  await offlineCache.open(member.id);
  const services = {
    firebase: { firestore },
    offlineCache,
    replicas: new ReplicaRegistry(offlineCache, AUTH),
  };

  function startScan(scannedChannels, { scope = {}, isOnline = true } = {}) {
    const scan = new MessageScan(services, { ...OPEN_SCOPE, ...scope });
    const unsubscribe = scan.subscribe(noop);
    scan.setChannels(scannedChannels, account, isOnline);
    return { scan, unsubscribe };
  }
  async function runScan(...parameters) {
    const { scan } = startScan(...parameters);
    await waitUntilStopped(scan);
    return scan;
  }
  /** Any read of the restarted device fails, so a scan without an error has read nothing. */
  async function restartWithoutNetwork() {
    // This write is queued behind those of the scan.
    await offlineCache.write(member.id, 'marker', true);
    const device = await startDevice(createMemoryStorage(Object.fromEntries(storage.entries)));
    await disableNetwork(device.firestore);
    return device;
  }
  return { firestore, services, startScan, runScan, restartWithoutNetwork };
}

beforeAll(async () => {
  member = await createRulesMember();
  account = { id: member.id, chatHistoryStarts: {}, deletionTimes: {}, movedAt: null };
  // Three busy chats, whose timestamps tie within and across pages, and 30 dormant ones.
  messages = [
    ...range(3).flatMap(() =>
      buildDirectMessages(1000, (index) => NEWEST_AT - Math.floor(index / 7) * MINUTE_MS),
    ),
    ...range(30).flatMap(() =>
      buildDirectMessages(2, (index) => NEWEST_AT - (100 + index) * DAY_MS),
    ),
  ].sort((left, right) => compareCursors(right, left));
  await writeMessages(messages, triggerlessContext.firestore);
  channels = buildChannels(messages);
});

it('pauses after about 2,000 messages, repeats that from the cache, then reaches each message once', async () => {
  const firstDevice = await startDevice();
  const firstScan = await firstDevice.runScan(channels);

  const firstIds = getScannedIds(firstScan);
  expect(firstIds.length).toBeGreaterThanOrEqual(2000);
  expect(firstScan.getState().batches.flat().length).toBeLessThan(2500);
  expect(firstIds).toEqual(getIds(messages.slice(0, firstIds.length)));
  expect(firstScan.getState().scannedUntil).toBe(messages[firstIds.length].createdAt);
  expect(buildChannels(firstScan.getState().batches.flat()).length).toBeLessThan(10);

  const device = await firstDevice.restartWithoutNetwork();
  const scan = await device.runScan(channels);
  expect(scan.getState().error).toBeNull();
  expect(getScannedIds(scan)).toEqual(firstIds);

  await enableNetwork(device.firestore);
  scan.resumeScan();
  await waitUntilStopped(scan);
  expect(getScannedIds(scan)).toEqual(getIds(messages));
  expect(scan.getState().scannedUntil).toBeNull();
});

it('reads only the sender’s messages within the dates, and none that an unfiltered scan has read', async () => {
  const [startMs, endMs] = [NEWEST_AT - 20 * MINUTE_MS, NEWEST_AT - 10 * MINUTE_MS - 1];
  const scope = { senderId: member.id, startMs, endMs };
  const [channel] = channels;
  const expectedIds = getIds(
    messages.filter(
      ({ channelId, senderId, createdAt }) =>
        channelId === channel.id &&
        senderId === member.id &&
        createdAt >= startMs &&
        createdAt < endMs,
    ),
  );
  expect(getScannedIds(await (await startDevice()).runScan([channel], { scope }))).toEqual(
    expectedIds,
  );

  const firstDevice = await startDevice();
  await firstDevice.runScan([channel]);
  const scan = await (await firstDevice.restartWithoutNetwork()).runScan([channel], { scope });
  expect(scan.getState()).toMatchObject({ error: null, scannedUntil: null });
  expect(getScannedIds(scan)).toEqual(expectedIds);
});

describe('a stored chat', () => {
  let chatMessages, channel, device;

  beforeEach(async () => {
    chatMessages = buildDirectMessages(120, (index) => NEWEST_AT - index * MINUTE_MS);
    [channel] = buildChannels(chatMessages);
    await writeMessages(chatMessages, triggerlessContext.firestore);
    const firstDevice = await startDevice();
    await firstDevice.runScan([channel]);
    device = await firstDevice.restartWithoutNetwork();
  });

  it('is searched and opened offline, and reports the messages that it lacks', async () => {
    const scan = await device.runScan([channel], { isOnline: false });
    expect(scan.getState().scannedUntil).toBeNull();

    const createdAt = NEWEST_AT + DAY_MS;
    scan.setChannels(buildChannels([{ ...chatMessages[0], createdAt }]), account, false);
    await waitUntil(() => scan.getState().scannedUntil === createdAt);
    expect(getScannedIds(scan)).toEqual(getIds(chatMessages));

    const findMessage = (messageId) =>
      findStoredMessage(device.services, { account, channelId: channel.id, messageId });
    expect(await findMessage(chatMessages[119].id)).toEqual(chatMessages[119]);
    expect(await findMessage(randomUUID())).toBeNull();
  });

  it('never yields a message that was deleted since, and catches up once', async () => {
    const deletedAt = NEWEST_AT + DAY_MS;
    const [deletedMessage] = chatMessages.splice(110, 1);
    await writeMessages(
      [{ ...deletedMessage, text: '', deletedAt, updatedAt: deletedAt }],
      triggerlessContext.firestore,
    );
    const revisedChannels = [
      { ...channel, revisedAt: deletedAt, updatedAt: deletedAt + MINUTE_MS },
    ];

    expect(getScannedIds(await device.runScan(revisedChannels, { isOnline: false }))).toEqual([]);
    await enableNetwork(device.firestore);
    expect(getScannedIds(await device.runScan(revisedChannels))).toEqual(getIds(chatMessages));

    const scan = await (await device.restartWithoutNetwork()).runScan(revisedChannels);
    expect(scan.getState().error).toBeNull();
    expect(getScannedIds(scan)).toEqual(getIds(chatMessages));
  });

  it('never yields a message before a later history start', async () => {
    await enableNetwork(device.firestore);
    const scan = await device.runScan([channel]);

    scan.setChannels([channel], { ...account, movedAt: chatMessages[2].createdAt }, true);

    await waitUntil(() => expect(getScannedIds(scan)).toEqual(getIds(chatMessages.slice(0, 3))));
  });
});

it('stops reading when it is cancelled', async () => {
  const { scan, unsubscribe } = (await startDevice()).startScan(channels);

  unsubscribe();
  await waitUntilStopped(scan);

  expect(scan.getState().batches.flat()).toEqual([]);
});

it('skips a group that the member may no longer read', async () => {
  const scan = await (await startDevice()).runScan([buildChannel(), channels.at(-1)]);

  expect(scan.getState()).toMatchObject({ error: null, scannedUntil: null });
  expect(getScannedIds(scan)).toHaveLength(2);
});

it('reports a lost connection, not an empty result, and resumes', async () => {
  const { firestore, runScan } = await startDevice();
  await disableNetwork(firestore);
  const scan = await runScan(channels.slice(-3));
  expect(scan.getState().error).toEqual({ code: 'unavailable' });

  await enableNetwork(firestore);
  scan.resumeScan();
  await waitUntilStopped(scan);
  expect(getScannedIds(scan)).toHaveLength(6);
});
