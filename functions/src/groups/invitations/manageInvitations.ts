import { randomUUID } from 'node:crypto';
import { collections, DAY_MS, DomainError, MAX_GROUP_INVITATION_COUNT } from '@clubroom/domain';
import { FieldValue, Timestamp, type Query } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../audit/writeAuditEntry';
import type { CallableHandler } from '../../core/CallableHandler';
import { deriveDocumentId } from '../../core/deriveDocumentId';
import { toTimestamp } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { runGroupTransaction } from '../groupTransaction';

export function queryUsableInvitations({ firestore }: FunctionsContext, groupId: string): Query {
  return firestore
    .collection(collections.groupInvitations.getPath())
    .where('groupId', '==', groupId)
    .where('expiresAt', '>', Timestamp.now())
    .orderBy('expiresAt', 'desc');
}

export const createGroupInvitation: CallableHandler<'createGroupInvitation'> = async (
  context,
  { input: { groupId, idempotencyKey, lifetimeDays, maxUseCount }, caller: { id: actorId } },
) => {
  // A repetition with other options must not return the invitation with the earlier ones.
  const creationKey = [idempotencyKey, groupId, lifetimeDays, maxUseCount].join('_');
  const invitationId = deriveDocumentId(actorId, creationKey);
  const reference = context.firestore.doc(
    collections.groupInvitations.getDocumentPath(invitationId),
  );
  const authorization = { groupId, actorId, requiredRole: 'admin' } as const;
  await runGroupTransaction(context, authorization, async ({ transaction }) => {
    if ((await transaction.get(reference)).exists) return;
    const { size } = await transaction.get(queryUsableInvitations(context, groupId));
    if (size >= MAX_GROUP_INVITATION_COUNT) {
      throw new DomainError('group_invitation_limit_reached', `groupId=${groupId}`);
    }
    transaction.create(reference, {
      groupId,
      secret: randomUUID(),
      createdBy: actorId,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: toTimestamp(Date.now() + lifetimeDays * DAY_MS),
      maxUseCount,
      useCount: 0,
    });
    const action = 'group_invitation_created';
    writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
  });
  return { invitationId };
};

export const revokeGroupInvitation: CallableHandler<'revokeGroupInvitation'> = (
  context,
  { input: { groupId, invitationId }, caller: { id: actorId } },
) =>
  runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: 'admin', isAllowedWhenArchived: true },
    async ({ transaction }) => {
      const snapshot = await transaction.get(
        context.firestore.doc(collections.groupInvitations.getDocumentPath(invitationId)),
      );
      if (snapshot.get('groupId') !== groupId) return;
      transaction.delete(snapshot.ref);
      const action = 'group_invitation_revoked';
      writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
    },
  );
