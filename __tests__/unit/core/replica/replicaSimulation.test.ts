import { compareCursors, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { isEqual, noop, orderBy, pull, range, xor } from 'es-toolkit';
import fc from 'fast-check';
import { PENDING_TIMESTAMP } from './fakeQueries';
import { FakeServer, GROUP_IDS } from './FakeServer';
import { PAGE_SIZE, RECENT_PIN_COUNT } from './itemEndpoints';
import { advanceTime, startDevice, type Device, type OpenList } from './startDevice';

const SEED = Number(process.env.SIMULATION_SEED ?? 24);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const ITEM_COUNT = 260;
const MAX_COMMIT_LAG_MS = 4900;
const SETTLE_TIMEOUT_MS = 2 * MINUTE_MS;

const LIST_REQUESTS: Parameters<Device['openList']>[] = [
  ['listItems'],
  ['listPins'],
  ['listRecentPins'],
  ['listItems', { groupId: GROUP_IDS[1] }],
];

let server: FakeServer;
let device: Device;
let lists: OpenList[];

const pickElement = <T>(elements: T[], value: number) => elements[value % elements.length];
const getCommitLag = (value: number) => (value % 3 === 0 ? value % MAX_COMMIT_LAG_MS : 0);
/** Half of the picks are among the newest items. */
const pickItem = (value: number) => server.getItem(value % 2 ? value >> 1 : -1 - (value % 7));

function restartDevice() {
  device = device.restart();
  lists = lists.map(({ name, argument }) => device.openList(name, argument));
}

function listExpectedItems({ name, argument: { groupId } }: OpenList) {
  const items = [...server.items.values()].filter(
    (item) =>
      server.account.groupIds.includes(item.groupId) && item.groupId === (groupId ?? item.groupId),
  );
  if (name === 'listItems') return items.sort((left, right) => compareCursors(right, left));
  const pins = items.filter(({ isPinned }) => isPinned);
  return name === 'listPins'
    ? orderBy(pins, ['id'], ['asc'])
    : orderBy(pins, ['pinnedAt', 'id'], ['desc']).slice(0, RECENT_PIN_COUNT);
}

async function waitForLists() {
  const isSettled = ({ isStale, error, value } = { isStale: true }) =>
    !isStale && !error && !value.isLoadingOlder && !value.isLoadingNewer;
  const deadlineMs = Date.now() + SETTLE_TIMEOUT_MS;
  do {
    await advanceTime(2 * SECOND_MS);
    expect(Date.now()).toBeLessThan(deadlineMs);
  } while (!lists.every((list) => isSettled(list.getState())));
}

/** Each list must be a gapless part of the server's, which reaches every end that it claims. */
async function verifyLists() {
  device.storage.faults.remainingWriteCount = Infinity;
  if (!device.firestore.isOnline) device.setOnline(true);
  await waitForLists();
  for (const list of lists) {
    const { value } = list.getState();
    const { items = value, hasOlder, hasNewer } = value;
    const allItems = listExpectedItems(list);
    const start = hasNewer ? allItems.findIndex(({ id }) => id === items[0].id) : 0;
    const end = hasOlder ? start + Math.max(items.length, PAGE_SIZE) : undefined;
    const expectedItems = allItems.slice(start, end);
    // `toEqual` takes most of a run's time.
    if (!isEqual(items, expectedItems)) expect(items).toEqual(expectedItems);
  }
}

async function verifyAllPages() {
  const hasMore = ({ hasOlder, hasNewer }) => hasOlder || hasNewer;
  await verifyLists();
  while (lists.some((list) => hasMore(list.getState().value))) {
    for (const list of lists) ['older', 'newer'].forEach((side) => list.getQuery().loadPage(side));
    await waitForLists();
  }
  await verifyLists();
}

/** Each action derives its parameters from one random `value`. */
const ACTIONS = {
  create: (value) => server.createItem(getCommitLag(value)),
  createMany: (value) => range(pickElement([40, 110, 130], value)).map(() => server.createItem()),
  edit: (value) => server.updateItem(pickItem(value), {}, getCommitLag(value)),
  togglePin: (value) => {
    const item = server.getItem((value % 5) * 50);
    const isPinned = !item.isPinned;
    server.updateItem(item, { isPinned, pinnedAt: isPinned ? Date.now() : null });
  },
  hardDelete: (value) => server.deleteItem(pickItem(value)),
  toggleMembership: (value) =>
    server.updateAccount({
      groupIds: xor(server.account.groupIds, [pickElement(GROUP_IDS, value)]),
    }),
  /** An edit, or the repetition of a creation whose acknowledgement was lost. */
  startRejectedWrite: (value) => {
    const fields = value % 3 ? { createdAt: PENDING_TIMESTAMP } : { revision: -1 };
    setTimeout(device.firestore.startWrite(pickItem(value), fields), value % 1500);
  },
  openList: (value) => lists.push(device.openList(...pickElement(LIST_REQUESTS, value))),
  openAnchor: (value) => {
    const { createdAt, id } = pickItem(value);
    lists.push(device.openList('listItems', { anchor: { createdAt, id: value % 5 ? id : '' } }));
  },
  closeList: (value) => {
    const list = pickElement(lists, value);
    list?.close();
    pull(lists, [list]);
  },
  pauseList: (value) => {
    const list = pickElement(lists, value);
    list?.getQuery()?.pause();
    setTimeout(() => list?.getQuery()?.connect(), value % SECOND_MS);
  },
  loadPages: async (value) => {
    for (const direction of ['older', 'newer', 'older', 'older'].slice(value % 3)) {
      pickElement(lists, value)?.getQuery()?.loadPage(direction);
      await advanceTime(value % 300);
    }
  },
  disconnect: () => device.setOnline(false),
  reconnect: () => device.setOnline(true),
  skipTime: (value) =>
    jest.setSystemTime(Date.now() + pickElement([6 * SECOND_MS, HOUR_MS, 40 * DAY_MS], value)),
  overflowChanges: () => {
    device.setOnline(false);
    range(700).forEach(() => server.createItem());
    jest.setSystemTime(Date.now() + DAY_MS);
  },
  restart: restartDevice,
  terminateAfterWrites: (value) => (device.storage.faults.remainingWriteCount = value % 8),
  failReads: (value) => (device.storage.faults.failedReadCount = 1 + (value % 2)),
  failWrites: (value) => (device.storage.faults.failedWriteCount = 1 + (value % 6)),
  evictEntry: (value) => device.entries.delete(pickElement([...device.entries.keys()], value)),
  verify: verifyLists,
} satisfies Record<string, (value: number) => unknown>;

/** These discard the replica, and with it the effect of any earlier fault. */
const RESETTING_ACTIONS = ['hardDelete', 'toggleMembership', 'overflowChanges'];

const stepArbitrary = fc.tuple(
  fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: RESETTING_ACTIONS.includes(name) ? 1 : 5,
    })),
  ),
  fc.nat(100_000).noShrink(),
  fc.constantFrom(SECOND_MS, 0, 5, 30, 200),
);

async function runSimulation(steps: [string, number, number][], latenciesMs: number[]) {
  jest.clearAllTimers();
  jest.setSystemTime(Date.UTC(2027, 0, 1, 12, 30));
  server = new FakeServer(ITEM_COUNT, GROUP_IDS, latenciesMs);
  device = startDevice(server);
  lists = [device.openList()];
  for (const [name, value, delayMs] of steps) {
    await ACTIONS[name](value);
    await advanceTime(delayMs);
    if (device.storage.faults.remainingWriteCount < 0) restartDevice();
  }
  await verifyLists();
  device = device.restart();
  lists = LIST_REQUESTS.map((request) => device.openList(...request));
  await verifyAllPages();

  for (const list of lists) list.close();
  await advanceTime(2 * SECOND_MS);
  expect([device.firestore.listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
}

test(
  'after random writes, faults and terminations, every list equals the server’s',
  async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
        fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 3, maxLength: 7 }).noShrink(),
        runSimulation,
      ),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true },
    );
  },
  5 * MINUTE_MS,
);
