import { compareCursors, HOUR_MS, SECOND_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { MAX_CACHE_ENTRY_LENGTH } from '../../../../src/services/storage/OfflineCache';
import { PENDING_TIMESTAMP } from './fakeQueries';
import { FakeServer, GROUP_IDS } from './FakeServer';
import { PAGE_SIZE, RECENT_PIN_COUNT } from './itemEndpoints';
import { advanceTime, startDevice, type Device, type OpenList } from './startDevice';

const ITEM_COUNT = 400;

let server: FakeServer;
let device: Device;

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(Date.UTC(2027, 0, 1, 12, 30));
  server = new FakeServer(ITEM_COUNT, GROUP_IDS.slice(0, 2));
  device = startDevice(server);
});

const getItems = (list: OpenList) => list.getState().value.items;
const listErrors = ({ states }: OpenList) => states.flatMap(({ error }) => error ?? []);
const createItems = (count: number) => range(count).forEach(() => server.createItem());
const listServerItems = () =>
  [...server.items.values()].sort((left, right) => compareCursors(right, left));

async function openList(argument = {}) {
  const list = device.openList('listItems', argument);
  await advanceTime(SECOND_MS);
  return list;
}

async function loadPages(list: OpenList, direction = 'older', count = 10) {
  for (let index = 0; index < count; index++) {
    list.getQuery().loadPage(direction);
    await advanceTime(SECOND_MS);
  }
  return list;
}

async function reconnectAfter(writeItems: () => void) {
  device.setOnline(false);
  writeItems();
  jest.setSystemTime(Date.now() + HOUR_MS);
  device.firestore.readCount = 0;
  device.setOnline(true);
  await advanceTime(SECOND_MS);
}

describe('reads', () => {
  test('history that was read once costs no read after a restart, and pages offline', async () => {
    await loadPages(await openList());
    expect(device.firestore.readCount).toBe(ITEM_COUNT);
    for (const isOnline of [true, false]) {
      device = device.restart({ isOnline });
      expect(getItems(await loadPages(await openList()))).toEqual(listServerItems());
      expect(device.firestore.readCount).toBe(0);
    }
  });

  test.each([
    { changeCount: 499, readCount: 499, itemCount: 499 + PAGE_SIZE },
    { changeCount: 5000, readCount: 100 + PAGE_SIZE, itemCount: PAGE_SIZE },
  ])('$changeCount missed changes cost $readCount reads', async (testCase) => {
    const list = await openList();
    await reconnectAfter(() => createItems(testCase.changeCount));
    expect(getItems(list)).toEqual(listServerItems().slice(0, testCase.itemCount));
    expect(device.firestore.readCount).toBe(testCase.readCount);
  });

  test('a catch-up that keeps failing is retried with a growing delay', async () => {
    await openList();
    server.isCountUnavailable = true;
    await reconnectAfter(() => createItems(200));
    await advanceTime(HOUR_MS);
    expect(device.firestore.readCount).toBeLessThan(20 * 100);
  });

  test('a replica over the entry limit leaves a small list offline, and costs it one reread', async () => {
    const text = 'x'.repeat(MAX_CACHE_ENTRY_LENGTH / 10);
    for (const index of range(20))
      server.updateItem(server.getItem(index), { isPinned: true, pinnedAt: index, text }, HOUR_MS);
    async function openRecentPins(isOnline: boolean) {
      device = device.restart({ isOnline });
      const list = device.openList('listRecentPins');
      await advanceTime(SECOND_MS);
      expect(list.getState().value).toHaveLength(RECENT_PIN_COUNT);
      return device.firestore.readCount;
    }
    await openRecentPins(true);
    device.openList('listPins');
    await advanceTime(SECOND_MS);

    expect(await openRecentPins(false)).toBe(0);
    expect(await openRecentPins(true)).toBe(RECENT_PIN_COUNT);
    expect(await openRecentPins(true)).toBe(0);
  });

  test('a new item costs one storage write, however many pages are loaded', async () => {
    await loadPages(await openList());
    device.storage.writtenKeys.length = 0;
    server.createItem();
    await advanceTime(SECOND_MS);
    expect(device.storage.writtenKeys).toEqual([expect.stringMatching(/items$/)]);
  });
});

