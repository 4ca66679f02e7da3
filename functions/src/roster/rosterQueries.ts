import {
  collections,
  DomainError,
  MAX_MEMBER_COUNT,
  rosterEntrySchema,
  type RosterEntry,
  type RosterListEntry,
} from '@clubroom/domain';
import { omit } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument, parseDocuments } from '../core/documents';

export async function readRoster(firestore: Firestore): Promise<RosterListEntry[]> {
  const [entries, suspendedAccounts] = await Promise.all([
    firestore.collection(collections.rosterEntries.getPath()).get(),
    firestore
      .collection(collections.accounts.getPath())
      .where('status', '==', 'suspended')
      .select()
      .get(),
  ]);
  const suspendedIds = new Set<string | null>(suspendedAccounts.docs.map(({ id }) => id));
  return parseDocuments(entries.docs, rosterEntrySchema).map((entry) => ({
    ...omit(entry, ['updatedAt']),
    isSuspended: suspendedIds.has(entry.memberId),
  }));
}

export async function findRosterEntry(
  firestore: Firestore,
  transaction: Transaction,
  fieldName: 'email' | 'memberId',
  value: string,
): Promise<RosterEntry | null> {
  const query = firestore
    .collection(collections.rosterEntries.getPath())
    .where(fieldName, '==', value)
    .limit(1);
  return parseDocument((await transaction.get(query)).docs[0], rosterEntrySchema);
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
