import type { DraftAttachment, Message, OutboxMessage } from '@clubroom/domain';

/** A stored message, or a queued one whose attachments still have their local files. */
export interface DisplayMessage extends Omit<Message, 'attachments'> {
  attachments: Message['attachments'] | DraftAttachment[];
}

export type DeliveryStatus = OutboxMessage['status'] | 'seen';

export interface MessageRowData {
  type: 'incoming' | 'outgoing';
  key: string;
  message: DisplayMessage;
  /** Null for an incoming message. */
  status: DeliveryStatus | null;
  /** A run is consecutive messages from one sender, close in time. */
  isFirstInRun: boolean;
  isLastInRun: boolean;
}

export type ConversationRow =
  | MessageRowData
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'unread'; key: string; count: number };
