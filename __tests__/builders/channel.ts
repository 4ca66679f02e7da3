import type { Channel, ChatPref, LastMessage } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

export function buildLastMessage(overrides: Partial<LastMessage> = {}): LastMessage {
  return {
    id: randomUUID(),
    senderId: randomUUID(),
    text: 'Hello',
    attachment: null,
    createdAt: 1000,
    ...overrides,
  };
}

export function buildChannel(overrides: Partial<Channel> = {}): Channel {
  const { id = randomUUID(), lastMessage = buildLastMessage() } = overrides;
  const updatedAt = lastMessage?.createdAt ?? 0;
  return { id, kind: 'group', memberIds: null, groupId: id, lastMessage, updatedAt, ...overrides };
}

export function buildChatPref(overrides: Partial<ChatPref> = {}): ChatPref {
  return {
    memberId: randomUUID(),
    channelId: randomUUID(),
    archived: false,
    archivedAt: null,
    mutedUntil: null,
    isPinned: false,
    isMarkedUnread: false,
    lastReadCursor: null,
    updatedAt: 0,
    ...overrides,
  };
}
