import { randomUUID } from 'node:crypto';
import {
  collections,
  DAY_MS,
  MAX_BULK_MEMBER_COUNT,
  MAX_GROUPS_PER_MEMBER,
  MINUTE_MS,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { sendNotification } from '../../../functions/src/notifications/notificationQueue';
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
  expectConsistentGroup,
  manageMembersAs,
  readAuditLog,
  readStates,
  registerDevice,
} from './groupHelpers';

const createGroupIds = (count: number) => range(count).map(() => randomUUID());

describe('joining', () => {
  it('is immediate in a public group, and a repeated call changes nothing', async () => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin] });
    const input = { groupId: group.id };

    await callAs(member, 'joinGroup', input);
    await callAs(member, 'joinGroup', input);
    expect(await readStates(group)).toEqual({ [admin.id]: 'admin', [member.id]: 'member' });
    await expectConsistentGroup(group, [admin, member]);

    await callAs(member, 'leaveGroup', input);
    await callAs(member, 'leaveGroup', input);
    await expectConsistentGroup(group, [admin, member]);
    expect(await readAuditLog(group)).toEqual([
      [member.id, 'member_joined', member.id],
      [member.id, 'member_left', member.id],
    ]);
  });

  it('stores a request with its note, notifies the admins and the applicant, and clears the note on approval', async () => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin], visibility: 'request' });
    const [readAdminPushes, readMemberPushes] = await Promise.all(
      [admin, member].map(registerDevice),
    );
    const readMembership = async () =>
      (
        await adminFirestore
          .doc(collections.groupMemberships.getDocumentPath(group.id, member.id))
          .get()
      ).data();

    await callAs(member, 'joinGroup', { groupId: group.id, requestNote: ' I read a lot. ' });
    await callAs(member, 'joinGroup', { groupId: group.id });
    expect(await readMembership()).toMatchObject({
      status: 'pending',
      requestNote: 'I read a lot.',
    });
    expect(await readAdminPushes()).toMatchObject([
      {
        title: group.name,
        body: `${member.displayName} asked to join.`,
        target: { type: 'groupRequests', id: group.id },
      },
    ]);

    await manageMembersAs(admin, group, 'approve', member);
    const { joinedAt } = (await readMembership())!;
    await manageMembersAs(admin, group, 'promote', member);
    expect(await readMembership()).toMatchObject({ status: 'active', requestNote: null, joinedAt });
    expect((await readMemberPushes()).map(({ body }) => body)).toEqual([
      'Your request to join was approved.',
      `${admin.displayName} made you an admin of this group.`,
    ]);
  });

  it('does not approve a withdrawn request', async () => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin], visibility: 'request' });
    await callAs(member, 'joinGroup', { groupId: group.id });
    await callAs(member, 'withdrawGroupRequest', { groupId: group.id });

    expect(await manageMembersAs(admin, group, 'approve', member)).toEqual({
      changedMemberIds: [],
      rejectedMemberIds: [],
    });
    expect(await readStates(group)).toEqual({ [admin.id]: 'admin' });
  });

  it('accepts a new request 7 days after one was declined', async () => {
    const [admin, recent, earlier] = await createMembers(3);
    const cooldownStartMs = Date.now() - 7 * DAY_MS;
    const group = await createTestGroup({
      admins: [admin],
      visibility: 'request',
      inactiveMemberships: [
        { memberId: recent.id, status: 'declined', joinedAt: cooldownStartMs + 10 * MINUTE_MS },
        { memberId: earlier.id, status: 'declined', joinedAt: cooldownStartMs - MINUTE_MS },
      ],
    });
    await expectErrorCode(callAs(recent, 'joinGroup', { groupId: group.id }), 'request_cooldown');
    await callAs(earlier, 'joinGroup', { groupId: group.id });
    expect(await readStates(group)).toMatchObject({
      [recent.id]: 'declined',
      [earlier.id]: 'pending',
    });
  });

  it.each(['declined', 'banned'] as const)(
    'does not let a %s member erase that state',
    async (status) => {
      const [admin, member] = await createMembers(2);
      const group = await createTestGroup({
        admins: [admin],
        visibility: 'request',
        inactiveMemberships: [{ memberId: member.id, status }],
      });
      await callAs(member, 'withdrawGroupRequest', { groupId: group.id });
      await callAs(member, 'leaveGroup', { groupId: group.id });
      expect((await readStates(group))[member.id]).toBe(status);
    },
  );

  it('rejects the 201st group and a note of 2,001 code points', async () => {
    const admin = await createTestMember();
    const member = await createTestMember({ groupIds: createGroupIds(MAX_GROUPS_PER_MEMBER - 1) });
    const lastGroup = await createTestGroup({ admins: [admin] });
    const { id: groupId } = await createTestGroup({ admins: [admin] });

    await expectErrorCode(
      callAs(member, 'joinGroup', { groupId, requestNote: '😀'.repeat(2001) }),
      'too_long',
    );
    await callAs(member, 'joinGroup', { groupId: lastGroup.id, requestNote: '😀'.repeat(2000) });
    await expectErrorCode(callAs(member, 'joinGroup', { groupId }), 'group_limit_reached');
  });
});

