import { MINUTE_MS } from '@clubroom/domain';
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
  messages: readonly DisplayMessage[];
  /** The queued messages that are not in `messages`, oldest first. */
  outboxMessages: readonly DisplayMessage[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** True if the member cannot read the chat from its beginning. */
  isHistoryCutOff: boolean;
  unreadDivider: UnreadDivider | null;
  /** The message that the list scrolls to. */
  targetMessageId: string | null;
  /** The other participant's `readAt`, or null without receipts. */
  seenUntil: number | null;
}

export function getDividerKey({ id }: UnreadDivider): string {
  return `unread-${id}`;
}

function isSameRun(previousMessage: DisplayMessage, nextMessage: DisplayMessage): boolean {
  return (
    previousMessage.notice === undefined &&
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
  let previousMessage = sources.hasOlder && !isOldestRequired ? storedMessages.shift() : undefined;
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
      // The notice that adds a participant explains the cut-off itself.
      const isHistoryStart =
        sources.isHistoryCutOff && !sources.hasOlder && rowCount === 0 && !message.notice;
      rows.push({
        type: 'day',
        key: `day-${dayStartMs}`,
        dayStartMs,
        ...(isHistoryStart && { isHistoryStart }),
      });
    }
    if (message.id === unreadDivider?.id) {
      rows.push({ type: 'unread', key: getDividerKey(unreadDivider), count: unreadDivider.count });
    }
    const isFirstInRun =
      rows.length > rowCount || !previousMessage || !isSameRun(previousMessage, message);
    const { notice } = message;
    rows.push(
      notice
        ? { type: 'notice', key: message.id, actorId: message.senderId, notice }
        : internRow({ type: 'message', key: message.id, message, status, isFirstInRun, isStored }),
    );
    previousMessage = message;
  }

  function getStatus({ senderId, createdAt, outboxEntry }: DisplayMessage): DeliveryStatus | null {
    if (senderId !== memberId) return null;
    if (outboxEntry && outboxEntry.status !== 'sent') return outboxEntry.status;
    return seenUntil !== null && createdAt <= seenUntil ? 'seen' : 'sent';
  }

  for (const message of storedMessages) appendMessage(message, getStatus(message), true);
  for (const message of sources.hasNewer ? [] : sources.outboxMessages)
    appendMessage(message, message.outboxEntry?.status ?? 'sent', false);
  return rows;
}
