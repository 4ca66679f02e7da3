import {
  collections,
  endReasonSchema,
  MIN_REMINDER_INTERVAL_MS,
  rosterEntrySchema,
  type Account,
  type InvitationSummary,
  type RosterEntry,
  type RosterListEntry,
} from '@clubroom/domain';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { parseDocuments, readByFieldValues, toTimestamp } from '../core/documents';
import { readRosterEntries } from '../roster/rosterQueries';
import { isReminderDue } from './invitationMailings';

function queryUnjoined(firestore: Firestore, status?: RosterEntry['invitationStatus']): Query {
  const query = firestore
    .collection(collections.rosterEntries.getPath())
    .where('memberId', '==', null);
  return status ? query.where('invitationStatus', '==', status) : query;
}

function queryRefused(firestore: Firestore): Query {
  return firestore
    .collection(collections.rosterEntries.getPath())
    .where('isAddressRefused', '==', true);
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

function queryAccounts(firestore: Firestore, status: Account['status']): Query {
  return firestore.collection(collections.accounts.getPath()).where('status', '==', status);
}

/** Returns the entries of those who have signed in, but have not completed profile setup. */
async function readOnboardingEntries(
  firestore: Firestore,
  transaction: Transaction,
): Promise<RosterEntry[]> {
  const accounts = await transaction.get(queryAccounts(firestore, 'onboarding').select());
  const roster = firestore.collection(collections.rosterEntries.getPath());
  const memberIds = accounts.docs.map(({ id }) => id);
  const snapshots = await readByFieldValues(roster, 'memberId', memberIds, transaction);
  return parseDocuments(snapshots, rosterEntrySchema);
}

/** Counts at one read time. An aggregation costs one read per 1,000 entries. */
export function readInvitationSummary(firestore: Firestore): Promise<InvitationSummary> {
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
          countDocuments(transaction, queryAccounts(firestore, 'active')),
          countCurrentEntries(transaction, queryUnjoined(firestore)),
          countCurrentEntries(transaction, sentQuery),
          countCurrentEntries(transaction, queryUnjoined(firestore, 'queued')),
          countCurrentEntries(transaction, queryUnjoined(firestore, 'refused')),
          countCurrentEntries(transaction, sentQuery.where('invitedAt', '<=', reminderCutoff)),
          transaction.get(lastMailingQuery),
        ]);
      const counts = {
        joined,
        sent,
        queued,
        refused,
        uninvited: unjoined - sent - queued - refused,
      };
      const onboardingEntries = await readOnboardingEntries(firestore, transaction);
      for (const { invitationStatus } of onboardingEntries)
        counts[invitationStatus ?? 'uninvited'] += 1;
      return {
        counts,
        remindableCount: remindableCount + onboardingEntries.filter(isReminderDue).length,
        refusedAddressCount: await countCurrentEntries(transaction, queryRefused(firestore)),
        lastMessage: docs[0] ? String(docs[0].get('parameters.message')) : null,
      };
    },
    { readOnly: true },
  );
}

export async function listRefusedEntries(firestore: Firestore): Promise<RosterListEntry[]> {
  const { docs } = await queryRefused(firestore).select().get();
  const entryIds = docs.map(({ id }) => id);
  const entries = await readRosterEntries(firestore, entryIds);
  return entries.filter(({ endReason }) => endReason === null);
}
