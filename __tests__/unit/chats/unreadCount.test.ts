import {
  estimateUnreadCount,
  EVERYONE_MENTION_ID,
  getUnreadRange,
  isCursorAfter,
  MAX_RECENT_MESSAGE_COUNT,
  MAX_UNREAD_COUNT,
  mayHaveReceivedMessages,
  type Channel,
  type CountedRange,
  type Cursor,
  type Message,
} from '@clubroom/domain';
import { pick, range } from 'es-toolkit';
import fc from 'fast-check';
import { applyPreviewCutoff } from '../../../functions/src/chats/previewCutoff';
import { extendPreview } from '../../../functions/src/chats/updateChannel';
import { buildChannel } from '../../builders/channel';
import { buildMessage } from '../../builders/message';

const MEMBER_ID = 'member';

/** `messages` are oldest first. */
function deriveChannel(messages: Message[], previewCutoff?: Channel['previewCutoff']) {
  const preview = applyPreviewCutoff(extendPreview([...messages].reverse()), previewCutoff);
  return buildChannel({ ...preview, previewCutoff, revisedAt: 0 });
}

function buildMessages(senderIds: string[]) {
  return senderIds.map((senderId, createdAt) => buildMessage({ senderId, createdAt }));
}

const stepArbitrary = fc.record({
  type: fc.constantFrom('send', 'send', 'send', 'send', 'delete', 'read', 'join'),
  targetIndex: fc.nat(),
  isSynchronized: fc.boolean(),
  newMessages: fc.array(
    fc.constantFrom<Partial<Message>>(
      ...range(10).map(() => ({ mentionIds: ['other'] })),
      { senderId: MEMBER_ID, mentionIds: [EVERYONE_MENTION_ID] },
      { mentionIds: [MEMBER_ID] },
    ),
    { maxLength: 20 },
  ),
});

test('an exact estimate equals the true count after any sends, deletions, reads and joins', () => {
  let exactCount = 0;
  const property = fc.property(fc.array(stepArbitrary, { minLength: 20 }), (steps) => {
    const messages: Message[] = [];
    let readCursor: Cursor | null = null;
    let cutoff: Channel['previewCutoff'];
    let counted: CountedRange | undefined;
    let [nowMs, revisedAt] = [0, 0];
    for (const { type, targetIndex, isSynchronized, newMessages } of steps) {
      const target = messages[targetIndex % messages.length];
      if (type === 'send')
        messages.push(
          ...newMessages.map((fields) => buildMessage({ ...fields, createdAt: ++nowMs })),
        );
      if (type === 'join') cutoff = { startAt: ++nowMs, memberId: 'other' };
      if (type === 'read' && target && isCursorAfter(target, readCursor))
        readCursor = pick(target, ['createdAt', 'id']);
      if (type === 'delete' && target) {
        messages.splice(messages.indexOf(target), 1);
        revisedAt = ++nowMs;
      }

      const channel = { ...deriveChannel(messages, cutoff), revisedAt };
      const unreadRange = getUnreadRange(channel, readCursor);
      if (!isSynchronized || unreadRange === null) continue;
      const unreadMessages = messages.filter(
        (message) => message.senderId !== MEMBER_ID && isCursorAfter(message, unreadRange.start),
      );
      const { isExact, ...estimate } = estimateUnreadCount(
        channel,
        MEMBER_ID,
        unreadRange,
        counted,
      );
      counted = {
        range: unreadRange,
        count: Math.min(unreadMessages.length, MAX_UNREAD_COUNT),
        hasMention: unreadMessages.some(({ mentionIds }) => mentionIds?.includes(MEMBER_ID)),
      };
      if (!isExact) continue;
      exactCount++;
      expect(estimate).toEqual(counted);
    }
  });

  fc.assert(property, { seed: 24 });
  expect(exactCount).toBeGreaterThan(100);
});

test.each([
  [MAX_RECENT_MESSAGE_COUNT - 1, true],
  [MAX_RECENT_MESSAGE_COUNT, false],
])('after %d messages beyond a counted backlog, isExact is %s', (newCount, isExact) => {
  const messages = buildMessages(range(50 + newCount).map(() => 'other'));
  const backlogRange = getUnreadRange(deriveChannel(messages.slice(0, 50)), null)!;
  const channel = deriveChannel(messages);
  const counted = { range: backlogRange, count: 50, hasMention: true };

  expect(
    estimateUnreadCount(channel, MEMBER_ID, getUnreadRange(channel, null)!, counted),
  ).toMatchObject({ count: 50 + newCount, hasMention: true, isExact });
});

test('a channel without recentMessages is estimated from its last message', () => {
  const channel = buildChannel();

  expect(
    estimateUnreadCount(channel, MEMBER_ID, getUnreadRange(channel, null)!, undefined),
  ).toMatchObject({ count: 1, isExact: false });
});

test.each([
  ['only own messages', [MEMBER_ID, MEMBER_ID], false],
  ['a received message', ['other', MEMBER_ID], true],
  [
    'more messages than the channel names',
    range(MAX_RECENT_MESSAGE_COUNT).map(() => MEMBER_ID),
    true,
  ],
  ['no message', [], false],
])('mayHaveReceivedMessages for a range with %s', (_name, senderIds, expected) => {
  const messages = buildMessages(['other', ...senderIds, 'other']);
  const bounds = { start: messages[0]!, end: messages.at(-2)! };

  expect(mayHaveReceivedMessages(deriveChannel(messages), MEMBER_ID, bounds)).toBe(expected);
});
