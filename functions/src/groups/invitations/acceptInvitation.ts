import {
  auditEntrySchema,
  canSeeGroup,
  collections,
  DomainError,
  groupInvitationSchema,
  groupPreviewSchema,
  isGroupArchived,
  isGroupInvitationUsable,
  isGroupMember,
  type Account,
  type Group,
  type GroupInvitation,
} from '@clubroom/domain';
import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import type { CallableHandler } from '../../core/CallableHandler';
import { parseDocument, parseDocuments } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { retryOnConflict } from '../../core/retryOnConflict';
import { readGroup } from '../groupQueries';
import { runServerGroupTransaction } from '../groupTransaction';
import { consumeJoinRateLimit, submitApplication } from '../joinGroup';

/** Returns true if `memberId` is banned, or was removed after the invitation's creation. */
async function isMemberExcluded(
  { firestore }: FunctionsContext,
  { groupId, createdAt }: GroupInvitation,
  memberId: string,
): Promise<boolean> {
  const [membership, removals] = await Promise.all([
    firestore.doc(collections.groupMemberships.getDocumentPath(groupId, memberId)).get(),
    firestore
      .collection(collections.auditEntries.getPath())
      .where('groupId', '==', groupId)
      .where('targetId', '==', memberId)
      .where('action', '==', 'member_removed')
      .get(),
  ]);
  return (
    membership.get('status') === 'banned' ||
    parseDocuments(removals.docs, auditEntrySchema).some((entry) => entry.createdAt > createdAt)
  );
}

/** Returns null unless `secret` would admit `caller`, or `caller` is already in its group. */
async function findInvitation(
  context: FunctionsContext,
  secret: string,
  caller: Account,
): Promise<{ invitation: GroupInvitation; group: Group } | null> {
  const { firestore } = context;
  const { docs } = await firestore
    .collection(collections.groupInvitations.getPath())
    .where('secret', '==', secret)
    .limit(1)
    .get();
  const invitation = parseDocument(docs[0], groupInvitationSchema);
  if (invitation === null) return null;
  const group = await readGroup(firestore, invitation.groupId);
  if (group === null) return null;
  const isAdmissible =
    isGroupMember(caller, group.id) ||
    (isGroupInvitationUsable(invitation, Date.now()) &&
      !isGroupArchived(group) &&
      !(await isMemberExcluded(context, invitation, caller.id)));
  return isAdmissible ? { invitation, group } : null;
}

/**
 * A precondition enforces `maxUseCount`. Reading the invitation in `transaction` would make the
 * members who scan one QR code together block each other.
 */
function writeInvitationUse(
  transaction: Transaction,
  { ref, updateTime }: DocumentSnapshot,
  { useCount, maxUseCount }: GroupInvitation,
): void {
  transaction.update(
    ref,
    {
      useCount: FieldValue.increment(1),
      ...(useCount + 1 === maxUseCount && { expiresAt: FieldValue.serverTimestamp() }),
    },
    maxUseCount === null ? { exists: true } : { lastUpdateTime: updateTime },
  );
}

export const previewGroupInvitation: CallableHandler<'previewGroupInvitation'> = async (
  context,
  { input, caller },
) => {
  const group = (await findInvitation(context, input.secret, caller))?.group;
  if (!group) return { group: null };
  // `createDownloadUrls` signs the cover of a hidden group only for its members.
  const cover = canSeeGroup(caller, group) ? group.cover : null;
  return { group: groupPreviewSchema.parse({ ...group, cover }) };
};

export const acceptGroupInvitation: CallableHandler<'acceptGroupInvitation'> = async (
  context,
  { input: { secret, acceptedRules }, caller },
) => {
  const match = await findInvitation(context, secret, caller);
  if (match === null) throw new DomainError('group_invitation_unusable');
  const { id, groupId } = match.invitation;
  if (isGroupMember(caller, groupId)) return;
  await consumeJoinRateLimit(context, groupId, caller.id);

  const reference = context.firestore.doc(collections.groupInvitations.getDocumentPath(id));
  const isMember = await retryOnConflict(async () => {
    const snapshot = await reference.get();
    const invitation = parseDocument(snapshot, groupInvitationSchema);
    if (invitation === null || !isGroupInvitationUsable(invitation, Date.now())) return false;
    return runServerGroupTransaction(context, groupId, async (scope) => {
      const hasJoined = await submitApplication(
        context,
        { ...scope, actorId: caller.id },
        {
          memberId: caller.id,
          action: 'acceptInvitation',
          application: { acceptedRules, answers: [] },
        },
      );
      if (hasJoined) writeInvitationUse(scope.transaction, snapshot, invitation);
      return true;
    });
  });
  if (!isMember) throw new DomainError('group_invitation_unusable');
};
