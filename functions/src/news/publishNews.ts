import {
  collections,
  getCreationFields,
  getMentionFields,
  scheduledNewsSchema,
  type ScheduledNews,
} from '@clubroom/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { isMailEnabled } from '../mail/mailSettings';
import { enqueueNotification } from '../notifications/notificationQueue';

/** Moves `news` to the posts, whose trigger then notifies and mails as for any other news. */
export function publishNews(
  firestore: Firestore,
  transaction: Transaction,
  news: ScheduledNews,
): void {
  const { id, authorId, headline, cover, text, attachments, isPublicPreviewEnabled } = news;
  transaction.create(firestore.doc(collections.posts.getDocumentPath(id)), {
    ...getCreationFields(
      { kind: 'post', groupId: null, headline, cover, isPublicPreviewEnabled },
      authorId,
      FieldValue.serverTimestamp(),
    ),
    ...(news.isOfficialNotice && { isOfficialNotice: true }),
    ...getMentionFields(text),
    text,
    attachments,
  });
  transaction.delete(firestore.doc(collections.scheduledNews.getDocumentPath(id)));
}

/** An official notice must reach the whole roster, which takes mail. */
export async function isRequiredMailDisabled(
  firestore: Firestore,
  { isOfficialNotice }: ScheduledNews,
): Promise<boolean> {
  return isOfficialNotice && !(await isMailEnabled(firestore));
}

async function readHoldReason(
  firestore: Firestore,
  transaction: Transaction,
  news: ScheduledNews,
): Promise<ScheduledNews['holdReason']> {
  const [author] = await readAccounts(firestore, transaction, [news.authorId]);
  if (author?.status !== 'active' || !author.isOrganizationAdmin) return 'authorNotAdmin';
  return (await isRequiredMailDisabled(firestore, news)) ? 'mailDisabled' : null;
}

/** Publishes the news that is due at `nowMs`, in the order of its `publishAt`. Idempotent. */
export async function publishDueNews(
  { firestore }: FunctionsContext,
  nowMs = Date.now(),
): Promise<void> {
  const { docs } = await firestore
    .collection(collections.scheduledNews.getPath())
    .where('holdReason', '==', null)
    .where('publishAt', '<=', toTimestamp(nowMs))
    .orderBy('publishAt')
    .get();
  for (const { ref } of docs) {
    await firestore.runTransaction(async (transaction) => {
      const news = parseDocument(await transaction.get(ref), scheduledNewsSchema);
      if (news?.holdReason !== null || news.publishAt > nowMs) return;
      const holdReason = await readHoldReason(firestore, transaction, news);
      if (holdReason === null) {
        publishNews(firestore, transaction, news);
        return;
      }
      transaction.update(ref, { holdReason, updatedAt: FieldValue.serverTimestamp() });
      enqueueNotification({ firestore }, transaction, {
        type: 'scheduledNewsHeld',
        parameters: { postId: news.id },
        audience: { type: 'organizationAdmins' },
        actorId: null,
        groupId: null,
      });
    });
  }
}
