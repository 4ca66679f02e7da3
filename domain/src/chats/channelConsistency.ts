import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isCursorAfter } from '../cursor';
import { hasMessageContent, type Message } from '../messages/message';
import type { Channel } from './channel';
import { summarizeMessage } from './summarizeMessage';

/** Returns true if `channel` was revised after the cached `message` was written, and omits it. */
export function isCachedMessageDeleted(message: Message, channel: Channel | undefined): boolean {
  return (
    channel !== undefined &&
    hasMessageContent(message) &&
    (channel.revisedAt ?? 0) > message.updatedAt &&
    isCursorAfter(message, channel.lastMessage)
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
