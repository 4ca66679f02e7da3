import { DAY_MS, MAX_PINNED_POST_COUNT, STATISTICS_WEEK_COUNT, type Post } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { toTimestamp } from '../../../functions/src/core/documents';
import { buildAttachment } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup } from '../../support/admin';
import { storeMessage } from '../../support/chats';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import { createCaller } from '../admin/adminHelpers';
import { publishPost } from '../content/contentHelpers';
import { callAs, createMembers, readAuditLog, readGroupDocuments } from './groupHelpers';

const readPostField = async ({ id }: { id: string }, field: string) =>
  (await adminFirestore.doc(`posts/${id}`).get()).get(field);

async function createGroupWithPosts(postOverrides: Partial<Post>[], archivedAt?: number) {
  const [admin, moderator, member] = await createMembers(3);
  const group = await createTestGroup({
    admins: [admin],
    moderators: [moderator],
    members: [member],
    ...(archivedAt && { archivedAt }),
  });
  const posts = postOverrides.map((overrides) =>
    buildPost({ groupId: group.id, authorId: member.id, ...overrides }),
  );
  await storeFeedContent(posts);
  const setPinned = ({ id: postId }: Post, isPinned: boolean) =>
    callAs(moderator, 'setPostPinned', { groupId: group.id, postId, isPinned });
  return { moderator, member, group, posts, setPinned };
}

describe('pinned posts', () => {
  test('a moderator pins and unpins a post, and a repeated call is logged once', async () => {
    const { moderator, member, group, posts, setPinned } = await createGroupWithPosts([
      { createdAt: 1000 },
    ]);
    const [post] = posts;

    await setPinned(post, true);
    await setPinned(post, true);
    expect(await readPostField(post, 'pinnedBy')).toBe(moderator.id);
    expect(await readPostField(post, 'updatedAt')).toEqual(await readPostField(post, 'pinnedAt'));
    await setPinned(post, false);
    await setPinned(post, false);

    expect(await readPostField(post, 'pinnedAt')).toBeUndefined();
    expect(await readAuditLog(group)).toEqual([
      [moderator.id, 'post_pinned', member.id],
      [moderator.id, 'post_unpinned', member.id],
    ]);
  });

  test('a deleted post frees its pin for one of two concurrent calls', async () => {
    const { group, posts, setPinned } = await createGroupWithPosts([
      {},
      {},
      { pinnedAt: 1000, text: '', deletedAt: 2000 },
      ...range(MAX_PINNED_POST_COUNT - 1).map(() => ({ pinnedAt: 1000 })),
    ]);

    const results = await Promise.allSettled([
      setPinned(posts[0], true),
      setPinned(posts[1], true),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { code: 'too_many_pinned_posts' } } },
    ]);
    const pinnedPosts = (await readGroupDocuments('posts', group)).filter(
      (post) => post.get('pinnedAt') && !post.get('deletedAt'),
    );
    expect(pinnedPosts).toHaveLength(MAX_PINNED_POST_COUNT);
  });

  test("a deleted post and another group's post cannot be pinned", async () => {
    const { posts, setPinned } = await createGroupWithPosts([
      { text: '', deletedAt: 1000 },
      { groupId: buildPost().groupId },
    ]);
    for (const post of posts) await expectErrorCode(setPinned(post, true), 'not_found');
  });

  test('a paused moderator cannot pin', async () => {
    const { moderator, group, posts, setPinned } = await createGroupWithPosts([{}]);
    const pause = { endsAt: toTimestamp(Date.now() + DAY_MS), reason: 'Spam' };
    await adminFirestore
      .doc(`accounts/${moderator.id}`)
      .update({ groupPauses: { [group.id]: pause } });
    await expectErrorCode(setPinned(posts[0], true), 'writing_paused');
  });

  test('an archived group keeps its pins', async () => {
    const { posts, setPinned } = await createGroupWithPosts([{ pinnedAt: 1000 }], Date.now());
    await expectErrorCode(setPinned(posts[0], false), 'group_archived');
  });
});

test("statistics count joins and undeleted content by week, within the caller's chat history", async () => {
  const getTimeDaysAgo = (dayCount: number) => Date.now() - dayCount * DAY_MS;
  const [admin, moderator, member] = await createMembers(3);
  const { id: groupId } = await createTestGroup({
    admins: [admin],
    moderators: [moderator],
    members: [member],
    getJoinedAt: (index) => getTimeDaysAgo([85, 3, 83][index]),
  });
  await Promise.all([
    adminFirestore
      .doc(`accounts/${moderator.id}`)
      .update({ chatHistoryStarts: { [groupId]: toTimestamp(getTimeDaysAgo(3)) } }),
    storeFeedContent([
      ...[1, 8, 85].map((dayCount) => buildPost({ groupId, createdAt: getTimeDaysAgo(dayCount) })),
      buildPost({ groupId, text: '', createdAt: getTimeDaysAgo(1), deletedAt: Date.now() }),
    ]),
    ...[2, 4, 13].map((dayCount) =>
      storeMessage({ channelId: groupId, senderId: admin.id, createdAt: getTimeDaysAgo(dayCount) }),
    ),
  ]);
  const emptyWeeks = range(STATISTICS_WEEK_COUNT - 2).fill(0);

  expect(await callAs(admin, 'getGroupStatistics', { groupId })).toEqual({
    joinCounts: [1, ...emptyWeeks, 1],
    contentCounts: [...emptyWeeks, 2, 3],
  });
  expect(await callAs(moderator, 'getGroupStatistics', { groupId })).toMatchObject({
    contentCounts: [...emptyWeeks, 1, 2],
  });
});

test("a post's attachments are indexed for Files, also those that an edit adds", async () => {
  const author = await createCaller();
  const group = await createTestGroup({ admins: [author] });
  const photo = buildAttachment();
  const file = buildAttachment({ kind: 'file', mime: 'application/pdf', order: 1 });

  const post = await publishPost(author, group.id, { attachments: [photo] });
  await waitUntil(async () => expect(await readPostField(post, 'sharedKinds')).toEqual(['media']));
  expect(await readPostField(post, 'updatedAt')).not.toEqual(
    await readPostField(post, 'createdAt'),
  );
  await post.editContent({ attachments: [photo, file] });
  await waitUntil(async () =>
    expect(await readPostField(post, 'sharedKinds')).toEqual(['media', 'file']),
  );
});
