import { compareCursors, DAY_MS, getDirectChannelId, MINUTE_MS } from '@clubroom/domain';
import { noop, range, uniqBy } from 'es-toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { createMessagesQuery } from '../../../src/api/createMessagesQuery';
import { findMatches } from '../../../src/api/search/findMatches';
import { MessageScan } from '../../../src/api/search/MessageScan';
import { MessageScanner } from '../../../src/api/search/MessageScanner';
import { buildChannel, buildLastMessage } from '../../builders/channel';
import { buildMessage } from '../../builders/message';
import { createRulesMember, getFirestoreAs } from '../../support/rules';
import { triggerlessContext } from '../../support/triggerlessContext';
import { waitUntil } from '../../support/waitUntil';

const OPEN_SCOPE = { senderId: null, channelId: null, startMs: null, endMs: null };
const ACCOUNT = { chatHistoryStarts: {}, movedAt: null };
const NEWEST_AT = Date.UTC(2026, 5, 1);

let member, firestore, messages, channels;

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

function startScan(scope = OPEN_SCOPE, scannedChannels = channels) {
  const scan = new MessageScan(firestore, scope);
  const unsubscribe = scan.subscribe(noop);
  scan.setChannels(scannedChannels, ACCOUNT);
  return { scan, unsubscribe };
}

beforeAll(async () => {
  member = await createRulesMember();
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
  channels = uniqBy(messages, ({ channelId }) => channelId).map(({ channelId, id, createdAt }) =>
    buildChannel({ id: channelId, lastMessage: buildLastMessage({ id, createdAt }) }),
  );
});

beforeEach(() => {
  firestore = getFirestoreAs(member.id);
});

it('finds the newest messages without querying channels whose last message is older', async () => {
  const scanner = new MessageScanner(OPEN_SCOPE);
  channels.forEach((channel) =>
    scanner.addChannel(channel, createMessagesQuery(firestore, ACCOUNT, channel.id)),
  );

  const batch = await scanner.readBatch();

  expect(getIds(batch)).toEqual(expect.arrayContaining(getIds(messages.slice(0, 20))));
  expect(scanner.readCount).toBeLessThan(70);
});

it('pauses after about 2,000 messages, then reaches each message once', async () => {
  const { scan } = startScan();
  await waitUntilStopped(scan);

  const firstIds = getScannedIds(scan);
  expect(firstIds.length).toBeGreaterThan(1500);
  expect(firstIds.length).toBeLessThan(2500);
  expect(firstIds).toEqual(getIds(messages.slice(0, firstIds.length)));
  expect(scan.getState().scannedUntil).toBe(messages[firstIds.length - 1].createdAt);

  scan.resumeScan();
  await waitUntilStopped(scan);
  expect(getScannedIds(scan)).toEqual(getIds(messages));
  expect(scan.getState().scannedUntil).toBeNull();
});

it('reads only the sender’s messages within the dates', async () => {
  const [startMs, endMs] = [NEWEST_AT - 20 * MINUTE_MS, NEWEST_AT - 10 * MINUTE_MS];
  const { scan } = startScan({ ...OPEN_SCOPE, senderId: member.id, startMs, endMs });
  await waitUntilStopped(scan);

  const expected = messages.filter(
    ({ senderId, createdAt }) =>
      senderId === member.id && createdAt >= startMs && createdAt < endMs,
  );
  expect(getScannedIds(scan)).toEqual(getIds(expected));
});

it('stops reading when it is cancelled', async () => {
  const { scan, unsubscribe } = startScan();

  unsubscribe();
  await waitUntilStopped(scan);

  expect(scan.getState().batches).toHaveLength(1);
});

it('skips a group that the member may no longer read', async () => {
  const { scan } = startScan(OPEN_SCOPE, [buildChannel(), channels.at(-1)]);
  await waitUntilStopped(scan);

  expect(scan.getState()).toMatchObject({ error: null, scannedUntil: null });
  expect(getScannedIds(scan)).toHaveLength(2);
});

it('reports a lost connection, not an empty result, and resumes', async () => {
  await disableNetwork(firestore);
  const { scan } = startScan(OPEN_SCOPE, channels.slice(-3));
  await waitUntilStopped(scan);
  expect(scan.getState().error).toEqual({ code: 'unavailable' });

  await enableNetwork(firestore);
  scan.resumeScan();
  await waitUntilStopped(scan);
  expect(getScannedIds(scan)).toHaveLength(6);
});
