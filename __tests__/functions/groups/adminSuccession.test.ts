import { ensureGroupAdmins, leaveAllGroups } from '../../../functions/src/groups/adminSuccession';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import {
  callAs,
  createMembers,
  expectConsistentGroup,
  readAuditLog,
  readGroup,
  readStates,
  registerDevice,
  setAccountStatus,
} from './groupHelpers';

/** Both run twice, as a retried call does. */
async function suspendMember(member: TestMember) {
  await setAccountStatus(member, 'suspended');
  await ensureGroupAdmins(functionsContext, [member.id]);
  await ensureGroupAdmins(functionsContext, [member.id]);
}

async function deleteMember(member: TestMember) {
  await setAccountStatus(member, 'suspended');
  await leaveAllGroups(functionsContext, member.id);
  await leaveAllGroups(functionsContext, member.id);
}

describe.each([
  ['suspended', suspendMember, 'admin'],
  ['deleted', deleteMember, undefined],
])('when the only admin is %s', (_name, deactivateMember, expectedState) => {
  it('promotes and notifies the longest-standing active member', async () => {
    const [admin, successor, newerMember, ...suspended] = await createMembers(14);
    const group = await createTestGroup({
      admins: [admin],
      members: [...suspended, successor, newerMember],
    });
    await Promise.all(suspended.map((member) => setAccountStatus(member, 'suspended')));
    const readSuccessorPushes = await registerDevice(successor);
    await deactivateMember(admin);

    const states = await readStates(group);
    expect([admin, successor, newerMember].map(({ id }) => states[id])).toEqual([
      expectedState,
      'admin',
      'member',
    ]);
    expect(await readAuditLog(group)).toContainEqual([
      null,
      'group_successor_assigned',
      successor.id,
    ]);
    expect(await readSuccessorPushes()).toMatchObject([
      { title: group.name, body: expect.stringContaining('you are now its admin') },
    ]);
    await expectConsistentGroup(group, [admin, successor, newerMember, ...suspended]);
  });

  it.each(['public', 'request'] as const)(
    'gives a %s group without members to an organization admin',
    async (visibility) => {
      const admin = await createTestMember();
      await createTestMember({ isOrganizationAdmin: true });
      const group = await createTestGroup({ admins: [admin], visibility });
      await deactivateMember(admin);

      const successorIds = Object.keys(await readStates(group)).filter((id) => id !== admin.id);
      expect(successorIds).toHaveLength(1);
      const successor = await adminFirestore.doc(`accounts/${successorIds[0]}`).get();
      expect(successor.data()).toMatchObject({
        isOrganizationAdmin: true,
        adminGroupIds: expect.arrayContaining([group.id]),
      });
    },
  );

  it('gives a hidden group to no non-member, but to a member who is reinstated', async () => {
    const [admin, member] = await createMembers(2);
    await createTestMember({ isOrganizationAdmin: true });
    const group = await createTestGroup({
      admins: [admin],
      members: [member],
      visibility: 'hidden',
    });
    await suspendMember(member);
    await deactivateMember(admin);
    expect(await readStates(group)).toEqual({ [admin.id]: expectedState, [member.id]: 'member' });

    await setAccountStatus(member, 'active');
    await ensureGroupAdmins(functionsContext, [member.id]);
    await expectConsistentGroup(group, [admin, member]);
  });
});

it('promotes nobody while another admin is active', async () => {
  const [admin, otherAdmin, member] = await createMembers(3);
  const group = await createTestGroup({ admins: [admin, otherAdmin], members: [member] });
  await suspendMember(admin);
  await deleteMember(admin);
  expect(await readStates(group)).toEqual({ [otherAdmin.id]: 'admin', [member.id]: 'member' });
});

it('keeps a hidden group when its last member is suspended, and deletes it with them', async () => {
  const admin = await createTestMember();
  const group = await createTestGroup({ admins: [admin], visibility: 'hidden' });
  await suspendMember(admin);
  expect(await readGroup(group)).toMatchObject({ memberCount: 1 });

  await deleteMember(admin);
  expect(await readGroup(group)).toBeNull();
  await waitUntil(async () => !(await adminFirestore.doc(`channels/${group.id}`).get()).exists);
});

it.each(['pending', 'declined', 'banned'] as const)(
  'deletes a %s membership with its member',
  async (status) => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({
      admins: [admin],
      inactiveMemberships: [{ memberId: member.id, status }],
    });
    await deleteMember(member);
    expect(await readStates(group)).toEqual({ [admin.id]: 'admin' });
    await expectConsistentGroup(group, [admin, member]);
  },
);

describe('an organization admin who suspends group admins', () => {
  it('receives the visible groups that would have no admin, with their candidates', async () => {
    const actor = await createTestMember({ isOrganizationAdmin: true });
    const [admin, coAdmin, senior, junior] = await createMembers(4);
    const [publicGroup, ownHiddenGroup] = await Promise.all([
      createTestGroup({ admins: [admin, coAdmin], members: [senior, junior] }),
      createTestGroup({ admins: [admin], members: [coAdmin, actor], visibility: 'hidden' }),
      createTestGroup({ admins: [admin], members: [senior], visibility: 'hidden' }),
      createTestGroup({ admins: [admin, senior] }),
    ]);

    const suspendedIds = [admin.id, coAdmin.id];
    expect(new Set(await callAs(actor, 'listRequiredSuccessions', { suspendedIds }))).toEqual(
      new Set([
        {
          groupId: publicGroup.id,
          groupName: publicGroup.name,
          candidateIds: [senior.id, junior.id],
        },
        { groupId: ownHiddenGroup.id, groupName: ownHiddenGroup.name, candidateIds: [actor.id] },
      ]),
    );
  });

  it('chooses a successor only for the visible groups that need one', async () => {
    const actor = await createTestMember({ isOrganizationAdmin: true });
    const [admin, senior, junior] = await createMembers(3);
    const members = [senior, junior];
    const groups = await Promise.all([
      createTestGroup({ admins: [admin], members }),
      createTestGroup({ admins: [admin], members, visibility: 'request' }),
      createTestGroup({ admins: [admin], members, visibility: 'hidden' }),
      createTestGroup({ admins: [admin, senior], members: [junior] }),
    ]);
    const successors = groups.map(({ id }) => ({ groupId: id, memberId: junior.id }));
    await callAs(actor, 'suspendMembers', { memberIds: [admin.id], successors });

    const states = await Promise.all(groups.map(readStates));
    expect(states.map((state) => state[junior.id])).toEqual(['admin', 'admin', 'member', 'member']);
    expect(states.map((state) => state[senior.id])).toEqual(['member', 'member', 'admin', 'admin']);
    expect(await readAuditLog(groups[0])).toEqual([
      [actor.id, 'group_successor_assigned', junior.id],
    ]);
    for (const group of groups) await expectConsistentGroup(group, [admin, ...members]);
  });

  it('suspends nobody if the chosen successor is not a member of the group', async () => {
    const actor = await createTestMember({ isOrganizationAdmin: true });
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin], members: [member] });
    const successors = [{ groupId: group.id, memberId: actor.id }];
    await expectErrorCode(
      callAs(actor, 'suspendMembers', { memberIds: [admin.id], successors }),
      'group_member_unavailable',
    );
    expect(await readStates(group)).toEqual({ [admin.id]: 'admin', [member.id]: 'member' });
    await expectConsistentGroup(group, [actor, admin, member]);
  });
});
