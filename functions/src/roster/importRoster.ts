import { randomUUID } from 'node:crypto';
import {
  DomainError,
  getChangedRosterFields,
  isRosterFileError,
  MAX_BULK_MEMBER_COUNT,
  rosterEntrySchema,
  type CallableOutput,
  type RosterFields,
} from '@clubroom/domain';
import { chunk, pick } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/createCallable';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { parseRosterCsv } from './parseRosterCsv';
import { planRosterImport, type RosterChange } from './planRosterImport';
import { assertRosterCapacity, readRoster } from './rosterQueries';
import { runWithImportLock } from './runWithImportLock';
import { writeRosterEntries, type RosterEntryWrite } from './writeRosterEntries';

/** Applies `changes` to the current entries, omitting any that was removed or locked since. */
async function rebaseChanges(
  firestore: Firestore,
  transaction: Transaction,
  changes: RosterChange[],
): Promise<RosterEntryWrite[]> {
  const references = changes.map(({ before }) => firestore.doc(`rosterEntries/${before.id}`));
  const snapshots = await transaction.getAll(...references);
  return changes.flatMap(({ before, after }, index) => {
    const entry = parseDocument(snapshots[index], rosterEntrySchema);
    if (!entry || (entry.memberId !== null && entry.email !== after.email)) return [];
    return [{ ...entry, ...pick(after, getChangedRosterFields(before, after)) }];
  });
}

function createEntry(fields: RosterFields): RosterEntryWrite {
  return { ...fields, id: randomUUID(), memberId: null };
}

/** Writes the accepted rows of a file. After a failure, the same file writes only the remainder. */
export async function importRoster(
  context: FunctionsContext,
  { input: { text, dateOrder }, caller }: CallableInvocation<'importRoster'>,
): Promise<CallableOutput<'importRoster'>> {
  const { firestore } = context;
  const { entries: rows, errors } = parseRosterCsv(text, { dateOrder });
  const fileError = errors.find(isRosterFileError);
  if (fileError) {
    throw new DomainError('invalid_input', `text: ${fileError.code} in row ${fileError.rowNumber}`);
  }

  return runWithImportLock(firestore, async (reportProgress) => {
    const { entries, suspendedIdByEmail } = await readRoster(firestore);
    const { additions, changes } = planRosterImport(rows, entries);
    assertRosterCapacity(entries.length, additions.length);

    let writtenCount = 0;
    const commitChunk = async (
      readChunk: (transaction: Transaction) => RosterEntryWrite[] | Promise<RosterEntryWrite[]>,
    ): Promise<void> => {
      writtenCount += await firestore.runTransaction(async (transaction) => {
        const linkedEntries = (await readChunk(transaction)).map((entry) => ({
          ...entry,
          memberId: entry.memberId ?? suspendedIdByEmail.get(entry.email) ?? null,
        }));
        await writeRosterEntries(firestore, transaction, linkedEntries);
        if (writtenCount === 0) {
          writeAuditEntry(context, transaction, {
            groupId: null,
            actorId: caller.id,
            action: 'roster_imported',
            targetId: null,
          });
        }
        return linkedEntries.length;
      });
      await reportProgress(writtenCount, changes.length + additions.length);
    };

    // Changes come first, because an addition may take an address that a change releases.
    for (const changeChunk of chunk(changes, MAX_BULK_MEMBER_COUNT)) {
      await commitChunk((transaction) => rebaseChanges(firestore, transaction, changeChunk));
    }
    const changedCount = writtenCount;
    for (const additionChunk of chunk(additions, MAX_BULK_MEMBER_COUNT)) {
      await commitChunk(() => additionChunk.map(createEntry));
    }
    return { addedCount: additions.length, changedCount };
  });
}
