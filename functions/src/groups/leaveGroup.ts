import type { CallableHandler } from '../core/createCallable';
import { addSuccessorChange, changeMemberships } from './changeMemberships';

export const leaveGroup: CallableHandler<'leaveGroup'> = async (context, { input, caller }) => {
  const { groupId, successorId } = input;
  await changeMemberships(context, { groupId, actorId: caller.id, isAdminRequired: false }, () =>
    addSuccessorChange([{ memberId: caller.id, action: 'leave' }], successorId),
  );
};
