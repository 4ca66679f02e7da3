import type { ChatNotice, Cursor, Message } from '@clubroom/domain';
import type { OutboxEntry } from '../../../../reducers/outbox.reducer';
import type { LocalContent } from '../../../../store/outbox/contentOverlay';

export type DisplayMessage = LocalContent<Message>;

export type DeliveryStatus = OutboxEntry['status'] | 'seen';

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
  | { type: 'day'; key: string; dayStartMs: number; isHistoryStart?: true }
  | { type: 'notice'; key: string; actorId: string; notice: ChatNotice }
  | { type: 'unread'; key: string; count: number };

/** The cursor of the first unread message, and the number of unread messages from there on. */
export interface UnreadDivider extends Cursor {
  count: number;
}
