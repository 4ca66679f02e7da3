import {
  compareCursors,
  MAX_GROUPS_PER_MEMBER,
  MAX_IN_FILTER_SIZE,
  type Post,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { feedApi } from '../../../src/api/feed.api';
import { loadListPage } from '../../../src/store/liveQueries';
import { buildPost } from '../../builders/post';
import { createTestMember } from '../../support/admin';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const createIds = (count: number): string[] => range(count).map(() => randomUUID());
const getIdsNewestFirst = (posts: Post[]) =>
  posts.toSorted((left, right) => compareCursors(right, left)).map(({ id }) => id);

/** Other tests publish news too, so `getOwnIds` lists only the posts of `authorId`. */
async function openFeed(groupIds: string[], authorId: string) {
  const member = await createTestMember({ groupIds });
  const { store } = await startTestStore(member);
  const argument = { groupId: null };
  void store.dispatch(feedApi.endpoints.getPosts.initiate(argument));
  const getData = () => feedApi.endpoints.getPosts.select(argument)(store.getState()).data;
  await waitUntil(() => getData()?.isStale === false);

  const getOwnIds = () =>
    getData()!
      .value!.items.filter((post) => post.authorId === authorId)
      .map(({ id }) => id);
  async function loadAllPages() {
    while (getData()!.value!.hasOlder) {
      store.dispatch(loadListPage(getData()!.queryId, 'older'));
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
    const activeIndexes = [0, MAX_IN_FILTER_SIZE - 2, MAX_IN_FILTER_SIZE - 1, groupCount - 1];
    const activeGroupIds = groupIds.filter((_, index) => activeIndexes.includes(index));
    const posts = [null, ...activeGroupIds].map((groupId) => buildPost({ authorId, groupId }));
    await storeFeedContent([...posts, buildPost({ authorId })]);
    const feed = await openFeed(groupIds, authorId);
    await feed.loadAllPages();
    expect(feed.getOwnIds()).toEqual(getIdsNewestFirst(posts));
  },
);
