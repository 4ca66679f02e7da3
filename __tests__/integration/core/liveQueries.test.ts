import type { Group } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { commentsApi } from '../../../src/api/comments.api';
import { feedApi } from '../../../src/api/feed.api';
import { groupsApi } from '../../../src/api/groups.api';
import { membershipsApi } from '../../../src/api/memberships.api';
import { messagesApi } from '../../../src/api/messages.api';
import { buildComment, buildPost } from '../../builders/post';
import { callAs, createMembers, manageMembersAs } from '../../functions/groups/groupHelpers';
import { adminFirestore, createTestGroup } from '../../support/admin';
import { readChannel, storeMessage } from '../../support/chats';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const DENIED_STATE = { value: undefined, error: { code: 'permission_denied' } };
const CONFIRMED_STATE = { isStale: false, error: null };
const { getComments } = commentsApi.endpoints;
const { getPost, getPosts } = feedApi.endpoints;
const { getDiscoverableGroups, getGroup } = groupsApi.endpoints;

async function startDevice(...parameters: Parameters<typeof startTestStore>) {
  const device = await startTestStore(...parameters);
  const { store, storage } = device;
  /** Returns the function that waits for a later state of the query. */
  async function openQuery(endpoint, argument: unknown, firstState: object = CONFIRMED_STATE) {
    void store.dispatch(endpoint.initiate(argument));
    const waitForState = (expectedState: object) =>
      waitUntil(() =>
        expect(endpoint.select(argument)(store.getState()).data).toMatchObject(expectedState),
      );
    await waitForState(firstState);
    return waitForState;
  }
  const isStored = (text: string) => [...storage.entries].join().includes(text);
  return { ...device, openQuery, isStored };
}

async function createThread(visibility: Group['visibility'], isMember: boolean) {
  const [admin, reader] = await createMembers(2);
  const group = await createTestGroup({
    admins: [admin],
    members: isMember ? [reader] : [],
    visibility,
  });
  const post = buildPost({ authorId: admin.id, groupId: group.id, text: 'Post text' });
  const comment = buildComment({ authorId: admin.id, postId: post.id, text: 'Comment text' });
  await storeFeedContent([post, comment]);
  return { admin, reader, group, post };
}

/** Opens the queries of the post's page. */
async function openThread(visibility: Group['visibility'], isMember: boolean) {
  const thread = await createThread(visibility, isMember);
  const device = await startDevice(thread.reader);
  const { id: postId, groupId } = thread.post;
  await device.openQuery(getGroup, { groupId });
  const waitForPost = await device.openQuery(getPost, { postId });
  const waitForComments = await device.openQuery(getComments, {
    kind: 'post',
    id: postId,
    groupId,
  });
  await waitUntil(() => device.isStored('Post text') && device.isStored('Comment text'));
  async function waitForPurge() {
    await Promise.all([waitForPost(DENIED_STATE), waitForComments(DENIED_STATE)]);
    await waitUntil(() =>
      expect(['Post text', 'Comment text'].filter(device.isStored)).toEqual([]),
    );
  }
  return { ...thread, ...device, waitForPost, waitForPurge };
}

function setVisibility({ id }: Group, visibility: Group['visibility']) {
  return adminFirestore.doc(`groups/${id}`).update({ visibility });
}

function editPost(postId: string, text: string) {
  return adminFirestore
    .doc(`posts/${postId}`)
    .update({ text, updatedAt: FieldValue.serverTimestamp() });
}

test('removal from a group closes and purges its open post, and being added reopens it', async () => {
  const { admin, reader, group, waitForPost, waitForPurge } = await openThread('request', true);

  await manageMembersAs(admin, group, 'remove', reader);
  await waitForPurge();

  await manageMembersAs(admin, group, 'add', reader);
  await waitForPost({ ...CONFIRMED_STATE, value: { text: 'Post text' } });
});

