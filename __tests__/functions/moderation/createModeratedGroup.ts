import { randomUUID } from 'node:crypto';
import type { CallableInput, GroupVisibility } from '@clubroom/domain';
import { createTestGroup } from '../../support/admin';
import { createMembers } from '../groups/groupHelpers';

/** `buildSanction` returns the input that pauses `member` for a day. */
export async function createModeratedGroup(visibility: GroupVisibility = 'public') {
  const [admin, moderator, member, otherMember, nonMember] = await createMembers(5);
  const group = await createTestGroup({
    visibility,
    admins: [admin],
    moderators: [moderator],
    members: [member, otherMember],
  });
  const buildSanction = (
    overrides: Partial<CallableInput<'sanctionMember'>> = {},
  ): CallableInput<'sanctionMember'> => ({
    groupId: group.id,
    memberId: member.id,
    type: 'pause',
    duration: 'day',
    reason: 'No adverts',
    shouldRemoveContent: false,
    idempotencyKey: randomUUID(),
    ...overrides,
  });
  return {
    admin,
    moderator,
    member,
    otherMember,
    nonMember,
    group,
    groupId: group.id,
    buildSanction,
  };
}
