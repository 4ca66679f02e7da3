import type { LastMessage } from '@clubroom/domain';

/** One row of the chat list. */
export interface Chat {
  channelId: string;
  /** The newest undeleted message, from the channel or the outbox. */
  lastMessage: LastMessage | null;
  /** Orders the list, in epoch ms. Infinity for a chat that has only a draft. */
  activeAt: number;
  outboxStatus: 'pending' | 'failed' | null;
  unreadCount: number;
  isMarkedUnread: boolean;
  /** False while the chat is archived. */
  isPinned: boolean;
  hasUnreadMention: boolean;
  isArchived: boolean;
  isMuted: boolean;
}

export type ChatFilter = 'all' | 'unread' | 'direct' | 'groups';
