import { collections, DomainError, type ParsedCallableInput } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { planMembershipChanges } from './planMembershipChanges';
import { writeMembershipChanges } from './writeMembershipChanges';

/**
 * A retried call derives the same id and creates nothing. Accepting the id itself from the client
 * would let an organization admin probe for hidden groups.
 */
function deriveGroupId(actorId: string, input: ParsedCallableInput<'createGroup'>): string {
  return hashToDocumentId(JSON.stringify([actorId, input])).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

/** Creates a group with its channel and its first admins. */
export const createGroup: CallableHandler<'createGroup'> = async (context, { input, caller }) => {
  const { firestore } = context;
  const { name, description, visibility, adminIds } = input;
  const actorId = caller.id;
  const groupId = deriveGroupId(actorId, input);
  const reference = firestore.doc(collections.groups.getDocumentPath(groupId));
  const group = { id: groupId, name, description, visibility, memberCount: adminIds.length };
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const scope = { transaction, group, actorId };
    const { accepted, rejected } = await planMembershipChanges(
      context,
      scope,
      adminIds.map((memberId) => ({ memberId, action: 'assignFirstAdmin' })),
    );
    if (rejected.length > 0) {
      throw new DomainError(
        'group_member_unavailable',
        'adminIds has a member who cannot be added',
      );
    }
    await writeMembershipChanges(context, scope, accepted);
    const now = FieldValue.serverTimestamp();
    transaction.create(reference, {
      ...group,
      chatChannelId: groupId,
      createdBy: actorId,
      createdAt: now,
      updatedAt: now,
      visibilityWidenedAt: null,
    });
    transaction.set(firestore.doc(collections.channels.getDocumentPath(groupId)), {
      kind: 'group',
      memberIds: null,
      groupId,
      lastMessage: null,
      updatedAt: now,
    });
    writeAuditEntry(context, transaction, {
      groupId,
      actorId,
      action: 'group_created',
      targetId: null,
    });
  });
  return { groupId };
};
