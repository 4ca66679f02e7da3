import { randomUUID } from 'node:crypto';
import type { Group, GroupMembership } from '@clubroom/domain';

const CREATED_AT = Date.UTC(2026, 0, 15);

export function buildGroup(overrides: Partial<Group> = {}): Group {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    name: 'Book Circle',
    description: 'One book a month.',
    visibility: 'public',
    cover: null,
    coverUploaderId: null,
    postPolicy: 'everyone',
    chatPolicy: 'everyone',
    rules: [],
    joinQuestions: [],
    chatChannelId: id,
    createdBy: randomUUID(),
    memberCount: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    archivedAt: null,
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<GroupMembership> = {}): GroupMembership {
  const { groupId = randomUUID(), memberId = randomUUID() } = overrides;
  return {
    id: `${groupId}_${memberId}`,
    groupId,
    memberId,
    role: 'member',
    status: 'active',
    joinedAt: CREATED_AT,
    declinedAt: null,
    requestNote: null,
    ...overrides,
  };
}
