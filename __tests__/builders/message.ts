import type { OutboxMessage } from '@clubroom/domain';
import { pick } from 'es-toolkit';
import { buildMessage } from '../../dev/seed/buildMessage';

export { buildMessage };

export function buildOutboxMessage(overrides: Partial<OutboxMessage> = {}): OutboxMessage {
  return {
    ...pick(buildMessage(), ['id', 'channelId', 'senderId', 'text', 'replyToId']),
    attachments: [],
    queuedAt: Date.now(),
    status: 'pending',
    ...overrides,
  };
}
