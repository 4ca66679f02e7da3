import {
  DomainError,
  getRequiredRole,
  isGroupMember,
  MAX_GROUP_JOINS_PER_HOUR,
} from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { addSuccessorChange, changeMemberships } from './changeMemberships';

/** Joins a public group, or creates a pending request for any other. */
export const joinGroup: CallableHandler<'joinGroup'> = async (context, { input, caller }) => {
  const { groupId, requestNote } = input;
  const rateLimitKey = `groupJoins_${hashToDocumentId(groupId + caller.id)}`;
  await consumeRateLimit(context, rateLimitKey, MAX_GROUP_JOINS_PER_HOUR);
  const { accepted, rejected } = await changeMemberships(
    context,
    { groupId, actorId: caller.id, requiredRole: null },
    ({ visibility }) => [
      { memberId: caller.id, action: visibility === 'public' ? 'join' : 'request', requestNote },
    ],
  );
  if (rejected[0]) throw new DomainError(rejected[0].code);
  return { isMember: accepted[0] ? accepted[0].to === 'member' : isGroupMember(caller, groupId) };
};

export const withdrawGroupRequest: CallableHandler<'withdrawGroupRequest'> = async (
  context,
  { input: { groupId }, caller },
) => {
  await changeMemberships(context, { groupId, actorId: caller.id, requiredRole: null }, () => [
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
  await changeMemberships(context, authorization, () =>
    addSuccessorChange([{ memberId: caller.id, action: 'leave' }], successorId),
  );
};

export const manageGroupMembers: CallableHandler<'manageGroupMembers'> = async (
  context,
  { input: { groupId, action, memberIds, successorId }, caller },
) => {
  const changes = memberIds.map((memberId) => ({ memberId, action }));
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
    () => addSuccessorChange(changes, successorId),
  );
  return {
    changedMemberIds: accepted.map(({ memberId }) => memberId),
    rejectedMemberIds: rejected.map(({ memberId }) => memberId),
  };
};
