import { deleteGroupContent } from '../../../functions/src/groups/deleteGroupContent';
import type { TestMember } from '../../support/admin';
import { createTestEvent } from '../../support/events';
import { triggerlessContext as context } from '../../support/triggerlessContext';
import { callAs } from '../groups/groupHelpers';
import { addComment, createThread, findDocuments, readEntries, readField } from './threadHelpers';

const { firestore } = context;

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
