import type { CallableHandler } from '../core/CallableHandler';
import { changeMemberships } from './changeMemberships';

export const withdrawGroupRequest: CallableHandler<'withdrawGroupRequest'> = async (
  context,
  { input: { groupId }, caller },
) => {
  await changeMemberships(context, { groupId, actorId: caller.id, isAdminRequired: false }, () => [
    { memberId: caller.id, action: 'withdraw' },
  ]);
};
