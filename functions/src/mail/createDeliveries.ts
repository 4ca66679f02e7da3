import {
  collections,
  mailingSchema,
  MAX_BULK_MEMBER_COUNT,
  rosterEntrySchema,
  type Mailing,
  type MailingType,
} from '@clubroom/domain';
import { memoize } from 'es-toolkit';
import {
  FieldPath,
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument, parseDocuments, toTimestamp } from '../core/documents';
import { mailingCatalog } from './mailingCatalog';

async function readCandidatePage(
  firestore: Firestore,
  transaction: Transaction,
  { entryIds, lastEntryId }: Mailing,
): Promise<DocumentSnapshot[]> {
  const roster = firestore.collection(collections.rosterEntries.getPath());
  if (entryIds === null) {
    const query = roster.orderBy(FieldPath.documentId()).limit(MAX_BULK_MEMBER_COUNT);
    return (await transaction.get(lastEntryId ? query.startAfter(lastEntryId) : query)).docs;
  }
  const pageIds = entryIds.filter((id) => id > (lastEntryId ?? '')).slice(0, MAX_BULK_MEMBER_COUNT);
  return pageIds.length > 0 ? transaction.getAll(...pageIds.map((id) => roster.doc(id))) : [];
}

/** Returns true once the mailing needs no further page. */
function createDeliveryPage(
  firestore: Firestore,
  mailingId: string,
  readExcludedMemberIds: (type: MailingType) => Promise<ReadonlySet<string | null>> | undefined,
): Promise<boolean> {
  const reference = firestore.doc(collections.mailings.getDocumentPath(mailingId));
  return firestore.runTransaction(async (transaction) => {
    const mailing = parseDocument(await transaction.get(reference), mailingSchema);
    if (mailing === null || mailing.isListed) return true;
    const { isRecipient, filterRecipients, createEntryUpdate } = mailingCatalog[mailing.type];
    const excludedIds = await readExcludedMemberIds(mailing.type);
    const candidates = await readCandidatePage(firestore, transaction, mailing);
    const entries = parseDocuments(candidates, rosterEntrySchema).filter(
      (entry) =>
        entry.endReason === null &&
        !excludedIds?.has(entry.memberId) &&
        isRecipient(entry, mailing),
    );
    const recipients = (await filterRecipients?.(firestore, entries, mailing)) ?? entries;
    // An admin's mail to named people does not wait for one to the whole roster.
    const nextAttemptAt = toTimestamp(mailing.entryIds && mailing.actorId ? 0 : Date.now());
    const updatedAt = FieldValue.serverTimestamp();
    for (const entry of recipients) {
      transaction.create(
        firestore.doc(collections.mailDeliveries.getDocumentPath(mailingId, entry.id)),
        {
          mailingId,
          entryId: entry.id,
          status: 'pending',
          deferralCount: 0,
          nextAttemptAt,
          updatedAt,
        },
      );
      const entryUpdate = createEntryUpdate?.(entry, 'pending');
      const entryPath = collections.rosterEntries.getDocumentPath(entry.id);
      if (entryUpdate) transaction.update(firestore.doc(entryPath), { ...entryUpdate, updatedAt });
    }
    const isListed = candidates.length < MAX_BULK_MEMBER_COUNT;
    transaction.update(reference, {
      isListed,
      lastEntryId: candidates.at(-1)?.id ?? mailing.lastEntryId,
      'counts.pending': FieldValue.increment(recipients.length),
      updatedAt,
    });
    return isListed;
  });
}

/** Gives each recipient of `mailingId` one delivery, also after a crash or in concurrent calls. */
export async function createDeliveries(firestore: Firestore, mailingId: string): Promise<void> {
  const readExcludedMemberIds = memoize((type: MailingType) =>
    mailingCatalog[type].readExcludedMemberIds?.(firestore),
  );
  let isListed = false;
  while (!isListed)
    isListed = await createDeliveryPage(firestore, mailingId, readExcludedMemberIds);
}
