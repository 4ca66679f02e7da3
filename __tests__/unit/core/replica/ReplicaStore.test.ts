import { DAY_MS } from '@clubroom/domain';
import { noop, range, sortBy } from 'es-toolkit';
import { z } from 'zod';
import {
  MAX_CACHE_ENTRY_LENGTH,
  OfflineCache,
} from '../../../../src/services/storage/OfflineCache';
import { FULL_RANGE, selectRange } from '../../../../src/services/storage/positions';
import { ReplicaStore } from '../../../../src/services/storage/ReplicaStore';
import { createMemoryStorage } from '../../../builders/services';

const LOCATION = {
  memberId: 'ada',
  tableKey: 'notes',
  resultKey: 'replica',
  version: '1',
  schema: z.object({ text: z.string(), createdAt: z.number(), updatedAt: z.number() }),
  isHistory: () => true,
};

type Storage = ReturnType<typeof createMemoryStorage>;

const buildNotes = (start: number, end: number, text = 'first', updatedAt = 1) =>
  range(start, end).map((createdAt) => ({ id: `note-${createdAt}`, text, createdAt, updatedAt }));
const flushWrites = () => new Promise(setImmediate);
const copyStorage = ({ entries }: Storage) => createMemoryStorage(Object.fromEntries(entries));
const findKey = ({ entries }: Storage, noteId: string) =>
  [...entries].find(([, json]) => json.includes(`"id":"${noteId}"`))![0];

async function openStore(storage: Storage, overrides = {}) {
  const offlineCache = new OfflineCache(storage);
  await offlineCache.open(LOCATION.memberId);
  const handlers = { onChange: noop, onDocumentDeleted: noop };
  const store = new ReplicaStore(offlineCache, { ...LOCATION, ...overrides }, handlers);
  await store.loaded;
  return store;
}

async function storeNotes(notes = buildNotes(0, 300), overrides = {}) {
  const storage = createMemoryStorage();
  const store = await openStore(storage, overrides);
  await store.storePage(notes, [1]);
  await store.storeRange('all', FULL_RANGE);
  await flushWrites();
  return { storage, store };
}

/** Restarts on a copy of `storage`, and returns the notes in the range that it holds as complete. */
async function readAfterRestart(storage: Storage) {
  await flushWrites();
  const store = await openStore(copyStorage(storage));
  while (!store.isHistoryLoaded(FULL_RANGE.older)) await store.loadOlderHistory();
  const storedRange = store.findRange(['all'], FULL_RANGE.newer);
  const notes = storedRange ? selectRange(store.documents, 'createdAt', storedRange) : [];
  return { cursor: store.cursors?.[0], storedRange, notes: sortBy(notes, ['createdAt']) };
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(noop));

test('a restart loads only the newest notes, and the older ones on request', async () => {
  const { storage } = await storeNotes();
  expect((await openStore(storage)).documents).toHaveLength(50);
  expect(await readAfterRestart(storage)).toMatchObject({ cursor: 1, notes: buildNotes(0, 300) });
});

test('a change of an unloaded note rewrites only its segment and the table', async () => {
  const { storage } = await storeNotes();
  const store = await openStore(storage);
  const setItem = jest.spyOn(storage, 'setItem');
  await store.storeChanges(buildNotes(0, 1, 'edited', 2), 0, 2);
  expect((await readAfterRestart(storage)).notes[0].text).toBe('edited');
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(
    ['note-0', 'note-299'].map((id) => findKey(storage, id)),
  );
});

test('a change replaces a note whatever its updatedAt, and an earlier page does not', async () => {
  const { store } = await storeNotes(buildNotes(0, 1, 'first', 3));
  await store.storeChanges(buildNotes(0, 1, 'committed last', 2), 0, 3);
  await store.storePage(buildNotes(0, 1, 'outdated', 2), [1]);
  expect(store.documents).toMatchObject([{ text: 'committed last' }]);
});

