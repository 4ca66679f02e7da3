import { getDirectChannelId, type Group } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { commentType, postType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { createRemovalFields } from '../../../functions/src/content/removeContent';
import { buildComment, buildPost } from '../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import { createTestClient } from '../../support/client';
import { readPushes } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';
import { readCreationChange } from '../../support/recordChange';
import { waitUntil } from '../../support/waitUntil';

let author: TestMember, reader: TestMember, groupAdmin: TestMember, organizationAdmin: TestMember;
let group: Group;

const readData = async (path: string) => (await adminFirestore.doc(path).get()).data();
const readPushesFor = async (member: TestMember, collapseId: string) =>
  (await readPushes(member.id)).filter((push) => push.collapseId === collapseId);

async function removeContentAs(member: TestMember, documentPath: string) {
  return (await createTestClient(member)).call('removeContent', { documentPath });
}

async function registerToken(member: TestMember) {
  await (
    await createTestClient(member)
  ).call('registerDeviceToken', { token: member.id, platform: 'ios' });
}

async function storePost(overrides: Parameters<typeof buildPost>[0] = {}) {
  const post = buildPost({ authorId: author.id, groupId: group.id, ...overrides });
  await storeFeedContent([post]);
  return post;
}

async function storeMessage(channelId: string) {
  const { id, text, createdAt } = buildComment();
  const path = `channels/${channelId}/messages/${id}`;
  const timestamps = {
    createdAt: new Date(createdAt),
    updatedAt: new Date(createdAt),
    editedAt: null,
    deletedAt: null,
  };
  await adminFirestore
    .doc(path)
    .set({ channelId, senderId: author.id, replyToId: null, text, attachments: [], ...timestamps });
  return path;
}

async function replayCommentCreation({ id }: { id: string }) {
  const change = await readCreationChange(adminFirestore.doc(`comments/${id}`));
  await handleContentWrite(functionsContext, commentType, change);
}

async function readAuditEntries(actor: TestMember) {
  const { docs } = await adminFirestore
    .collection('auditEntries')
    .where('actorId', '==', actor.id)
    .get();
  return docs.map((entry) => `${entry.get('action')} ${entry.get('groupId')}`).sort();
}

beforeAll(async () => {
  author = await createTestMember({ displayName: 'Ada Sample' });
  reader = await createTestMember({ displayName: 'Ben Sample' });
  groupAdmin = await createTestMember();
  organizationAdmin = await createTestMember({ isOrganizationAdmin: true });
  group = await createTestGroup({
    name: 'Trail Runners',
    admins: [groupAdmin],
    members: [author, reader],
  });
  await Promise.all([author, reader].map(registerToken));
});

describe('removeContent', () => {
  test('a group admin removes a post, a comment and a message, each logged once', async () => {
    const owner = await createTestMember();
    const post = await storePost({
      authorId: owner.id,
      attachments: await storeSampleAttachments(owner.id, [{ pdf: 'Agenda' }]),
    });
    const comment = buildComment({
      postId: post.id,
      authorId: owner.id,
      attachments: await storeSampleAttachments(owner.id, ['lake']),
    });
    await storeFeedContent([comment]);

    for (const path of [
      `comments/${comment.id}`,
      `posts/${post.id}`,
      await storeMessage(group.id),
    ]) {
      await removeContentAs(groupAdmin, path);
      await removeContentAs(groupAdmin, path);
      expect(await readData(path)).toMatchObject({
        text: '',
        attachments: [],
        deletedAt: expect.anything(),
        isRemovedByAdmin: true,
      });
    }
    expect(await readAuditEntries(groupAdmin)).toEqual(
      ['comment', 'message', 'post'].map((kind) => `${kind}_removed ${group.id}`),
    );
  });

  test('an organization admin’s removal is in the group’s and the organization’s log', async () => {
    await removeContentAs(organizationAdmin, `posts/${(await storePost()).id}`);
    expect(await readAuditEntries(organizationAdmin)).toEqual([
      `post_removed ${group.id}`,
      'post_removed null',
    ]);
  });

  test('rejects members, admins of another group, hidden content and direct messages', async () => {
    const hiddenGroup = await createTestGroup({ admins: [reader], visibility: 'hidden' });
    const attempts = [
      [reader, `posts/${(await storePost()).id}`, 'permission_denied'],
      [
        organizationAdmin,
        `posts/${(await storePost({ groupId: hiddenGroup.id })).id}`,
        'not_found',
      ],
      [
        organizationAdmin,
        await storeMessage(getDirectChannelId(author.id, organizationAdmin.id)),
        'permission_denied',
      ],
      [organizationAdmin, `accounts/${author.id}`, 'invalid_input'],
    ] as const;
    for (const [member, path, code] of attempts) {
      await expectErrorCode(removeContentAs(member, path), code);
      expect((await readData(path))?.deletedAt ?? null).toBeNull();
    }
  });
});

describe('triggers', () => {
  test('commentCount is right after concurrent comments, a deletion and a repeated trigger', async () => {
    const post = await storePost();
    const comments = range(4).map(() => buildComment({ postId: post.id, authorId: author.id }));
    const readCount = async () => (await readData(`posts/${post.id}`))?.commentCount;
    await storeFeedContent(comments);
    await waitUntil(async () => (await readCount()) === 4);
    await adminFirestore.doc(`comments/${comments[0]!.id}`).update(createRemovalFields());
    await waitUntil(async () => (await readCount()) === 3);
    await replayCommentCreation(comments[0]!);
    expect(await readCount()).toBe(3);
  });

  test('a post, news and a comment each push to their audience and not to their author', async () => {
    const post = await storePost({ text: 'Route is up' });
    const news = await storePost({ groupId: null, text: 'Annual meeting' });
    const comment = buildComment({ postId: post.id, authorId: reader.id, text: 'Thanks' });
    await storeFeedContent([comment]);

    await waitUntil(async () => {
      expect(await readPushesFor(reader, post.id)).toMatchObject([
        {
          title: 'Ada Sample in Trail Runners',
          body: 'Route is up',
          target: { type: 'post', id: post.id },
        },
      ]);
      expect(await readPushesFor(reader, news.id)).toMatchObject([{ body: 'Annual meeting' }]);
      expect(await readPushesFor(author, comment.id)).toMatchObject([
        { title: 'Ben Sample commented on your post', target: { id: post.id } },
      ]);
    });
    expect([
      ...(await readPushesFor(author, post.id)),
      ...(await readPushesFor(reader, comment.id)),
    ]).toEqual([]);
  });

  test('no push carries a removed post, or a comment to an author who left the group', async () => {
    const formerMember = await createTestMember();
    await registerToken(formerMember);
    const removedPost = await storePost({ deletedAt: Date.now() });
    const comment = buildComment({
      postId: (await storePost({ authorId: formerMember.id })).id,
      authorId: reader.id,
    });
    await storeFeedContent([comment]);

    const change = await readCreationChange(adminFirestore.doc(`posts/${removedPost.id}`));
    await handleContentWrite(functionsContext, postType, change);
    await replayCommentCreation(comment);
    expect(await readPushesFor(reader, removedPost.id)).toEqual([]);
    expect(await readPushesFor(formerMember, comment.id)).toEqual([]);
  });
});
