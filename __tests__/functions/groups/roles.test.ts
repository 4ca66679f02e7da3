import { MAX_ROLE_TITLE_LENGTH } from '@clubroom/domain';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { leaveAllGroups } from '../../../functions/src/groups/adminSuccession';
import { buildPost } from '../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
} from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import {
  callAs,
  createMembers,
  manageMembersAs,
  readAuditLog,
  readGroup,
  readGroupDocuments,
  readStates,
  registerDevice,
  setAccountStatus,
} from './groupHelpers';

async function createFixture() {
  const [admin, moderator, member, applicant] = await createMembers(4);
  const group = await createTestGroup({
    visibility: 'request',
    admins: [admin],
    moderators: [moderator],
    members: [member],
    titlesByMemberId: { [admin.id]: 'Chair' },
    // The ordinary member is the longest-standing one.
    getJoinedAt: (index) => Date.UTC(2025, 0, 1) - index,
    inactiveMemberships: [{ memberId: applicant.id, status: 'pending' }],
  });
  const groupId = group.id;
  const transferAdminRole = (successorId: string) =>
    callAs(admin, 'manageGroupMembers', {
      groupId,
      action: 'demote',
      memberIds: [admin.id],
      successorId,
    });
  const readTitles = async () =>
    Object.fromEntries(
      (await readGroupDocuments('groupMemberships', group)).map((membership) => [
        membership.get('memberId'),
        membership.get('title') ?? undefined,
      ]),
    );
  return { admin, moderator, member, applicant, group, groupId, transferAdminRole, readTitles };
}

describe('a moderator', () => {
  it('does not count as the last admin', async () => {
    const { admin, group, groupId } = await createFixture();
    await expectErrorCode(callAs(admin, 'leaveGroup', { groupId }), 'last_admin');
    await expectErrorCode(manageMembersAs(admin, group, 'assignModerator', admin), 'last_admin');
  });

  it('changes no role but their own', async () => {
    const { admin, moderator, member, group, groupId } = await createFixture();
    await manageMembersAs(admin, group, 'assignModerator', member);
    for (const action of ['remove', 'ban', 'demote'] as const) {
      for (const target of [admin, member])
        await expectErrorCode(
          manageMembersAs(moderator, group, action, target),
          'permission_denied',
        );
    }
    await expectErrorCode(
      callAs(moderator, 'leaveGroup', { groupId, successorId: member.id }),
      'permission_denied',
    );

    await manageMembersAs(moderator, group, 'demote', moderator);
    expect(await readStates(group)).toMatchObject({
      [admin.id]: 'admin',
      [moderator.id]: 'member',
      [member.id]: 'moderator',
    });
  });

  it('succeeds a deleted admin before a longer-standing member', async () => {
    const { admin, moderator, member, group } = await createFixture();
    await leaveAllGroups(functionsContext, admin.id);
    expect(await readStates(group)).toMatchObject({
      [moderator.id]: 'admin',
      [member.id]: 'member',
    });
  });
});

it('keeps a title only while its holder is an admin or a moderator', async () => {
  const { admin, moderator, member, group, groupId, readTitles } = await createFixture();
  const setTitle = (memberId: string, title: string) =>
    callAs(admin, 'setRoleTitle', { groupId, memberId, title });
  await expectErrorCode(setTitle(member.id, 'Treasurer'), 'title_requires_role');
  await expectErrorCode(setTitle(admin.id, 'x'.repeat(MAX_ROLE_TITLE_LENGTH + 1)), 'too_long');

  await setTitle(admin.id, ' ');
  await setTitle(moderator.id, ' Vice\nchair ');
  await manageMembersAs(admin, group, 'promote', moderator);
  expect(await readTitles()).toEqual({ [moderator.id]: 'Vice chair' });

  await manageMembersAs(admin, group, 'demote', moderator);
  expect(await readTitles()).toEqual({});
});

