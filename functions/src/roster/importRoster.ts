import {
  DomainError,
  isRosterFileError,
  MAX_BULK_MEMBER_COUNT,
  type CallableOutput,
} from '@clubroom/domain';
import { chunk, partition } from 'es-toolkit';
import { applyDueAssignments } from '../assignments/applyAssignments';
import { createImportedGroup, resolveImportTargets } from '../assignments/importGroups';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { restoreRenewedMemberships } from '../lifecycle/renewals';
import { runWithImportLock } from './importLock';
import { readImportPlan } from './readImportPlan';
import { parseRosterFile } from './rosterFiles';
import { saveRosterMapping } from './savedRosterMapping';
import { writeImportChunk } from './writeImportChunk';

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
    const options = input.groupOptions;
    const { additions, changes, groups } = await readImportPlan(firestore, rows, caller, options);
    const targets = await resolveImportTargets(
      groups,
      { actorId: caller.id, options },
      async (group) => {
        // Renews the lock.
        await reportProgress(0, 0);
        return createImportedGroup(context, caller.id, group, options);
      },
    );
    // After the creations, because a resumed import skips a saved group that does not exist.
    if (input.mapping) await saveRosterMapping(firestore, table, input.mapping, groups);
    // Address changes come first: each releases an address.
    const plannedRows = [
      ...partition(changes, ({ before, after }) => before.email !== after.email).flat(),
      ...additions.map((row) => ({ row })),
    ];
    await applyDueAssignments(context);
    const totals = { addedCount: 0, changedCount: 0 };
    let completedCount = 0;
    for (const rowChunk of chunk(plannedRows, MAX_BULK_MEMBER_COUNT)) {
      const { addedCount, changedCount } = await firestore.runTransaction(async (transaction) => {
        const counts = await writeImportChunk(firestore, transaction, rowChunk, targets);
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
      await applyDueAssignments(context);
      totals.addedCount += addedCount;
      totals.changedCount += changedCount;
      completedCount += rowChunk.length;
      await reportProgress(completedCount, plannedRows.length);
    }
    await restoreRenewedMemberships(context, caller.id);
    return totals;
  });
}
