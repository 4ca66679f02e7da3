import type { SeededGroup } from './SeedData';
import type { TestMember } from './testMembers';

export function seedGroups(_members: TestMember[]): Promise<SeededGroup[]> {
  return Promise.resolve([]);
}
