import type { LastMessage } from '@clubroom/domain';

/** One row of the chat list. */
export interface Chat {
  channelId: string;
  /** The newest undeleted message, from the channel or the outbox. */
  lastMessage: LastMessage | null;
  /** Orders the list, in epoch ms. */
  activeAt: number;
  outboxStatus: 'pending' | 'failed' | null;
  unreadCount: number;
  isArchived: boolean;
  isMuted: boolean;
}
