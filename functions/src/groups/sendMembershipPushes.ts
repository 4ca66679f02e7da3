import { groupMembershipSchema, MAX_MEMBER_COUNT, type MembershipAction } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendPush } from '../push/sendPush';
import { queryMemberships } from './membershipQueries';
import type { AcceptedChange } from './planMembershipChanges';

type CreateBody = (actorName: string) => string;

const BODY_BY_ACTION: Partial<Record<MembershipAction, CreateBody>> = {
  request: (actorName) => `${actorName} asked to join.`,
  approve: () => 'Your request to join was approved.',
  add: (actorName) => `${actorName} added you to this group.`,
  promote: (actorName) => `${actorName} made you an admin of this group.`,
  assignFirstAdmin: (actorName) => `${actorName} made you an admin of this new group.`,
  assignSuccessor: () => 'This group had no admin left, so you are now its admin.',
};

async function readAdminIds(context: FunctionsContext, groupId: string): Promise<string[]> {
  const { docs } = await queryMemberships(context, groupId, 'active')
    .where('role', '==', 'admin')
    .limit(MAX_MEMBER_COUNT)
    .get();
  return parseDocuments(docs, groupMembershipSchema).map(({ memberId }) => memberId);
}

/** Tells the admins of a request, and members that they were approved, added or made admin. */
export async function sendMembershipPushes(
  context: FunctionsContext,
  { groupId, actorId }: { groupId: string; actorId: string | null },
  changes: AcceptedChange[],
): Promise<void> {
  for (const action of uniq(changes.map((change) => change.action))) {
    const createBody = BODY_BY_ACTION[action];
    if (createBody === undefined) continue;
    const isRequest = action === 'request';
    const memberIds = isRequest
      ? await readAdminIds(context, groupId)
      : changes.filter((change) => change.action === action).map(({ memberId }) => memberId);
    await sendPush(context, {
      audience: { memberIds },
      kind: 'groupActivity',
      actorId,
      groupId,
      target: { type: isRequest ? 'groupRequests' : 'group', id: groupId },
      collapseId: `${action}_${groupId}`,
      createText: ({ actorName, groupName }) => ({ title: groupName, body: createBody(actorName) }),
    });
  }
}
