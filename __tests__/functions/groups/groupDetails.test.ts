import { randomUUID } from 'node:crypto';
import {
  channelSchema,
  collections,
  idSchema,
  MAX_BULK_MEMBER_COUNT,
  type GroupVisibility,
} from '@clubroom/domain';
import { countBy } from 'es-toolkit';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { parseDocument } from '../../../functions/src/core/documents';
import { resumeRequestResolutions } from '../../../functions/src/groups/pendingRequests';
import { buildMessage } from '../../builders/message';
import { buildPost } from '../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import {
  callAs,
  changeVisibility,
  createMembers,
  expectConsistentGroup,
  manageMembersAs,
  readAuditLog,
  readGroup,
  readStates,
  registerDevice,
  setAccountStatus,
} from './groupHelpers';

function buildInput(adminIds: string[]) {
  return {
    idempotencyKey: randomUUID(),
    name: ' Chess  Club ',
    description: 'Tuesdays',
    visibility: 'request' as const,
    adminIds,
  };
}

describe('createGroup', () => {
  it('creates the group, its channel and its first admins once', async () => {
    const creator = await createTestMember({ isOrganizationAdmin: true });
    const admins = await createMembers(2);
    const readAdminPushes = await registerDevice(admins[0]);
    const input = buildInput(admins.map(({ id }) => id));

    const { groupId } = await callAs(creator, 'createGroup', input);
    expect(await callAs(creator, 'createGroup', input)).toEqual({ groupId });

    const group = { id: idSchema.parse(groupId) };
    expect(await readGroup(group)).toMatchObject({
      name: 'Chess Club',
      visibility: 'request',
      chatChannelId: groupId,
      createdBy: creator.id,
    });
    expect(await readStates(group)).toEqual({ [admins[0].id]: 'admin', [admins[1].id]: 'admin' });
    await expectConsistentGroup(group, [creator, ...admins]);
    const channel = parseDocument(
      await adminFirestore.doc(`channels/${groupId}`).get(),
      channelSchema,
    );
    expect(channel).toMatchObject({ kind: 'group', groupId, lastMessage: null });
    expect(await readAuditLog(group)).toContainEqual([creator.id, 'group_created', null]);
    expect(await readAdminPushes()).toMatchObject([{ title: 'Chess Club' }]);
  });

  it('applies a repeated call with other details and admins to the same group', async () => {
    const creator = await createTestMember({ isOrganizationAdmin: true });
    const [firstChoice, secondChoice] = await createMembers(2);
    const input = buildInput([firstChoice.id]);
    const { groupId } = await callAs(creator, 'createGroup', input);

    const details = { name: 'Go Club', visibility: 'hidden' } as const;
    for (const changes of [details, { ...details, adminIds: [secondChoice.id] }]) {
      expect(await callAs(creator, 'createGroup', { ...input, ...changes })).toEqual({ groupId });
    }

    const group = { id: groupId };
    expect(await readGroup(group)).toMatchObject(details);
    expect(await readStates(group)).toEqual({ [secondChoice.id]: 'admin' });
    await expectConsistentGroup(group, [creator, firstChoice, secondChoice]);
  });

  it.each<[string, (admin: TestMember, groupId: string) => Promise<unknown>]>([
    ['was edited', (admin, groupId) => callAs(admin, 'updateGroup', { groupId, name: 'Renamed' })],
    ['has a post', ({ id }, groupId) => storeFeedContent([buildPost({ groupId, authorId: id })])],
    [
      'has a message',
      ({ id }, channelId) => writeMessages([buildMessage({ channelId, senderId: id })]),
    ],
  ])('rejects a repeated call once the group %s', async (_description, changeGroup) => {
    const creator = await createTestMember({ isOrganizationAdmin: true });
    const admin = await createTestMember();
    const input = { ...buildInput([admin.id]), visibility: 'hidden' } as const;
    const { groupId } = await callAs(creator, 'createGroup', input);
    await changeGroup(admin, groupId);

    await expectErrorCode(
      callAs(creator, 'createGroup', { ...input, adminIds: [creator.id] }),
      'group_already_created',
    );
    expect(await readStates({ id: groupId })).toEqual({ [admin.id]: 'admin' });
  });

  it('creates nothing if a first admin has blocked the creator', async () => {
    const creator = await createTestMember({ isOrganizationAdmin: true });
    const blocker = await createTestMember();
    await adminFirestore
      .doc(collections.blocks.getDocumentPath(blocker.id, creator.id))
      .set({ memberId: blocker.id, blockedMemberId: creator.id, createdAt: new Date() });

    await expectErrorCode(
      callAs(creator, 'createGroup', buildInput([creator.id, blocker.id])),
      'group_member_unavailable',
    );
    await expectErrorCode(callAs(creator, 'createGroup', buildInput([])), 'no_member_selected');
    expect(
      (await adminFirestore.collection('groups').where('createdBy', '==', creator.id).get()).size,
    ).toBe(0);
  });
});