test('a denied list loads without its denial once the account has the group', async () => {
  const { admin, reader, group, post } = await createThread('request', false);
  const { store, openQuery } = await startDevice(reader);
  const argument = { groupId: group.id };
  const waitForPosts = await openQuery(getPosts, argument, DENIED_STATE);
  const states: unknown[] = [];
  store.subscribe(() => states.push(getPosts.select(argument)(store.getState()).data));

  await manageMembersAs(admin, group, 'add', reader);

  await waitForPosts({ ...CONFIRMED_STATE, value: { items: [{ id: post.id }] } });
  expect(states).toContainEqual(expect.objectContaining({ isStale: true, error: null }));
});

test.each(['hidden', 'request'] as const)(
  'changing a public group to %s closes and purges the open post of a non-member',
  async (visibility) => {
    const { group, waitForPurge } = await openThread('public', false);
    await setVisibility(group, visibility);
    await waitForPurge();
  },
);

test('the open post of a public group stays live after leaving the group', async () => {
  const { reader, group, post, waitForPost } = await openThread('public', true);
  await callAs(reader, 'leaveGroup', { groupId: group.id });
  await waitForPost(CONFIRMED_STATE);

  await editPost(post.id, 'Edited');

  await waitForPost({ ...CONFIRMED_STATE, value: { text: 'Edited' } });
});

test('a demotion while the app is closed purges the cached join requests', async () => {
  const [admin, otherAdmin, applicant] = await createMembers(3);
  const group = await createTestGroup({ admins: [admin, otherAdmin], visibility: 'request' });
  await callAs(applicant, 'joinGroup', { groupId: group.id, requestNote: 'Request note' });
  const { openQuery, isStored, stopStore, storage } = await startDevice(admin);
  const filter = { groupId: group.id, status: 'pending' };
  await openQuery(membershipsApi.endpoints.getMemberships, { filter, maxCount: 50 });
  await waitUntil(() => isStored('Request note'));
  stopStore();

  await manageMembersAs(otherAdmin, group, 'demote', admin);
  await startDevice(admin, { storage });

  await waitUntil(() => expect(isStored('Request note')).toBe(false));
});

test('rejoining with a later history start while the app is closed purges the cached chat', async () => {
  const { admin, reader, group } = await createThread('public', true);
  await storeMessage({ channelId: group.id, senderId: admin.id, text: 'Earlier message' });
  await storeMessage({ channelId: group.id, senderId: admin.id, text: 'Preview' });
  await waitUntil(async () => (await readChannel(group.id))?.lastMessage?.text === 'Preview');
  const { openQuery, isStored, stopStore, storage } = await startDevice(reader);
  await openQuery(messagesApi.endpoints.listMessages, { channelId: group.id });
  await waitUntil(() => isStored('Earlier message'));
  stopStore();

  await adminFirestore
    .doc(`accounts/${reader.id}`)
    .update({ chatHistoryStarts: { [group.id]: new Date() } });
  await startDevice(reader, { storage });

  await waitUntil(() => expect(isStored('Earlier message')).toBe(false));
});

test.each([
  ['without another query', false],
  ['when Discover lists it', true],
])('a denied group recovers after it becomes public, %s', async (_name, shouldOpenDiscover) => {
  const { reader, group } = await createThread('hidden', false);
  const { openQuery } = await startDevice(reader);
  const waitForGroup = await openQuery(getGroup, { groupId: group.id }, DENIED_STATE);

  await setVisibility(group, 'public');
  if (shouldOpenDiscover) await openQuery(getDiscoverableGroups, undefined);

  await waitForGroup({ ...CONFIRMED_STATE, value: { id: group.id } });
});

test('offline, a post has the text that the feed received after its page was closed', async () => {
  const { reader, group, post, storage, stopStore } = await openThread('public', true);
  stopStore();
  await editPost(post.id, 'Edited');
  const online = await startDevice(reader, { storage });
  await online.openQuery(getPosts, { groupId: group.id });
  await waitUntil(() => online.isStored('Edited'));
  online.stopStore();

  const offline = await startDevice(reader, { storage, isOnline: false });

  await offline.openQuery(getPost, { postId: post.id }, { value: { text: 'Edited' } });
  expect(offline.isStored('Post text')).toBe(false);
});
