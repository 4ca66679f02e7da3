import type { Channel } from '@clubroom/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import { chatsApi } from '../../../src/api/chats.api';
import { rootReducer } from '../../../src/reducers';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { outboxEntrySaved, type OutboxEntry } from '../../../src/reducers/outbox.reducer';
import { memberChanged } from '../../../src/reducers/session.reducer';
import {
  matchesChatFilter,
  selectArchivedChatCount,
  selectChats,
  selectUnreadChatCount,
} from '../../../src/store/chats/chatListSelectors';
import { buildChannel, buildChatPref, buildLastMessage } from '../../builders/channel';
import { buildLiveDataAction } from '../../builders/liveData';
import { buildMessageCreation, buildOutboxEntry } from '../../builders/outboxEntry';

const channelId = 'dm_a_b';
const channel = buildChannel({
  id: channelId,
  lastMessage: buildLastMessage({ text: 'Server', createdAt: 1000 }),
});

const { listChannels, listChatPrefs } = chatsApi.endpoints;

function buildState(channels: Channel[], ...actions: UnknownAction[]) {
  const loadedActions = [
    buildLiveDataAction(listChannels, { value: channels }),
    buildLiveDataAction(listChatPrefs, { value: [] }),
  ];
  return [...loadedActions, ...actions].reduce(
    rootReducer,
    rootReducer(undefined, memberChanged('a')),
  );
}

function queueMessage(overrides: Partial<OutboxEntry>, targetChannelId = channelId) {
  const creation = buildMessageCreation(targetChannelId, { text: 'Local', channelUpdatedAt: 1000 });
  return outboxEntrySaved(buildOutboxEntry(creation, { memberId: 'a', ...overrides }));
}

test('chats are ordered by their last message, so an edit moves no row', () => {
  const editedChannel = buildChannel({
    id: 'dm_a_c',
    lastMessage: buildLastMessage({ createdAt: 500 }),
    updatedAt: 2000,
  });

  expect(selectChats(buildState([editedChannel, channel]))).toMatchObject([
    { channelId },
    { channelId: editedChannel.id },
  ]);
});

test('a queued first message lists its chat', () => {
  expect(selectChats(buildState([], queueMessage({})))).toMatchObject([
    { channelId, lastMessage: { text: 'Local' }, outboxStatus: 'pending', unreadCount: 0 },
  ]);
});

test('the chat of a lost group is listed only while it has an unsent message', () => {
  const countChats = (status: OutboxEntry['status']) =>
    selectChats(buildState([], queueMessage({ status }, 'lostGroup'))).length;

  expect((['pending', 'failed', 'sent'] as const).map(countChats)).toEqual([1, 1, 0]);
});

test('a pending archive and mute show until they are rejected', () => {
  const operations = [
    { type: 'setChatArchived', payload: { channelId, archived: true } },
    { type: 'setChatMuted', payload: { channelId, mutedUntil: 5000 } },
  ] as const;
  const getChat = (status: OutboxEntry['status']) => {
    const actions = operations.map((operation) =>
      outboxEntrySaved(buildOutboxEntry(operation, { status })),
    );
    return selectChats(buildState([channel], ...actions))[0];
  };

  expect(getChat('pending')).toMatchObject({ isArchived: true, isMuted: true });
  expect(getChat('failed')).toMatchObject({ isArchived: false, isMuted: false });
});

test.each([
  { status: 'pending', queuedAt: 500, text: 'Local', outboxStatus: 'pending' },
  { status: 'failed', queuedAt: 1500, text: 'Local', outboxStatus: 'failed' },
  { status: 'failed', queuedAt: 500, text: 'Server', outboxStatus: 'failed' },
] as const)(
  'a $status message queued at $queuedAt gives the preview $text',
  ({ status, queuedAt, text, outboxStatus }) => {
    const state = buildState([channel], queueMessage({ status, queuedAt }));

    expect(selectChats(state)).toMatchObject([{ lastMessage: { text }, outboxStatus }]);
  },
);

test.each([500, 9000])(
  'a message sent at device time %d is the preview until its channel changes',
  (queuedAt) => {
    const sent = queueMessage({ status: 'sent', queuedAt });
    const getPreview = (updatedAt: number) =>
      selectChats(buildState([{ ...channel, updatedAt }], sent))[0]?.lastMessage?.text;

    expect([1000, 2000].map(getPreview)).toEqual(['Local', 'Server']);
  },
);

test('a conversation without a message is in neither list, even with a blank draft or when archived', () => {
  const state = buildState(
    [],
    draftChanged({ key: channelId, changes: { text: ' ' } }),
    buildLiveDataAction(listChatPrefs, { value: [buildChatPref({ channelId, archived: true })] }),
  );

  expect(selectChats(state)).toEqual([]);
  expect(selectArchivedChatCount(state)).toBe(0);
});

test('typing a draft does not recompute the list', () => {
  const state = buildState([channel]);
  const chats = selectChats(state);

  expect(
    selectChats(rootReducer(state, draftChanged({ key: channelId, changes: { text: 'a' } }))),
  ).toBe(chats);
});

test('a chat that has only a draft is listed first, and no other draft lists a chat', () => {
  const drafts = ['dm_a_new', 'lostGroup', 'post/feed'].map((key) =>
    draftChanged({ key, changes: { text: 'Draft' } }),
  );

  expect(selectChats(buildState([channel], ...drafts))).toMatchObject([
    { channelId: 'dm_a_new', lastMessage: null },
    { channelId },
  ]);
});

test('a pinned chat precedes newer ones, unless it is archived', () => {
  const newerChannel = buildChannel({
    id: 'dm_a_c',
    lastMessage: buildLastMessage({ createdAt: 2000 }),
  });
  const operation = { type: 'setChatPinned', payload: { channelId, isPinned: true } } as const;
  const getFirstChannelId = (archived: boolean) => {
    const state = buildState(
      [newerChannel, channel],
      buildLiveDataAction(listChatPrefs, { value: [buildChatPref({ channelId, archived })] }),
      outboxEntrySaved(buildOutboxEntry(operation)),
    );
    return selectChats(state)[0]?.channelId;
  };

  expect([false, true].map(getFirstChannelId)).toEqual([channelId, newerChannel.id]);
});

test.each([
  { isMarkedUnread: false, mutedUntil: null, expectedCount: 0 },
  { isMarkedUnread: true, mutedUntil: null, expectedCount: 1 },
  { isMarkedUnread: true, mutedUntil: 5000, expectedCount: 0 },
])(
  'a read chat with isMarkedUnread=$isMarkedUnread and mutedUntil=$mutedUntil adds $expectedCount to the badge',
  ({ expectedCount, ...overrides }) => {
    const lastReadCursor = { createdAt: 2000, messageId: 'message' };
    const value = [buildChatPref({ channelId, lastReadCursor, ...overrides })];
    const state = buildState([channel], buildLiveDataAction(listChatPrefs, { value }));

    expect(selectUnreadChatCount(state)).toBe(expectedCount);
    expect(matchesChatFilter(selectChats(state)[0]!, 'unread')).toBe(overrides.isMarkedUnread);
  },
);

test.each([
  { id: channelId, expectedFilter: 'direct' },
  { id: 'mp_chat', expectedFilter: 'direct' },
  { id: 'group', expectedFilter: 'groups' },
])('channel $id is listed under $expectedFilter only', ({ id, expectedFilter }) => {
  const chat = { ...selectChats(buildState([channel]))[0]!, channelId: id };
  const filters = ['direct', 'groups'] as const;

  expect(filters.filter((filter) => matchesChatFilter(chat, filter))).toEqual([expectedFilter]);
});
