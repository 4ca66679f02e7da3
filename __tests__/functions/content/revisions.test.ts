import { DAY_MS } from '@clubroom/domain';
import { deleteExpiredDocuments } from '../../../functions/src/collections/deleteDocuments';
import { deleteMember } from '../../../functions/src/deletion/deleteMember';
import { adminFirestore, createTestGroup, functionsContext } from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createAdmin, createCaller, readData } from '../admin/adminHelpers';
import {
  listStoredUrls,
  publishComment,
  publishPost,
  readReports,
  REPORT_FORM,
  sendMessage,
  uploadPhoto,
  waitForTriggers,
} from './contentHelpers';

async function sendAbusiveMessage() {
  const [sender, recipient] = await Promise.all([createCaller(), createCaller()]);
  const photo = await uploadPhoto(sender);
  const message = await sendMessage(sender, recipient, { text: 'Abuse', attachments: [photo] });
  const { documentPath } = message;
  async function submitReport() {
    await recipient.call('reportContent', { ...REPORT_FORM, documentPath });
    await waitForTriggers();
    return (await readReports(documentPath))[0];
  }
  return { ...message, sender, recipient, photo, submitReport };
}

async function readRevisions({ id }: { id: string }) {
  return (await adminFirestore.collection('revisions').where('authorId', '==', id).get()).docs;
}

const getPastDate = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS);

test('a report of an edited message holds each version, and admins alone get its files', async () => {
  const { recipient, documentPath, photo, editContent, submitReport } = await sendAbusiveMessage();
  await editContent({ text: 'More abuse', attachments: [] });
  await editContent({ text: 'Hello' });

  const report = await submitReport();
  expect(report).toMatchObject({
    text: 'Hello',
    earlierVersions: [{ text: 'Abuse', attachments: [photo] }, { text: 'More abuse' }],
  });
  const input = { documentPaths: [`reports/${report.id}`, documentPath] };
  const { downloadUrls } = await (await createAdmin()).call('createDownloadUrls', input);
  expect(Object.keys(downloadUrls)).toEqual([photo.url]);
  expect(await recipient.call('createDownloadUrls', input)).toEqual({ downloadUrls: {} });
});

test('a report of a deleted message holds what was sent, until 90 days after its resolution', async () => {
  const { sender, documentPath, photo, deleteContent, submitReport } = await sendAbusiveMessage();
  await waitForTriggers();
  await deleteContent();
  await sender.call('deleteUploads', { urls: [photo.url] });
  const { id: reportId, ...report } = await submitReport();
  expect(report).toMatchObject({ text: 'Abuse', attachments: [photo], isContentDeleted: true });

  const dismissal = { reportId, shouldRemoveContent: false, shouldSuspendAuthor: false };
  await (await createAdmin()).call('resolveReport', dismissal);
  for (const { ref } of await readRevisions(sender))
    await ref.update({ replacedAt: getPastDate(89) });
  for (const [dayCount, expectedCount] of [
    [89, 1],
    [91, 0],
  ]) {
    await adminFirestore.doc(`reports/${reportId}`).update({ resolvedAt: getPastDate(dayCount) });
    await deleteExpiredDocuments(functionsContext);
    expect(await readReports(documentPath)).toHaveLength(expectedCount);
    expect((await listStoredUrls(sender)).size).toBe(expectedCount);
  }
});

test('what an edit or deletion replaced is deleted with its files after 7 days', async () => {
  const author = await createCaller();
  const { id: groupId } = await createTestGroup({ admins: [author] });
  const [keptPhoto, ...photos] = [
    await uploadPhoto(author),
    await uploadPhoto(author),
    await uploadPhoto(author),
    await uploadPhoto(author),
  ];
  const post = await publishPost(author, groupId, { attachments: [keptPhoto, photos[0]] });
  const comment = await publishComment(author, post.id, { attachments: [photos[1]] });
  const message = await sendMessage(author, await createCaller(), { attachments: [photos[2]] });
  await post.editContent({ attachments: [keptPhoto] });
  await Promise.all([comment.deleteContent(), message.deleteContent()]);
  await waitForTriggers();

  async function expireAfter(dayCount: number) {
    for (const { ref } of await readRevisions(author))
      await ref.update({ replacedAt: getPastDate(dayCount) });
    await deleteExpiredDocuments(functionsContext);
  }
  await expireAfter(6.9);
  expect(await readRevisions(author)).toHaveLength(3);
  expect((await listStoredUrls(author)).size).toBe(4);
  await expireAfter(7.1);
  expect(await readRevisions(author)).toEqual([]);
  expect(await listStoredUrls(author)).toEqual(new Set([keptPhoto.url]));
});

test('a message that was deleted more than 7 days ago cannot be reported', async () => {
  const { documentPath, deleteContent, submitReport } = await sendAbusiveMessage();
  await deleteContent();
  await adminFirestore.doc(documentPath).update({ deletedAt: getPastDate(8) });
  await expectErrorCode(submitReport(), 'not_found');
});

test.each([false, true])(
  'the deletion of a member leaves no revision (shouldDeleteContent=%s)',
  async (shouldDeleteContent) => {
    const { sender, editContent } = await sendAbusiveMessage();
    await editContent({ text: 'Hello', attachments: [] });
    await waitForTriggers();
    expect(await readRevisions(sender)).toHaveLength(1);

    await sender.call('requestDeletion', { shouldDeleteContent });
    await deleteMember(functionsContext, null, sender.id);
    await waitForTriggers();
    expect(await readRevisions(sender)).toEqual([]);
    expect(await listStoredUrls(sender)).toEqual(new Set());
  },
);

test('deleting a post deletes its comments and their photos', async () => {
  const [author, commenter] = await Promise.all([createCaller(), createCaller()]);
  const { id: groupId } = await createTestGroup({ admins: [author], members: [commenter] });
  const [post, otherPost] = [
    await publishPost(author, groupId),
    await publishPost(author, groupId),
  ];
  const attachments = [await uploadPhoto(commenter)];
  const comment = await publishComment(commenter, post.id, { attachments });
  const otherComment = await publishComment(commenter, otherPost.id);

  await post.deleteContent();
  await waitForTriggers();

  expect(await readData(comment.documentPath)).toBeUndefined();
  expect(await listStoredUrls(commenter)).toEqual(new Set());
  expect(await readData(otherComment.documentPath)).toMatchObject({ text: 'Hello' });
});

test('deleting a post deletes the revisions of its comments, and keeps its own', async () => {
  const [author, commenter] = await Promise.all([createCaller(), createCaller()]);
  const { id: groupId } = await createTestGroup({ admins: [author], members: [commenter] });
  const post = await publishPost(author, groupId);
  const attachments = [await uploadPhoto(commenter)];
  const comment = await publishComment(commenter, post.id, { attachments });
  await comment.editContent({ text: 'Edited', attachments: [] });
  await waitForTriggers();
  expect(await readRevisions(commenter)).toHaveLength(1);

  await post.deleteContent();
  await waitForTriggers();

  expect((await readRevisions(commenter)).map(({ id }) => id)).toEqual([]);
  expect(await listStoredUrls(commenter)).toEqual(new Set());
  expect(await readRevisions(author)).toHaveLength(1);
});
