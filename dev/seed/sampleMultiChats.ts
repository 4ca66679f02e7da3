import { getMultiChannelId } from '@clubroom/domain';
import { DAY_MINUTES as DAY, HOUR_MINUTES as HOUR, type SampleChat } from './SampleChat';

export const SAMPLE_MULTI_CHANNEL_ID = getMultiChannelId('00000000-0000-4000-8000-00000000c001');

export const SAMPLE_MULTI_CHATS: SampleChat[] = [
  {
    multiChat: { channelId: SAMPLE_MULTI_CHANNEL_ID, name: null },
    messages: [
      [DAY + 90, 'Ben Sample', 'Kofi, meet Ada. She has just joined and likes a long walk too.'],
      [
        DAY + 80,
        'Kofi Example',
        'Welcome! These are from last month.',
        { attachments: ['lighthouse', 'trail', 'garden'], reactions: ['❤️', '❤️'] },
      ],
      [
        5 * HOUR + 20,
        'Ada Sample',
        'Count me in. Is this the right bus? https://example.org/timetable/42',
      ],
      [
        5 * HOUR + 12,
        'Kofi Example',
        'That’s the one. I’ll bring the guides.',
        { attachments: ['books'] },
      ],
      [5 * HOUR, 'Ben Sample', 'Sunday at eight, then.', { attachments: [{ pdf: 'Coast route' }] }],
    ],
  },
  {
    multiChat: {
      channelId: getMultiChannelId('00000000-0000-4000-8000-00000000c002'),
      name: 'Spring fair stall',
    },
    messages: [
      [4 * DAY + 30, 'Noor Example', 'Thank you both for helping. Who can fetch the tables?'],
      [4 * DAY + 10, 'Kofi Example', 'I have the van that weekend.', { reactions: ['🙏'] }],
      [4 * DAY, 'Ben Sample', 'I’ll be there at nine to unload.'],
    ],
  },
];
