import { MINUTE_MS } from '@clubroom/domain';
import { buildConversationRows } from '../../../src/screens/chats/ConversationScreen/rows/buildConversationRows';
import { listQueuedContent } from '../../../src/store/outbox/contentOverlay';
import { buildMessage } from '../../builders/message';
import { buildMessageCreation, buildOutboxEntry } from '../../builders/outboxEntry';

const NOON_MS = new Date(2027, 2, 27, 12).getTime();

type RowSources = Parameters<typeof buildConversationRows>[0];

function buildMessageAt(id: string, senderId: string, minuteOffset: number) {
  return buildMessage({ id, senderId, createdAt: NOON_MS + minuteOffset * MINUTE_MS });
}

function buildRows(oldestFirst: RowSources['messages'], overrides: Partial<RowSources> = {}) {
  return buildConversationRows({
    memberId: 'me',
    messages: [...oldestFirst].reverse(),
    outboxMessages: [],
    hasOlder: false,
    hasNewer: false,
    unreadDivider: null,
    targetMessageId: null,
    seenUntil: null,
    ...overrides,
  });
}

function listRowNames(...parameters: Parameters<typeof buildRows>) {
  return buildRows(...parameters).map((row) => ('message' in row ? row.key : row.type));
}

function listMessageRows(...parameters: Parameters<typeof buildRows>) {
  return buildRows(...parameters).filter((row) => 'message' in row);
}

const messages = [
  buildMessageAt('a', 'ada', 0),
  buildMessageAt('b', 'ada', 5),
  buildMessageAt('c', 'ada', 11),
  buildMessageAt('d', 'me', 12),
  buildMessageAt('e', 'me', 13),
];

test('separates local days at midnight', () => {
  const midnightMs = new Date(2027, 2, 28).getTime();
  const rows = listRowNames([
    buildMessage({ id: 'a', createdAt: midnightMs - 1 }),
    buildMessage({ id: 'b', createdAt: midnightMs }),
    buildMessage({ id: 'c', createdAt: new Date(2027, 2, 28, 23, 59).getTime() }),
    buildMessage({ id: 'd', createdAt: new Date(2027, 2, 29, 0, 1).getTime() }),
  ]);
  expect(rows).toEqual(['day', 'a', 'day', 'b', 'c', 'day', 'd']);
});

test('starts a run at another sender, after five minutes and at the unread divider', () => {
  const getRunStarts = (overrides = {}) =>
    listMessageRows(messages, overrides)
      .filter((row) => row.isFirstInRun)
      .map((row) => row.key);
  expect(getRunStarts()).toEqual(['a', 'c', 'd']);
  expect(getRunStarts({ unreadDivider: { id: 'b', createdAt: 0, count: 2 } })).toEqual([
    'a',
    'b',
    'c',
    'd',
  ]);
});

test('marks own messages as seen up to the receipt', () => {
  const rows = listMessageRows(messages, { seenUntil: NOON_MS + 12 * MINUTE_MS });
  expect(rows.map(({ status }) => status)).toEqual([null, null, null, 'seen', 'sent']);
});

test('loading an older page changes no row that was already shown', () => {
  for (let startIndex = 1; startIndex < messages.length - 1; startIndex++) {
    const shownRows = buildRows(messages.slice(startIndex), { hasOlder: true });
    expect(buildRows(messages).slice(-shownRows.length)).toEqual(shownRows);
  }
});

test('never holds back the message that the list scrolls to', () => {
  expect(listRowNames(messages, { hasOlder: true })).not.toContain('a');
  expect(listRowNames(messages, { hasOlder: true, targetMessageId: 'a' })).toContain('a');
});

describe('outbox', () => {
  const outboxMessages = listQueuedContent('message', [
    buildOutboxEntry(buildMessageCreation('chat', { id: 'old' }), {
      status: 'failed',
      queuedAt: 1,
    }),
    buildOutboxEntry(buildMessageCreation('chat', { id: 'f' }), { queuedAt: NOON_MS + 1 }),
  ]);

  test('follows the stored messages, regardless of the device clock', () => {
    expect(listRowNames(messages, { outboxMessages })).toEqual([
      'day',
      'a',
      'b',
      'c',
      'd',
      'e',
      'old',
      'f',
    ]);
    expect(listMessageRows(messages, { outboxMessages }).slice(-3)).toMatchObject([
      { status: 'sent', isStored: true },
      { status: 'failed', isStored: false },
      { status: 'pending', isStored: false },
    ]);
  });

  test('is absent from a range in the middle of the history', () => {
    expect(listRowNames(messages, { outboxMessages, hasNewer: true }).at(-1)).toBe('e');
  });
});

test('keeps the identity of a row until its status changes', () => {
  const rows = listMessageRows(messages);
  const nextRows = listMessageRows([...messages, buildMessageAt('f', 'ada', 14)], {
    seenUntil: NOON_MS + 12 * MINUTE_MS,
  });
  expect(nextRows.filter((row) => !rows.includes(row)).map(({ key }) => key)).toEqual(['d', 'f']);
});
