import { accountSchema, type Account } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

export function buildAccount({ id = randomUUID(), ...overrides }: Partial<Account> = {}): Account {
  return accountSchema.parse({
    id,
    email: `${id}@example.org`,
    status: 'active',
    isOrganizationAdmin: false,
    groupIds: [],
    adminGroupIds: [],
    moderatorGroupIds: [],
    termsAcceptedAt: 0,
    ...overrides,
  });
}
