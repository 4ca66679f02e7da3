import { collections, rosterEntrySchema } from '@clubroom/domain';
import { compact, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { suspendMembers } from '../admin/suspendMembers';
import { getAssignmentsReference } from '../assignments/storedAssignments';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { suppressIdentity } from '../lifecycle/suppressedIdentities';

/** Suspends the current members among `entryIds`, then deletes the entries. */
export async function removeRosterEntries(
  context: FunctionsContext,
  { input: { entryIds }, caller }: CallableInvocation<'removeRosterEntries'>,
): Promise<void> {
  const { firestore } = context;
  const references = uniq(entryIds).map((id) =>
    firestore.doc(collections.rosterEntries.getDocumentPath(id)),
  );
  const snapshots = (await firestore.getAll(...references)).filter(({ exists }) => exists);
  const entries = parseDocuments(snapshots, rosterEntrySchema);
  const memberIds = entries.map(({ memberId, endReason }) => endReason === null && memberId);
  await suspendMembers(context, caller.id, compact(memberIds));

  const batch = firestore.batch();
  // The precondition fails after a concurrent first sign-in, whose account is not yet suspended.
  for (const { ref, updateTime } of snapshots) batch.delete(ref, { lastUpdateTime: updateTime });
  for (const entry of entries) {
    const { id, name, email, memberId } = entry;
    if (entry.endReason === 'deceased') suppressIdentity(firestore, batch, entry, 'deceased');
    batch.delete(getAssignmentsReference(firestore, id));
    batch.set(firestore.doc(collections.removedRosterEntries.getDocumentPath(id)), {
      name,
      email,
      memberId,
      removedAt: FieldValue.serverTimestamp(),
    });
    writeAuditEntry(context, batch, {
      groupId: null,
      actorId: caller.id,
      action: 'roster_entry_removed',
      targetId: memberId,
      rosterEntryId: id,
    });
  }
  await batch.commit();
}
