import { randomUUID } from 'node:crypto';
import {
  admissionCallables,
  groupCallables,
  groupVisibilitySchema,
  moderationCallables,
} from '@clubroom/domain';
import { compact, mapValues, omit } from 'es-toolkit';
import { CALLABLE_OPERATIONS } from './accessMatrix/callableOperations';
import { RULE_OPERATIONS } from './accessMatrix/ruleOperations';
import {
  ALLOWED,
  createFixture,
  isDeniedByState,
  readSubjectAuditActions,
  ROLES,
  type Scenario,
} from './accessMatrix/scenario';

const SCENARIOS: Scenario[] = [
  ...groupVisibilitySchema.options.flatMap((visibility) =>
    ROLES.map((role): Scenario => ({ role, visibility, mode: 'default' })),
  ),
  { role: 'member', visibility: 'public', mode: 'restricted' },
  { role: 'moderator', visibility: 'request', mode: 'restricted' },
  { role: 'groupAdmin', visibility: 'hidden', mode: 'restricted' },
  { role: 'nonMember', visibility: 'public', mode: 'archived' },
  { role: 'nonMember', visibility: 'hidden', mode: 'archived' },
  { role: 'organizationAdmin', visibility: 'request', mode: 'archived' },
  { role: 'member', visibility: 'hidden', mode: 'archived' },
  { role: 'moderator', visibility: 'public', mode: 'archived' },
  { role: 'groupAdmin', visibility: 'request', mode: 'archived' },
];

function getExpectedResults(scenario: Scenario) {
  const isDenied = isDeniedByState(scenario);
  const denialCode = scenario.role === 'suspended' ? 'permission_denied' : 'unauthenticated';
  return {
    ...mapValues(RULE_OPERATIONS, ([isAllowed]) =>
      !isDenied && isAllowed(scenario) ? ALLOWED : 'permission-denied',
    ),
    ...mapValues(CALLABLE_OPERATIONS, ([getExpected]) =>
      isDenied ? denialCode : getExpected(scenario),
    ),
  };
}

it.each(SCENARIOS)(
  'grants the role $role exactly its operations in a $visibility group ($mode), and logs them',
  async (scenario) => {
    const fixture = await createFixture(scenario);
    const results: Record<string, string> = {};
    const recordResult = async (name: string, operation: Promise<unknown>) => {
      results[name] = await operation.then(
        () => ALLOWED,
        (error) => error.details?.code ?? error.code ?? String(error),
      );
    };
    await Promise.all(
      Object.entries(RULE_OPERATIONS).map(([name, [, run]]) => recordResult(name, run(fixture))),
    );
    for (const [name, [, run]] of Object.entries(CALLABLE_OPERATIONS))
      await recordResult(name, run(fixture));
    expect(results).toEqual(getExpectedResults(scenario));

    // In the other modes, some allowed calls have nothing to change.
    if (scenario.mode !== 'default') return;
    const expectedActions = Object.entries(CALLABLE_OPERATIONS).map(
      ([name, [, , auditAction]]) => results[name] === ALLOWED && auditAction,
    );
    expect(await readSubjectAuditActions(fixture)).toEqual(
      expect.arrayContaining(compact(expectedActions)),
    );
  },
);

it('covers every callable that takes a group', () => {
  const contracts = {
    ...groupCallables,
    ...admissionCallables,
    ...omit(moderationCallables, ['acknowledgeSanction']),
  };
  const coveredNames = Object.keys(CALLABLE_OPERATIONS).map((name) => name.split(' ')[0]);
  expect(coveredNames).toEqual(expect.arrayContaining(Object.keys(contracts)));
});

it.each(['nonMember', 'banned', 'organizationAdmin'] as const)(
  'returns the same result to the role %s for a hidden and a missing group',
  async (role) => {
    const fixture = await createFixture({ role, visibility: 'hidden', mode: 'default' });
    const missing = { group: { ...fixture.group, id: randomUUID() }, eventId: randomUUID() };
    // The emulator, unlike production, names the failed rule in a Firestore error's message.
    const describeError = (
      error: { code: string; toJSON?: () => unknown },
      { group, eventId }: typeof missing,
    ) =>
      JSON.stringify(error.toJSON?.() ?? error.code)
        .replaceAll(group.id, '<groupId>')
        .replaceAll(eventId, '<eventId>');
    const operations = {
      ...RULE_OPERATIONS,
      ...omit(CALLABLE_OPERATIONS, ['createGroup', 'acceptGroupInvitation']),
    };
    for (const [name, [, runOperation]] of Object.entries(operations)) {
      const [hiddenResult, missingResult] = await Promise.all(
        [fixture, missing].map((target) =>
          runOperation({ ...fixture, ...target }).then(
            () => ALLOWED,
            (error) => describeError(error, target),
          ),
        ),
      );
      expect([name, hiddenResult]).toEqual([name, missingResult]);
    }
  },
);
