import { DAY_MINUTES as DAY, HOUR_MINUTES as HOUR, type SampleChat } from './SampleChat';

export const SAMPLE_DIRECT_CHATS: SampleChat[] = [
  {
    states: { 'Ben Sample': { unreadCount: 2 } },
    messages: [
      [DAY + 20, 'Ada Sample', 'Hi! I just joined. Is Thursday open to new members?'],
      [DAY + 12, 'Ben Sample', 'Of course. Here is the programme.'],
      [
        DAY + 11,
        'Ben Sample',
        '',
        { attachments: [{ pdf: 'Winter programme' }], reactions: ['👍'] },
      ],
      [9, 'Ada Sample', 'Thank you, that helps a lot.', { replyToIndex: 1, isEdited: true }],
      [8, 'Ada Sample', 'Perfect, see you at seven!'],
    ],
  },
  {
    states: { 'Noor Example': { unreadCount: 2 }, 'Ben Sample': { isPinned: true } },
    messages: [
      [
        3 * DAY,
        'Noor Example',
        'Ben, could you look over the trail budget before the annual meeting?',
      ],
      [3 * DAY - 25, 'Ben Sample', 'Happy to. When do you need it?'],
      [3 * DAY - 31, 'Noor Example', 'The end of the week is fine.', { reactions: ['👍'] }],
      [2 * DAY + 1, 'Ben Sample', 'All done. I moved the new signposts to next year.'],
      [
        2 * DAY,
        'Ben Sample',
        'The budget with my notes',
        { attachments: [{ pdf: 'Budget 2027' }] },
      ],
    ],
  },
  {
    messages: [
      [
        9 * DAY,
        'Ben Sample',
        'Hello! Could you print two start and finish banners, 3 metres each?',
      ],
      [
        9 * DAY - 40,
        'Example Print',
        'Certainly. Upload the artwork at https://example.org/print and we’ll send a proof.',
      ],
      [
        8 * DAY,
        'Ben Sample',
        'The proof looks great, and it’s within our budget. Please go ahead.',
      ],
      [3 * DAY + HOUR, 'Example Print', 'Your banners are ready', { reactions: ['🙏'] }],
    ],
  },
  {
    messages: [
      [4 * DAY - HOUR, 'Tom Tester', 'Hello Ben, Mei said you’re the person to ask about running.'],
      [4 * DAY - 2 * HOUR, 'Ben Sample', 'Saturdays at nine, north gate. Welcome aboard!'],
    ],
  },
  {
    messages: [
      [12 * DAY + 30, 'Ben Sample', 'Did you get any pictures on Sunday?'],
      [12 * DAY, 'Mei Sample', '', { attachments: ['sunrise', 'lake'], reactions: ['❤️'] }],
      [12 * DAY - 5, 'Ben Sample', 'Lovely! And how did that campfire song go?'],
      [12 * DAY - 9, 'Mei Sample', '', { attachments: ['voice'] }],
    ],
  },
  {
    states: { 'Ben Sample': { isArchived: true } },
    messages: [
      [17 * DAY + 50, 'Kofi Example', 'Thanks for the lift last night'],
      [17 * DAY, 'Ben Sample', 'Any time!'],
    ],
  },
  {
    states: { 'Ben Sample': { isArchived: true, isMuted: true, unreadCount: 1 } },
    messages: [
      [40 * DAY, 'Ben Sample', 'Could we have a table for twelve on Saturday at half past ten?'],
      [40 * DAY - 15, 'Riverside Café', 'Booked, by the window. Muddy shoes are welcome.'],
      [21 * DAY, 'Riverside Café', 'Our winter menu starts this week.'],
    ],
  },
  {
    states: { 'Mei Sample': { unreadCount: 1 } },
    messages: [
      [5 * HOUR, 'Renée Example', 'Is there still room in the Book Circle?'],
      [4 * HOUR, 'Mei Sample', 'There is! Ask to join under Groups and I’ll let you in.'],
      [50, 'Renée Example', 'Lovely. Which edition are you reading?'],
    ],
  },
  {
    messages: [
      [6 * DAY, 'Mei Sample', 'Is the library room free on the last Thursday?'],
      [
        6 * DAY - 90,
        'Noor Example',
        'It’s yours from seven. The key is at the desk.',
        { reactions: ['🙏'] },
      ],
    ],
  },
  {
    states: { 'Example Print': { unreadCount: 1 } },
    messages: [
      [15 * DAY, 'Example Print', 'The membership cards went out today.'],
      [
        3 * HOUR,
        'Noor Example',
        'They look wonderful. Could you quote for 200 copies of the annual report?',
      ],
    ],
  },
];
