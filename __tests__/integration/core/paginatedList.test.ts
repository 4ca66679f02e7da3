import {
  collections,
  compareCursors,
  DAY_MS,
  getDirectChannelId,
  MINUTE_MS,
  SECOND_MS,
  type Cursor,
  type Message,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { doc, serverTimestamp, setDoc, setLogLevel, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { writeMessages } from '../../../dev/seed/writeMessages';
import type { PageDirection } from '../../../src/api/core/LiveController';
import { MESSAGE_PAGE_SIZE, messagesApi } from '../../../src/api/messages.api';
import { loadListPage } from '../../../src/store/liveQueries';
import { buildMessage } from '../../builders/message';
import {
  adminFirestore,
  createTestMember,
  disableTriggers,
  enableTriggers,
} from '../../support/admin';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const member = { id: randomUUID() };
let channelId: string;
let history: Message[];

const getIds = (items: Cursor[] = []) => items.map(({ id }) => id);

/** Returns messages newest first. Each timestamp has microseconds and is shared by 7 messages. */
function buildHistory(count: number, startMs: number) {
  return range(count)
    .map((index) => {
      const createdAt = startMs + Math.floor(index / 7) * MINUTE_MS + 0.125;
      return buildMessage({ channelId, senderId: member.id, createdAt, updatedAt: createdAt });
    })
    .sort((left, right) => compareCursors(right, left));
}

beforeAll(() => Promise.all([createTestMember(member), disableTriggers()]));
afterAll(enableTriggers);

beforeEach(() => {
  channelId = getDirectChannelId(member.id, randomUUID());
  history = buildHistory(230, Date.now() - 2 * DAY_MS);
  return writeMessages(history);
});

async function openList(anchor: Cursor | null = null, options = {}) {
  const device = await startTestStore(member, options);
  const { listMessages } = messagesApi.endpoints;
  const argument = {
    channelId,
    anchor: anchor && { id: anchor.id, createdAt: anchor.createdAt },
  };
  await device.store.dispatch(listMessages.initiate(argument));
  const getList = () => listMessages.select(argument)(device.store.getState()).data!;
  await waitUntil(getList);

  async function loadAllPages(direction: PageDirection) {
    await waitUntil(() => {
      device.store.dispatch(loadListPage(getList().queryId, direction));
      return getList().value?.[direction === 'older' ? 'hasOlder' : 'hasNewer'] === false;
    });
  }
  return { ...device, getList, loadAllPages };
}

test('pages both ways from an anchor through tied timestamps, each message once', async () => {
  const anchor = history[120]!;
  const { getList, loadAllPages } = await openList(anchor);
  const firstPage = await waitUntil(() => getList().value ?? null);
  expect(firstPage).toMatchObject({ hasOlder: true, hasNewer: true });
  const startIndex = getIds(history).indexOf(firstPage.items[0]!.id);
  expect(getIds(firstPage.items)).toEqual(
    getIds(history.slice(startIndex, startIndex + firstPage.items.length)),
  );
  expect(getIds(firstPage.items)).toContain(anchor.id);

  await Promise.all([loadAllPages('older'), loadAllPages('newer')]);
  expect(getIds(getList().value?.items)).toEqual(getIds(history));
});

test('an edit reaches the oldest loaded page and keeps the identity of the other messages', async () => {
  const { getList, loadAllPages } = await openList();
  await loadAllPages('older');
  const [newestMessage] = getList().value!.items;
  await adminFirestore
    .doc(`channels/${channelId}/messages/${history.at(-1)!.id}`)
    .update({ text: 'Edited', updatedAt: FieldValue.serverTimestamp() });
  await waitUntil(() => getList().value?.items.at(-1)?.text === 'Edited');
  expect(getList().value?.items[0]).toBe(newestMessage);
});

test('an offline start shows the cached page, and confirms it after reconnecting', async () => {
  const online = await openList();
  const { items } = await waitUntil(() => online.getList().value ?? null);
  online.stopStore();

  const { getList, setOnline } = await openList(null, { storage: online.storage, isOnline: false });
  await waitUntil(() => getList().error);
  expect(getList()).toMatchObject({ isStale: true, value: { items } });
  setOnline(true);
  await waitUntil(() =>
    expect(getList()).toMatchObject({ isStale: false, error: null, value: { items } }),
  );
});

test('a page that is read during unconfirmed edits omits them once they are rejected', async () => {
  const { getList, loadAllPages, services } = await openList();
  await waitUntil(() => !getList().isStale);
  setLogLevel('silent');
  // Each rejection restarts the write stream, so the last edit is pending for longer than the read.
  const edits = history.slice(MESSAGE_PAGE_SIZE, MESSAGE_PAGE_SIZE + 30).map(({ id }) =>
    updateDoc(
      doc(services.firebase.firestore, collections.messages.getDocumentPath(channelId, id)),
      {
        text: 'Rejected',
        updatedAt: serverTimestamp(),
      },
    ),
  );
  await Promise.all([
    ...edits.map((edit) => expect(edit).rejects.toThrow()),
    loadAllPages('older'),
  ]);
  expect(getList().value?.items.map(({ text }) => text)).not.toContain('Rejected');
  expect(getIds(getList().value?.items)).toEqual(getIds(history));
});

test('a page that is read while stored messages are sent again does not end the list', async () => {
  const { getList, loadAllPages, services } = await openList();
  await waitUntil(() => !getList().isStale);
  const writes = history.slice(MESSAGE_PAGE_SIZE, MESSAGE_PAGE_SIZE + 30).map(({ id, ...fields }) =>
    setDoc(doc(services.firebase.firestore, collections.messages.getDocumentPath(channelId, id)), {
      ...fields,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }),
  );
  await Promise.all([Promise.allSettled(writes), loadAllPages('older')]);
  expect(getIds(getList().value?.items)).toEqual(getIds(history));
});

test('a listener that the SDK resumes with an empty result reports no error', async () => {
  const { getList, setOnline, store } = await openList();
  const errors: unknown[] = [];
  store.subscribe(() => getList()?.error && errors.push(getList().error));
  for (let reconnectCount = 0; reconnectCount < 3; reconnectCount++) {
    await waitUntil(() => !getList().isStale);
    setOnline(true);
  }
  expect(errors).toEqual([]);
});

// A history start adds an inequality filter, and with it a field to the order of the changes.
test.each([null, new Date(Date.UTC(2020, 0))])(
  'applies more changes than one listener window holds, without a gap (history start: %p)',
  async (movedAt) => {
    await adminFirestore.doc(collections.accounts.getDocumentPath(member.id)).update({ movedAt });
    const { getList, setOnline } = await openList();
    const { items } = await waitUntil(() => getList().value ?? null);
    setOnline(false);
    // Each window spans more time than the overlap of two windows.
    const newMessages = buildHistory(260, Date.now() - DAY_MS).map((message, index) => ({
      ...message,
      updatedAt: Date.now() + index * SECOND_MS,
    }));
    await writeMessages(newMessages);
    setOnline(true);
    await waitUntil(() =>
      expect(getIds(getList().value?.items)).toEqual(getIds([...newMessages, ...items])),
    );
  },
);
