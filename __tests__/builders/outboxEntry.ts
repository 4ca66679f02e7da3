import { randomUUID } from 'node:crypto';
import type { ContentCreation } from '../../src/api/operations/contentOperations';
import type { Operation } from '../../src/api/operations/operations';
import type { OutboxEntry } from '../../src/reducers/outbox.reducer';

export function buildOutboxEntry(
  operation: Operation,
  overrides: Partial<OutboxEntry> = {},
): OutboxEntry {
  return {
    id: randomUUID(),
    memberId: 'me',
    operation,
    queuedAt: Date.now(),
    status: 'pending',
    sessionsValidAfter: null,
    ...overrides,
  };
}

export function buildMessageCreation(
  channelId: string,
  overrides: Partial<ContentCreation> = {},
): Operation {
  const destination = { kind: 'message', channelId, replyToId: null } as const;
  return {
    type: 'createContent',
    payload: { id: randomUUID(), destination, text: 'Queued', attachments: [], ...overrides },
  };
}