describe('gaps', () => {
  test('a write that commits after a later bulk write is received', async () => {
    const list = await openList();
    createItems(150);
    await advanceTime(SECOND_MS);
    server.createItem(3 * SECOND_MS);
    await advanceTime(SECOND_MS);
    expect(getItems(list)).toEqual(listServerItems().slice(0, 151 + PAGE_SIZE));
  });

  test('a page from which a pending write removes an item does not end the list', async () => {
    const rejectWrite = device.firestore.startWrite(server.getItem(-1), {
      createdAt: PENDING_TIMESTAMP,
    });
    const list = await openList();
    rejectWrite();
    expect(getItems(await loadPages(list))).toEqual(listServerItems());
  });

  test('the cursor does not pass a change that a pending write hides', async () => {
    await openList();
    await reconnectAfter(() => {
      server.updateItem(server.getItem(-1));
      device.firestore.startWrite(server.getItem(-1), { revision: -1 });
    });
    device = device.restart();
    expect(getItems(await openList())).toEqual(listServerItems().slice(0, PAGE_SIZE));
  });
});

describe('errors', () => {
  test('a read that a reconnection aborts is repeated without an error', async () => {
    const list = device.openList();
    while (device.firestore.listeners.size === 0) await advanceTime(1);
    device.setOnline(true);
    await advanceTime(SECOND_MS);
    expect(getItems(list)).toHaveLength(PAGE_SIZE);
    expect(listErrors(list)).toEqual([]);
  });

  test('a reopened listener reports an error only without a connection', async () => {
    const list = await openList();
    device.setOnline(true);
    await advanceTime(SECOND_MS);
    expect(listErrors(list)).toEqual([]);
    device.setOnline(false);
    await advanceTime(SECOND_MS);
    expect(list.getState()).toMatchObject({ isStale: true, error: { code: 'unavailable' } });
  });

  test('a response after the timeout clears the error', async () => {
    const list = await openList();
    jest.spyOn(server, 'getLatencyMs').mockReturnValueOnce(30 * SECOND_MS);
    device.setOnline(true);
    await advanceTime(25 * SECOND_MS);
    expect(list.getState()).toMatchObject({ isStale: true, error: { code: 'timeout' } });
    await advanceTime(10 * SECOND_MS);
    expect(list.getState()).toMatchObject({ isStale: false, error: null });
  });

  test('Retry reopens a listener that failed while a page was loading', async () => {
    const list = await openList();
    const listener = [...device.firestore.listeners].find(({ source }) => source === undefined)!;
    list.getQuery().loadPage('older');
    listener.onError({ code: 'unauthenticated' });
    expect(list.getState().error).toEqual({ code: 'unauthenticated' });
    list.getQuery().retry();
    server.createItem();
    await advanceTime(SECOND_MS);
    expect(list.getState()).toMatchObject({ isStale: false, error: null });
    expect(getItems(list)).toEqual(listServerItems().slice(0, 1 + 2 * PAGE_SIZE));
  });

  test('offline, a list is partial once a requested page is not stored', async () => {
    await loadPages(await openList(), 'older', 1);
    device = device.restart({ isOnline: false });
    const list = await loadPages(await openList(), 'older', 1);
    expect(list.getState().isPartial).toBeUndefined();
    await loadPages(list, 'older', 1);
    expect(list.getState().isPartial).toBe(true);
    device.setOnline(true);
    await advanceTime(SECOND_MS);
    expect(list.getState().isPartial).toBeUndefined();
    expect(getItems(list)).toHaveLength(3 * PAGE_SIZE);
  });

  test('offline, a direction that needs the server neither blocks nor extends the other', async () => {
    await loadPages(await openList(), 'older', 3);
    device = device.restart({ isOnline: false });
    const list = await openList({ anchor: listServerItems()[4 * PAGE_SIZE - 1] });
    await advanceTime(60 * SECOND_MS);
    expect(getItems(list)).toHaveLength(1 + PAGE_SIZE);
    await loadPages(list, 'newer');
    expect(getItems(list)).toEqual(listServerItems().slice(0, 4 * PAGE_SIZE));
  });
});

test.each([true, false])(
  'the loss of a group removes its items from every entry (list open: %s)',
  async (isOpen) => {
    const list = await loadPages(await openList());
    if (!isOpen) list.close();
    await advanceTime(SECOND_MS);
    server.updateAccount({ groupIds: [GROUP_IDS[0]] });
    await advanceTime(SECOND_MS);
    expect([...device.entries.values()].join()).not.toContain(GROUP_IDS[1]);
  },
);
