import {
  collections,
  DomainError,
  isMailingFinished,
  mailDeliverySchema,
  mailingSchema,
  MAX_BULK_MEMBER_COUNT,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument, parseDocuments } from '../core/documents';
import { recordAttempts } from './recordAttempts';

/** Skips the pending deliveries. After an interruption, the queue skips the remainder. */
export const stopMailing: CallableHandler<'stopMailing'> = async (context, { input, caller }) => {
  const { firestore } = context;
  const reference = firestore.doc(collections.mailings.getDocumentPath(input.mailingId));
  const mailing = await firestore.runTransaction(async (transaction) => {
    const stored = parseDocument(await transaction.get(reference), mailingSchema);
    if (!stored) throw new DomainError('not_found', `mailing not found: mailingId=${reference.id}`);
    if (stored.isStopped || isMailingFinished(stored)) return stored;
    const updatedAt = FieldValue.serverTimestamp();
    transaction.update(reference, { isStopped: true, isListed: true, updatedAt });
    const action = 'mailing_stopped';
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action,
      targetId: null,
    });
    return stored;
  });

  const pendingQuery = firestore
    .collection(collections.mailDeliveries.getPath())
    .where('mailingId', '==', mailing.id)
    .where('status', '==', 'pending')
    .limit(MAX_BULK_MEMBER_COUNT);
  for (;;) {
    const deliveries = parseDocuments((await pendingQuery.get()).docs, mailDeliverySchema);
    if (deliveries.length === 0) return;
    const attempts = deliveries.map(({ entryId }) => ({ entryId, outcome: 'skipped' as const }));
    await firestore.runTransaction((transaction) =>
      recordAttempts(firestore, transaction, mailing, attempts),
    );
  }
};
