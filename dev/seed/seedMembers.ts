import { createTestMembers, type TestMember } from './testMembers';

const DISPLAY_NAMES = ['Ada Sample', 'Tom Tester', 'Renée Example', 'Søren Tester', 'Kofi Example'];

/** Creates every member other than the test logins. */
export function seedMembers(): Promise<TestMember[]> {
  return createTestMembers(DISPLAY_NAMES.map((displayName) => ({ displayName })));
}
