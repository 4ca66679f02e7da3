import {
  collections,
  deletionRequestSchema,
  isSanctioned,
  MAX_BULK_MEMBER_COUNT,
  rosterEntrySchema,
  type Account,
  type EndReason,
  type RosterEntry,
} from '@clubroom/domain';
import { chunk, compact, uniq } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import {
  completeAccessChange,
  completeReactivation,
  deactivateAccounts,
  reactivateAccounts,
  type Deactivation,
} from '../admin/accountAccess';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readAccounts } from '../auth/findAccounts';
import { readDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

export interface EntrySelection {
  entryIds: string[];
  /** Evaluated in the transaction, for `entryIds` that come from an earlier read. */
  isSelected?: (entry: RosterEntry) => boolean;
}

/** Omits the accounts of suspended members, whose suspension outlasts a change of membership. */
async function readSelection(
  firestore: Firestore,
  transaction: Transaction,
  { entryIds, isSelected = () => true }: EntrySelection,
): Promise<{ entries: RosterEntry[]; accounts: Account[] }> {
  const paths = entryIds.map((id) => collections.rosterEntries.getDocumentPath(id));
  const storedEntries = await readDocuments(firestore, paths, rosterEntrySchema, transaction);
  const entries = storedEntries.filter(isSelected);
  const memberIds = compact(entries.map(({ memberId }) => memberId));
  const accounts = await readAccounts(firestore, transaction, memberIds);
  return { entries, accounts: accounts.filter((account) => !isSanctioned(account)) };
}

function writeEndReason(
  context: FunctionsContext,
  transaction: Transaction,
  entries: RosterEntry[],
  { actorId, endReason }: Pick<Deactivation, 'actorId' | 'endReason'>,
): void {
  for (const entry of entries.filter((candidate) => candidate.endReason !== endReason)) {
    transaction.update(context.firestore.doc(collections.rosterEntries.getDocumentPath(entry.id)), {
      endReason,
      ...(endReason !== null && { endedMemberUntil: entry.memberUntil }),
      updatedAt: FieldValue.serverTimestamp(),
    });
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId,
      action: `membership_${endReason ?? 'restored'}`,
      targetId: entry.memberId,
      rosterEntryId: entry.id,
    });
  }
}

/** Ends access, and keeps the profile, groups, roles and chats for a restoration. Idempotent. */
export async function endMemberships(
  context: FunctionsContext,
  selection: EntrySelection,
  deactivation: Deactivation & { endReason: EndReason },
): Promise<void> {
  const { firestore } = context;
  for (const entryIds of chunk(uniq(selection.entryIds), MAX_BULK_MEMBER_COUNT)) {
    const endedAccounts = await firestore.runTransaction(async (transaction) => {
      const page = { ...selection, entryIds };
      const { entries, accounts } = await readSelection(firestore, transaction, page);
      await deactivateAccounts(context, transaction, accounts, deactivation);
      writeEndReason(context, transaction, entries, deactivation);
      return accounts;
    });
    await completeAccessChange(context, endedAccounts);
  }
}

/** Returns those of `accounts` that have no access and whose deletion has not started. */
async function listRestorableAccounts(
  firestore: Firestore,
  transaction: Transaction,
  accounts: Account[],
): Promise<Account[]> {
  const endedAccounts = accounts.filter(({ status }) => status === 'suspended');
  const paths = endedAccounts.map(({ id }) => collections.deletionRequests.getDocumentPath(id));
  const requests = await readDocuments(firestore, paths, deletionRequestSchema, transaction);
  return endedAccounts.filter(
    (account) => !requests.some(({ id, startedAt }) => id === account.id && startedAt !== null),
  );
}

/** The inverse of `endMemberships`. Idempotent. */
export async function restoreMemberships(
  context: FunctionsContext,
  selection: EntrySelection,
  actorId: string | null,
): Promise<void> {
  const { firestore } = context;
  for (const entryIds of chunk(uniq(selection.entryIds), MAX_BULK_MEMBER_COUNT)) {
    const restoredAccounts = await firestore.runTransaction(async (transaction) => {
      const page = { ...selection, entryIds };
      const { entries, accounts } = await readSelection(firestore, transaction, page);
      const restorableAccounts = await listRestorableAccounts(firestore, transaction, accounts);
      await reactivateAccounts(firestore, transaction, restorableAccounts);
      writeEndReason(context, transaction, entries, { actorId, endReason: null });
      return restorableAccounts;
    });
    await completeReactivation(context, restoredAccounts);
  }
}
