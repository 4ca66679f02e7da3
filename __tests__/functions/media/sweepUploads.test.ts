import {
  DAY_MS,
  getDirectChannelId,
  UPLOAD_LIFETIME_MS,
  UPLOAD_RETENTION_MS,
  type ObjectNamespace,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { toTimestamp } from '../../../functions/src/core/documents';
import { deleteMember } from '../../../functions/src/deletion/deleteMember';
import { sweepUploads } from '../../../functions/src/media/sweepUploads';
import { buildAttachment } from '../../builders/attachment';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  functionsContext,
  runWithoutTriggers,
} from '../../support/admin';
import { listObjectKeys } from '../../support/devServer';
import { createCaller } from '../admin/adminHelpers';

const EXPIRED_AGE_MS = UPLOAD_RETENTION_MS + DAY_MS;

async function createUploader() {
  const member = await createCaller();
  const group = await createTestGroup({ admins: [member] });
  const pendingUploads = adminFirestore.collection('pendingUploads');

  async function uploadObject(ageMs = EXPIRED_AGE_MS, namespace: ObjectNamespace = 'uploads') {
    const input = { namespace, mime: 'image/jpeg', sizeBytes: 1 };
    const { url, uploadUrl, headers } = await member.call('createUploadUrl', input);
    await fetch(uploadUrl, { method: 'PUT', headers, body: 'x' });
    await pendingUploads.doc(url.slice(-36)).update({ createdAt: toTimestamp(Date.now() - ageMs) });
    return url;
  }

  async function publishPost(url: string, thumbnailUrl: string | null = null) {
    const attachments = [buildAttachment({ url, thumbnailUrl })];
    const post = buildPost({
      authorId: member.id,
      groupId: group.id,
      attachments,
      updatedAt: Date.now(),
    });
    await storeFeedContent([post]);
    return post;
  }

  async function listStoredUrls() {
    const keys = await Promise.all(
      ['uploads', 'avatars'].map((name) => listObjectKeys(`${name}/${member.id}/`)),
    );
    return new Set(keys.flat().map((key) => `fake://${key}`));
  }

  async function listPendingUrls() {
    const { docs } = await pendingUploads.where('memberId', '==', member.id).get();
    return docs.map((snapshot) => snapshot.get('url') as string);
  }

  return { member, uploadObject, publishPost, listStoredUrls, listPendingUrls };
}

it('deletes old unreferenced objects, and keeps the referenced and those a device may send', async () => {
  const { member, uploadObject, publishPost, listStoredUrls, listPendingUrls } =
    await createUploader();
  const postUrl = await uploadObject();
  const thumbnailUrl = await uploadObject();
  const commentUrl = await uploadObject();
  const messageUrl = await uploadObject();
  const photoUrl = await uploadObject(EXPIRED_AGE_MS, 'avatars');
  const draftUrl = await uploadObject(UPLOAD_LIFETIME_MS + DAY_MS);
  await uploadObject();
  await uploadObject(EXPIRED_AGE_MS, 'avatars');
  const { id: postId } = await publishPost(postUrl, thumbnailUrl);
  await storeFeedContent([
    buildComment({
      authorId: member.id,
      postId,
      attachments: [buildAttachment({ url: commentUrl })],
    }),
  ]);
  await writeMessages([
    buildMessage({
      channelId: getDirectChannelId(member.id, randomUUID()),
      senderId: member.id,
      attachments: [buildAttachment({ url: messageUrl })],
    }),
  ]);
  await member.call('saveProfile', { displayName: 'Ada', bio: '', joinYear: null, photoUrl });
  expect((await listStoredUrls()).size).toBe(8);

  await sweepUploads(functionsContext);

  expect(await listStoredUrls()).toEqual(
    new Set([postUrl, thumbnailUrl, commentUrl, messageUrl, photoUrl, draftUrl]),
  );
  expect(await listPendingUrls()).toEqual([draftUrl]);
});

it('keeps an object that only an open report refers to', async () => {
  const { uploadObject, publishPost, listStoredUrls } = await createUploader();
  const url = await uploadObject();
  const documentPath = `posts/${(await publishPost(url)).id}`;
  await (await createCaller()).call('reportContent', { documentPath, reason: 'spam', details: '' });
  await adminFirestore.doc(documentPath).update({ attachments: [] });

  await sweepUploads(functionsContext);

  expect(await listStoredUrls()).toEqual(new Set([url]));
});

it('keeps the objects of a post with an attachment that does not match the schema', async () => {
  const { uploadObject, publishPost, listStoredUrls } = await createUploader();
  const [photoUrl, audioUrl] = [await uploadObject(), await uploadObject()];
  const { id, attachments } = await publishPost(photoUrl);
  await runWithoutTriggers(() =>
    adminFirestore
      .doc(`posts/${id}`)
      .update({ attachments: [...attachments, { kind: 'audio', url: audioUrl }] }),
  );

  await sweepUploads(functionsContext);

  expect(await listStoredUrls()).toEqual(new Set([photoUrl, audioUrl]));
});

it('keeps the object of the last of many open reports', async () => {
  const { member, uploadObject, listStoredUrls } = await createUploader();
  const url = await uploadObject();
  const references = range(501).map((index) =>
    adminFirestore.doc(`reports/${member.id}-${1000 + index}`),
  );
  const creationBatch = adminFirestore.batch();
  const deletionBatch = adminFirestore.batch();
  for (const reference of references) {
    creationBatch.create(reference, {
      documentPath: `posts/${randomUUID()}`,
      authorId: member.id,
      reporterId: randomUUID(),
      reason: 'spam',
      details: '',
      text: '',
      attachments: reference === references.at(-1) ? [buildAttachment({ url })] : [],
      createdAt: new Date(),
    });
    deletionBatch.delete(reference);
  }
  await creationBatch.commit();

  await sweepUploads(functionsContext).finally(() => deletionBatch.commit());

  expect(await listStoredUrls()).toEqual(new Set([url]));
});

it('deletes an object at the next run if the storage server fails', async () => {
  const { uploadObject, listStoredUrls } = await createUploader();
  await uploadObject();
  const deleteObjects = () => Promise.reject(new Error('status 503'));
  const objectStorage = { ...functionsContext.objectStorage, deleteObjects };

  await expect(sweepUploads({ ...functionsContext, objectStorage })).rejects.toThrow('status 503');
  await sweepUploads(functionsContext);

  expect(await listStoredUrls()).toEqual(new Set());
});

it('deletes the unsent uploads of a deleted member whose content stays', async () => {
  const { member, uploadObject, publishPost, listStoredUrls, listPendingUrls } =
    await createUploader();
  const postUrl = await uploadObject(DAY_MS);
  await uploadObject(DAY_MS);
  await publishPost(postUrl);
  await member.call('requestDeletion', { shouldDeleteContent: false });

  await deleteMember(functionsContext, null, member.id);

  expect(await listStoredUrls()).toEqual(new Set([postUrl]));
  expect(await listPendingUrls()).toEqual([]);
});
