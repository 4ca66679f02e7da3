import {
  collections,
  DomainError,
  isGroupMember,
  PAUSE_DURATIONS_MS,
  type ParsedCallableInput,
  type SanctionNotice,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { deriveDocumentId } from '../core/deriveDocumentId';
import type { FunctionsContext } from '../core/FunctionsContext';
import { applyMembershipChanges } from '../groups/changeMemberships';
import { enqueueNotification } from '../notifications/notificationQueue';
import { writePause } from './groupPauses';
import { removeRecentContent } from './recentContent';
import { runSanctionTransaction, type SanctionTransaction } from './sanctionTransaction';

/** Replaces an unread notice of the same group and type, which bounds the size of the account. */
function notifyTarget(
  context: FunctionsContext,
  { transaction, actorId, target, targetReference }: SanctionTransaction,
  notice: SanctionNotice,
): void {
  const { groupId, type } = notice;
  const otherNotices = target.sanctionNotices.filter(
    (other) => other.groupId !== groupId || other.type !== type,
  );
  transaction.update(targetReference, { sanctionNotices: [...otherNotices, notice] });
  enqueueNotification(context, transaction, {
    type: 'memberSanctioned',
    parameters: { sanctionType: type },
    audience: { type: 'members', memberIds: [target.id] },
    actorId,
    groupId,
  });
}

async function writeSanction(
  context: FunctionsContext,
  scope: SanctionTransaction,
  input: ParsedCallableInput<'sanctionMember'>,
): Promise<void> {
  const { transaction, group, actor, actorId, target } = scope;
  const { groupId, memberId, type, duration, reason } = input;
  // A form that was changed after a lost response is a new sanction.
  const id = deriveDocumentId(actor.id, JSON.stringify(input));
  const isMember = isGroupMember(target, groupId);

  if (type === 'ban') {
    await applyMembershipChanges(context, scope, actor, [
      { memberId, action: 'ban', banReason: reason },
    ]);
  } else {
    if (!isMember) throw new DomainError('sanction_requires_member', `memberId=${memberId}`);
    const auditEntry = context.firestore.doc(collections.auditEntries.getDocumentPath(id));
    if ((await transaction.get(auditEntry)).exists) return;
    const action = type === 'pause' ? 'member_paused' : 'member_warned';
    writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: memberId }, id);
    if (type === 'pause')
      writePause(scope, { endsAt: Date.now() + PAUSE_DURATIONS_MS[duration], reason });
  }
  // A notice to a non-member would name a hidden group, and let a moderator write to anyone.
  if (!isMember) return;
  notifyTarget(context, scope, {
    id,
    type,
    groupId,
    groupName: group.name,
    reason,
    isContentRemoved: input.shouldRemoveContent,
  });
}

/** The removal comes last, so that it includes all that the member wrote. A repeated call resumes it. */
export const sanctionMember: CallableHandler<'sanctionMember'> = async (
  context,
  { input, caller },
) => {
  await runSanctionTransaction(context, caller.id, input, (scope) =>
    writeSanction(context, scope, input),
  );
  if (input.shouldRemoveContent) await removeRecentContent(context, caller, input);
};

export const acknowledgeSanction: CallableHandler<'acknowledgeSanction'> = async (
  { firestore },
  { input: { sanctionId }, caller },
) => {
  const notice = caller.sanctionNotices.find(({ id }) => id === sanctionId);
  if (notice === undefined) return;
  await firestore
    .doc(collections.accounts.getDocumentPath(caller.id))
    .update({ sanctionNotices: FieldValue.arrayRemove(notice) });
};
