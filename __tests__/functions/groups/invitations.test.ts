import { randomUUID } from 'node:crypto';
import { collections, DAY_MS, MAX_GROUP_INVITATION_COUNT, type Group } from '@clubroom/domain';
import { range } from 'es-toolkit';
import {
  adminFirestore,
  createTestGroup,
  endpoints,
  writeDocuments,
  type TestMember,
} from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import {
  callAs,
  changeVisibility,
  createInvitation,
  createMembers,
  manageMembersAs,
  readAuditLog,
  readStates,
} from './groupHelpers';

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createFixture(maxUseCount: number | null, overrides: Partial<Group> = {}) {
  const [admin, invitee] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin], visibility: 'hidden', ...overrides });
  return { admin, invitee, group, ...(await createInvitation(admin, group, { maxUseCount })) };
}

const acceptInvitation = (member: TestMember, secret: string, acceptedRules: string[] = []) =>
  callAs(member, 'acceptGroupInvitation', { secret, acceptedRules });

it('previews a hidden group, and admits a member who accepts its rules with one use', async () => {
  const rules = ['Be kind'];
  const { admin, invitee, group, secret, reference } = await createFixture(1, { rules });
  const { id, name } = group;

  expect(await callAs(invitee, 'previewGroupInvitation', { secret })).toEqual({
    group: { id, name, description: '', visibility: 'hidden', cover: null, memberCount: 1, rules },
  });
  await expectErrorCode(acceptInvitation(invitee, secret), 'application_outdated');
  await acceptInvitation(invitee, secret, rules);
  await acceptInvitation(invitee, secret, rules);

  expect(await readStates(group)).toMatchObject({ [invitee.id]: 'member' });
  expect((await reference.get()).get('useCount')).toBe(1);
  expect(await readAuditLog(group)).toEqual([
    [admin.id, 'group_invitation_created', null],
    [invitee.id, 'member_joined_by_link', invitee.id],
  ]);
});

it.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['it has expired', ({ reference }) => reference.update({ expiresAt: new Date() })],
  ['it is used up', async ({ secret }) => acceptInvitation((await createMembers(1))[0], secret)],
  [
    'it is revoked',
    ({ admin, group, invitationId }) =>
      callAs(admin, 'revokeGroupInvitation', { groupId: group.id, invitationId }),
  ],
  [
    'the group is archived',
    ({ group }) =>
      adminFirestore
        .doc(collections.groups.getDocumentPath(group.id))
        .update({ archivedAt: new Date() }),
  ],
  [
    'the group has become hidden since',
    async ({ admin, group }) => {
      await changeVisibility(admin, group, 'hidden', 'public');
      await changeVisibility(admin, group, 'public', 'hidden');
    },
  ],
  [
    'the member is banned',
    ({ admin, group, invitee }) => manageMembersAs(admin, group, 'ban', invitee),
  ],
  [
    'the member has been removed since',
    async ({ admin, group, invitee }) => {
      await manageMembersAs(admin, group, 'add', invitee);
      await manageMembersAs(admin, group, 'remove', invitee);
    },
  ],
])('responds to an invitation as to an unknown secret if %s', async (_cause, invalidate) => {
  const fixture = await createFixture(1);
  await invalidate(fixture);

  const [responses, unknownResponses] = await Promise.all(
    [fixture.secret, randomUUID()].map(async (secret) => [
      await callAs(fixture.invitee, 'previewGroupInvitation', { secret }),
      await acceptInvitation(fixture.invitee, secret).catch((error) => error.toJSON()),
    ]),
  );
  expect(responses).toMatchObject([
    { group: null },
    { details: { code: 'group_invitation_unusable' } },
  ]);
  expect(responses).toEqual(unknownResponses);
});

it('readmits a removed member with an invitation that is newer than the removal', async () => {
  const { admin, invitee, group, secret } = await createFixture(null);
  await acceptInvitation(invitee, secret);
  await manageMembersAs(admin, group, 'remove', invitee);

  await acceptInvitation(invitee, (await createInvitation(admin, group)).secret);
  expect(await readStates(group)).toMatchObject({ [invitee.id]: 'member' });
});

it.each([
  [2, 2],
  [null, 5],
])('with maxUseCount %s admits %i of 5 concurrent members', async (maxUseCount, expectedCount) => {
  const { group, secret, reference } = await createFixture(maxUseCount);
  const invitees = await createMembers(5);

  const errorCodes = await Promise.all(
    invitees.map((invitee) =>
      acceptInvitation(invitee, secret).catch((error) => error.details.code),
    ),
  );

  expect(errorCodes.filter(Boolean)).toEqual(
    Array(5 - expectedCount).fill('group_invitation_unusable'),
  );
  expect(Object.keys(await readStates(group))).toHaveLength(1 + expectedCount);
  expect((await reference.get()).get('useCount')).toBe(expectedCount);
});

it('creates one invitation for a repeated call, and counts only usable ones against the limit', async () => {
  const { admin, invitee, group, secret } = await createFixture(1);
  const options = { idempotencyKey: randomUUID() };
  const first = await createInvitation(admin, group, options);
  await writeDocuments(
    range(MAX_GROUP_INVITATION_COUNT - 2).map(() => [
      collections.groupInvitations.getDocumentPath(randomUUID()),
      { groupId: group.id, expiresAt: new Date(Date.now() + DAY_MS) },
    ]),
  );

  expect((await createInvitation(admin, group, options)).secret).toBe(first.secret);
  await expectErrorCode(createInvitation(admin, group), 'group_invitation_limit_reached');
  await acceptInvitation(invitee, secret);
  expect((await createInvitation(admin, group)).secret).not.toBe(first.secret);
});

it("does not let an admin revoke another group's invitation", async () => {
  const [own, other] = await Promise.all([createFixture(null), createFixture(null)]);
  const input = { groupId: own.group.id, invitationId: other.invitationId };

  await callAs(own.admin, 'revokeGroupInvitation', input);
  expect((await other.reference.get()).exists).toBe(true);
});

it('serves the same public page for a usable and an unknown secret', async () => {
  const [page, unknownPage] = await Promise.all(
    [(await createFixture(null)).secret, randomUUID()].map(async (secret) => {
      const response = await fetch(`${endpoints.devServerUrl}/invitations/${secret}`);
      return (await response.text()).replaceAll(secret, 'SECRET');
    }),
  );
  expect(page).toContain('An invitation to a group');
  expect(page).toContain('href="clubroom://invitations/SECRET"');
  expect(page).toBe(unknownPage);
});
