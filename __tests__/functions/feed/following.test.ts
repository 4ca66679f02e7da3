import { collections, createMentionToken } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { commentType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { createRemovalFields } from '../../../functions/src/content/removeContent';
import { deliverNotification } from '../../../functions/src/notifications/deliverNotification';
import { getRateLimitKey } from '../../../functions/src/push/pushRateLimit';
import { recordChange } from '../../support/recordChange';
import { triggerlessContext as context } from '../../support/triggerlessContext';
import {
  addComment,
  createThread,
  findDocuments,
  readEntries,
  readEntryTypes,
} from './threadHelpers';

const { firestore } = context;

async function deleteComment(id: string) {
  const deletion = await recordChange(firestore.doc(`comments/${id}`), (comment) =>
    comment.update(createRemovalFields()),
  );
  await handleContentWrite(context, commentType, deletion);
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
