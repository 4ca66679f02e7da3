import type { CallableHandler } from '../core/CallableHandler';
import { addSuccessorChange, changeMemberships } from './changeMemberships';

export const manageGroupMembers: CallableHandler<'manageGroupMembers'> = async (
  context,
  { input: { groupId, action, memberIds, successorId }, caller },
) => {
  const changes = memberIds.map((memberId) => ({ memberId, action }));
  const { accepted, rejected } = await changeMemberships(
    context,
    { groupId, actorId: caller.id, isAdminRequired: true },
    () => addSuccessorChange(changes, successorId),
  );
  return {
    changedMemberIds: accepted.map(({ memberId }) => memberId),
    rejectedMemberIds: rejected.map(({ memberId }) => memberId),
  };
};
