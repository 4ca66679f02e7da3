import { omit } from 'es-toolkit';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { storeSamplePhoto } from './storeSamplePhoto';
import { createTestMembers, type TestMember } from './testMembers';

const PROFILES = [
  {
    ...TEST_LOGINS.member,
    bio: 'Trail runner and occasional baker. Always up for a lift share to the hills.',
    joinYear: 2024,
  },
  {
    ...TEST_LOGINS.groupAdmin,
    bio: 'I look after the Book Circle. Tell me what you are reading!',
    joinYear: 2018,
  },
  {
    ...TEST_LOGINS.organizationAdmin,
    bio: 'Membership secretary. Ask me anything about the society, or where to find the best hill walks.',
    joinYear: 2009,
    isOrganizationAdmin: true,
  },
  {
    ...TEST_LOGINS.company,
    bio: 'The society’s print partner. Members get 10% off posters, banners and programmes.',
    joinYear: 2022,
    badges: ['company' as const],
  },
];

/** Follows the variants of the other sample members, so that no face repeats. */
const FIRST_PHOTO_INDEX = 151;

export async function seedTestLogins(): Promise<TestMember[]> {
  return createTestMembers(
    await Promise.all(
      PROFILES.map(async (profile, index) => ({
        ...omit(profile, ['role']),
        joinedAt: Date.UTC(profile.joinYear, 2, 14, 12),
        photoUrl: await storeSamplePhoto(profile, FIRST_PHOTO_INDEX + index),
      })),
    ),
  );
}
