import { createMentionToken, getShareUrl } from '@clubroom/domain';
import { endpoints } from '../endpoints/nodeEndpoints';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { DAY_MINUTES as DAY, HOUR_MINUTES as HOUR, type SampleChat } from './SampleChat';
import { SAMPLE_EVENTS } from './sampleEvents';
import { SAMPLE_GROUPS } from './sampleGroups';

const TRAIL_RUN_URL = getShareUrl(endpoints.devServerUrl, 'events', SAMPLE_EVENTS.trailRun.id);

export const SAMPLE_GROUP_CHATS: SampleChat[] = [
  {
    groupId: SAMPLE_GROUPS.trailRunners.id,
    states: { 'Ben Sample': { isMuted: true, unreadCount: 8 }, 'Mei Sample': { unreadCount: 3 } },
    messages: [
      [
        5 * DAY,
        0,
        'Nineteen of us today, a winter record!',
        { attachments: ['trail'], reactions: ['❤️', '❤️', '👍'] },
      ],
      [5 * DAY - 14, 'Ben Sample', 'And only one wrong turn.', { reactions: ['😂', '😂'] }],
      [5 * DAY - 16, 1, 'It was a scenic detour.', { replyToIndex: 1 }],
      [DAY, 2, 'The north car park is closed for resurfacing until Friday.', { isForwarded: true }],
      [7 * HOUR, 2, 'Has anyone been along the river path since the storm?'],
      [
        7 * HOUR - 12,
        1,
        'This morning. A tree is down after the second bridge, but you can get round it.',
      ],
      [7 * HOUR - 13, 1, 'Very muddy, though. Bring shoes with grip.'],
      [
        5 * HOUR,
        'Noor Example',
        'I’ve reported the tree to the park office.',
        { reactions: ['🙏', '👍'] },
      ],
      [
        3 * HOUR,
        'Mei Sample',
        'Will there be a shorter loop? I’m bringing a friend who is new to trails.',
      ],
      [
        110,
        0,
        'Yes, 5 km and 12 km. We split at the lookout.',
        { replyToIndex: 8, isPinned: true },
      ],
      [
        104,
        3,
        `I can lead the short one, ${createMentionToken(TEST_LOGINS.groupAdmin.id)}. ${TRAIL_RUN_URL}`,
      ],
      [97, 4, 'Route is up for Saturday'],
    ],
  },
  {
    groupId: SAMPLE_GROUPS.bookCircle.id,
    messages: [
      [
        8 * DAY,
        'Mei Sample',
        'The library has set six copies aside for us.',
        { attachments: ['books'] },
      ],
      [8 * DAY - 35, 0, 'Eight hundred pages in one month?', { reactions: ['😂'] }],
      [
        8 * DAY - 41,
        'Mei Sample',
        'Only the first two parts. We’ll finish it in spring.',
        { replyToIndex: 1 },
      ],
      [7 * DAY, 'Ben Sample', 'The audiobook is excellent for long runs.'],
      [5 * DAY + HOUR, 'Mei Sample', 'Chapter nine, anyone?'],
    ],
  },
  {
    groupId: SAMPLE_GROUPS.marketplace.id,
    states: { 'Ben Sample': { isArchived: true } },
    messages: [
      [6 * DAY, 0, 'Could anyone lend me a roof box for a week in February?'],
      [6 * DAY - 2 * HOUR, 1, 'Ours is free then. Send me a message.', { reactions: ['🙏'] }],
      [4 * DAY, 'Example Print', 'We have offcuts of card to give away, good for crafts.'],
    ],
  },
  {
    groupId: SAMPLE_GROUPS.committee.id,
    states: { 'Noor Example': { unreadCount: 1 } },
    messages: [
      [
        2 * DAY,
        'Noor Example',
        'The draft agenda. The budget is item four.',
        { attachments: [{ pdf: 'Agenda' }] },
      ],
      [2 * DAY - HOUR, 0, 'Can we add the roof repair? The second quote came in.'],
      [DAY, 'Mei Sample', 'I can take the minutes this time.'],
    ],
  },
  {
    groupId: SAMPLE_GROUPS.communityGarden.id,
    messages: [
      [10 * DAY, 0, 'The garlic is in.', { attachments: ['garden'], reactions: ['👍'] }],
      [3 * DAY, 1, 'Frost tonight. I’ll cover the lettuce on my way home.'],
    ],
  },
  {
    groupId: SAMPLE_GROUPS.photoWalks.id,
    messages: [
      [
        4 * DAY,
        0,
        'Worth the early start.',
        { attachments: ['lighthouse'], reactions: ['😮', '❤️'] },
      ],
      [4 * DAY - 20, 1, 'Shall we do the old town next month?'],
    ],
  },
];