describe('updateGroup', () => {
  it('changes and logs only the given fields', async () => {
    const admin = await createTestMember();
    const group = await createTestGroup({
      admins: [admin],
      description: 'Kept',
      visibility: 'hidden',
    });
    await callAs(admin, 'updateGroup', { groupId: group.id, name: 'Renamed' });
    await callAs(admin, 'updateGroup', { groupId: group.id, name: 'Renamed', description: 'Kept' });
    expect(await readGroup(group)).toMatchObject({
      name: 'Renamed',
      description: 'Kept',
      visibility: 'hidden',
    });

    await callAs(admin, 'updateGroup', { groupId: group.id, description: '' });
    expect(await readAuditLog(group)).toEqual([
      [admin.id, 'group_renamed', null],
      [admin.id, 'group_description_changed', null],
    ]);
  });

  it('rejects a change that was confirmed for an outdated visibility', async () => {
    const admin = await createTestMember();
    const group = await createTestGroup({ admins: [admin], visibility: 'hidden' });
    await expectErrorCode(
      changeVisibility(admin, group, 'public', 'request'),
      'visibility_conflict',
    );
    expect(await readGroup(group)).toMatchObject({ visibility: 'hidden' });
  });

  it('notifies the members of a widening, and only of that', async () => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({
      admins: [admin],
      members: [member],
      visibility: 'hidden',
    });
    const readMemberPushes = await registerDevice(member);

    // A push is rendered at delivery, so each is awaited before the next change.
    await changeVisibility(admin, group, 'hidden', 'request');
    await readMemberPushes();
    await changeVisibility(admin, group, 'request', 'public');
    await changeVisibility(admin, group, 'request', 'public');
    await readMemberPushes();
    expect((await readGroup(group))?.visibilityWidenedAt).toEqual(expect.any(Number));
    await changeVisibility(admin, group, 'public', 'request');

    expect((await readGroup(group))?.visibilityWidenedAt).toBeNull();
    expect((await readMemberPushes()).map(({ body }) => body)).toEqual([
      expect.stringContaining('no longer hidden'),
      expect.stringContaining('now public'),
    ]);
  });

  it.each([
    ['request', 'public', 'member', 2],
    ['request', 'hidden', 'declined', MAX_BULK_MEMBER_COUNT + 1],
    // The visibility was stored, and the call was interrupted before the requests.
    ['public', 'public', 'member', 1],
  ] as const)(
    'from %s to %s turns requests into %s (%i)',
    async (visibility, to, expectedState, requestCount) => {
      const [admin, ...applicants] = await createMembers(requestCount + 1);
      const group = await createTestGroup({
        admins: [admin],
        visibility,
        inactiveMemberships: applicants.map(({ id }) => ({ memberId: id, status: 'pending' })),
      });
      await changeVisibility(admin, group, 'request', to);

      expect(countBy(Object.values(await readStates(group)), String)).toEqual({
        admin: 1,
        [expectedState]: requestCount,
      });
      await expectConsistentGroup(group, [admin, ...applicants]);
    },
  );
});

describe('pending requests', () => {
  async function createGroupWithRequest(visibility: GroupVisibility) {
    const [admin, applicant] = await createMembers(2);
    const group = await createTestGroup({
      admins: [admin],
      visibility,
      inactiveMemberships: [{ memberId: applicant.id, status: 'pending' }],
    });
    const readState = async () => (await readStates(group))[applicant.id];
    return { admin, applicant, group, readState };
  }

  it('are resolved by the schedule after an interrupted change of visibility', async () => {
    const fixtures = await Promise.all(
      (['public', 'request', 'hidden'] as const).map(createGroupWithRequest),
    );
    await resumeRequestResolutions(functionsContext);
    expect(await Promise.all(fixtures.map(({ readState }) => readState()))).toEqual([
      'member',
      'pending',
      'declined',
    ]);
  });

  it('of a suspended applicant are declined when the group becomes public', async () => {
    const { admin, applicant, group, readState } = await createGroupWithRequest('request');
    await setAccountStatus(applicant, 'suspended');
    await changeVisibility(admin, group, 'request', 'public');
    expect(await readState()).toBe('declined');
  });

  it('notify their applicant when an admin declines them', async () => {
    const { admin, applicant, group } = await createGroupWithRequest('request');
    const readApplicantPushes = await registerDevice(applicant);
    await manageMembersAs(admin, group, 'decline', applicant);
    expect(await readApplicantPushes()).toMatchObject([
      { title: group.name, body: 'Your request to join was declined.' },
    ]);
  });

  it('notify their applicant without identifying a group that became hidden', async () => {
    const { admin, applicant, group } = await createGroupWithRequest('request');
    const readApplicantPushes = await registerDevice(applicant);
    await changeVisibility(admin, group, 'request', 'hidden');
    const pushes = await readApplicantPushes();
    expect(pushes).toMatchObject([{ body: 'Your request to join a group was declined.' }]);
    expect(JSON.stringify(pushes)).not.toMatch(new RegExp(`${group.id}|${group.name}`));
  });

  it.each([
    ['request', false],
    ['public', true],
  ] as const)('in a %s group make joinGroup return isMember: %s', async (visibility, isMember) => {
    const { applicant, group } = await createGroupWithRequest(visibility);
    const joinGroup = () => callAs(applicant, 'joinGroup', { groupId: group.id });
    expect([await joinGroup(), await joinGroup()]).toEqual([{ isMember }, { isMember }]);
  });
});
