import { compareCursors, DAY_MS, MINUTE_MS, postSchema, type Post } from '@clubroom/domain';
import { noop, range } from 'es-toolkit';
import { collection } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createGroupQueries } from '../../../src/api/core/createGroupQueries';
import type { LiveState } from '../../../src/api/core/LiveController';
import { ListController } from '../../../src/api/core/pagination/ListController';
import type { ListPage } from '../../../src/api/core/pagination/ListPage';
import { PageReader } from '../../../src/api/core/pagination/PageReader';
import { ReplicaRegistry } from '../../../src/api/core/replica/ReplicaRegistry';
import { OfflineCache } from '../../../src/services/storage/OfflineCache';
import { FULL_RANGE } from '../../../src/services/storage/positions';
import { buildPost } from '../../builders/post';
import { createMemoryStorage } from '../../builders/services';
import { createRulesMember } from '../../support/rules';
import { triggerlessContext } from '../../support/triggerlessContext';
import { waitUntil } from '../../support/waitUntil';

// In the emulator a query's cost grows with the stored posts and its groups, and hardly with its
// limit. Pages of this size take about 15 queries, and pages of 20 take 200.
const PAGE_SIZE = 500;
const TIMEOUT_MS = 3 * MINUTE_MS;

/** The rules project has no Auth emulator. */
const auth = {
  authStateReady: async () => undefined,
  currentUser: { getIdTokenResult: async () => ({ issuedAtTime: new Date().toUTCString() }) },
};

let controller: ListController<Post> | undefined;

/** Writes to the rules project, where the posts fire no trigger and reach no other test's feed. */
function storePosts(posts: Post[]) {
  const { firestore } = triggerlessContext;
  const batch = firestore.batch();
  for (const { id, createdAt, updatedAt, ...fields } of posts) {
    const timestamps = { createdAt: new Date(createdAt), updatedAt: new Date(updatedAt) };
    batch.set(firestore.doc(`posts/${id}`), { ...fields, ...timestamps });
  }
  return batch.commit();
}

async function deleteAllPosts() {
  const { firestore } = triggerlessContext;
  const batch = firestore.batch();
  for (const { ref } of (await firestore.collection('posts').select().get()).docs)
    batch.delete(ref);
  await batch.commit();
}

beforeEach(deleteAllPosts);

afterEach(() => {
  controller?.close();
  jest.restoreAllMocks();
  return deleteAllPosts();
});

test(
  'paging 2,000 posts in 60 groups, with ties and arrivals, shows each once and in order',
  async () => {
    const groupIds = range(60).map(() => randomUUID());
    const startMs = Date.now() - 30 * DAY_MS;
    // Each run of equal timestamps exceeds a page. One busy group makes the chunks uneven.
    const posts = range(2000).map((index) =>
      buildPost({
        groupId: groupIds[index % 400 < 100 ? 59 : index % 60],
        createdAt: startMs + Math.floor(index / (PAGE_SIZE + 30)) * MINUTE_MS,
      }),
    );
    await storePosts(posts);
    const { id: memberId, firestore } = await createRulesMember({ groupIds });
    const states: LiveState<ListPage<Post>>[] = [];
    const postCollection = collection(firestore, 'posts');
    const queries = createGroupQueries(postCollection, [null, ...groupIds]);
    const location = { memberId, tableKey: 'posts', resultKey: null, version: '' };
    controller = new ListController({
      replicas: new ReplicaRegistry(new OfflineCache(createMemoryStorage()), auth),
      list: {
        key: 'feed',
        scope: { ...location, schema: postSchema, collection: postCollection, queries },
        sources: queries,
        timeField: 'createdAt',
        matches: () => true,
      },
      start: FULL_RANGE.newer,
      directions: ['older'],
      pageSize: PAGE_SIZE,
      cachedPage: undefined,
      publishState: (state) => states.push(state),
      storePage: noop,
    });
    const waitForPage = () =>
      waitUntil(() => {
        const { value, error, isStale } = states.at(-1) ?? {};
        return error === null && !isStale && value?.isLoadingOlder === false && value;
      }, TIMEOUT_MS);
    const listIds = (items: Post[] = []) => items.map(({ id }) => id);
    const listExpectedIds = () =>
      listIds(posts.toSorted((left, right) => compareCursors(right, left)));
    const seededIds = listExpectedIds();
    const findFirstArrivalState = () =>
      states.find(({ value }) => listIds(value?.items).includes(posts[seededIds.length].id));
    await waitForPage();

    // Posts arrive before each query of a loading page. A commit during the query itself could
    // corrupt the emulator's stream; see docs/testing.md.
    const { readBatches } = PageReader.prototype;
    jest.spyOn(PageReader.prototype, 'readBatches').mockImplementation(async function (...args) {
      const newPosts = [0, 30, 59].map((index) => buildPost({ groupId: groupIds[index] }));
      posts.push(...newPosts);
      await storePosts(newPosts);
      // The first arrival is published during the load. Later ones race the query.
      await waitUntil(() => expect(findFirstArrivalState()).toBeDefined());
      return readBatches.apply(this, args);
    });

    for (let page = await waitForPage(); page.hasOlder; page = await waitForPage()) {
      const loadedIds = listIds(page.items.filter(({ createdAt }) => createdAt < startMs + DAY_MS));
      expect(loadedIds).toEqual(seededIds.slice(0, loadedIds.length));
      controller.loadPage('older');
    }
    expect(findFirstArrivalState()?.value?.isLoadingOlder).toBe(true);
    await waitUntil(() => expect(listIds(states.at(-1)?.value?.items)).toEqual(listExpectedIds()));
  },
  TIMEOUT_MS,
);
