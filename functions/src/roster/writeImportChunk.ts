import { randomUUID } from 'node:crypto';
import {
  collections,
  rosterEntrySchema,
  type CallableOutput,
  type RosterFields,
} from '@clubroom/domain';
import { compact, uniqBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { findAccounts } from '../auth/findAccounts';
import { parseDocuments } from '../core/documents';
import { planRosterImport } from './planRosterImport';
import { findRosterEntry } from './rosterQueries';
import { writeRosterEntries, type RosterEntryData } from './writeRosterEntries';

export interface PlannedRow {
  row: RosterFields;
  /** The entry that `row` matched when the import started. */
  before?: RosterEntryData;
}

/**
 * Plans `plannedRows` again on their current entries and writes the result. Sign-in continues during
 * an import, and may have created an entry or locked its address.
 */
export async function writeImportChunk(
  firestore: Firestore,
  transaction: Transaction,
  plannedRows: PlannedRow[],
): Promise<CallableOutput<'importRoster'>> {
  const references = plannedRows.flatMap(({ before }) =>
    before ? [firestore.doc(collections.rosterEntries.getDocumentPath(before.id))] : [],
  );
  const newEmails = plannedRows.flatMap(({ row, before }) =>
    row.email === before?.email ? [] : [row.email],
  );
  const [snapshots, accounts] = await Promise.all([
    references.length > 0 ? transaction.getAll(...references) : [],
    findAccounts(firestore, transaction, newEmails),
  ]);
  const accountEntries = await Promise.all(
    accounts.map(({ id }) => findRosterEntry(firestore, transaction, 'memberId', id)),
  );
  const entries = [...parseDocuments(snapshots, rosterEntrySchema), ...compact(accountEntries)];

  const { additions, changes } = planRosterImport(
    plannedRows.map(({ row }) => row),
    uniqBy(entries, ({ id }) => id),
  );
  // An account outlives the removal of its entry, and a new entry for its address links to it.
  const memberIdByEmail = new Map(accounts.map(({ email, id }) => [email, id]));
  const writes = [
    ...changes.map(({ before, after }) => ({ ...before, ...after })),
    ...additions.map((row) => ({ ...row, id: randomUUID(), memberId: null })),
  ].map((entry) => ({
    ...entry,
    memberId: entry.memberId ?? memberIdByEmail.get(entry.email) ?? null,
  }));
  await writeRosterEntries(firestore, transaction, writes);
  return { addedCount: additions.length, changedCount: changes.length };
}
