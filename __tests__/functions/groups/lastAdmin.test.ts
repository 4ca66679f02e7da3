import type { Group } from '@clubroom/domain';
import { createTestGroup, createTestMember, type TestMember } from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import {
  callAs,
  createMembers,
  expectConsistentGroup,
  manageMembersAs,
  readAuditLog,
  readStates,
} from './groupHelpers';

const DEPARTURES = ['leave', 'demote', 'remove', 'ban'] as const;

function departGroupAs(
  member: TestMember,
  { id: groupId }: Group,
  action: (typeof DEPARTURES)[number],
  successorId?: string,
) {
  return action === 'leave'
    ? callAs(member, 'leaveGroup', { groupId, successorId })
    : callAs(member, 'manageGroupMembers', {
        groupId,
        action,
        memberIds: [member.id],
        successorId,
      });
}

it.each(DEPARTURES)('blocks %s for the sole admin until they name a successor', async (action) => {
  const [admin, member] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin], members: [member] });

  await expectErrorCode(departGroupAs(admin, group, action), 'last_admin');
  expect(await readAuditLog(group)).toEqual([]);

  await departGroupAs(admin, group, action, member.id);
  const expectedState = { leave: undefined, remove: undefined, demote: 'member', ban: 'banned' }[
    action
  ];
  expect(await readStates(group)).toEqual({ [admin.id]: expectedState, [member.id]: 'admin' });
  await expectConsistentGroup(group, [admin, member]);
});

it('accepts only another active member as successor', async () => {
  const [admin, nonMember] = await createMembers(2);
  const suspended = await createTestMember({ status: 'suspended' });
  const group = await createTestGroup({ admins: [admin], members: [suspended] });

  await expectErrorCode(departGroupAs(admin, group, 'leave', nonMember.id), 'last_admin');
  await expectErrorCode(departGroupAs(admin, group, 'leave', suspended.id), 'last_admin');
  await expectErrorCode(departGroupAs(admin, group, 'leave', admin.id), 'invalid_input');
  expect(await readStates(group)).toEqual({ [admin.id]: 'admin', [suspended.id]: 'member' });
});

it('lets only an admin name a successor', async () => {
  const [admin, member, otherMember, nonMember] = await createMembers(4);
  const group = await createTestGroup({ admins: [admin], members: [member, otherMember] });

  await expectErrorCode(departGroupAs(member, group, 'leave', otherMember.id), 'permission_denied');
  await expectErrorCode(
    departGroupAs(nonMember, group, 'leave', otherMember.id),
    'permission_denied',
  );
  expect((await readStates(group))[otherMember.id]).toBe('member');
});

it('does not count a suspended admin', async () => {
  const admin = await createTestMember();
  const group = await createTestGroup({
    admins: [await createTestMember({ status: 'suspended' }), admin],
  });
  await expectErrorCode(departGroupAs(admin, group, 'leave'), 'last_admin');
});

it('blocks demoting every admin in one call', async () => {
  const admins = await createMembers(12);
  const group = await createTestGroup({ admins });
  await expectErrorCode(manageMembersAs(admins[0], group, 'demote', ...admins), 'last_admin');

  await manageMembersAs(admins[0], group, 'demote', ...admins.slice(0, -1));
  await expectConsistentGroup(group, admins);
});

it.concurrent.each([
  [
    'demote each other',
    (group: Group, actor: TestMember, other: TestMember) =>
      manageMembersAs(actor, group, 'demote', other),
  ],
  [
    'ban each other',
    (group: Group, actor: TestMember, other: TestMember) =>
      manageMembersAs(actor, group, 'ban', other),
  ],
  ['both leave', (group: Group, actor: TestMember) => departGroupAs(actor, group, 'leave')],
  ['both step down', (group: Group, actor: TestMember) => departGroupAs(actor, group, 'demote')],
])('keeps exactly one admin when two %s at once', async (_name, runAction) => {
  const [first, second] = await createMembers(2);
  const group = await createTestGroup({ admins: [first, second] });
  const results = await Promise.allSettled([
    runAction(group, first, second),
    runAction(group, second, first),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(Object.values(await readStates(group)).filter((state) => state === 'admin')).toHaveLength(
    1,
  );
  await expectConsistentGroup(group, [first, second]);
});
