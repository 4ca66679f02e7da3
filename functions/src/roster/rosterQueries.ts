import {
  accountSchema,
  collections,
  DomainError,
  MAX_MEMBER_COUNT,
  rosterEntrySchema,
  type Account,
  type RosterEntry,
  type RosterEntryKey,
  type RosterListEntry,
} from '@clubroom/domain';
import { keyBy, omit } from 'es-toolkit';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { findAccounts } from '../auth/findAccounts';
import { parseDocument, parseDocuments, readSnapshots } from '../core/documents';

/** A former member whose entry was removed and added again counts as suspended, like any other. */
function toRosterListEntry(entry: RosterEntry, account: Account | undefined): RosterListEntry {
  const isSuspended = account?.status === 'suspended' && !(account.endReason && entry.endReason);
  return { ...omit(entry, ['updatedAt']), isSuspended };
}

/** Without `entryIds`, reads every entry. */
export async function readRoster(
  firestore: Firestore,
  entryIds?: string[],
): Promise<RosterListEntry[]> {
  const roster = firestore.collection(collections.rosterEntries.getPath());
  const paths = entryIds?.map((id) => collections.rosterEntries.getDocumentPath(id));
  const [entries, suspendedAccounts] = await Promise.all([
    paths ? readSnapshots(firestore, paths) : roster.get().then(({ docs }) => docs),
    firestore.collection(collections.accounts.getPath()).where('status', '==', 'suspended').get(),
  ]);
  const accountById = keyBy(parseDocuments(suspendedAccounts.docs, accountSchema), ({ id }) => id);
  return parseDocuments(entries, rosterEntrySchema).map((entry) =>
    toRosterListEntry(entry, accountById[entry.memberId ?? '']),
  );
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
