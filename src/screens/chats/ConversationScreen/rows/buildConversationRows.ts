import { MINUTE_MS, type Message, type OutboxMessage } from '@clubroom/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { shallowEqual } from 'react-redux';
import type {
  ConversationRow,
  DeliveryStatus,
  DisplayMessage,
  MessageRowData,
  UnreadDivider,
} from './ConversationRow';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

interface RowSources {
  memberId: string;
  /** Newest first. */
  messages: readonly Message[];
  /** Oldest first. */
  outboxMessages: readonly OutboxMessage[];
  hasOlder: boolean;
  hasNewer: boolean;
  unreadDivider: UnreadDivider | null;
  /** The message that the list scrolls to. */
  targetMessageId: string | null;
  /** The other participant's `readAt`, or null without receipts. */
  seenUntil: number | null;
}

const toDisplayMessage = weakMapMemoize((message: OutboxMessage): DisplayMessage => ({
  ...message,
  createdAt: message.queuedAt,
  updatedAt: message.queuedAt,
  editedAt: null,
  deletedAt: null,
  reactionCounts: {},
}));

export function getDividerKey({ id }: UnreadDivider): string {
  return `unread-${id}`;
}

function isSameRun(previousMessage: DisplayMessage, nextMessage: DisplayMessage): boolean {
  return (
    previousMessage.senderId === nextMessage.senderId &&
    nextMessage.createdAt - previousMessage.createdAt <= MAX_RUN_GAP_MS
  );
}

const rowsByMessage = new WeakMap<DisplayMessage, MessageRowData>();

/** Returns the previous object for an unchanged `row`, because FlashList compares items by identity. */
function internRow(row: MessageRowData): MessageRowData {
  const previousRow = rowsByMessage.get(row.message);
  if (previousRow && shallowEqual(previousRow, row)) return previousRow;
  rowsByMessage.set(row.message, row);
  return row;
}

/** Returns the rows of a conversation, oldest first, with the outbox after the stored messages. */
export function buildConversationRows(sources: RowSources): ConversationRow[] {
  const { memberId, messages, unreadDivider, seenUntil } = sources;
  const storedMessages = [...messages].reverse();
  // A row's separator and sender name depend on the message before it. Holding the oldest message
  // back makes every row final, so loading an older page resizes nothing on screen.
  const oldestId = storedMessages[0]?.id;
  const isOldestRequired = oldestId === sources.targetMessageId || oldestId === unreadDivider?.id;
  let previousMessage: DisplayMessage | undefined =
    sources.hasOlder && !isOldestRequired ? storedMessages.shift() : undefined;
  let dayEndMs = previousMessage
    ? new Date(previousMessage.createdAt).setHours(24, 0, 0, 0)
    : -Infinity;
  const rows: ConversationRow[] = [];

  function appendMessage(
    message: DisplayMessage,
    status: DeliveryStatus | null,
    isStored: boolean,
  ): void {
    const rowCount = rows.length;
    if (message.createdAt >= dayEndMs) {
      const dayStartMs = new Date(message.createdAt).setHours(0, 0, 0, 0);
      dayEndMs = new Date(message.createdAt).setHours(24, 0, 0, 0);
      rows.push({ type: 'day', key: `day-${dayStartMs}`, dayStartMs });
    }
    if (message.id === unreadDivider?.id) {
      rows.push({ type: 'unread', key: getDividerKey(unreadDivider), count: unreadDivider.count });
    }
    const isFirstInRun =
      rows.length > rowCount || !previousMessage || !isSameRun(previousMessage, message);
    rows.push(
      internRow({ type: 'message', key: message.id, message, status, isFirstInRun, isStored }),
    );
    previousMessage = message;
  }

  for (const message of storedMessages) {
    const ownStatus = seenUntil !== null && message.createdAt <= seenUntil ? 'seen' : 'sent';
    appendMessage(message, message.senderId === memberId ? ownStatus : null, true);
  }
  if (!sources.hasNewer && sources.outboxMessages.length > 0) {
    for (const message of differenceBy(sources.outboxMessages, messages, ({ id }) => id)) {
      appendMessage(toDisplayMessage(message), message.status, false);
    }
  }
  return rows;
}
