import {
  collections,
  endReasonSchema,
  MIN_REMINDER_INTERVAL_MS,
  rosterEntrySchema,
  type InvitationSummary,
  type RosterEntry,
  type RosterListEntry,
} from '@clubroom/domain';
import { omit } from 'es-toolkit';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { parseDocuments, toTimestamp } from '../core/documents';

function queryUnjoined(firestore: Firestore, status?: RosterEntry['invitationStatus']): Query {
  const query = firestore
    .collection(collections.rosterEntries.getPath())
    .where('memberId', '==', null);
  return status ? query.where('invitationStatus', '==', status) : query;
}

async function countDocuments(transaction: Transaction, query: Query): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

/** Subtracts, because no filter matches an entry that was stored without `endReason`. */
async function countCurrentEntries(transaction: Transaction, query: Query): Promise<number> {
  const [totalCount, endedCount] = await Promise.all([
    countDocuments(transaction, query),
    countDocuments(transaction, query.where('endReason', 'in', endReasonSchema.options)),
  ]);
  return totalCount - endedCount;
}

/** Counts at one read time. An aggregation costs one read per 1,000 entries. */
export function readInvitationSummary(firestore: Firestore): Promise<InvitationSummary> {
  const accountQuery = firestore
    .collection(collections.accounts.getPath())
    .where('status', 'in', ['onboarding', 'active']);
  const sentQuery = queryUnjoined(firestore, 'sent');
  const reminderCutoff = toTimestamp(Date.now() - MIN_REMINDER_INTERVAL_MS);
  const lastMailingQuery = firestore
    .collection(collections.mailings.getPath())
    .where('type', '==', 'invitation')
    .orderBy('createdAt', 'desc')
    .limit(1);
  return firestore.runTransaction(
    async (transaction) => {
      const [joined, unjoined, sent, queued, refused, remindableCount, { docs }] =
        await Promise.all([
          countDocuments(transaction, accountQuery),
          countCurrentEntries(transaction, queryUnjoined(firestore)),
          countCurrentEntries(transaction, sentQuery),
          countCurrentEntries(transaction, queryUnjoined(firestore, 'queued')),
          countCurrentEntries(transaction, queryUnjoined(firestore, 'refused')),
          countCurrentEntries(transaction, sentQuery.where('invitedAt', '<=', reminderCutoff)),
          transaction.get(lastMailingQuery),
        ]);
      return {
        counts: { joined, sent, queued, refused, uninvited: unjoined - sent - queued - refused },
        remindableCount,
        lastMessage: docs[0] ? String(docs[0].get('parameters.message')) : null,
      };
    },
    { readOnly: true },
  );
}

export async function listRefusedEntries(firestore: Firestore): Promise<RosterListEntry[]> {
  const { docs } = await queryUnjoined(firestore, 'refused').get();
  return parseDocuments(docs, rosterEntrySchema)
    .filter(({ endReason }) => endReason === null)
    .map((entry) => ({ ...omit(entry, ['updatedAt']), isSuspended: false }));
}
