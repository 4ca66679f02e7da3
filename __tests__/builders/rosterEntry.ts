import type { RosterFields, RosterListEntry } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

export function buildRosterFields(overrides: Partial<RosterFields> = {}): RosterFields {
  const email = `${randomUUID()}@example.org`;
  return {
    email,
    name: null,
    memberSince: null,
    memberUntil: null,
    membershipNumber: null,
    ...overrides,
  };
}

export function buildRosterEntry(overrides: Partial<RosterListEntry> = {}): RosterListEntry {
  return {
    ...buildRosterFields(),
    id: randomUUID(),
    memberId: null,
    endReason: null,
    isSuspended: false,
    ...overrides,
  };
}
