import type { MembershipAction, NotificationRequest } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';
import type { GroupTransaction } from './groupTransaction';
import type { AcceptedChange } from './planMembershipChanges';

function createNotification(
  { group: { id: groupId, visibility }, actorId }: GroupTransaction,
  action: MembershipAction,
  memberIds: string[],
): NotificationRequest | undefined {
  const fields = { parameters: {}, actorId, groupId };
  const toModerators = { ...fields, audience: { type: 'groupModerators', groupId } } as const;
  const toMembers = { ...fields, audience: { type: 'members', memberIds } } as const;
  const toNewAdmins = { ...fields, audience: { type: 'groupAdmins', groupId, memberIds } } as const;
  const notifications: Partial<Record<MembershipAction, NotificationRequest>> = {
    request: { type: 'joinRequested', ...toModerators },
    approve: { type: 'requestApproved', ...toMembers },
    decline: {
      type: 'requestDeclined',
      ...toMembers,
      ...(visibility === 'hidden' && { groupId: null }),
    },
    add: { type: 'memberAdded', ...toMembers },
    addModerator: { type: 'memberAdded', ...toMembers },
    addAdmin: { type: 'adminAssigned', ...toNewAdmins },
    promote: { type: 'adminAssigned', ...toNewAdmins },
    transferAdminRole: { type: 'adminAssigned', ...toNewAdmins },
    assignModerator: {
      type: 'moderatorAssigned',
      ...fields,
      audience: { ...toModerators.audience, memberIds },
    },
    appointAdmin: { type: 'adminAppointed', ...fields, audience: { type: 'group', groupId } },
    assignFirstAdmin: { type: 'firstAdminAssigned', ...toNewAdmins },
    assignSuccessor: { type: 'successorAssigned', ...toNewAdmins },
  };
  return notifications[action];
}

/** Queues one notification for each action of `changes` that has one. */
export function enqueueMembershipNotifications(
  context: FunctionsContext,
  scope: GroupTransaction,
  changes: AcceptedChange[],
): void {
  const notifiedChanges = changes.filter(({ isSilent }) => !isSilent);
  for (const action of uniq(notifiedChanges.map((change) => change.action))) {
    const memberIds = notifiedChanges
      .filter((change) => change.action === action)
      .map(({ memberId }) => memberId);
    const notification = createNotification(scope, action, memberIds);
    if (notification) enqueueNotification(context, scope.transaction, notification);
  }
}
