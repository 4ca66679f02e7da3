import { collections, DomainError, isSameGroupName, listAttachmentUrls } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableHandler } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { releaseUploads } from '../media/pendingUploads';
import { runGroupTransaction, type GroupTransaction } from './groupTransaction';
import { hasOtherMember } from './membershipQueries';
import { planMembershipChanges, type AcceptedChange } from './planMembershipChanges';
import { recordGroupUnlisting } from './recordGroupUnlisting';
import { writeMembershipChanges } from './writeMembershipChanges';

/**
 * Deletes the group together with its last member's departure, which ends all access to its
 * content. The `groupDeletions` document triggers `deleteGroupContent` and outlives its failures.
 */
export async function startGroupDeletion(
  context: FunctionsContext,
  scope: GroupTransaction,
  departures: AcceptedChange[],
): Promise<void> {
  const { transaction, group } = scope;
  await writeMembershipChanges(context, scope, departures);
  if (group.cover)
    releaseUploads(context.firestore, transaction, listAttachmentUrls([group.cover]));
  transaction.delete(context.firestore.doc(collections.groups.getDocumentPath(group.id)));
  recordGroupUnlisting(context.firestore, scope);
  transaction.set(context.firestore.doc(collections.groupDeletions.getDocumentPath(group.id)), {
    createdAt: FieldValue.serverTimestamp(),
  });
}

export const deleteGroup: CallableHandler<'deleteGroup'> = async (context, { input, caller }) => {
  const authorization = {
    groupId: input.groupId,
    actorId: caller.id,
    requiredRole: 'admin',
    isAllowedWhenArchived: true,
  } as const;
  await runGroupTransaction(context, authorization, async (scope) => {
    const { id, name } = scope.group;
    if (await hasOtherMember(context, scope.transaction, id, caller.id)) {
      throw new DomainError('group_not_empty', `another active member exists: groupId=${id}`);
    }
    if (!isSameGroupName(name, input.typedName)) throw new DomainError('group_name_mismatch');
    const { accepted } = await planMembershipChanges(context, scope, [
      { memberId: caller.id, action: 'leave' },
    ]);
    await startGroupDeletion(context, scope, accepted);
  });
};
