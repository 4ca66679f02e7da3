import { collections, rosterEntrySchema } from '@clubroom/domain';
import { compact, uniq } from 'es-toolkit';
import { suspendMembers } from '../admin/suspendMembers';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Suspends the accounts of `entryIds`, then deletes the entries. */
export async function removeRosterEntries(
  context: FunctionsContext,
  { input: { entryIds }, caller }: CallableInvocation<'removeRosterEntries'>,
): Promise<void> {
  const { firestore } = context;
  const references = uniq(entryIds).map((id) =>
    firestore.doc(collections.rosterEntries.getDocumentPath(id)),
  );
  const snapshots = (await firestore.getAll(...references)).filter(({ exists }) => exists);
  const memberIds = parseDocuments(snapshots, rosterEntrySchema).map(({ memberId }) => memberId);
  await suspendMembers(context, caller.id, compact(memberIds));

  const batch = firestore.batch();
  // The precondition fails after a concurrent first sign-in, whose account is not yet suspended.
  for (const { ref, updateTime } of snapshots) batch.delete(ref, { lastUpdateTime: updateTime });
  for (const targetId of memberIds) {
    const action = 'roster_entry_removed';
    writeAuditEntry(context, batch, { groupId: null, actorId: caller.id, action, targetId });
  }
  await batch.commit();
}
