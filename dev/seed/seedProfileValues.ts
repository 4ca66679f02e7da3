import {
  collections,
  DEFAULT_PROFILE_FIELDS,
  type FieldValues,
  type ProfileField,
} from '@clubroom/domain';
import { compact, omitBy, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { OCCUPATIONS } from './sampleProfiles';
import type { SeedData } from './SeedData';
import { storeProfileValues } from './storeProfileValues';
import type { TestMember } from './testMembers';
import { writeDocuments } from './writeDocuments';

type SampleValues = [jobTitle: string, company: string, city: string, ...interests: string[]];

const VALUES_BY_NAME: Record<string, SampleValues> = {
  [TEST_LOGINS.member.displayName]: [
    'Pharmacist',
    'Northgate Hospital',
    'London',
    'Trail running',
    'Baking',
    'Rowing',
  ],
  [TEST_LOGINS.groupAdmin.displayName]: ['Editor', 'Lantern Books', 'Bristol', 'Books', 'Theatre'],
  [TEST_LOGINS.organizationAdmin.displayName]: [
    'Solicitor',
    'Marsh & Vale',
    'London',
    'Hill walking',
    'Baking',
    'Mentoring',
  ],
  [TEST_LOGINS.company.displayName]: ['', '', 'Leeds', 'Printing', 'Design'],
  'Ada Sample': ['Hydrologist', 'Example Water', 'London', 'Rowing', 'Birds', 'Mentoring'],
  'Tom Tester': ['Retired engineer', '', 'Leeds', 'Cycling', 'Woodwork'],
  'Renée Example': ['Illustrator', '', 'Bristol', 'Drawing', 'Swimming', 'Hill walking'],
  'Søren Tester': ['Baker', 'Riverside Café', 'London', 'Singing', 'Baking', 'Board games'],
  'Kofi Example': ['Teacher', 'Valley School', 'Manchester', 'Astronomy', 'Chess'],
  'Aoife O’Brien': ['Accountant', 'Hilltop Outdoor Supplies', 'Leeds', 'Sailing', 'Books'],
  'Jörg Straße': ['Architect', 'Studio North', 'Edinburgh', 'History', 'Singing'],
  'Hilltop Outdoor Supplies': ['', '', 'Leeds', 'Hill walking', 'Trail running', 'Camping'],
  'Riverside Café': ['', '', 'London', 'Baking', 'Board games'],
  'Юлія Коваль': ['Nurse', 'Northgate Hospital', 'Glasgow', 'Gardening', 'Birds'],
  王小明: ['Student', '', 'Manchester', 'Badminton', 'Photography'],
};
const CITIES =
  'London Leeds Bristol London Manchester Glasgow London Leeds Cardiff Edinburgh York'.split(' ');
const INTERESTS =
  'Hill walking,Books,Photography,Gardening,Rowing,Birds,Baking,Cycling,Singing,Chess,Mentoring,Trail running,Theatre,Swimming,History,Board games,Sailing'.split(
    ',',
  );

/** Shows a choice, and a field that only admins edit and see. */
const MEMBERSHIP_FIELD: ProfileField = {
  id: randomUUID(),
  label: 'Membership type',
  type: 'choice',
  options: ['Full', 'Concession', 'Honorary'].map((label) => ({ id: randomUUID(), label })),
  editor: 'admins',
  visibility: 'admins',
  isRetired: false,
};

function generateValues({ bio }: TestMember, index: number): SampleValues {
  const occupation = OCCUPATIONS.find(({ introduction }) => bio.startsWith(introduction));
  const interests = [index, index * 3 + 1, index ** 2].map((n) => INTERESTS[n % INTERESTS.length]);
  return [
    occupation?.jobTitle ?? '',
    occupation?.company ?? '',
    CITIES[index % CITIES.length] ?? '',
    ...uniq(compact(interests)),
  ];
}

function getValues(member: TestMember, index: number): FieldValues {
  const [jobTitle, company, city, ...interests] =
    VALUES_BY_NAME[member.displayName] ?? generateValues(member, index);
  const membershipType = MEMBERSHIP_FIELD.options[/Student|Retired/.test(jobTitle) ? 1 : 0];
  const values = {
    jobTitle: compact([jobTitle]),
    company: compact([company]),
    city: [city],
    interests,
    [MEMBERSHIP_FIELD.id]: compact([membershipType?.id]),
  };
  return omitBy(values, ({ length }) => length === 0) as FieldValues;
}

/** The phone numbers are in the range that Ofcom reserves for fiction. */
function getContactDetails({ email, badges }: TestMember, index: number): object {
  return {
    phone: `+44 20 7946 0${String(index).padStart(3, '0')}`,
    email,
    website: badges.includes('company')
      ? `https://example.org/${email.replace(/[.@].*/, '')}`
      : null,
  };
}

export async function seedProfileValues({ members }: SeedData): Promise<void> {
  const sharingMembers = members.filter(
    ({ badges }, index) => badges.includes('company') || (index > 0 && index % 2 === 0),
  );
  await writeDocuments([
    [
      collections.profileFields.getDocumentPath(),
      { fields: [...DEFAULT_PROFILE_FIELDS, MEMBERSHIP_FIELD] },
    ],
    ...sharingMembers.map((member, index): [string, object] => [
      collections.contactDetails.getDocumentPath(member.id),
      getContactDetails(member, index),
    ]),
  ]);
  await storeProfileValues(
    members.map((member, index) => ({ id: member.id, values: getValues(member, index) })),
  );
}
