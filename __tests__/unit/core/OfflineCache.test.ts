import { readStateSchema } from '@clubroom/domain';
import { range, sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  MAX_CACHE_ENTRY_LENGTH,
  MAX_CACHE_LENGTH,
  OfflineCache,
} from '../../../src/services/storage/OfflineCache';
import { createMemoryStorage } from '../../builders/services';

async function openCache(storage = createMemoryStorage()) {
  const cache = new OfflineCache(storage);
  await cache.open('ada');
  return { cache, storage, readEntry: (key: string) => cache.read('ada', key, z.string()) };
}

let warn: jest.SpyInstance;
beforeEach(() => (warn = jest.spyOn(console, 'warn').mockImplementation()));
afterEach(() => warn.mockRestore());

test('evicts the least recently used entries, also those of an earlier launch', async () => {
  const value = 'x'.repeat(MAX_CACHE_ENTRY_LENGTH - 2);
  const first = await openCache();
  for (const index of range(Math.floor(MAX_CACHE_LENGTH / MAX_CACHE_ENTRY_LENGTH))) {
    await first.cache.write('ada', `entry${index}`, value);
  }
  const { cache, storage, readEntry } = await openCache(first.storage);
  await readEntry('entry0');
  await cache.write('ada', 'newest', value);

  expect(await readEntry('entry0')).toBeDefined();
  expect(await readEntry('entry1')).toBeUndefined();
  expect(sumBy([...storage.entries.values()], (json) => json.length)).toBeLessThan(
    MAX_CACHE_LENGTH,
  );
});

test('drops an entry that exceeds the row limit instead of keeping its old value', async () => {
  const { cache, readEntry } = await openCache();
  await cache.write('ada', 'feed', 'old');
  await cache.write('ada', 'feed', 'x'.repeat(MAX_CACHE_ENTRY_LENGTH));
  expect(await readEntry('feed')).toBeUndefined();
});

test('ignores a write that arrives after clear', async () => {
  const { cache, storage } = await openCache();
  await cache.write('ada', 'feed', 'early');
  await Promise.all([cache.clear('ada'), cache.write('ada', 'feed', 'late')]);
  expect(storage.entries.size).toBe(0);
});

test('removes the entries that name an id in their key or value, before any later read', async () => {
  const { cache, readEntry } = await openCache();
  await cache.write('ada', 'chat/group-1', 'text');
  await cache.write('ada', 'feed', 'a post of group-1');
  await cache.write('ada', 'events', 'unrelated');
  void cache.removeReferences('ada', ['group-1']);
  expect(await Promise.all(['chat/group-1', 'feed', 'events'].map(readEntry))).toEqual([
    undefined,
    undefined,
    'unrelated',
  ]);
});

test.each(['{"truncated', '42'])('treats the corrupt entry %s as missing', async (json) => {
  const { readEntry } = await openCache(createMemoryStorage({ 'cache/v2/ada/feed': json }));
  expect(await readEntry('feed')).toBeUndefined();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('cache/v2/ada/feed'));
});

test('logs a failed write and accepts later ones', async () => {
  const { cache, storage, readEntry } = await openCache();
  storage.isFull = true;
  await cache.write('ada', 'feed', 'rejected');
  storage.isFull = false;
  await cache.write('ada', 'feed', 'stored');
  expect(warn).toHaveBeenCalledTimes(1);
  expect(await readEntry('feed')).toBe('stored');
});

test('keeps the read cursors of format version 1, also for a read during the opening', async () => {
  const readState = { localCursors: { chat: { createdAt: 1, id: 'message' } }, countedRanges: {} };
  const cache = new OfflineCache(
    createMemoryStorage({ 'cache/v1/ada/chats/readState': JSON.stringify(readState) }),
  );
  void cache.open('ada');
  expect(await cache.read('ada', 'chats/readState', readStateSchema)).toMatchObject(readState);
});

test('removes the entries of an earlier format when it first opens', async () => {
  const { storage } = await openCache(
    createMemoryStorage({ 'cache/v1/ada/feed': '[]', 'data/v1/ada/drafts/chat': '{}' }),
  );
  expect([...storage.entries.keys()]).toEqual(['data/v1/ada/drafts/chat']);
});
