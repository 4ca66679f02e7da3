import type { Account } from '@clubroom/domain';
import type { RulesTestEnvironment, TokenOptions } from '@firebase/rules-unit-testing';
import type { DocumentData, Firestore } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { RULES_PROJECT_ID } from '../../dev/endpoints/endpoints';
import { createRulesEnvironment } from './createRulesEnvironment';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment(RULES_PROJECT_ID);
});

afterAll(() => environment.cleanup());

/** Writes `documents` (path → data), bypassing the rules. Timestamps are `Date`s or the client SDK's. */
export function seedDocuments(documents: Record<string, DocumentData>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
    await batch.commit();
  });
}

/** Returns a client that is signed in as `memberId`, or signed out for null. */
export function getFirestoreAs(memberId: string | null, claims?: TokenOptions) {
  const context =
    memberId === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(memberId, claims);
  return context.firestore() as unknown as Firestore;
}

/** Stores an account, active by default, and returns its id with a client that is signed in as it. */
export async function createRulesMember({
  id = randomUUID(),
  ...overrides
}: Partial<Account> = {}) {
  await seedDocuments({
    [`accounts/${id}`]: {
      email: `${id}@example.org`,
      status: 'active',
      isOrganizationAdmin: false,
      groupIds: [],
      adminGroupIds: [],
      termsAcceptedAt: new Date(),
      ...overrides,
    },
  });
  return { id, firestore: getFirestoreAs(id) };
}
