import type { CallableHandler } from '../core/CallableHandler';
import { addSuccessorChange, changeMemberships } from './changeMemberships';

export const leaveGroup: CallableHandler<'leaveGroup'> = async (context, { input, caller }) => {
  const { groupId, successorId } = input;
  const authorization = { groupId, actorId: caller.id, isAdminRequired: Boolean(successorId) };
  await changeMemberships(context, authorization, () =>
    addSuccessorChange([{ memberId: caller.id, action: 'leave' }], successorId),
  );
};
