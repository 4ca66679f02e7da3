import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isCursorAfter } from '../cursor';
import { hasMessageContent, type Message } from '../messages/message';
import type { Channel } from './channel';
import { summarizeMessage } from './summarizeMessage';

/** Returns true if `channel` was revised after the cached `message` was written, and omits it. */
export function isCachedMessageDeleted(message: Message, channel: Channel | undefined): boolean {
  const { lastMessage = null, recentMessages = [], revisedAt = 0 } = channel ?? {};
  return (
    hasMessageContent(message) &&
    revisedAt > message.updatedAt &&
    isCursorAfter(message, recentMessages.at(-1) ?? lastMessage) &&
    !recentMessages.some(({ id }) => id === message.id)
  );
}

/** Returns true if `channel` contradicts `messages`, which the server has confirmed. */
export function isChannelOutdated(
  channel: Channel | undefined,
  messages: readonly Message[],
): boolean {
  const { lastMessage = null, recentMessages = [] } = channel ?? {};
  return messages.some((message) => {
    if (message.deletedAt !== null && recentMessages.some(({ id }) => id === message.id))
      return true;
    if (message.id !== lastMessage?.id)
      return hasMessageContent(message) && isCursorAfter(message, lastMessage);
    if (message.deletedAt !== null) return true;
    const { text, attachment, isJoinNotice } = lastMessage;
    return !isJoinNotice && !isEqual(summarizeMessage(message), { text, attachment });
  });
}
