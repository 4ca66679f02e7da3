import type { Cursor, DraftAttachment, Message, OutboxMessage } from '@clubroom/domain';

/** A stored message, or a queued one whose attachments still have their local files. */
export interface DisplayMessage extends Omit<Message, 'attachments'> {
  attachments: Message['attachments'] | DraftAttachment[];
}

export type DeliveryStatus = OutboxMessage['status'] | 'seen';

export interface MessageRowData {
  type: 'message';
  key: string;
  message: DisplayMessage;
  /** Null for an incoming message. */
  status: DeliveryStatus | null;
  /** A run is consecutive messages from one sender, close in time. */
  isFirstInRun: boolean;
  /** False for a message from the outbox, whose `createdAt` is the device's time. */
  isStored: boolean;
}

export type ConversationRow =
  | MessageRowData
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'unread'; key: string; count: number };

/** The cursor of the first unread message, and the number of unread messages from there on. */
export interface UnreadDivider extends Cursor {
  count: number;
}
