import {
  compareCursors,
  DAY_MS,
  MAX_GROUPS_PER_MEMBER,
  MINUTE_MS,
  type Post,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { feedApi } from '../../../src/api/feed.api';
import { loadListPage } from '../../../src/store/liveControllers';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestMember, runWithoutTriggers } from '../../support/admin';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const createIds = (count: number): string[] => range(count).map(() => randomUUID());
const getIdsNewestFirst = (posts: Post[]) =>
  posts.toSorted((left, right) => compareCursors(right, left)).map(({ id }) => id);

/** Other tests publish news too, so `getOwnIds` lists only the posts of `authorId`. */
async function openFeed(groupIds: string[], authorId: string) {
  const member = await createTestMember({ groupIds });
  const { store } = await startTestStore(member);
  const argument = { memberId: member.id, groupIds: [null, ...groupIds] };
  void store.dispatch(feedApi.endpoints.getPosts.initiate(argument));
  const getData = () => feedApi.endpoints.getPosts.select(argument)(store.getState()).data;
  await waitUntil(() => getData()?.isStale === false);

  const getOwnIds = () =>
    getData()!
      .value!.items.filter((post) => post.authorId === authorId)
      .map(({ id }) => id);
  async function loadAllPages(duringLoad?: () => Promise<void>) {
    while (getData()!.value!.hasOlder) {
      store.dispatch(loadListPage(getData()!.controllerId, 'older'));
      await duringLoad?.();
      await waitUntil(() => !getData()!.value!.isLoadingOlder);
      expect(getData()!.error).toBeNull();
    }
  }
  return { getOwnIds, loadAllPages };
}

test.each([0, 1, MAX_GROUPS_PER_MEMBER])(
  'a member of %d groups sees the news and those groups only',
  async (groupCount) => {
    const groupIds = createIds(groupCount);
    const authorId = randomUUID();
    const activeGroupIds = groupIds.filter((_, index) => [0, 28, 29, 59, 199].includes(index));
    const posts = [null, ...activeGroupIds].map((groupId) => buildPost({ authorId, groupId }));
    await storeFeedContent([...posts, buildPost({ authorId })]);
    const feed = await openFeed(groupIds, authorId);
    await feed.loadAllPages();
    expect(feed.getOwnIds()).toEqual(getIdsNewestFirst(posts));
  },
);

test('a retry after a lost acknowledgement publishes once and keeps later changes', async () => {
  const groupId = randomUUID();
  const member = await createTestMember({ groupIds: [groupId] });
  const { store } = await startTestStore(member);
  const request = { id: randomUUID(), isEdit: false, authorId: member.id, groupId };
  const savePost = (text: string, overrides = {}) =>
    store
      .dispatch(
        feedApi.endpoints.savePost.initiate({
          ...request,
          ...overrides,
          content: { text, attachments: [], isPublicPreviewEnabled: false },
        }),
      )
      .unwrap();
  const readPosts = async () =>
    (await adminFirestore.collection('posts').where('authorId', '==', member.id).get()).docs.map(
      (post) => post.data(),
    );

  await savePost('First');
  await savePost('First');
  expect(await readPosts()).toMatchObject([{ text: 'First', editedAt: null }]);
  await savePost('Corrected');
  await expect(savePost('Elsewhere', { id: randomUUID(), groupId: randomUUID() })).rejects.toEqual({
    code: 'permission_denied',
  });
  expect(await readPosts()).toMatchObject([{ text: 'Corrected', editedAt: expect.anything() }]);
});

test('paging 2,000 posts in 60 groups, with ties and arrivals, shows each once and in order', async () => {
  const groupIds = createIds(60);
  const authorId = randomUUID();
  const startMs = Date.now() - 30 * DAY_MS;
  // Runs of 25 equal timestamps exceed a page. One busy group makes the chunks uneven.
  const posts = range(2000).map((index) =>
    buildPost({
      authorId,
      groupId: groupIds[index % 400 < 100 ? 59 : index % 60],
      createdAt: startMs + Math.floor(index / 25) * MINUTE_MS,
    }),
  );
  await runWithoutTriggers(() => storeFeedContent(posts));
  const feed = await openFeed(groupIds, authorId);
  expect(feed.getOwnIds().length).toBeLessThan(60);

  let pageCount = 0;
  await feed.loadAllPages(async () => {
    if (pageCount++ % 10 !== 0) return;
    const arrival = buildPost({ authorId, groupId: groupIds[pageCount % 60] });
    posts.push(arrival);
    await storeFeedContent([arrival]);
  });
  expect(posts.length).toBeGreaterThan(2005);
  await waitUntil(() => expect(feed.getOwnIds()).toEqual(getIdsNewestFirst(posts)));

  // The emulator scans the whole collection for each query, so these posts would slow later tests.
  const batch = adminFirestore.batch();
  for (const { id } of posts) batch.delete(adminFirestore.doc(`posts/${id}`));
  await runWithoutTriggers(() => batch.commit());
}, 400_000);
