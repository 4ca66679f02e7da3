import {
  collections,
  createMentionToken,
  EVERYONE_MENTION_ID,
  inboxEntrySchema,
  REACTION_EMOJIS,
  type Comment,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { storeTestMembers } from '../../../dev/seed/testMembers';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { aggregates } from '../../../functions/src/aggregates/aggregates';
import { updateAggregate } from '../../../functions/src/aggregates/updateAggregate';
import { commentType, postType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { handleReactionWrite } from '../../../functions/src/content/handleReactionWrite';
import { createRemovalFields } from '../../../functions/src/content/removeContent';
import { parseDocuments } from '../../../functions/src/core/documents';
import { deleteGroupContent } from '../../../functions/src/groups/deleteGroupContent';
import { deliverNotification } from '../../../functions/src/notifications/deliverNotification';
import { getRateLimitKey } from '../../../functions/src/push/pushRateLimit';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, type TestMember } from '../../support/admin';
import { createTestEvent } from '../../support/events';
import { readCreationChange, recordChange } from '../../support/recordChange';
import { triggerlessContext as context } from '../../support/triggerlessContext';
import { callAs } from '../groups/groupHelpers';
import { createNotifiedGroup, readPushBodies } from '../notifications/notificationHelpers';

const { firestore } = context;

const findDocuments = async (collectionId: string, field: string, value: string) =>
  (await firestore.collection(collectionId).where(field, '==', value).get()).docs;
const readEntries = async ({ id }: TestMember) =>
  parseDocuments(await findDocuments('inboxEntries', 'memberId', id), inboxEntrySchema);
const readEntryTypes = async (member: TestMember) =>
  (await readEntries(member)).map(({ type }) => type).sort();
const readField = async (path: string, field: string) =>
  (await firestore.doc(path).get()).get(field);

async function addComment({ id: authorId }: TestMember, fields: Partial<Comment>) {
  const comment = buildComment({ authorId, ...fields });
  await storeFeedContent([comment], firestore);
  const change = await readCreationChange(firestore.doc(`comments/${comment.id}`));
  const deliverEvent = () => handleContentWrite(context, commentType, change);
  await deliverEvent();
  return { id: comment.id, deliverEvent };
}

async function deleteComment(id: string) {
  const deletion = await recordChange(firestore.doc(`comments/${id}`), (comment) =>
    comment.update(createRemovalFields()),
  );
  await handleContentWrite(context, commentType, deletion);
}

async function addReaction(
  field: 'postId' | 'commentId',
  id: string,
  memberId: string,
  emoji = '👍',
) {
  const change = await recordChange(
    firestore.doc(collections.feedReactions.getDocumentPath(id, memberId)),
    (reaction) => reaction.set({ [field]: id, memberId, emoji }),
  );
  await handleReactionWrite(context, change);
}

async function createThread() {
  const [admin, author, ada, ben, nonMember] = await storeTestMembers(
    [{}, {}, {}, {}, {}],
    firestore,
  );
  const { id: groupId } = await createTestGroup(
    { visibility: 'hidden', admins: [admin], members: [author, ada, ben] },
    firestore,
  );
  const post = buildPost({ authorId: author.id, groupId });
  await storeFeedContent([post], firestore);
  return { admin, author, ada, ben, nonMember, groupId, postId: post.id };
}

test('each reader gets the most specific entry, and a commenter follows until they stop', async () => {
  const { admin, author, ada, ben, nonMember, postId } = await createThread();
  const question = await addComment(ada, { postId });
  const text = [admin.id, nonMember.id].map(createMentionToken).join();
  await addComment(ben, { postId, replyToId: question.id, text });
  await addComment(author, { postId });
  expect(await Promise.all([author, ada, ben, admin, nonMember].map(readEntryTypes))).toEqual([
    ['comment', 'comment'],
    ['commentReply', 'followedComment'],
    ['followedComment'],
    ['commentMention'],
    [],
  ]);

  for (const { id: memberId } of [author, ada]) {
    await firestore
      .doc(collections.threadFollows.getDocumentPath(postId, memberId))
      .set({ postId, memberId, isFollowing: false });
    for (const { ref } of await findDocuments('inboxEntries', 'memberId', memberId))
      await ref.delete();
  }
  await addComment(ada, { postId });
  await addComment(ben, { postId, replyToId: question.id, text: createMentionToken(author.id) });
  expect(await Promise.all([author, ada].map(readEntryTypes))).toEqual([['commentMention'], []]);
});

test("a follower's read entry is renewed by a later comment, but not by a repeated trigger", async () => {
  const { ada, ben, postId } = await createThread();
  await addComment(ada, { postId });
  const first = await addComment(ben, { postId });
  const [entry] = await findDocuments('inboxEntries', 'memberId', ada.id);
  await entry.ref.update({ isRead: true });
  await first.deliverEvent();
  expect(await readEntries(ada)).toMatchObject([{ isRead: true }]);

  const { id: commentId } = await addComment(ben, { postId });
  expect(await readEntries(ada)).toMatchObject([{ isRead: false, parameters: { commentId } }]);
});

test.each([
  { unreadCount: 1, expectedTypes: [] },
  { unreadCount: 2, expectedTypes: ['followedComment'] },
])(
  'deleting the latest of $unreadCount unread comments leaves a follower $expectedTypes',
  async ({ unreadCount, expectedTypes }) => {
    const { author, ada, ben, postId } = await createThread();
    await addComment(ada, { postId });
    if (unreadCount > 1) await addComment(author, { postId });
    const { id } = await addComment(ben, { postId });
    await deleteComment(id);
    expect(await readEntryTypes(ada)).toEqual(expectedTypes);
  },
);

test('a grouped entry names and quotes only undeleted comments, and is deleted with the last', async () => {
  const { author, ada, ben, postId } = await createThread();
  await addComment(ada, { postId });
  const first = await addComment(author, { postId });
  const second = await addComment(ben, { postId });
  const third = await addComment(ben, { postId });

  for (const [{ id }, expectedEntries] of [
    [third, [{ actorIds: [author.id, ben.id], parameters: { commentId: second.id } }]],
    [second, [{ actorIds: [author.id], parameters: { commentId: first.id } }]],
    [first, []],
  ] as const) {
    await deleteComment(id);
    expect(await readEntries(ada)).toMatchObject(expectedEntries);
  }
});

test.each([true, false])(
  "a retried push leaves a later comment's entry with isRead=%s unchanged",
  async (isRead) => {
    const { author, ada, ben, groupId, postId } = await createThread();
    await addComment(ada, { postId });
    const { id: commentId } = await addComment(ben, { postId });
    const [entry] = await findDocuments('inboxEntries', 'memberId', ada.id);
    await entry.ref.update({ isRead: true });
    await addComment(author, { postId });
    await entry.ref.update({ isRead });

    await deliverNotification(
      context,
      {
        type: 'followedComment',
        parameters: { commentId },
        audience: { type: 'followers', thread: { kind: 'post', id: postId } },
        actorId: ben.id,
        groupId,
      },
      { attemptCount: 1, deviceIds: null, queuedAt: Date.now() },
    );
    expect(await readEntries(ada)).toMatchObject([{ isRead, actorIds: [author.id] }]);
  },
);

test("each thread's followers have their own push rate limit key", () => {
  const [firstKey, repeatedKey, otherKey] = ['first', 'first', 'other'].map((id) =>
    getRateLimitKey({
      type: 'followedComment',
      parameters: { commentId: randomUUID() },
      audience: { type: 'followers', thread: { kind: 'post', id } },
      actorId: 'actor',
      groupId: null,
    }),
  );
  expect(repeatedKey).toBe(firstKey);
  expect(otherKey).not.toBe(firstKey);
});

test('reactions share one entry, and deleting a post deletes its reactions, replies and follows', async () => {
  const { author, ada, ben, postId } = await createThread();
  const { id: replyToId } = await addComment(author, { postId });
  const reply = await addComment(ben, { postId, replyToId });
  await Promise.all([author, ada, ben].map(({ id }) => addReaction('postId', postId, id)));
  await addReaction('commentId', reply.id, ada.id);
  const entry = (await readEntries(author)).find(({ type }) => type === 'postReaction');
  expect(entry?.actorIds.sort()).toEqual([ada.id, ben.id].sort());
  expect(await readEntryTypes(ben)).toEqual(['commentReaction']);
  expect(await readField(`comments/${reply.id}`, 'reactionCounts')).toEqual({ '👍': 1 });

  const deletion = await recordChange(firestore.doc(`posts/${postId}`), (post) =>
    post.update(createRemovalFields()),
  );
  await handleContentWrite(context, postType, deletion);
  const remainder = await Promise.all([
    ...['comments', 'feedReactions', 'threadFollows'].map((id) =>
      findDocuments(id, 'postId', postId),
    ),
    findDocuments('feedReactions', 'commentId', reply.id),
    ...[author, ben].map(readEntries),
  ]);
  expect(remainder.flat()).toHaveLength(0);
});

test('a reaction to a message gives its sender an entry', async () => {
  const { ada, ben, groupId: channelId } = await createThread();
  const message = buildMessage({ channelId, senderId: ada.id });
  await writeMessages([message], firestore);
  const reference = firestore.doc(
    collections.reactions.getDocumentPath(channelId, message.id, ben.id),
  );
  await reference.set({ messageId: message.id, memberId: ben.id, emoji: '👍' });
  await handleReactionWrite(context, await readCreationChange(reference));
  expect(await readEntries(ada)).toMatchObject([{ type: 'messageReaction', actorIds: [ben.id] }]);
});

test('300 simultaneous reactions give exact counts', async () => {
  const post = buildPost({ groupId: null });
  await storeFeedContent([post], firestore);
  const before = await firestore.collection(collections.feedReactions.getPath()).doc().get();
  await Promise.all(
    range(300).map(async (index) => {
      const memberId = randomUUID();
      const reference = firestore.doc(collections.feedReactions.getDocumentPath(post.id, memberId));
      await reference.set({ postId: post.id, memberId, emoji: REACTION_EMOJIS[index % 3] });
      await updateAggregate(aggregates.postReactionCounts, {
        before,
        after: await reference.get(),
      });
    }),
  );
  expect(await readField(`posts/${post.id}`, 'reactionCounts')).toEqual({
    '👍': 100,
    '❤️': 100,
    '😂': 100,
  });
}, 90_000);

test('an event counts its comments, notifies its creator, and is deleted with them and its group', async () => {
  const { admin, ada, groupId } = await createThread();
  const { id: eventId } = await createTestEvent({ groupId, createdBy: admin.id }, firestore);
  await addComment(ada, { eventId });
  expect(await readField(`events/${eventId}`, 'commentCount')).toBe(1);
  expect(await readEntries(admin)).toMatchObject([
    { target: { type: 'eventComments', id: eventId } },
  ]);
  await callAs(admin, 'setCommentsClosed', { kind: 'event', id: eventId, isClosed: true }, context);
  expect(await readField(`events/${eventId}`, 'commentLock')).toBe('moderator');

  await deleteGroupContent(context, groupId);
  for (const collectionId of ['comments', 'threadFollows'])
    expect(await findDocuments(collectionId, 'eventId', eventId)).toHaveLength(0);
});

test('the author and moderators close comments, and only a moderator undoes a moderator', async () => {
  const { admin, author, ada, nonMember, postId } = await createThread();
  const setClosed = (caller: TestMember, isClosed: boolean) =>
    callAs(caller, 'setCommentsClosed', { kind: 'post', id: postId, isClosed }, context).then(
      () => readField(`posts/${postId}`, 'commentLock'),
      (error) => error.details?.code ?? error.code,
    );
  for (const [caller, isClosed, expected] of [
    [nonMember, true, 'not_found'],
    [ada, true, 'permission_denied'],
    [author, true, 'author'],
    [author, false, undefined],
    [admin, true, 'moderator'],
    [admin, true, 'moderator'],
    [author, false, 'permission_denied'],
    [admin, false, undefined],
  ] as const)
    expect(await setClosed(caller, isClosed)).toBe(expected);
  const entries = await findDocuments('auditEntries', 'targetId', author.id);
  expect(entries.map((entry) => entry.get('action')).sort()).toEqual([
    'comments_closed',
    'comments_reopened',
  ]);
});

test('a mention in a post, also of everyone, passes the level "mentions" and shows the name', async () => {
  const { member, group, token, publishPost } = await createNotifiedGroup();
  await adminFirestore
    .doc(collections.memberSettings.getDocumentPath(member.id))
    .set({ groupNotificationLevels: { [group.id]: 'mentions' } });
  await waitForTriggers();
  await publishPost();
  for (const id of [member.id, EVERYONE_MENTION_ID])
    await publishPost({ text: createMentionToken(id), mentionIds: [id] });
  expect((await readPushBodies(token)).sort()).toEqual(
    [`@${member.displayName}`, '@everyone'].sort(),
  );
});
