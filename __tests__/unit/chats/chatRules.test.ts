import {
  getDirectChannelId,
  getJoinCursor,
  getMutedUntil,
  getOtherMemberId,
  getUnreadCount,
  getUnreadRange,
  HOUR_MS,
  isChannelMuted,
  MAX_UNREAD_COUNT,
  MUTED_FOREVER,
  summarizeMessage,
} from '@clubroom/domain';
import { buildAttachment } from '../../builders/attachment';
import { buildChannel, buildLastMessage } from '../../builders/channel';

function buildRange(startMs: number, endMs: number, channelUpdatedAt = endMs) {
  return {
    start: { createdAt: startMs, id: 'a' },
    end: { createdAt: endMs, id: 'a' },
    channelUpdatedAt,
  };
}

test('both members derive the same direct channel id', () => {
  expect([getDirectChannelId('b', 'a'), getDirectChannelId('a', 'b')]).toEqual([
    'dm_a_b',
    'dm_a_b',
  ]);
  expect(getOtherMemberId('dm_a_b', 'b')).toBe('a');
  expect(getOtherMemberId('group-id', 'b')).toBeNull();
});

test.each([
  ['oneHour', 1000 + HOUR_MS],
  ['eightHours', 1000 + 8 * HOUR_MS],
  ['oneWeek', 1000 + 168 * HOUR_MS],
  ['forever', MUTED_FOREVER],
] as const)('a mute of %s ends exactly at %d', (duration, expectedEndMs) => {
  const mutedUntil = getMutedUntil(duration, 1000);

  expect(isChannelMuted(mutedUntil, expectedEndMs - 1)).toBe(true);
  expect(isChannelMuted(mutedUntil, expectedEndMs)).toBe(false);
});

test('a summary is one line that splits no emoji and holds no URL', () => {
  const summary = summarizeMessage({
    text: ` a\n\n${'😀'.repeat(500)}`,
    attachments: [buildAttachment()],
  });

  expect(summary).toEqual({
    text: `a ${'😀'.repeat(157)}…`,
    attachment: { kind: 'photo', fileName: 'photo.jpg' },
  });
});

test('a summary shortens a file name and removes its direction overrides', () => {
  const fileName = `\u202E${'a'.repeat(500)}.pdf`;
  const { attachment } = summarizeMessage({ text: '', attachments: [{ kind: 'file', fileName }] });
  expect(attachment?.fileName).toBe(`${'a'.repeat(60)}.pdf`);
});

test.each([
  ['nothing was read', null, true],
  ['the cursor ties in time and has a lower id', { createdAt: 1000, id: 'a' }, true],
  ['the member joined at the same time', getJoinCursor(1000), true],
  ['the cursor is the last message', { createdAt: 1000, id: 'b' }, false],
  ['the member joined later', getJoinCursor(1001), false],
])('getUnreadRange when %s', (_name, cursor, hasRange) => {
  const channel = buildChannel({ lastMessage: buildLastMessage({ id: 'b', createdAt: 1000 }) });

  expect(getUnreadRange(channel, cursor) !== null).toBe(hasRange);
});

test.each([
  ['the counted range', buildRange(10, 20), false, 5],
  ['a new message', buildRange(10, 30), false, 6],
  ['a new own message', buildRange(10, 30), true, 5],
  ['an edit', buildRange(10, 20, 25), false, 5],
  ['a new message after everything was read', buildRange(20, 30), false, 1],
  ['no range', null, false, 0],
])('getUnreadCount for %s', (_name, range, isLastMessageOwn, expectedCount) => {
  expect(getUnreadCount(range, { range: buildRange(10, 20), count: 5 }, isLastMessageOwn)).toBe(
    expectedCount,
  );
});

test('an extrapolated count stops at the maximum', () => {
  const counted = { range: buildRange(10, 20), count: MAX_UNREAD_COUNT };

  expect(getUnreadCount(buildRange(10, 30), counted, false)).toBe(MAX_UNREAD_COUNT);
});
