import { collections, isActiveMembershipState, MAX_IN_FILTER_SIZE } from '@clubroom/domain';
import { chunk, union, without } from 'es-toolkit';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueMembershipNotifications } from './enqueueMembershipNotifications';
import type { GroupTransaction } from './groupTransaction';
import type { AcceptedChange } from './planMembershipChanges';

function isAccessChanged({ from, to }: AcceptedChange): boolean {
  return isActiveMembershipState(from) !== isActiveMembershipState(to);
}

function toggleId(ids: string[], id: string, isIncluded: boolean): string[] {
  return isIncluded ? union(ids, [id]) : without(ids, id);
}

async function readDeviceTokens(
  { firestore }: FunctionsContext,
  { transaction }: GroupTransaction,
  changes: AcceptedChange[],
): Promise<QueryDocumentSnapshot[]> {
  const memberIds = changes.filter(isAccessChanged).map(({ memberId }) => memberId);
  const results = await Promise.all(
    chunk(memberIds, MAX_IN_FILTER_SIZE).map((ids) =>
      transaction.get(
        firestore.collection(collections.deviceTokens.getPath()).where('memberId', 'in', ids),
      ),
    ),
  );
  return results.flatMap(({ docs }) => docs);
}

function writeMembership(
  { firestore }: FunctionsContext,
  { transaction, group }: GroupTransaction,
  { memberId, from, to, requestNote }: AcceptedChange,
): void {
  const reference = firestore.doc(collections.groupMemberships.getDocumentPath(group.id, memberId));
  const role = to === 'admin' ? 'admin' : 'member';
  if (to === 'none') {
    transaction.delete(reference);
  } else if (isActiveMembershipState(from) && isActiveMembershipState(to)) {
    transaction.update(reference, { role });
  } else {
    transaction.set(reference, {
      groupId: group.id,
      memberId,
      role,
      status: isActiveMembershipState(to) ? 'active' : to,
      joinedAt: FieldValue.serverTimestamp(),
      declinedAt: to === 'declined' ? FieldValue.serverTimestamp() : null,
      requestNote: to === 'pending' && requestNote ? requestNote : null,
    });
  }
}

/**
 * Writes each membership with its audit entry and its copies: the account's, which the rules read,
 * and the device tokens', which select push recipients. The transaction cannot read afterwards.
 */
export async function writeMembershipChanges(
  context: FunctionsContext,
  scope: GroupTransaction,
  changes: AcceptedChange[],
): Promise<void> {
  const { transaction, group, actorId } = scope;
  const deviceTokens = await readDeviceTokens(context, scope, changes);
  enqueueMembershipNotifications(context, scope, changes);
  for (const change of changes) {
    const { memberId, to, auditAction: action, account } = change;
    writeMembership(context, scope, change);
    writeAuditEntry(context, transaction, {
      groupId: group.id,
      actorId,
      action,
      targetId: memberId,
    });
    // Un-archiving by a later message would tell a former member when it was sent.
    if (isAccessChanged(change) && !isActiveMembershipState(to))
      transaction.delete(
        context.firestore.doc(collections.chatPrefs.getDocumentPath(memberId, group.id)),
      );
    if (account === null) continue;
    const groupIds = toggleId(account.groupIds, group.id, isActiveMembershipState(to));
    const adminGroupIds = toggleId(account.adminGroupIds, group.id, to === 'admin');
    transaction.update(context.firestore.doc(collections.accounts.getDocumentPath(memberId)), {
      groupIds,
      adminGroupIds,
    });
    for (const deviceToken of deviceTokens) {
      if (deviceToken.get('memberId') === memberId)
        transaction.update(deviceToken.ref, { groupIds });
    }
  }
}
