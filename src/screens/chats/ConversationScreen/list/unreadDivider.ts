import { compareCursors, hasMessageContent, type Cursor, type Message } from '@clubroom/domain';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { UnreadDivider } from '../rows/ConversationRow';

/** More messages than this at once are a backlog, even for a member who is watching the chat. */
const MAX_LIVE_UNREAD_COUNT = 5;

interface DividerState {
  divider: UnreadDivider | null;
  /** True until the member has read everything below `divider`. Its count grows meanwhile. */
  isOpen: boolean;
  wasStale: boolean;
}

interface DividerInput {
  /** Newest first. */
  unreadMessages: readonly Message[];
  /** Returns the number of other members' messages from `divider` on. */
  countMessagesFrom: (divider: Cursor) => number;
  /** True while the member sees arriving messages. */
  isWatching: boolean;
  isStale: boolean;
}

export const INITIAL_DIVIDER_STATE: DividerState = { divider: null, isOpen: false, wasStale: true };

/** Returns the undeleted messages of others after `cursor`. `messages` are newest first. */
export function listIncomingMessages(
  messages: readonly Message[],
  cursor: Cursor | null,
  memberId: string,
): Message[] {
  return takeWhile(
    messages,
    (message) => cursor === null || compareCursors(message, cursor) > 0,
  ).filter((message) => message.senderId !== memberId && hasMessageContent(message));
}

/** Puts the divider before messages that arrived unseen, and keeps it there while they are read. */
export function advanceDividerState(state: DividerState, input: DividerInput): DividerState {
  const { unreadMessages, isStale: wasStale } = input;
  const firstUnread = unreadMessages.at(-1);
  const isLive =
    input.isWatching && !state.wasStale && unreadMessages.length <= MAX_LIVE_UNREAD_COUNT;
  if (!firstUnread || (isLive && !state.isOpen)) return { ...state, isOpen: false, wasStale };

  const { id, createdAt } =
    state.isOpen && state.divider && compareCursors(state.divider, firstUnread) <= 0
      ? state.divider
      : firstUnread;
  const previousCount = id === state.divider?.id ? state.divider.count : 0;
  const count = Math.max(previousCount, input.countMessagesFrom({ id, createdAt }));
  return { divider: { id, createdAt, count }, isOpen: true, wasStale };
}
