import { applyMemberChanges, DIRECTORY_SHARD_COUNT, type Member } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

export function buildMember(overrides: Partial<Member> = {}): Member {
  const { id = randomUUID(), joinedAt = Date.UTC(2020, 4, 17, 12) } = overrides;
  return {
    id,
    authId: id,
    displayName: 'Ada Sample',
    photoUrl: null,
    bio: '',
    joinYear: null,
    badges: [],
    status: 'active',
    isUnlisted: false,
    joinedAt,
    createdAt: joinedAt,
    updatedAt: joinedAt,
    ...overrides,
  };
}

/** Returns the live state of a synchronized directory of `members`. */
export function buildDirectory(members: Member[]) {
  const emptyShards = Array.from({ length: DIRECTORY_SHARD_COUNT }, () => ({}));
  return { value: applyMemberChanges(emptyShards, members), isStale: false, error: null };
}
