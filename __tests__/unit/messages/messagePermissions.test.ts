import {
  applyReactionChange,
  DAY_MS,
  getClosedReason,
  getDirectChannelId,
  listCommonActions,
  listMessageActions,
  type Account,
} from '@clubroom/domain';
import { buildMessage } from '../../builders/message';
import { buildPoll } from '../../builders/poll';

const CLOSED = { canWrite: false, canReact: false };

describe('listMessageActions', () => {
  test.each([
    ['an incoming message', { senderId: 'ada' }, null, {}, 'react reply copy select report'],
    [
      'an incoming message, as an admin',
      { senderId: 'ada' },
      null,
      { canModerate: true },
      'react reply copy select report remove',
    ],
    [
      'an incoming message, as a moderator',
      { senderId: 'ada' },
      null,
      { canModerate: true, canSanction: true },
      'react reply copy select report remove sanction',
    ],
    [
      'an incoming message where only moderators write',
      { senderId: 'ada' },
      null,
      { canWrite: false },
      'react copy select report',
    ],
    [
      'an own message',
      {},
      'seen',
      { canModerate: true, canSanction: true },
      'react reply copy edit select delete',
    ],
    ['an own message without text', { text: '' }, 'sent', {}, 'react reply edit select delete'],
    ['an own message in a closed chat', {}, 'sent', CLOSED, 'copy select delete'],
    [
      'an incoming message in a closed chat',
      { senderId: 'ada' },
      null,
      CLOSED,
      'copy select report',
    ],
    [
      'an own forward',
      { isForwarded: true },
      'sent',
      { canPin: true, canForward: true },
      'react reply forward copy pin select delete',
    ],
    [
      'an own poll',
      { poll: buildPoll() },
      'sent',
      { canForward: true },
      'react reply copy select delete',
    ],
    ['a pending message', {}, 'pending', { canPin: true, canForward: true }, 'copy'],
    ['a failed message', {}, 'failed', {}, 'retry copy discard'],
    ['a failed message in a closed chat', {}, 'failed', CLOSED, 'copy discard'],
    ['an own deleted message', { deletedAt: 8 * DAY_MS }, 'sent', {}, ''],
    [
      'a message deleted 6 days ago',
      { senderId: 'ada', deletedAt: 2 * DAY_MS },
      null,
      { canModerate: true },
      'report',
    ],
    ['a message deleted 7 days ago', { senderId: 'ada', deletedAt: DAY_MS }, null, {}, ''],
  ] as const)('%s', (_name, message, status, viewer, expected) => {
    const actions = listMessageActions(
      { ...buildMessage({ senderId: 'me', ...message }), isPinned: false },
      status,
      {
        memberId: 'me',
        canWrite: true,
        canReact: true,
        canSanction: false,
        canModerate: false,
        canPin: false,
        canForward: false,
        ...viewer,
      },
      8 * DAY_MS,
    );
    expect(actions.join(' ')).toBe(expected);
  });
});

test.each([
  [['me', 'me'], {}, 'forward copy delete'],
  [['me', 'ada'], {}, 'forward copy'],
  [['me', 'ada'], { canModerate: true, canForward: false }, 'copy remove'],
])('a selection of messages from %j with %j allows: %s', (senderIds, overrides, expected) => {
  const viewer = {
    memberId: 'me',
    canWrite: true,
    canReact: true,
    canSanction: false,
    canModerate: false,
    canPin: true,
    canForward: true,
  };
  const messages = senderIds.map((senderId) => buildMessage({ senderId }));
  expect(listCommonActions(messages, { ...viewer, ...overrides }).join(' ')).toBe(expected);
});

describe('getClosedReason', () => {
  const account = { id: 'me', status: 'active', groupIds: ['choir'] } as Account;
  const directId = getDirectChannelId('me', 'ada');

  test.each([
    [directId, { status: 'active', isBlocked: false }, null],
    [directId, { status: 'loading', isBlocked: false }, null],
    [directId, { status: 'active', isBlocked: true }, 'blocked'],
    [directId, { status: 'inactive', isBlocked: false }, 'inactive'],
    [directId, { status: 'deleted', isBlocked: true }, 'deleted'],
    [getDirectChannelId('ada', 'ben'), { status: 'active', isBlocked: false }, 'notParticipant'],
    ['choir', null, null],
    ['committee', null, 'notParticipant'],
  ] as const)('%s with %j is %s', (channelId, otherMember, expected) => {
    expect(getClosedReason(account, channelId, otherMember)).toBe(expected);
  });
});

test('applyReactionChange adds, moves and removes one reaction', () => {
  expect(applyReactionChange({ '👍': 1 }, null, '👍')).toEqual({ '👍': 2 });
  expect(applyReactionChange({ '👍': 2 }, '👍', '😂')).toEqual({ '👍': 1, '😂': 1 });
  expect(applyReactionChange({ '👍': 1 }, '👍', null)).toEqual({});
  expect(applyReactionChange({}, '👍', null)).toEqual({});
});
