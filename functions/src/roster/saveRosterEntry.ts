import { randomUUID } from 'node:crypto';
import {
  collections,
  DomainError,
  getChangedRosterFields,
  rosterEntrySchema,
  type RosterEntry,
  type RosterListEntry,
} from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { findAccounts } from '../auth/findAccounts';
import type { CallableInvocation } from '../core/CallableHandler';
import { deriveDocumentId } from '../core/deriveDocumentId';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { mergeEdit } from '../core/mergeEdit';
import { restoreRenewedMemberships } from '../lifecycle/renewals';
import { assertNoImportRunning } from './importLock';
import { assertRosterNotFull, findRosterEntry, readRosterEntry } from './rosterQueries';
import { writeRosterEntries } from './writeRosterEntries';

async function assertEmailAssignable(
  firestore: Firestore,
  transaction: Transaction,
  storedEntry: RosterEntry | null,
  email: string,
): Promise<void> {
  if (email === storedEntry?.email) return;
  if (storedEntry?.memberId) throw new DomainError('email_locked', `entryId=${storedEntry.id}`);
  const owningEntry = await findRosterEntry(firestore, transaction, 'email', email);
  if (owningEntry) throw new DomainError('email_in_use', `entryId=${owningEntry.id}`);
}

/** Replaces the fields of the entry `entryId`, or adds an entry if `entryId` is null. */
export async function saveRosterEntry(
  context: FunctionsContext,
  {
    input: { entryId, idempotencyKey, baseline, ...editedFields },
    caller,
  }: CallableInvocation<'saveRosterEntry'>,
): Promise<RosterListEntry> {
  const { firestore } = context;
  const id = entryId ?? deriveDocumentId(caller.id, idempotencyKey ?? randomUUID());
  if (entryId === null) await assertRosterNotFull(firestore);

  const endReason = await firestore.runTransaction(async (transaction) => {
    const [entrySnapshot] = await Promise.all([
      transaction.get(firestore.doc(collections.rosterEntries.getDocumentPath(id))),
      assertNoImportRunning(firestore, transaction),
    ]);
    const storedEntry = parseDocument(entrySnapshot, rosterEntrySchema);
    if (entryId !== null && !storedEntry)
      throw new DomainError('not_found', `roster entry not found: entryId=${entryId}`);
    const fields = mergeEdit(editedFields, storedEntry, baseline);
    const [account] = await findAccounts(firestore, transaction, [fields.email]);
    await assertEmailAssignable(firestore, transaction, storedEntry, fields.email);

    const entry = {
      ...storedEntry,
      ...fields,
      id,
      memberId: storedEntry?.memberId ?? account?.id ?? null,
    };
    if (!storedEntry || getChangedRosterFields(storedEntry, fields).length > 0) {
      await writeRosterEntries(firestore, transaction, [entry]);
      writeAuditEntry(context, transaction, {
        groupId: null,
        actorId: caller.id,
        action: storedEntry ? 'roster_entry_changed' : 'roster_entry_added',
        targetId: entry.memberId,
        rosterEntryId: id,
      });
    }
    return storedEntry?.endReason;
  });

  if (endReason === 'lapsed') await restoreRenewedMemberships(context, caller.id);
  const savedEntry = await readRosterEntry(firestore, { entryId: id });
  if (savedEntry === null)
    throw new DomainError('not_found', `roster entry removed: entryId=${id}`);
  return savedEntry;
}
