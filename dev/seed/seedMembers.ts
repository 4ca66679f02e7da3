import { DAY_MS, getJoinedAt, normalizeSearchText } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  FAMILY_NAMES,
  FEATURED_PROFILES,
  GIVEN_NAMES,
  INTERESTS,
  INTRODUCTIONS,
  type SampleProfile,
} from './sampleProfiles';
import { storeSamplePhoto } from './storeSamplePhoto';
import { createTestMembers, type TestMember } from './testMembers';

const GENERATED_MEMBER_COUNT = 133;
/** Members who joined before the sample organization adopted the app gave only a join year. */
const APP_AGE_DAYS = 1200;

function getCyclicItem(items: string[], index: number): string {
  return items[index % items.length] ?? '';
}

/** The lists have coprime lengths, so no name repeats. */
function generateProfile(index: number): SampleProfile {
  const hasJoinedRecently = index % 12 === 0;
  const hasBio = index % 5 !== 4;
  return {
    displayName: `${getCyclicItem(GIVEN_NAMES, index)} ${getCyclicItem(FAMILY_NAMES, index)}`,
    bio: hasBio ? `${getCyclicItem(INTRODUCTIONS, index)} ${getCyclicItem(INTERESTS, index)}` : '',
    joinedDaysAgo: hasJoinedRecently ? 11 + index / 2 : 120 + ((index * 37) % 97) ** 2,
  };
}

async function toMemberOverrides(
  { joinedDaysAgo, ...profile }: SampleProfile,
  index: number,
): Promise<Partial<TestMember>> {
  const id = randomUUID();
  const joinYear = new Date(Date.now() - joinedDaysAgo * DAY_MS).getUTCFullYear();
  const createdAt = Date.now() - Math.min(joinedDaysAgo, APP_AGE_DAYS) * DAY_MS;
  const localPart = normalizeSearchText(profile.displayName).replace(/[^a-z]+/g, '.');
  return {
    id,
    photoUrl:
      index % 7 === 2 && index > FEATURED_PROFILES.length
        ? null
        : await storeSamplePhoto({ id, ...profile }, index),
    email: `${localPart}@example.org`,
    joinYear,
    createdAt,
    joinedAt: getJoinedAt({ memberSince: null, joinYear, createdAt }),
    ...profile,
  };
}

/** Creates every member other than the test logins. */
export async function seedMembers(): Promise<TestMember[]> {
  const profiles = [...FEATURED_PROFILES, ...range(GENERATED_MEMBER_COUNT).map(generateProfile)];
  return createTestMembers(await Promise.all(profiles.map(toMemberOverrides)));
}