test.each([
  ['is evicted', (storage: Storage, key: string) => storage.entries.delete(key)],
  ['is corrupt', (storage: Storage, key: string) => storage.entries.set(key, '[{')],
])('the range ends above a segment that %s', async (_name, damageEntry) => {
  const { storage } = await storeNotes();
  damageEntry(storage, findKey(storage, 'note-120'));
  expect(await readAfterRestart(storage)).toMatchObject({
    storedRange: { older: [150, 'note-150'] },
    notes: buildNotes(150, 300),
  });
});

test.each([
  { index: 120, expectedNotes: buildNotes(150, 300) },
  { index: 299, expectedNotes: [] },
])('an entry that note $index makes too long leaves no outdated copy', async (testCase) => {
  const { storage, store } = await storeNotes();
  const text = 'x'.repeat(MAX_CACHE_ENTRY_LENGTH);
  await store.storeChanges(buildNotes(testCase.index, testCase.index + 1, text, 2), 0, 2);
  expect((await readAfterRestart(storage)).notes).toEqual(testCase.expectedNotes);
});

test.each([
  ['another version', { version: '2' }, noop],
  ['an evicted table', {}, (storage) => storage.entries.delete(findKey(storage, 'note-299'))],
])(
  '%s starts an empty store and removes the segments',
  async (_name, overrides, prepareStorage) => {
    const { storage } = await storeNotes();
    prepareStorage(storage);
    expect(await openStore(storage, overrides)).toMatchObject({ cursors: null, documents: [] });
    await flushWrites();
    expect([...storage.entries.values()].join()).not.toContain('note-');
  },
);

test.each([
  { overrides: {}, cursors: [31 * DAY_MS] },
  { overrides: { isHistory: undefined }, cursors: null },
])('only a store with history resumes after 30 days (%#)', async ({ overrides, cursors }) => {
  const { storage, store } = await storeNotes(buildNotes(0, 1), overrides);
  await store.storeChanges([], 0, 31 * DAY_MS);
  await flushWrites();
  expect((await openStore(storage, overrides)).cursors).toEqual(cursors);
});

test('the stored cursor waits for a segment whose write failed', async () => {
  const { storage, store } = await storeNotes();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));
  await store.storeChanges(buildNotes(0, 1, 'edited', 2), 0, 2);
  expect((await readAfterRestart(storage)).cursor).toBe(1);
  await store.storeChanges([], 0, 3);
  const { cursor, notes } = await readAfterRestart(storage);
  expect([cursor, notes[0].text]).toEqual([3, 'edited']);
});

test.each([
  { evictedNoteId: null, minNoteCount: 300 },
  { evictedNoteId: 'note-120', minNoteCount: 150 },
])(
  'a termination between any two writes leaves no gap (evicted: $evictedNoteId)',
  async ({ evictedNoteId, minNoteCount }) => {
    const { storage } = await storeNotes();
    if (evictedNoteId) storage.entries.delete(findKey(storage, evictedNoteId));
    const copies: Storage[] = [];
    const recordCopy = () => void copies.push(copyStorage(storage));
    const store = await openStore({
      ...storage,
      setItem: (key, json) => storage.setItem(key, json).then(recordCopy),
      multiRemove: (keys) => storage.multiRemove(keys).then(recordCopy),
    });
    // Three times as many notes split the table and every segment.
    const changedNotes = sortBy(
      [0, 0.25, 0.5].flatMap((start) => buildNotes(start, 300, 'edited', 2)),
      ['createdAt'],
    );
    await store.storeChanges(changedNotes, 0, 2);
    await flushWrites();

    expect(copies.length).toBeGreaterThan(20);
    for (const copy of copies) {
      const { cursor, storedRange, notes } = await readAfterRestart(copy);
      // A note may be ahead of the cursor.
      const allNotes =
        cursor === 1
          ? range(300).map((createdAt) => ({ id: `note-${createdAt}`, createdAt }))
          : changedNotes;
      expect(notes).toMatchObject(selectRange(allNotes, 'createdAt', storedRange!).reverse());
      expect(notes.length).toBeGreaterThanOrEqual(minNoteCount);
    }
    expect([...storage.entries.values()].join()).not.toContain('first');
  },
);
