import type { SceneName } from '../media/samples/sampleFiles';
import type { Sample } from '../media/samples/storeSamples';
import type { TEST_LOGINS } from '../testLogins/testLogins';
import type { SAMPLE_GROUPS } from './sampleGroups';

export interface SampleContent {
  /** A test login, or an index into the group's other members. */
  author: keyof typeof TEST_LOGINS | number;
  text: string;
  attachments?: Sample[];
}

export interface SamplePost extends SampleContent {
  /** Null for news. */
  group: keyof typeof SAMPLE_GROUPS | null;
  ageHours: number;
  headline?: string;
  coverScene?: SceneName;
  isEdited?: boolean;
  isPinned?: boolean;
  isOfficialNotice?: boolean;
  comments?: SampleContent[];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    group: null,
    author: 'organizationAdmin',
    ageHours: 2,
    isOfficialNotice: true,
    headline: 'Notice of the annual meeting',
    coverScene: 'clubhouse',
    text: 'Our annual meeting is in two weeks. The agenda is attached, and every member has a vote.',
    attachments: [{ pdf: 'Agenda' }],
    comments: [
      { author: 'groupAdmin', text: 'Can members who are travelling vote by proxy?' },
      {
        author: 'organizationAdmin',
        text: 'Yes. Send me the name of your proxy by the day before.',
      },
      { author: 3, text: 'I can help set out the chairs.' },
    ],
  },
  {
    group: 'trailRunners',
    author: 'member',
    ageHours: 5,
    text: 'Frosty start, glorious finish. Thanks to all fourteen of you!',
    attachments: ['sunrise', 'trail', 'lake', 'lighthouse', 'campfire', 'clubhouse'],
    comments: [
      { author: 0, text: 'That last climb was worth it.' },
      {
        author: 'groupAdmin',
        text: 'Two more from the back of the pack.',
        attachments: ['lake', 'trail'],
      },
      { author: 1, text: 'Same route next week?' },
    ],
  },
  {
    group: 'marketplace',
    author: 'company',
    ageHours: 26,
    text: 'Members get 15% off posters and banners until the end of the month. Order at https://example.org/print and collect at the clubhouse.',
    attachments: ['clubhouse'],
  },
  {
    group: 'bookCircle',
    author: 'groupAdmin',
    ageHours: 31,
    text: 'Thank you for a lively evening. We never agreed on whether the narrator can be trusted, so we’ll start there next time.\n\nPlease read up to the end of chapter nine, and bring one passage that you loved and one that you would have cut. If you are behind, come anyway: we’ll warn you before we give anything away.\n\nThere are two spare copies on the shelf by the door.',
    attachments: ['books'],
    comments: [{ author: 'member', text: 'I’ve borrowed one of the spare copies.' }],
  },
  {
    group: 'trailRunners',
    author: 2,
    ageHours: 54,
    text: 'The view from the halfway stop on Sunday’s long run.',
    attachments: ['video'],
  },
  {
    group: 'committee',
    author: 'organizationAdmin',
    ageHours: 75,
    text: 'Here is the second draft of the budget. Comments by Friday, please.',
    attachments: [{ pdf: 'Budget draft' }],
    comments: [
      { author: 'groupAdmin', text: 'The hall rent looks low. Is that last year’s figure?' },
    ],
  },
  {
    group: 'marketplace',
    author: 1,
    ageHours: 98,
    text: 'Free to a good home: a two-person tent, used three times. Message me if you’d like it.',
  },
  {
    group: 'communityGarden',
    author: 0,
    ageHours: 120,
    text: 'The new beds are finished. Bring your seed packets to the next work day.',
    attachments: ['garden'],
    comments: [{ author: 1, text: 'I have more runner beans than I can plant.' }],
  },
  {
    group: 'photoWalks',
    author: 0,
    ageHours: 150,
    text: 'My three favourites from the coast walk.',
    attachments: ['lighthouse', 'sunrise', 'campfire'],
  },
  {
    group: 'chamberChoir',
    author: 0,
    ageHours: 170,
    text: 'Rehearsal starts half an hour earlier this week.',
  },
  {
    group: null,
    author: 'organizationAdmin',
    ageHours: 240,
    isEdited: true,
    isPinned: true,
    headline: 'Welcome to Clubroom',
    text: 'Add a photo to your profile, join a group or two, and say hello to someone new.',
  },
  {
    group: 'bookCircle',
    author: 'member',
    ageHours: 430,
    text: 'My notes from the last evening, for those who missed it.',
    attachments: [{ pdf: 'Discussion notes' }],
  },
  {
    group: 'bookCircle',
    author: 'groupAdmin',
    ageHours: 900,
    isPinned: true,
    text: 'Start here: our books and dates\n\nWe meet on the last Thursday. The list says who hosts each evening.',
    attachments: [{ pdf: 'Reading list' }, { pdf: 'Hosting rota' }],
  },
  {
    group: 'trailRunners',
    author: 0,
    ageHours: 1400,
    isPinned: true,
    text: 'Start here: routes and safety\n\nBring water and a light, and tell the back marker if you turn round early.',
    attachments: [{ pdf: 'Routes' }],
  },
];
