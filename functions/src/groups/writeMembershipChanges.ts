import {
  channelSchema,
  collections,
  isActiveMembershipState,
  isGroupArchived,
} from '@clubroom/domain';
import { FieldValue, type QueryDocumentSnapshot, type Timestamp } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { advancePreviewCutoff, createCommitCutoffUpdate } from '../chats/previewCutoff';
import { recordDeletion } from '../collections/recordDeletion';
import { parseDocument, readByFieldValues, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueMembershipNotifications } from './enqueueMembershipNotifications';
import type { GroupTransaction } from './groupTransaction';
import type { AcceptedChange } from './planMembershipChanges';

function isAccessChanged({ from, to }: AcceptedChange): boolean {
  return isActiveMembershipState(from) !== isActiveMembershipState(to);
}

function isJoin(change: AcceptedChange): boolean {
  return isAccessChanged(change) && isActiveMembershipState(change.to);
}

function toggleId(id: string, isIncluded: boolean): FieldValue {
  return isIncluded ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id);
}

/** A group that 1.0.0 widened has only `visibilityWidenedAt` until it is migrated. */
function getLastWideningTime({ group }: GroupTransaction): number | null {
  return group.chatHistoryStartAt ?? group.visibilityWidenedAt ?? null;
}

function getJoinHistoryStart(scope: GroupTransaction): FieldValue | Timestamp {
  if (scope.group.isEarlierChatHidden) return FieldValue.serverTimestamp();
  const widenedAt = getLastWideningTime(scope);
  return widenedAt === null ? FieldValue.delete() : toTimestamp(widenedAt);
}

/** Keeps the channel's `lastMessage` within the history of `memberId`, who is joining. */
async function writePreviewCutoff(
  { firestore }: FunctionsContext,
  scope: GroupTransaction,
  memberId: string,
): Promise<void> {
  const { transaction, group } = scope;
  const startAt = getLastWideningTime(scope);
  if (group.isEarlierChatHidden) {
    const reference = firestore.doc(collections.channels.getDocumentPath(group.id));
    const channel = parseDocument(await transaction.get(reference), channelSchema);
    if (channel) transaction.update(reference, createCommitCutoffUpdate(channel, memberId));
  } else if (startAt !== null) {
    await advancePreviewCutoff(firestore, transaction, group.id, { startAt, memberId });
  }
}

function readDeviceTokens(
  { firestore }: FunctionsContext,
  { transaction }: GroupTransaction,
  changes: AcceptedChange[],
): Promise<QueryDocumentSnapshot[]> {
  const memberIds = changes.filter(isAccessChanged).map(({ memberId }) => memberId);
  const tokens = firestore.collection(collections.deviceTokens.getPath());
  return readByFieldValues(tokens, 'memberId', memberIds, transaction);
}

function writeMembership(
  { firestore }: FunctionsContext,
  { transaction, group }: GroupTransaction,
  { memberId, from, to, title, application, declineReason, banReason }: AcceptedChange,
): void {
  const reference = firestore.doc(collections.groupMemberships.getDocumentPath(group.id, memberId));
  const role = isActiveMembershipState(to) ? to : 'member';
  if (to === 'none') {
    transaction.delete(reference);
  } else if (isActiveMembershipState(from) && isActiveMembershipState(to)) {
    transaction.update(reference, {
      role,
      ...(title && { title }),
      ...(role === 'member' && { title: null }),
    });
  } else {
    const request = to === 'pending' ? application : undefined;
    transaction.set(reference, {
      groupId: group.id,
      memberId,
      role,
      status: isActiveMembershipState(to) ? 'active' : to,
      joinedAt: FieldValue.serverTimestamp(),
      declinedAt:
        to === 'declined' && !isGroupArchived(group) ? FieldValue.serverTimestamp() : null,
      requestNote: request?.requestNote || null,
      ...(request && {
        answers: request.answers,
        hasAcceptedRules: request.acceptedRules.length > 0,
      }),
      ...(to === 'declined' && declineReason && { declineReason }),
      ...(banReason && { banReason }),
    });
  }
}

function writeAccount(
  { firestore }: FunctionsContext,
  scope: GroupTransaction,
  change: AcceptedChange,
): void {
  const groupId = scope.group.id;
  scope.transaction.update(firestore.doc(collections.accounts.getDocumentPath(change.memberId)), {
    groupIds: toggleId(groupId, isActiveMembershipState(change.to)),
    adminGroupIds: toggleId(groupId, change.to === 'admin'),
    moderatorGroupIds: toggleId(groupId, change.to === 'moderator'),
    ...(isAccessChanged(change) && {
      [`groupJoinTimes.${groupId}`]: isJoin(change)
        ? FieldValue.serverTimestamp()
        : FieldValue.delete(),
      [`chatHistoryStarts.${groupId}`]: isJoin(change)
        ? getJoinHistoryStart(scope)
        : FieldValue.delete(),
    }),
  });
}

/**
 * Writes each membership with its audit entry and its copies: the account's, which the rules read,
 * and the device tokens', which select push recipients. It reads only if a member joins or leaves,
 * and the transaction cannot read afterwards.
 */
export async function writeMembershipChanges(
  context: FunctionsContext,
  scope: GroupTransaction,
  changes: AcceptedChange[],
): Promise<void> {
  const { firestore } = context;
  const { transaction, actorId } = scope;
  const groupId = scope.group.id;
  const deviceTokens = await readDeviceTokens(context, scope, changes);
  const join = changes.find(isJoin);
  if (join) await writePreviewCutoff(context, scope, join.memberId);
  enqueueMembershipNotifications(context, scope, changes);
  for (const change of changes) {
    const { memberId, auditAction: action } = change;
    const isMember = isActiveMembershipState(change.to);
    writeMembership(context, scope, change);
    writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: memberId });
    if (change.account !== null) writeAccount(context, scope, change);
    // Un-archiving by a later message would disclose to a former member when it was sent.
    if (isAccessChanged(change) && !isMember) {
      transaction.delete(firestore.doc(collections.chatPrefs.getDocumentPath(memberId, groupId)));
      if (change.account !== null)
        recordDeletion(transaction, firestore, collections.chatPrefs, memberId);
    }
    for (const { ref } of deviceTokens.filter((token) => token.get('memberId') === memberId)) {
      transaction.update(ref, {
        groupIds: toggleId(groupId, isMember),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  }
}
