import {
  groupAdminActionSchema,
  groupVisibilitySchema,
  isErrorCode,
  type Group,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createTestGroup, type TestMember } from '../../support/admin';
import {
  callAs,
  createMembers,
  expectConsistentGroup,
  readAuditLog,
  readGroup,
  readStates,
} from './groupHelpers';

const SEEDS = range(1, 6);
const MEMBER_COUNT = 6;
const STEP_COUNT = 30;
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

function runOperation(
  operation: Operation,
  group: Group,
  members: TestMember[],
  admins: TestMember[],
) {
  const { action, actorIndex, targetIndexes, successorIndex } = operation;
  const groupId = group.id;
  const member = members[actorIndex];
  // An arbitrary actor would be denied nearly always, and change nothing.
  const admin = admins[actorIndex % admins.length];
  const successorId = successorIndex === null ? null : members[successorIndex].id;
  switch (action) {
    case 'join':
      return callAs(member, 'joinGroup', { groupId });
    case 'withdraw':
      return callAs(member, 'withdrawGroupRequest', { groupId });
    case 'leave':
      return callAs(member, 'leaveGroup', { groupId, successorId });
    case 'changeVisibility':
      return callAs(admin, 'updateGroup', {
        groupId,
        visibilityChange: { from: group.visibility, to: operation.visibility },
      });
    default: {
      const memberIds = targetIndexes.map((index) => members[index].id);
      return callAs(admin, 'manageGroupMembers', {
        groupId,
        action: groupAdminActionSchema.parse(action),
        memberIds,
        successorId,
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
    members: members.slice(2, 4),
    visibility: 'request',
  });
  for (const operations of steps) {
    const [group, states] = await Promise.all([readGroup(initialGroup), readStates(initialGroup)]);
    const admins = members.filter(({ id }) => states[id] === 'admin');
    await Promise.all(
      operations.map((operation) =>
        runOperation(operation, group!, members, admins).catch(ignoreDomainError),
      ),
    );
    await expectConsistentGroup(initialGroup, members);
  }
  // Guards against a sequence that passes because every operation was refused.
  expect((await readAuditLog(initialGroup)).length).toBeGreaterThan(STEP_COUNT / 4);
}

it.concurrent.each(SEEDS)(
  'keeps an admin and consistent counts through random operations (seed %i)',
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
