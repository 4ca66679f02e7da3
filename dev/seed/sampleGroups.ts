import type { Group } from '@clubroom/domain';
import type { SceneName } from '../media/samples/sampleFiles';
import type { TEST_LOGINS } from '../testLogins/testLogins';

type LoginName = keyof typeof TEST_LOGINS;

export interface SampleGroup extends Pick<
  Group,
  'id' | 'name' | 'description' | 'visibility' | 'memberCount'
> {
  /** Without any, the group's first other member is its admin. */
  adminLogins: LoginName[];
  memberLogins: LoginName[];
  rules?: string[];
  joinQuestions?: string[];
  /** One pending request each, with its answers to `joinQuestions`. */
  requestAnswers?: string[][];
  banCount?: number;
  adminTitle?: string;
  /** One moderator each. */
  moderatorTitles?: string[];
  /** Without one, the group shows its generated cover. */
  coverScene?: SceneName;
}

export const SAMPLE_GROUPS = {
  bookCircle: {
    id: 'b0000000-0000-4000-8000-000000000001',
    name: 'Book Circle',
    coverScene: 'books',
    description:
      'One book a month, discussed over tea in the library room on the last Thursday. Finishing it is optional.',
    visibility: 'request',
    memberCount: 24,
    adminLogins: ['groupAdmin'],
    adminTitle: 'Chair',
    moderatorTitles: ['Librarian'],
    memberLogins: ['member', 'organizationAdmin'],
    rules: [
      'Be kind, also about books you dislike.',
      'No spoilers before the meeting.',
      'Tell the host if you can’t come.',
      'Return borrowed books within a month.',
    ],
    joinQuestions: ['What do you like to read?', 'Could you host an evening?'],
    requestAnswers: [
      ['Mostly history and crime.', 'Yes, for up to ten people.'],
      ['Anything with a map in the front.', 'Not yet, but I bake.'],
      ['Ben said you are reading Middlemarch next. Count me in!', 'In summer, in the garden.'],
    ],
  },
  trailRunners: {
    id: 'b0000000-0000-4000-8000-000000000002',
    name: 'Trail Runners',
    coverScene: 'trail',
    description:
      'Saturday runs from the north gate, 5 to 15 km. All paces are welcome and nobody is left behind.',
    visibility: 'public',
    memberCount: 86,
    adminLogins: [],
    memberLogins: ['member', 'groupAdmin', 'organizationAdmin'],
  },
  marketplace: {
    id: 'b0000000-0000-4000-8000-000000000003',
    name: 'Marketplace',
    description: 'Sell, swap, lend and give away. Offers from our partners are posted here too.',
    visibility: 'public',
    memberCount: 118,
    banCount: 1,
    adminLogins: ['organizationAdmin'],
    memberLogins: ['member', 'groupAdmin', 'company'],
  },
  committee: {
    id: 'b0000000-0000-4000-8000-000000000004',
    name: 'Committee',
    coverScene: 'lighthouse',
    description: 'Agendas, minutes and budget drafts. Please keep what is said here confidential.',
    visibility: 'hidden',
    memberCount: 7,
    adminLogins: ['organizationAdmin'],
    memberLogins: ['groupAdmin'],
  },
  communityGarden: {
    id: 'b0000000-0000-4000-8000-000000000005',
    name: 'Community Garden',
    coverScene: 'garden',
    description: 'Watering rota, seed swaps and work days behind the main hall.',
    visibility: 'public',
    memberCount: 41,
    adminLogins: [],
    memberLogins: [],
  },
  chamberChoir: {
    id: 'b0000000-0000-4000-8000-000000000006',
    name: 'Chamber Choir',
    coverScene: 'clubhouse',
    description:
      'We rehearse on Tuesdays and sing three concerts a year. Tell us your voice when you ask to join.',
    visibility: 'request',
    memberCount: 32,
    adminTitle: 'Conductor',
    moderatorTitles: ['Secretary', 'Treasurer'],
    rules: ['Come to the last two rehearsals before a concert.', 'Bring a pencil.'],
    joinQuestions: ['Which voice do you sing?', 'Have you sung in a choir before?'],
    adminLogins: [],
    memberLogins: [],
  },
  photoWalks: {
    id: 'b0000000-0000-4000-8000-000000000007',
    name: 'Photo Walks',
    coverScene: 'lake',
    description: 'A slow walk with a camera or a phone on the first Sunday of the month.',
    visibility: 'public',
    memberCount: 19,
    adminLogins: [],
    memberLogins: [],
  },
} satisfies Record<string, SampleGroup>;
