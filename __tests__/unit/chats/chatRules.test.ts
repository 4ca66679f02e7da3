import {
  getDirectChannelId,
  getJoinCursor,
  getMutedUntil,
  getOtherMemberId,
  getUnreadRange,
  HOUR_MS,
  isChannelMuted,
  MUTED_FOREVER,
  summarizeMessage,
} from '@clubroom/domain';
import { buildAttachment } from '../../builders/attachment';
import { buildChannel, buildLastMessage } from '../../builders/channel';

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
