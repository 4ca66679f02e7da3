import {
  accountSchema,
  collections,
  DomainError,
  MAX_MEMBER_COUNT,
  rosterEntrySchema,
  type RosterEntry,
  type RosterEntryKey,
  type RosterListEntry,
} from '@clubroom/domain';
import { compact, keyBy, omit } from 'es-toolkit';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { findAccounts, readAccounts } from '../auth/findAccounts';
import { parseDocument, readDocuments } from '../core/documents';
import { readCachedQuery } from '../core/readCachedQuery';

export const ROSTER_CACHE_KEY = 'roster';

const accountAccessSchema = accountSchema.pick({ id: true, status: true, endReason: true });

type AccountAccess = z.infer<typeof accountAccessSchema>;

/** A former member whose entry was removed and added again counts as suspended, like any other. */
function toRosterListEntry(
  entry: RosterEntry,
  account: AccountAccess | undefined,
): RosterListEntry {
  const isSuspended = account?.status === 'suspended' && !(account.endReason && entry.endReason);
  return { ...omit(entry, ['updatedAt']), isSuspended };
}

function joinAccounts(entries: RosterEntry[], accounts: AccountAccess[]): RosterListEntry[] {
  const accountById = keyBy(accounts, ({ id }) => id);
  return entries.map((entry) => toRosterListEntry(entry, accountById[entry.memberId ?? '']));
}

/** Returns every entry, in no defined order. Only the entries that changed cost a read each. */
export async function readRoster(firestore: Firestore): Promise<RosterListEntry[]> {
  const [entries, suspendedAccounts] = await Promise.all([
    readCachedQuery({
      cacheKey: ROSTER_CACHE_KEY,
      groupId: null,
      query: firestore.collection(collections.rosterEntries.getPath()),
      changeTimeField: 'updatedAt',
      schema: rosterEntrySchema,
    }),
    readCachedQuery({
      cacheKey: 'suspendedAccounts',
      groupId: null,
      query: firestore
        .collection(collections.accounts.getPath())
        .where('status', '==', 'suspended'),
      changeTimeField: 'accessChangedAt',
      schema: accountAccessSchema,
    }),
  ]);
  return joinAccounts(entries, suspendedAccounts);
}

export async function readRosterEntries(
  firestore: Firestore,
  entryIds: string[],
): Promise<RosterListEntry[]> {
  const paths = entryIds.map((id) => collections.rosterEntries.getDocumentPath(id));
  const entries = await readDocuments(firestore, paths, rosterEntrySchema);
  const memberIds = compact(entries.map(({ memberId }) => memberId));
  return joinAccounts(entries, await readAccounts(firestore, firestore, memberIds));
}

export async function findRosterEntry(
  firestore: Firestore,
  transaction: Transaction,
  field: 'email' | 'memberId' | FieldPath,
  value: string,
): Promise<RosterEntry | null> {
  const query = firestore
    .collection(collections.rosterEntries.getPath())
    .where(field, '==', value)
    .limit(1);
  return parseDocument((await transaction.get(query)).docs[0], rosterEntrySchema);
}

export function readRosterEntry(
  firestore: Firestore,
  key: RosterEntryKey,
): Promise<RosterListEntry | null> {
  return firestore.runTransaction(
    async (transaction) => {
      const entry =
        'memberId' in key
          ? await findRosterEntry(firestore, transaction, 'memberId', key.memberId)
          : await findRosterEntry(firestore, transaction, FieldPath.documentId(), key.entryId);
      if (entry === null) return null;
      const [account] = await findAccounts(firestore, transaction, [entry.email]);
      return toRosterListEntry(entry, account);
    },
    { readOnly: true },
  );
}

export function assertRosterCapacity(entryCount: number, additionCount: number): void {
  if (additionCount > 0 && entryCount + additionCount > MAX_MEMBER_COUNT) {
    throw new DomainError(
      'roster_full',
      `entryCount=${entryCount}, additionCount=${additionCount}`,
    );
  }
}

/** Counts outside any transaction, which would lock the whole roster. */
export async function assertRosterNotFull(firestore: Firestore): Promise<void> {
  const snapshot = await firestore.collection(collections.rosterEntries.getPath()).count().get();
  assertRosterCapacity(snapshot.data().count, 1);
}
