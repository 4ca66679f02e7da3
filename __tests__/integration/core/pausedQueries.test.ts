import { HOUR_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { feedApi } from '../../../src/api/feed.api';
import { groupsApi } from '../../../src/api/groups.api';
import { membershipsApi } from '../../../src/api/memberships.api';
import { addLiveSubscriber, loadListPage, markScreenVisible } from '../../../src/store/liveQueries';
import { buildPost } from '../../builders/post';
import { callAs, createMembers, manageMembersAs } from '../../functions/groups/groupHelpers';
import { adminFirestore, createTestGroup, startUsageMeter } from '../../support/admin';
import { openLiveQuery } from '../../support/openLiveQuery';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const SCREEN_ID = 'screen';
/** Exceeds one page. */
const POST_COUNT = 25;

/** Opens a paginated list, a document and a query on a hidden screen, then reconnects. */
async function openPausedScreen() {
  const [admin, member] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin], members: [member], visibility: 'hidden' });
  const groupId = group.id;
  const posts = range(POST_COUNT).map((index) =>
    buildPost({
      authorId: admin.id,
      groupId,
      text: 'Post text',
      createdAt: Date.now() - index * HOUR_MS,
    }),
  );
  await storeFeedContent(posts);
  const postId = posts.at(-1)!.id;
  const { store, storage, setOnline } = await startTestStore(member);
  const list = await openLiveQuery(store, feedApi.endpoints.getPosts, { groupId });
  store.dispatch(loadListPage(list.getState().queryId, 'older'));
  await waitUntil(() => list.getState().value.items.length === POST_COUNT);
  const post = await openLiveQuery(store, feedApi.endpoints.getPost, { postId });
  const memberships = await openLiveQuery(store, membershipsApi.endpoints.getMemberships, {
    filter: { groupId, status: 'active' },
    maxCount: 10,
  });
  const queries = [list, post, memberships];
  for (const { getState, unsubscribe } of queries) {
    store.dispatch(addLiveSubscriber(getState().queryId, SCREEN_ID));
    unsubscribe();
  }
  setOnline(true);
  return { admin, member, group, postId, store, storage, setOnline, queries, list, post };
}

test('a paused screen reads nothing, and catches up with its loaded pages once it is shown', async () => {
  const { admin, member, group, postId, store, setOnline, queries, list, post } =
    await openPausedScreen();
  const joinedGroups = await openLiveQuery(store, groupsApi.endpoints.getJoinedGroups);
  const readUsage = await startUsageMeter([member.id]);

  setOnline(true);
  await adminFirestore
    .doc(`posts/${postId}`)
    .update({ text: 'Edited', updatedAt: FieldValue.serverTimestamp() });
  await callAs(admin, 'updateGroup', { groupId: group.id, name: 'Renamed' });
  await joinedGroups.waitForState({ value: [{ name: 'Renamed' }] });

  expect((await readUsage(['posts', 'groupMemberships'])).rows).toEqual([]);
  for (const { getState } of queries)
    expect(getState()).toMatchObject({ isStale: true, value: expect.anything() });

  store.dispatch(markScreenVisible(SCREEN_ID));

  await Promise.all(queries.map(({ waitForState }) => waitForState({ isStale: false })));
  expect(post.getState().value.text).toBe('Edited');
  expect(list.getState().value.items[POST_COUNT - 1].text).toBe('Edited');
});

test('removal from the group purges a paused screen', async () => {
  const { admin, member, group, store, storage, queries } = await openPausedScreen();

  await manageMembersAs(admin, group, 'remove', member);

  await Promise.all(queries.map(({ waitForState }) => waitForState({ value: undefined })));
  await waitUntil(() => ![...storage.entries].join().includes('Post text'));
  store.dispatch(markScreenVisible(SCREEN_ID));
  const deniedState = { error: { code: 'permission_denied' } };
  await Promise.all(queries.map(({ waitForState }) => waitForState(deniedState)));
});
