import { randomUUID } from 'node:crypto';
import type { Message } from '@clubroom/domain';

/** `updatedAt` follows `createdAt` unless it is overridden. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const { createdAt = Date.now() } = overrides;
  return {
    id: randomUUID(),
    channelId: randomUUID(),
    senderId: randomUUID(),
    text: 'See you on Thursday',
    attachments: [],
    replyToId: null,
    reactionCounts: {},
    createdAt,
    updatedAt: createdAt,
    editedAt: null,
    deletedAt: null,
    ...overrides,
  };
}
