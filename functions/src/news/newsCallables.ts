import {
  collections,
  DomainError,
  getOwnedObjectKey,
  isValidPublishTime,
  listContentUploadUrls,
  MAX_SCHEDULED_NEWS_COUNT,
  scheduledNewsSchema,
  type ScheduledNews,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { deriveDocumentId } from '../core/deriveDocumentId';
import { parseDocument, toTimestamp } from '../core/documents';
import { releaseUploads } from '../media/pendingUploads';
import { isRequiredMailDisabled, publishNews } from './publishNews';

async function readNewsState(
  firestore: Firestore,
  transaction: Transaction,
  postId: string,
): Promise<{ reference: DocumentReference; news: ScheduledNews | null; isPublished: boolean }> {
  const reference = firestore.doc(collections.scheduledNews.getDocumentPath(postId));
  const [snapshot, post] = await transaction.getAll(
    reference,
    firestore.doc(collections.posts.getDocumentPath(postId)),
  );
  const news = parseDocument(snapshot, scheduledNewsSchema);
  return { reference, news, isPublished: post?.exists ?? false };
}

export const saveScheduledNews: CallableHandler<'saveScheduledNews'> = async (
  { firestore },
  { input: { postId, idempotencyKey, fields }, caller: { id: authorId } },
) => {
  if (!isValidPublishTime(fields.publishAt, Date.now()))
    throw new DomainError('invalid_publish_time', `publishAt=${fields.publishAt}`);
  const urls = listContentUploadUrls(fields);
  if (urls.some((url) => getOwnedObjectKey(url, 'uploads', authorId) === null))
    throw new DomainError('invalid_input', `every url must be under uploads/${authorId}/`);

  // A draft that is rewritten after a lost response is other news. Another time is not.
  const creationKey = JSON.stringify([idempotencyKey, fields.headline, fields.text, urls]);
  const id = postId ?? deriveDocumentId(authorId, creationKey);
  await firestore.runTransaction(async (transaction) => {
    const { reference, news, isPublished } = await readNewsState(firestore, transaction, id);
    if (isPublished || (news === null && postId !== null))
      throw new DomainError('news_not_scheduled', `postId=${id}`);
    if (news === null) {
      const { count } = (await transaction.get(reference.parent.count())).data();
      if (count >= MAX_SCHEDULED_NEWS_COUNT)
        throw new DomainError('too_many_scheduled_news', `count=${count}`);
    } else {
      if (news.authorId !== authorId)
        throw new DomainError('permission_denied', `caller is not the author: postId=${id}`);
      releaseUploads(firestore, transaction, difference(listContentUploadUrls(news), urls));
    }
    const now = FieldValue.serverTimestamp();
    transaction.set(reference, {
      ...fields,
      authorId,
      publishAt: toTimestamp(fields.publishAt),
      holdReason: null,
      createdAt: news ? toTimestamp(news.createdAt) : now,
      updatedAt: now,
      editedAt: null,
      deletedAt: null,
    });
  });
};

export const resolveScheduledNews: CallableHandler<'resolveScheduledNews'> = async (
  context,
  { input: { postId, resolution }, caller },
) => {
  const { firestore } = context;
  const shouldPublish = resolution === 'published';
  await firestore.runTransaction(async (transaction) => {
    const { reference, news, isPublished } = await readNewsState(firestore, transaction, postId);
    if (news === null) {
      if (isPublished === shouldPublish) return;
      throw new DomainError('news_not_scheduled', `postId=${postId}`);
    }
    if (shouldPublish) {
      if (await isRequiredMailDisabled(firestore, news))
        throw new DomainError('mail_disabled', `postId=${postId}`);
      publishNews(firestore, transaction, news);
    } else {
      releaseUploads(firestore, transaction, listContentUploadUrls(news));
      transaction.delete(reference);
    }
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: `scheduled_news_${resolution}`,
      targetId: news.authorId,
    });
  });
};
