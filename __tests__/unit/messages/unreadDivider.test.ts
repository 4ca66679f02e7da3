import { range } from 'es-toolkit';
import {
  advanceDividerState,
  INITIAL_DIVIDER_STATE,
  listIncomingMessages,
} from '../../../src/screens/chats/ConversationScreen/list/unreadDivider';
import { buildMessage } from '../../builders/message';

interface Step {
  messageCount: number;
  readCount: number;
  isWatching?: boolean;
  isStale?: boolean;
}

/** Replays `steps` over incoming messages with the ids "1", "2", …, and returns the divider. */
function getDividerAfter(...steps: Step[]) {
  return steps.reduce((state, { messageCount, readCount, isWatching = true, isStale = false }) => {
    const messages = range(messageCount, 0, -1).map((index) =>
      buildMessage({ id: `${index}`, createdAt: index }),
    );
    return advanceDividerState(state, {
      unreadMessages: messages.slice(0, messageCount - readCount),
      countMessagesFrom: ({ createdAt }) => messageCount - createdAt + 1,
      isWatching,
      isStale,
    });
  }, INITIAL_DIVIDER_STATE).divider;
}

const ALL_READ = { messageCount: 3, readCount: 3 };

test('own and deleted messages are never unread', () => {
  const incomingMessage = buildMessage({ createdAt: 2 });
  const alreadyReadMessage = buildMessage({ createdAt: 1 });
  const messages = [
    buildMessage({ createdAt: 4, senderId: 'me' }),
    buildMessage({ createdAt: 3, deletedAt: 5 }),
    incomingMessage,
    alreadyReadMessage,
  ];
  expect(listIncomingMessages(messages, alreadyReadMessage, 'me')).toEqual([incomingMessage]);
  expect(listIncomingMessages(messages, null, 'me')).toEqual([incomingMessage, alreadyReadMessage]);
});

test('opens at the first unread message and stays there after it is read', () => {
  const divider = getDividerAfter({ messageCount: 3, readCount: 1 }, ALL_READ, {
    messageCount: 4,
    readCount: 3,
  });
  expect(divider).toMatchObject({ id: '2', count: 2 });
});

test('appears when the server adds messages to the cached ones', () => {
  const divider = getDividerAfter(
    { ...ALL_READ, isStale: true },
    { messageCount: 4, readCount: 3 },
  );
  expect(divider).toMatchObject({ id: '4', count: 1 });
});

test('is absent for a message that arrives while isWatching is true', () => {
  expect(getDividerAfter(ALL_READ, { messageCount: 4, readCount: 3 })).toBeNull();
});

test('increments its count while isWatching is false', () => {
  const divider = getDividerAfter(
    ALL_READ,
    { messageCount: 4, readCount: 3, isWatching: false },
    { messageCount: 6, readCount: 4, isWatching: false },
  );
  expect(divider).toMatchObject({ id: '4', count: 3 });
});

test('moves to the start of a later backlog', () => {
  const divider = getDividerAfter({ messageCount: 3, readCount: 1 }, ALL_READ, {
    messageCount: 123,
    readCount: 3,
  });
  expect(divider).toMatchObject({ id: '4', count: 120 });
});
