import { randomUUID } from 'node:crypto';
import {
  collections,
  getDirectChannelId,
  reportSchema,
  type ObjectNamespace,
} from '@clubroom/domain';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { parseDocuments } from '../../../functions/src/core/documents';
import { buildAttachment } from '../../builders/attachment';
import { adminFirestore, functionsContext } from '../../support/admin';
import { listObjectKeys } from '../../support/devServer';
import { createCaller } from '../admin/adminHelpers';

export { waitForTriggers } from '../../../dev/emulators/waitForTriggers';

type Caller = Awaited<ReturnType<typeof createCaller>>;

export const REPORT_FORM = { reason: 'harassment', details: '' } as const;

export const bucketOutageContext = {
  ...functionsContext,
  objectStorage: {
    ...functionsContext.objectStorage,
    deleteObjects: () => Promise.reject(new Error('status 503')),
  },
};

export function buildContentData(fields: object) {
  const now = serverTimestamp();
  const times = { createdAt: now, updatedAt: now, editedAt: null, deletedAt: null };
  return { text: 'Hello', attachments: [], ...times, ...fields };
}

/** Writes content under the rules, as the app does. */
async function createContent(author: Caller, collectionPath: string, fields: object) {
  const reference = doc(author.firestore, collectionPath, randomUUID());
  const now = serverTimestamp();
  await setDoc(reference, buildContentData(fields));
  return {
    id: reference.id,
    documentPath: reference.path,
    editContent: (changes: object) =>
      updateDoc(reference, { ...changes, editedAt: now, updatedAt: now }),
    deleteContent: () =>
      updateDoc(reference, { text: '', attachments: [], deletedAt: now, updatedAt: now }),
  };
}

export function sendMessage(sender: Caller, recipient: { id: string }, fields: object = {}) {
  const channelId = getDirectChannelId(sender.id, recipient.id);
  const message = { channelId, senderId: sender.id, replyToId: null, ...fields };
  return createContent(sender, collections.messages.getPath(channelId), message);
}

export function buildPostFields(authorId: string, groupId: string) {
  return { authorId, groupId, isNews: false, isPublicPreviewEnabled: false, commentCount: 0 };
}

export function publishPost(author: Caller, groupId: string, fields: object = {}) {
  const post = { ...buildPostFields(author.id, groupId), ...fields };
  return createContent(author, collections.posts.getPath(), post);
}

export function publishComment(author: Caller, postId: string, fields: object = {}) {
  const comment = { authorId: author.id, postId, ...fields };
  return createContent(author, collections.comments.getPath(), comment);
}

export async function uploadPhoto(member: Caller, namespace: ObjectNamespace = 'uploads') {
  const input = { namespace, mime: 'image/jpeg', sizeBytes: 1 };
  const { url, uploadUrl, headers } = await member.call('createUploadUrl', input);
  await fetch(uploadUrl, { method: 'PUT', headers, body: 'x' });
  return buildAttachment({ url });
}

export async function listStoredUrls({ id }: { id: string }) {
  const objectKeys = await Promise.all(
    ['uploads', 'avatars'].map((namespace) => listObjectKeys(`${namespace}/${id}/`)),
  );
  return new Set(objectKeys.flat().map((objectKey) => `fake://${objectKey}`));
}

export async function readReports(documentPath: string) {
  const reports = adminFirestore.collection('reports').where('documentPath', '==', documentPath);
  return parseDocuments((await reports.get()).docs, reportSchema);
}
