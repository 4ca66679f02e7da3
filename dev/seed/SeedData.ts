import type { Group } from '@clubroom/domain';
import type { TestMember } from './testMembers';

export interface SeededGroup extends Pick<Group, 'id' | 'name' | 'visibility'> {
  /** The active members, admins included. */
  memberIds: string[];
}

export interface SeedData {
  /** The test logins come first. */
  members: TestMember[];
  groups: SeededGroup[];
}
