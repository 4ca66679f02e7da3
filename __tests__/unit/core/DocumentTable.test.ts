import { noop, range } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { MAX_CACHE_ENTRY_LENGTH, OfflineCache } from '../../../src/services/storage/OfflineCache';
import { createMemoryStorage } from '../../builders/services';

const schema = z.object({ id: z.string(), text: z.string(), groupId: z.string().optional() });

type Post = z.infer<typeof schema>;

async function openCache(storage = createMemoryStorage()) {
  const cache = new OfflineCache(storage);
  await cache.open('ada');
  const getLocation = (resultKey: string | null) => ({ schema, tableKey: 'posts', resultKey });

  async function openView(resultKey: string | null, posts: Post[], onChange = noop) {
    const { view, loaded } = cache.openView('ada', getLocation(resultKey), onChange);
    await loaded;
    view.storeDocuments(posts);
    view.holdDocuments(posts);
    view.storeResult(posts);
    return view;
  }
  return {
    cache,
    openView,
    storeResult: async (key: string, posts: Post[]) => (await openView(key, posts)).close(),
    readResult: (key: string) =>
      cache.withView('ada', getLocation(key), (view) => view.readResult()),
    /** The memory storage completes every operation in microtasks. */
    readStoredText: () => setImmediate().then(() => [...storage.entries].join()),
    restart: () => setImmediate().then(() => openCache(storage)),
  };
}

test('a document that one query updates changes in every stored result, also after a restart', async () => {
  const first = await openCache();
  await first.storeResult('page', [{ id: 'a', text: 'Original' }]);
  const second = await first.restart();
  await second.storeResult('feed', [{ id: 'a', text: 'Edited' }]);

  expect(await (await second.restart()).readResult('page')).toEqual([{ id: 'a', text: 'Edited' }]);
  expect(await second.readStoredText()).not.toContain('Original');
});

test('a view that stores its superseded version again does not revert the document', async () => {
  const { openView } = await openCache();
  const posts = [{ id: 'a', text: 'Original' }];
  const onChange = jest.fn();
  const feedView = await openView('feed', posts, onChange);
  await openView('page', [{ id: 'a', text: 'Edited' }]);

  feedView.storeDocuments(posts);

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(feedView.holdDocuments(posts)).toEqual([{ id: 'a', text: 'Edited' }]);
});

test('an unchanged result from the server keeps the identity of the cached one', async () => {
  const view = await (await openCache()).openView('feed', [{ id: 'a', text: 'Same' }]);
  const cachedPosts = view.holdDocuments(view.readResult()!);
  const serverPosts = [{ id: 'a', text: 'Same' }];

  view.storeDocuments(serverPosts);

  expect(view.holdDocuments(serverPosts)).toBe(cachedPosts);
});

test('the documents of a view without a result key are not persisted', async () => {
  const { openView, readStoredText } = await openCache();
  await openView(null, [{ id: 'a', text: 'Private' }]);
  await openView('feed', [{ id: 'b', text: 'Persisted' }]);

  expect(await readStoredText()).toContain('Persisted');
  expect(await readStoredText()).not.toContain('Private');
});

test('a full table keeps the results of open views, then the most recently used', async () => {
  const { openView, storeResult, restart } = await openCache();
  const text = 'x'.repeat(MAX_CACHE_ENTRY_LENGTH * 0.4);
  await openView('open', [{ id: 'a', text }]);
  await storeResult('older', [{ id: 'b', text }]);
  await storeResult('newer', [{ id: 'c', text }]);

  const { readResult } = await restart();
  const results = await Promise.all(['open', 'older', 'newer'].map(readResult));

  expect(results.map((posts) => posts?.length)).toEqual([1, undefined, 1]);
});

test.each([0.95, 1.5])(
  'an open result of %d times the entry limit does not displace a small one',
  async (limitRatio) => {
    const { openView, restart } = await openCache();
    const text = 'x'.repeat((MAX_CACHE_ENTRY_LENGTH * limitRatio) / 10);
    await openView(
      'large',
      range(10).map((index) => ({ id: `post-${index}`, text })),
    );
    await openView('small', [{ id: 'a', text }]);

    const { readResult } = await restart();

    expect(await readResult('large')).toBeUndefined();
    expect(await readResult('small')).toHaveLength(1);
  },
);

test('removing the references to a group keeps the other documents of an open table', async () => {
  const { cache, openView, storeResult, restart, readStoredText } = await openCache();
  const news = { id: 'a', text: 'News' };
  const groupPost = { id: 'b', text: 'Secret', groupId: 'group-1' };
  await openView(null, []);
  await storeResult('feed', [news, groupPost]);
  await storeResult('page', [groupPost]);

  await cache.removeReferences('ada', ['group-1']);

  const { readResult } = await restart();
  expect(await Promise.all(['feed', 'page'].map(readResult))).toEqual([[news], undefined]);
  expect(await readStoredText()).not.toContain('Secret');
});

test('a result with a document that no longer parses counts as missing', async () => {
  const json = JSON.stringify({ results: [['feed', ['a']]], documents: [{ id: 'a', text: 1 }] });
  const { readResult } = await openCache(createMemoryStorage({ 'cache/v2/ada/posts': json }));
  expect(await readResult('feed')).toBeUndefined();
});
