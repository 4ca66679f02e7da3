import { isCachedMessageDeleted, isChannelOutdated } from '@clubroom/domain';
import { buildChannel, buildLastMessage } from '../../builders/channel';
import { buildMessage } from '../../builders/message';

const first = buildMessage({ text: 'First', createdAt: 1000, updatedAt: 1000 });
const second = buildMessage({ text: 'Second', createdAt: 2000, updatedAt: 2000 });
const deletedSecond = { ...second, text: '', deletedAt: 3000 };
const [firstPreview, secondPreview] = [first, second].map(({ id, text, createdAt }) =>
  buildLastMessage({ id, text, createdAt }),
);

test.each([
  ['an empty chat', null, [], false],
  ['a current preview', secondPreview, [second, first], false],
  ['a preview that is newer than the loaded range', secondPreview, [first], false],
  ['a preview that precedes a deleted message', firstPreview, [deletedSecond, first], false],
  ['a join notice', { ...secondPreview, text: '', isJoinNotice: true }, [second], false],
  ['a lost first message', null, [first], true],
  ['a lost later message', firstPreview, [second, first], true],
  ['a lost edit', secondPreview, [{ ...second, text: 'Edited' }], true],
  ['a lost deletion', secondPreview, [deletedSecond, first], true],
])('isChannelOutdated for %s', (_name, lastMessage, messages, expected) => {
  expect(isChannelOutdated(buildChannel({ lastMessage }), messages)).toBe(expected);
});

test('isChannelOutdated for the lost deletion of an earlier message', () => {
  const channel = buildChannel({ lastMessage: secondPreview, recentMessages: [second, first] });

  expect(isChannelOutdated(channel, [second, { ...first, deletedAt: 3000 }])).toBe(true);
});

test.each([
  ['a later revision without it', { lastMessage: firstPreview, revisedAt: 3000 }, true],
  ['a later revision without any message', { lastMessage: null, revisedAt: 3000 }, true],
  [
    'a pin before its trigger',
    { lastMessage: firstPreview, revisedAt: 1000, updatedAt: 3000 },
    false,
  ],
  ['a channel that previews it', { lastMessage: secondPreview, revisedAt: 3000 }, false],
])('isCachedMessageDeleted for %s', (_name, overrides, expected) => {
  expect(isCachedMessageDeleted(second, buildChannel(overrides))).toBe(expected);
});

const third = buildMessage({ createdAt: 2500 });

test.each([
  ['skip it', [third, first], true],
  ['include it', [third, second, first], false],
  ['start after it', [third], false],
])('isCachedMessageDeleted for recentMessages that %s', (_name, recentMessages, expected) => {
  const lastMessage = buildLastMessage({ id: third.id, createdAt: third.createdAt });
  const channel = buildChannel({ lastMessage, recentMessages, revisedAt: 3000 });

  expect(isCachedMessageDeleted(second, channel)).toBe(expected);
});
