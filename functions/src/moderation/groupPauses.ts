import { accountSchema, collections, type GroupPause } from '@clubroom/domain';
import { noop, omit } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocuments, toTimestamp } from '../core/documents';
import { runGroupTransaction } from '../groups/groupTransaction';
import { runSanctionTransaction, type SanctionTransaction } from './sanctionTransaction';

/** Replaces the target's pause in the group, or ends it for null. Expired pauses are dropped. */
export function writePause(
  { transaction, group, target, targetReference }: SanctionTransaction,
  pause: GroupPause | null,
): void {
  const pauses: Record<string, GroupPause> = {
    ...omit(target.groupPauses, [group.id]),
    ...(pause && { [group.id]: pause }),
  };
  transaction.update(targetReference, {
    groupPauses: Object.fromEntries(
      Object.entries(pauses)
        .filter(([, { endsAt }]) => endsAt > Date.now())
        .map(([groupId, { endsAt, reason }]) => [groupId, { endsAt: toTimestamp(endsAt), reason }]),
    ),
  });
}

export const endGroupPause: CallableHandler<'endGroupPause'> = (
  context,
  { input, caller: { id: actorId } },
) =>
  runSanctionTransaction(context, actorId, input, (scope) => {
    const { groupId, memberId: targetId } = input;
    if ((scope.target.groupPauses[groupId]?.endsAt ?? 0) <= Date.now()) return;
    writePause(scope, null);
    const action = 'member_pause_ended';
    writeAuditEntry(context, scope.transaction, { groupId, actorId, action, targetId });
  });

/** Pauses are stored only on accounts, because every reader of a group can read its memberships. */
export const listPausedMembers: CallableHandler<'listPausedMembers'> = async (
  context,
  { input: { groupId }, caller },
) => {
  await runGroupTransaction(
    context,
    { groupId, actorId: caller.id, requiredRole: 'moderator', isAllowedWhenArchived: true },
    noop,
  );
  const { docs } = await context.firestore
    .collection(collections.accounts.getPath())
    .where(new FieldPath('groupPauses', groupId, 'endsAt'), '>', toTimestamp(Date.now()))
    .get();
  return parseDocuments(docs, accountSchema).flatMap(({ id: memberId, groupPauses }) => {
    const pause = groupPauses[groupId];
    return pause ? { memberId, ...pause } : [];
  });
};
