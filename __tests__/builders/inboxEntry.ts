import type { InboxEntry } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

export function buildInboxEntry(overrides: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: randomUUID(),
    memberId: randomUUID(),
    type: 'requestDeclined',
    parameters: {},
    groupId: null,
    actorIds: [],
    target: { type: 'groups', id: '' },
    contentPaths: [],
    requiredRole: null,
    isRead: false,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}
