import {
  DomainError,
  MAX_MEMBER_COUNT,
  rosterEntrySchema,
  type RosterEntry,
  type RosterListEntry,
} from '@clubroom/domain';
import { omit } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument, parseDocuments } from '../core/documents';

export interface Roster {
  entries: RosterListEntry[];
  /** Includes every account whose entry was removed; a new entry for its address links to it. */
  suspendedIdByEmail: Map<string, string>;
}

export async function readRoster(firestore: Firestore): Promise<Roster> {
  const [entries, suspendedAccounts] = await Promise.all([
    firestore.collection('rosterEntries').get(),
    firestore.collection('accounts').where('status', '==', 'suspended').select('email').get(),
  ]);
  const suspendedIdByEmail = new Map(
    suspendedAccounts.docs.map((account) => [String(account.get('email')), account.id]),
  );
  return {
    entries: parseDocuments(entries.docs, rosterEntrySchema).map((entry) => ({
      ...omit(entry, ['updatedAt']),
      isSuspended: suspendedIdByEmail.has(entry.email),
    })),
    suspendedIdByEmail,
  };
}

export async function findRosterEntry(
  firestore: Firestore,
  transaction: Transaction,
  fieldName: 'email' | 'membershipNumber' | 'memberId',
  value: string,
): Promise<RosterEntry | null> {
  const query = firestore.collection('rosterEntries').where(fieldName, '==', value).limit(1);
  return parseDocument((await transaction.get(query)).docs[0], rosterEntrySchema);
}

export function assertRosterCapacity(entryCount: number, additionCount: number): void {
  if (additionCount > 0 && entryCount + additionCount > MAX_MEMBER_COUNT) {
    throw new DomainError('roster_full', `${entryCount} entries, ${additionCount} additions`);
  }
}
