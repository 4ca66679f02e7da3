import { MINUTE_MS, type Message, type OutboxMessage } from '@clubroom/domain';
import { differenceBy } from 'es-toolkit';
import type {
  ConversationRow,
  DeliveryStatus,
  DisplayMessage,
  MessageRowData,
} from './ConversationRow';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

export interface UnreadDivider {
  /** The first unread message. */
  messageId: string;
  count: number;
}

interface RowSources {
  memberId: string;
  /** Newest first. */
  messages: readonly Message[];
  /** Oldest first. */
  outboxMessages: readonly OutboxMessage[];
  hasOlder: boolean;
  hasNewer: boolean;
  unreadDivider: UnreadDivider | null;
  /** The other participant's `readAt`, or null without receipts. */
  seenUntil: number | null;
}

function toDisplayMessage(message: OutboxMessage): DisplayMessage {
  return {
    ...message,
    createdAt: message.queuedAt,
    updatedAt: message.queuedAt,
    editedAt: null,
    deletedAt: null,
    reactionCounts: {},
  };
}

function isSameRun(previous: DisplayMessage, next: DisplayMessage): boolean {
  return (
    previous.senderId === next.senderId && next.createdAt - previous.createdAt <= MAX_RUN_GAP_MS
  );
}

/** Returns the rows of a conversation, oldest first, with the outbox after the stored messages. */
export function buildConversationRows(sources: RowSources): ConversationRow[] {
  const { memberId, messages, unreadDivider, seenUntil } = sources;
  const storedMessages = [...messages].reverse();
  // A row's separator and sender name depend on the message before it. Holding the oldest message
  // back makes every row final, so loading an older page resizes nothing on screen.
  let previous: DisplayMessage | undefined =
    sources.hasOlder && messages.length > 1 ? storedMessages.shift() : undefined;
  let dayEndMs = previous ? new Date(previous.createdAt).setHours(24, 0, 0, 0) : -Infinity;
  let previousRow: MessageRowData | undefined;
  const rows: ConversationRow[] = [];

  function appendMessage(message: DisplayMessage, status: DeliveryStatus | null): void {
    const rowCount = rows.length;
    if (message.createdAt >= dayEndMs) {
      const dayStartMs = new Date(message.createdAt).setHours(0, 0, 0, 0);
      dayEndMs = new Date(message.createdAt).setHours(24, 0, 0, 0);
      rows.push({ type: 'day', key: `day-${dayStartMs}`, dayStartMs });
    }
    if (message.id === unreadDivider?.messageId) {
      rows.push({ type: 'unread', key: `unread-${message.id}`, count: unreadDivider.count });
    }
    const isFirstInRun = rows.length > rowCount || !previous || !isSameRun(previous, message);
    if (previousRow) previousRow.isLastInRun = isFirstInRun;
    previous = message;
    previousRow = {
      type: status === null ? 'incoming' : 'outgoing',
      key: message.id,
      message,
      status,
      isFirstInRun,
      isLastInRun: true,
    };
    rows.push(previousRow);
  }

  for (const message of storedMessages) {
    const ownStatus = seenUntil !== null && message.createdAt <= seenUntil ? 'seen' : 'sent';
    appendMessage(message, message.senderId === memberId ? ownStatus : null);
  }
  if (!sources.hasNewer && sources.outboxMessages.length > 0) {
    for (const message of differenceBy(sources.outboxMessages, messages, ({ id }) => id)) {
      appendMessage(toDisplayMessage(message), message.status);
    }
  }
  return rows;
}
