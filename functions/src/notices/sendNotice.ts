import { randomUUID } from 'node:crypto';
import { collections, DomainError, officialNoticeSchema, type Post } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { ignoreAlreadyExists, parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueMailing } from '../mail/enqueueMailing';
import { getNewsTitle } from '../mailNotifications/mailedContent';
import { createConfirmation } from './noticeConfirmations';

/** Creates the record of the official notice `post` and queues its mail. Idempotent. */
export async function sendNotice(context: FunctionsContext, post: Post): Promise<void> {
  const { firestore } = context;
  const { id: postId, authorId: actorId } = post;
  const batch = firestore.batch();
  batch.create(firestore.doc(collections.officialNotices.getDocumentPath(postId)), {
    title: getNewsTitle(post),
    mailingIds: [postId],
    createdAt: toTimestamp(post.createdAt),
    updatedAt: FieldValue.serverTimestamp(),
  });
  enqueueMailing(context, batch, {
    id: postId,
    type: 'officialNotice',
    parameters: { postId },
    actorId,
  });
  createConfirmation(firestore, batch, { memberId: actorId }, { postId, source: 'app' });
  writeAuditEntry(context, batch, {
    groupId: null,
    actorId,
    action: 'notice_published',
    targetId: null,
  });
  await batch.commit().catch(ignoreAlreadyExists);
}

export const sendNoticeReminder: CallableHandler<'sendNoticeReminder'> = async (
  context,
  { input: { postId, reminderCount }, caller: { id: actorId } },
) => {
  const { firestore } = context;
  const reference = firestore.doc(collections.officialNotices.getDocumentPath(postId));
  await firestore.runTransaction(async (transaction) => {
    const notice = parseDocument(await transaction.get(reference), officialNoticeSchema);
    if (notice === null) throw new DomainError('not_found', `notice not found: postId=${postId}`);
    if (notice.mailingIds.length !== reminderCount + 1) return;
    const id = randomUUID();
    const parameters = { postId, earlierMailingIds: notice.mailingIds };
    enqueueMailing(context, transaction, { id, type: 'noticeReminder', parameters, actorId });
    transaction.update(reference, {
      mailingIds: [...notice.mailingIds, id],
      updatedAt: FieldValue.serverTimestamp(),
    });
    const action = 'notice_reminders_sent';
    writeAuditEntry(context, transaction, { groupId: null, actorId, action, targetId: null });
  });
};
