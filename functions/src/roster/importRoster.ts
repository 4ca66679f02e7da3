import {
  DomainError,
  isRosterFileError,
  MAX_BULK_MEMBER_COUNT,
  type CallableOutput,
  type RosterFields,
} from '@clubroom/domain';
import { chunk, partition } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { runWithImportLock } from './importLock';
import { planRosterImport } from './planRosterImport';
import { parseRosterFile } from './rosterFiles';
import { assertRosterCapacity, readRoster } from './rosterQueries';
import { saveRosterMapping } from './savedRosterMapping';
import { writeImportChunk, type PlannedRow } from './writeImportChunk';

/** Returns the rows that need a write. Address changes come first: each releases an address. */
async function planWrites(firestore: Firestore, rows: RosterFields[]): Promise<PlannedRow[]> {
  const entries = await readRoster(firestore);
  const { additions, changes } = planRosterImport(rows, entries);
  assertRosterCapacity(entries.length, additions.length);
  return [
    ...partition(changes, ({ before, after }) => before.email !== after.email).flat(),
    ...additions.map((row) => ({ row })),
  ];
}

/** Writes the accepted rows of a file. After a failure, the same file writes only the remainder. */
export async function importRoster(
  context: FunctionsContext,
  { input, caller }: CallableInvocation<'importRoster'>,
): Promise<CallableOutput<'importRoster'>> {
  const { firestore } = context;
  const { rows, errors, table } = await parseRosterFile(firestore, input);
  const fileError = errors.find(isRosterFileError);
  if (fileError) {
    throw new DomainError('invalid_input', `text: ${fileError.code} in row ${fileError.rowNumber}`);
  }

  return runWithImportLock(firestore, async (reportProgress) => {
    if (input.mapping) await saveRosterMapping(firestore, table, input.mapping);
    const plannedRows = await planWrites(firestore, rows);
    const totals = { addedCount: 0, changedCount: 0 };
    let completedCount = 0;
    for (const rowChunk of chunk(plannedRows, MAX_BULK_MEMBER_COUNT)) {
      const { addedCount, changedCount } = await firestore.runTransaction(async (transaction) => {
        const counts = await writeImportChunk(firestore, transaction, rowChunk);
        if (completedCount === 0) {
          writeAuditEntry(context, transaction, {
            groupId: null,
            actorId: caller.id,
            action: 'roster_imported',
            targetId: null,
          });
        }
        return counts;
      });
      totals.addedCount += addedCount;
      totals.changedCount += changedCount;
      completedCount += rowChunk.length;
      await reportProgress(completedCount, plannedRows.length);
    }
    return totals;
  });
}
