import { getRequiredRole } from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';
import { changeMemberships } from './changeMemberships';

export const withdrawGroupRequest: CallableHandler<'withdrawGroupRequest'> = async (
  context,
  { input: { groupId }, caller },
) => {
  await changeMemberships(context, { groupId, actorId: caller.id, requiredRole: null }, [
    { memberId: caller.id, action: 'withdraw' },
  ]);
};

export const leaveGroup: CallableHandler<'leaveGroup'> = async (context, { input, caller }) => {
  const { groupId, successorId } = input;
  const authorization = {
    groupId,
    actorId: caller.id,
    requiredRole: successorId ? 'admin' : null,
    isAllowedWhenArchived: true,
  } as const;
  await changeMemberships(
    context,
    authorization,
    [{ memberId: caller.id, action: 'leave' }],
    successorId,
  );
};

export const manageGroupMembers: CallableHandler<'manageGroupMembers'> = async (
  context,
  { input: { groupId, action, memberIds, successorId, declineReason, banReason }, caller },
) => {
  const changes = memberIds.map((memberId) => ({
    memberId,
    action,
    declineReason,
    ...(action === 'ban' && { banReason }),
  }));
  const isSelfDemotion = action === 'demote' && memberIds.every((id) => id === caller.id);
  const actionRole = isSelfDemotion ? 'moderator' : getRequiredRole(action);
  const { accepted, rejected } = await changeMemberships(
    context,
    {
      groupId,
      actorId: caller.id,
      requiredRole: successorId ? 'admin' : actionRole,
      isAllowedWhenArchived: action !== 'add' && action !== 'approve',
    },
    changes,
    successorId,
  );
  return {
    changedMemberIds: accepted.map(({ memberId }) => memberId),
    rejectedMemberIds: rejected.map(({ memberId }) => memberId),
  };
};
