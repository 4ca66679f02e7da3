import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { sweepUploads } from '../../../functions/src/media/sweepUploads';
import { CONTENT_STEPS } from '../../../functions/src/migrations/contentSteps';
import { runMigration } from '../../../functions/src/migrations/runMigration';
import { buildAttachment } from '../../builders/attachment';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import { writeDocuments } from '../../support/admin';
import { listObjectKeys, storeObject } from '../../support/devServer';
import { triggerlessContext } from '../../support/triggerlessContext';

const { firestore } = triggerlessContext;
const readData = async (path: string) => (await firestore.doc(path).get()).data();

test('deletes the comments of deleted posts, repairs and indexes attachments and opens reports, once', async () => {
  const authorId = randomUUID();
  const keyPrefix = `uploads/${authorId}/`;
  const url = await storeObject(keyPrefix + randomUUID(), 'image/jpeg', Buffer.from('photo'));
  const post = buildPost({ attachments: [buildAttachment()] });
  const deletedPost = buildPost({ text: '', deletedAt: 1 });
  const comment = buildComment({ postId: post.id, attachments: [buildAttachment()] });
  const orphan = buildComment({
    authorId,
    postId: deletedPost.id,
    attachments: [buildAttachment({ url })],
  });
  const messagePath = `channels/${randomUUID()}/messages/${randomUUID()}`;
  const reportPath = `reports/${randomUUID()}`;
  await writeDocuments(
    [
      [`posts/${post.id}`, post],
      [`posts/${deletedPost.id}`, deletedPost],
      [`comments/${comment.id}`, comment],
      [`comments/${orphan.id}`, orphan],
      [messagePath, { ...buildMessage(), attachments: [0, ...comment.attachments] }],
      [reportPath, {}],
    ],
    firestore,
  );

  await runMigration(firestore, CONTENT_STEPS);
  await sweepUploads(triggerlessContext);

  expect(await readData(`comments/${comment.id}`)).toEqual(comment);
  expect(await readData(`comments/${orphan.id}`)).toBeUndefined();
  expect(await listObjectKeys(keyPrefix)).toEqual([]);
  expect((await readData(messagePath))?.attachments).toEqual(comment.attachments);
  expect((await readData(messagePath))?.sharedKinds).toEqual(['media']);
  expect(await readData(`posts/${post.id}`)).toEqual({
    ...post,
    sharedKinds: ['media'],
    updatedAt: expect.any(Timestamp),
  });
  expect(await readData(reportPath)).toEqual({ resolvedAt: null });
  expect(await runMigration(firestore, CONTENT_STEPS)).toBe(0);
});