describe('transferring the admin role', () => {
  it('moves the role and the title together', async () => {
    const { admin, member, group, transferAdminRole, readTitles } = await createFixture();
    await transferAdminRole(member.id);
    expect(await readStates(group)).toMatchObject({ [admin.id]: 'member', [member.id]: 'admin' });
    expect(await readTitles()).toEqual({ [member.id]: 'Chair' });
    expect(await readAuditLog(group)).toContainEqual([
      admin.id,
      'group_admin_transferred',
      member.id,
    ]);
  });

  it('gives the title to a successor who is already an admin', async () => {
    const { admin, moderator, group, transferAdminRole, readTitles } = await createFixture();
    await manageMembersAs(admin, group, 'promote', moderator);
    await transferAdminRole(moderator.id);
    expect(await readTitles()).toEqual({ [moderator.id]: 'Chair' });
  });

  it('fails if the caller would remain an admin', async () => {
    const { admin, moderator, member, group, groupId } = await createFixture();
    for (const [action, target] of [
      ['remove', moderator],
      ['promote', admin],
    ] as const) {
      const input = { groupId, action, memberIds: [target.id], successorId: member.id };
      await expectErrorCode(callAs(admin, 'manageGroupMembers', input), 'invalid_input');
    }
    expect(await readAuditLog(group)).toEqual([]);
  });

  it('fails for an unavailable successor although another admin remains', async () => {
    const { admin, moderator, member, applicant, group, transferAdminRole } = await createFixture();
    await manageMembersAs(admin, group, 'promote', moderator);
    await setAccountStatus(member, 'suspended');
    for (const { id } of [member, applicant])
      await expectErrorCode(transferAdminRole(id), 'group_member_unavailable');
    expect((await readStates(group))[admin.id]).toBe('admin');
  });
});

it('archives once, declines the pending requests, and accepts them without a cooldown after unarchiving', async () => {
  const { admin, applicant, group, groupId } = await createFixture();
  for (const isArchived of [true, true, false])
    await callAs(admin, 'setGroupArchived', { groupId, isArchived });
  await callAs(applicant, 'joinGroup', { groupId });
  await manageMembersAs(admin, group, 'approve', applicant);
  expect((await readAuditLog(group)).map(([, action]) => action)).toEqual([
    'group_archived',
    'request_declined',
    'group_unarchived',
    'request_sent',
    'request_approved',
  ]);
});

describe('an organization admin', () => {
  it('lists a group with its admins, last activity and candidates', async () => {
    const { admin, moderator, member, groupId } = await createFixture();
    const actor = await createTestMember({ isOrganizationAdmin: true });
    const post = buildPost({ groupId, authorId: member.id, createdAt: Date.UTC(2026, 4, 1) });
    await storeFeedContent([post]);

    expect(await callAs(actor, 'listGroups', {})).toContainEqual(
      expect.objectContaining({
        id: groupId,
        adminIds: [admin.id],
        lastActivityAt: post.createdAt,
      }),
    );
    expect(await callAs(actor, 'listAdminCandidates', { groupId })).toEqual([
      moderator.id,
      member.id,
    ]);
  });

  it('appoints only an active member, which is logged once and shown to the group', async () => {
    const { admin, moderator, member, applicant, group, groupId } = await createFixture();
    const actor = await createTestMember({ isOrganizationAdmin: true });
    const appointAdmin = (memberId: string) =>
      callAs(actor, 'appointGroupAdmin', { groupId, memberId });
    const readAdminPushes = await registerDevice(admin);
    await setAccountStatus(moderator, 'suspended');
    for (const { id } of [actor, applicant, moderator])
      await expectErrorCode(appointAdmin(id), 'group_member_unavailable');

    await appointAdmin(member.id);
    await appointAdmin(member.id);
    expect(await readStates(group)).toMatchObject({ [admin.id]: 'admin', [member.id]: 'admin' });
    expect(await readGroup(group)).toMatchObject({ appointedAdminIds: [member.id] });
    const { docs } = await adminFirestore
      .collection('auditEntries')
      .where('actorId', '==', actor.id)
      .get();
    expect(docs.map((entry) => entry.get('groupId')).sort()).toEqual([groupId, null]);
    expect(await readAdminPushes()).toMatchObject([
      { title: group.name, body: expect.stringContaining('appointed a new admin') },
    ]);
  });
});
