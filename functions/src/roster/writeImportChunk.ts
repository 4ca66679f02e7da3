import { randomUUID } from 'node:crypto';
import { collections, rosterEntrySchema, type CallableOutput } from '@clubroom/domain';
import { compact, keyBy, uniqBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { mergeAssignments, type ImportTargets } from '../assignments/mergeAssignments';
import {
  createEmptyAssignments,
  getAssignmentsReference,
  readAssignments,
} from '../assignments/storedAssignments';
import { findAccounts } from '../auth/findAccounts';
import { parseDocuments } from '../core/documents';
import type { RosterRow } from './parseRosterRow';
import { planRosterImport } from './planRosterImport';
import { findRosterEntry } from './rosterQueries';
import { writeRosterEntries, type RosterEntryData } from './writeRosterEntries';

interface PlannedRow {
  row: RosterRow;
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
  targets: ImportTargets,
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
  const entryIds = entries.map(({ id }) => id);
  const assignmentsByEntryId = keyBy(
    await readAssignments(firestore, transaction, entryIds),
    ({ entryId }) => entryId,
  );

  const { additions, changes } = planRosterImport(
    plannedRows.map(({ row }) => row),
    uniqBy(entries, ({ id }) => id),
    (row, { id }) => mergeAssignments(row, targets, assignmentsByEntryId[id]) !== null,
  );
  // An account outlives the removal of its entry, and a new entry for its address links to it.
  const memberIdByEmail = new Map(accounts.map(({ email, id }) => [email, id]));
  const writes = [
    ...changes.map(({ row, before, after }) => ({ ...before, ...after, row })),
    ...additions.map((row) => ({ ...row, id: randomUUID(), memberId: null, row })),
  ].map((entry) => ({
    ...entry,
    memberId: entry.memberId ?? memberIdByEmail.get(entry.email) ?? null,
  }));
  await writeRosterEntries(firestore, transaction, writes);
  for (const { id, memberId, row } of writes) {
    const stored = assignmentsByEntryId[id] ?? createEmptyAssignments(id);
    const merged = mergeAssignments(row, targets, stored);
    if (merged === null) continue;
    transaction.set(getAssignmentsReference(firestore, id), {
      ...stored,
      ...merged.assignments,
      memberId,
      isDue: memberId !== null,
    });
  }
  return { addedCount: additions.length, changedCount: changes.length };
}
