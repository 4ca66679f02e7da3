import { randomUUID } from 'node:crypto';
import {
  groupAdminActionSchema,
  groupVisibilitySchema,
  isErrorCode,
  isGroupArchived,
  type Group,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createTestGroup, createTestMember, type TestMember } from '../../support/admin';
import {
  callAs,
  createInvitation,
  createMembers,
  expectConsistentGroup,
  readAuditLog,
  readGroup,
  readGroupDocuments,
  readStates,
} from './groupHelpers';

const SEEDS = range(1, 6);
const MEMBER_COUNT = 6;
const STEP_COUNT = 30;
/** An archived group is reopened at this interval, so that most steps can change it. */
const UNARCHIVE_STEP_INTERVAL = 5;
const BAN = { type: 'ban', duration: 'day', reason: 'Spam', shouldRemoveContent: false } as const;
/** The emulator takes seconds to resolve each lock conflict. */
const TIMEOUT_MS = 180_000;

const memberIndexArbitrary = fc.nat(MEMBER_COUNT - 1);

const operationArbitrary = fc.record({
  action: fc.constantFrom(
    ...groupAdminActionSchema.options,
    'promote',
    'join',
    'join',
    'withdraw',
    'leave',
    'changeVisibility',
    'acceptInvitation',
    'transferAdminRole',
    'appointAdmin',
    'setTitle',
    'sanction',
    'archive',
  ),
  actorIndex: memberIndexArbitrary,
  targetIndexes: fc.uniqueArray(memberIndexArbitrary, { minLength: 1, maxLength: 3 }),
  successorIndex: fc.option(memberIndexArbitrary, { freq: 2 }),
  visibility: fc.constantFrom(...groupVisibilitySchema.options),
});

/** The operations of one step run concurrently. */
const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(operationArbitrary) },
  { weight: 1, arbitrary: fc.array(operationArbitrary, { minLength: 2, maxLength: 3 }) },
);

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer T> ? T : never;

interface StepContext {
  group: Group;
  members: TestMember[];
  states: Awaited<ReturnType<typeof readStates>>;
  organizationAdmin: TestMember;
  invitationSecret: string;
}

const isActive = (state?: string) => state === 'member' || isLeader(state);
const isLeader = (state?: string) => state === 'admin' || state === 'moderator';

function runOperation(
  operation: Operation,
  { group, members, states, organizationAdmin, invitationSecret }: StepContext,
) {
  const { action, actorIndex, targetIndexes, successorIndex } = operation;
  const groupId = group.id;
  const member = members[actorIndex];
  // An arbitrary actor would be denied nearly always, and change nothing.
  const leaders = members.filter(({ id }) => isLeader(states[id]));
  const leader = leaders[actorIndex % leaders.length];
  const memberId = members[targetIndexes[0]].id;
  const successorId = successorIndex === null ? null : members[successorIndex].id;
  switch (action) {
    case 'join':
      return callAs(member, 'joinGroup', { groupId });
    case 'withdraw':
      return callAs(member, 'withdrawGroupRequest', { groupId });
    case 'leave':
      return callAs(member, 'leaveGroup', { groupId, successorId });
    case 'acceptInvitation':
      return callAs(member, 'acceptGroupInvitation', { secret: invitationSecret });
    case 'transferAdminRole':
      return callAs(leader, 'manageGroupMembers', {
        groupId,
        action: 'demote',
        memberIds: [leader.id],
        successorId: memberId,
      });
    case 'appointAdmin':
      return callAs(organizationAdmin, 'appointGroupAdmin', { groupId, memberId });
    case 'setTitle':
      return callAs(leader, 'setRoleTitle', { groupId, memberId, title: 'Treasurer' });
    case 'sanction':
      return callAs(leader, 'sanctionMember', {
        ...BAN,
        groupId,
        memberId,
        idempotencyKey: randomUUID(),
      });
    case 'archive':
      return callAs(leader, 'setGroupArchived', { groupId, isArchived: true });
    case 'changeVisibility':
      return callAs(leader, 'updateGroup', {
        groupId,
        visibilityChange: { from: group.visibility, to: operation.visibility },
      });
    default: {
      const memberIds = targetIndexes.map((index) => members[index].id);
      return callAs(leader, 'manageGroupMembers', {
        groupId,
        action: groupAdminActionSchema.parse(action),
        memberIds,
        successorId: memberIds.includes(leader.id) ? successorId : null,
      });
    }
  }
}

function ignoreDomainError(error: { details?: { code?: unknown } }) {
  if (!isErrorCode(error.details?.code)) throw error;
}

async function runSteps(steps: Operation[][]) {
  const members = await createMembers(MEMBER_COUNT);
  const initialGroup = await createTestGroup({
    admins: members.slice(0, 2),
    moderators: [members[2]],
    members: [members[3]],
    titlesByMemberId: { [members[0].id]: 'Chair', [members[2].id]: 'Secretary' },
    visibility: 'request',
  });
  const organizationAdmin = await createTestMember({ isOrganizationAdmin: true });
  const { secret: invitationSecret } = await createInvitation(members[0], initialGroup);
  for (const [stepIndex, operations] of steps.entries()) {
    const [group, states] = await Promise.all([readGroup(initialGroup), readStates(initialGroup)]);
    const context = { group: group!, members, states, organizationAdmin, invitationSecret };
    await Promise.all(
      operations.map((operation) => runOperation(operation, context).catch(ignoreDomainError)),
    );
    await expectConsistentGroup(initialGroup, members);
    const memberships = (await readGroupDocuments('groupMemberships', initialGroup)).map(
      (snapshot) => snapshot.data(),
    );
    expect(memberships.filter(({ role, title }) => title && !isLeader(role))).toEqual([]);
    if (!isGroupArchived(context.group)) continue;
    const admissions = memberships.filter(
      ({ memberId, status }) =>
        status === 'pending' || (status === 'active' && !isActive(states[memberId])),
    );
    expect(admissions).toEqual([]);
    if (stepIndex % UNARCHIVE_STEP_INTERVAL === 0) {
      const admin = { id: memberships.find(({ role }) => role === 'admin')?.memberId };
      await callAs(admin, 'setGroupArchived', { groupId: initialGroup.id, isArchived: false });
    }
  }
  // Guards against a sequence that passes because every operation was refused.
  expect((await readAuditLog(initialGroup)).length).toBeGreaterThan(STEP_COUNT / 4);
}

it.concurrent.each(SEEDS)(
  'keeps an admin, consistent copies, valid titles and a closed archive through random operations (seed %i)',
  (seed) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
        runSteps,
      ),
      { seed, numRuns: 1, unbiased: true, endOnFailure: true },
    ),
  TIMEOUT_MS,
);
