import {
  createExcerpt,
  EMPTY_MESSAGE_SEARCH_FILTER,
  getDayRangeBounds,
  getDirectChannelId,
  hasSearchCriteria,
  isChannelInScope,
} from '@clubroom/domain';
import moment from 'moment-timezone';
import { findMatches } from '../../../src/api/search/findMatches';
import { buildAttachment } from '../../builders/attachment';
import { buildMessage } from '../../builders/message';

const OPEN_SCOPE = { senderId: null, channelId: null, startMs: null, endMs: null };

function findTexts(messages, text, { resultStartMs = -Infinity, ...scope } = {}) {
  return findMatches({ batches: [messages], resultStartMs }, { ...OPEN_SCOPE, ...scope }, text).map(
    (message) => message.text,
  );
}

describe.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['America/New_York', '2026-11-01', '2026-11-01T04:00Z', '2026-11-02T05:00Z'],
  ['Asia/Kolkata', '2027-01-05', '2027-01-04T18:30Z', '2027-01-05T18:30Z'],
  // Daylight saving skips this day's midnight.
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
])('message search in %s', (timeZone, day, dayStart, dayEnd) => {
  beforeAll(() => moment.tz.setDefault(timeZone));
  afterAll(() => moment.tz.setDefault());
  const getBounds = () => getDayRangeBounds({ firstDay: day, lastDay: day });

  it.each([
    ['预算', '明年的预算表'],
    ['budget', 'Jahresbudget'],
    ['c++', 'C++ course'],
  ])('finds %s in %s', (query, expected) => {
    const messages = ['明年的预算表', 'Jahresbudget', 'C++ course', 'C course'].map((text) =>
      buildMessage({ text, createdAt: Date.parse(dayStart) }),
    );

    expect(findTexts(messages, query, getBounds())).toEqual([expected]);
  });

  it(`includes the whole of ${day} and nothing else`, () => {
    const messages = Object.entries({
      before: Date.parse(dayStart) - 0.001,
      first: Date.parse(dayStart),
      last: Date.parse(dayEnd) - 0.001,
      after: Date.parse(dayEnd),
    }).map(([text, createdAt]) => buildMessage({ text, createdAt }));

    expect(findTexts(messages, '', getBounds())).toEqual(['last', 'first']);
  });
});

describe('findMatches', () => {
  it('matches words across the text and the file names', () => {
    const message = buildMessage({
      text: 'Final draft',
      attachments: [buildAttachment({ fileName: 'Budget 2027.pdf' })],
    });

    expect(findTexts([message, buildMessage()], 'budget final')).toEqual(['Final draft']);
  });

  it('omits deleted messages, also without text', () => {
    expect(findTexts([buildMessage({ text: '', deletedAt: 1 })], '')).toEqual([]);
  });

  it('applies the sender, and omits the messages up to resultStartMs', () => {
    const messages = [
      buildMessage({ senderId: 'ben', text: 'other budget', createdAt: 3 }),
      buildMessage({ senderId: 'ada', text: 'new budget', createdAt: 2 }),
      buildMessage({ senderId: 'ada', text: 'old budget', createdAt: 1 }),
    ];

    expect(findTexts(messages, 'budget', { senderId: 'ada', resultStartMs: 1 })).toEqual([
      'new budget',
    ]);
  });
});

it('skips the direct chats that the sender is not in', () => {
  const channelIds = [getDirectChannelId('me', 'ada'), getDirectChannelId('me', 'ben'), 'group'];

  expect(channelIds.map((id) => isChannelInScope(id, { ...OPEN_SCOPE, senderId: 'ada' }))).toEqual([
    true,
    false,
    true,
  ]);
});

it.each([
  [{}, false],
  [{ text: '  ' }, false],
  [{ text: 'a' }, true],
  [{ hasAttachment: true }, true],
  [{ lastDay: '2027-01-05' }, true],
])('the filter %j starts a search: %s', (changes, expected) => {
  expect(hasSearchCriteria({ ...EMPTY_MESSAGE_SEARCH_FILTER, ...changes })).toBe(expected);
});

it.each([
  ['The\nbudget is ready', 'budget', 'The budget is ready'],
  [
    `${'word '.repeat(100)}about the budget for 2027`,
    'budget',
    '…word word about the budget for 2027',
  ],
  [`${'😀'.repeat(100)}预算`, '预算', `…${'😀'.repeat(24)}预算`],
  ['No match in this text', 'budget', 'No match in this text'],
])('creates an excerpt that shows the match (%#)', (text, query, expected) => {
  expect(createExcerpt(text, query)).toBe(expected);
});