describe('managing members', () => {
  it('adds those who can be added and reports the others without a reason', async () => {
    const [admin, existing, newMember, blocker, banned] = await createMembers(5);
    const suspended = await createTestMember({ status: 'suspended' });
    const memberAtLimit = await createTestMember({
      groupIds: createGroupIds(MAX_GROUPS_PER_MEMBER),
    });
    const rejected = [blocker, banned, suspended, memberAtLimit, { id: randomUUID() }];
    const group = await createTestGroup({
      admins: [admin],
      members: [existing],
      inactiveMemberships: [{ memberId: banned.id, status: 'banned' }],
    });
    await adminFirestore
      .doc(collections.blocks.getDocumentPath(blocker.id, admin.id))
      .set({ memberId: blocker.id, blockedMemberId: admin.id, createdAt: new Date() });

    expect(
      await manageMembersAs(admin, group, 'add', existing, newMember, newMember, ...rejected),
    ).toEqual({
      changedMemberIds: [newMember.id],
      rejectedMemberIds: rejected.map(({ id }) => id),
    });
    await expectConsistentGroup(group, [admin, existing, newMember, ...rejected]);
  });

  it('names neither a hidden group nor the admin in its pushes', async () => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin], visibility: 'hidden' });
    const readMemberPushes = await registerDevice(member);
    await manageMembersAs(admin, group, 'add', member);
    await manageMembersAs(admin, group, 'promote', member);

    const pushes = await readMemberPushes();
    expect(pushes).toHaveLength(2);
    expect(JSON.stringify(pushes)).not.toMatch(
      new RegExp(`${group.name}|${admin.displayName}|added|admin`),
    );
  });

  it.each(['remove', 'ban'] as const)('ends the pushes with the %s call', async (action) => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin] });
    const readMemberPushes = await registerDevice(member);
    const notifyGroup = () =>
      sendNotification(functionsContext, {
        type: 'groupWidened',
        parameters: {},
        audience: { type: 'group', groupId: group.id },
        actorId: admin.id,
        groupId: group.id,
      });

    await callAs(member, 'joinGroup', { groupId: group.id });
    await notifyGroup();
    expect(await readMemberPushes()).toHaveLength(1);
    await manageMembersAs(admin, group, action, member);
    await notifyGroup();
    expect(await readMemberPushes()).toHaveLength(1);
  });

  it('rejects a banned member until they are unbanned', async () => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin], members: [member] });
    await manageMembersAs(admin, group, 'ban', member);
    await expectErrorCode(callAs(member, 'joinGroup', { groupId: group.id }), 'banned_from_group');
    await manageMembersAs(admin, group, 'unban', member);
    await callAs(member, 'joinGroup', { groupId: group.id });

    expect(await readAuditLog(group)).toEqual([
      [admin.id, 'member_banned', member.id],
      [admin.id, 'member_unbanned', member.id],
      [member.id, 'member_joined', member.id],
    ]);
  });

  it('approves 200 requests in one call and rejects 201', async () => {
    const [admin, ...applicants] = await createMembers(MAX_BULK_MEMBER_COUNT + 1);
    const group = await createTestGroup({
      admins: [admin],
      visibility: 'request',
      inactiveMemberships: applicants.map(({ id }) => ({ memberId: id, status: 'pending' })),
    });
    await expectErrorCode(
      manageMembersAs(admin, group, 'approve', admin, ...applicants),
      'too_many_members_selected',
    );

    const { changedMemberIds } = await manageMembersAs(admin, group, 'approve', ...applicants);
    expect(changedMemberIds).toHaveLength(MAX_BULK_MEMBER_COUNT);
    await expectConsistentGroup(group, [admin, ...applicants]);
  });

  it('applies one of two concurrent decisions on a request', async () => {
    const [first, second, applicant] = await createMembers(3);
    const group = await createTestGroup({
      admins: [first, second],
      visibility: 'request',
      inactiveMemberships: [{ memberId: applicant.id, status: 'pending' }],
    });
    const results = await Promise.all([
      manageMembersAs(first, group, 'approve', applicant),
      manageMembersAs(second, group, 'decline', applicant),
    ]);

    expect(results.flatMap(({ changedMemberIds }) => changedMemberIds)).toEqual([applicant.id]);
    expect(await readAuditLog(group)).toHaveLength(1);
    await expectConsistentGroup(group, [first, second, applicant]);
  });
});
