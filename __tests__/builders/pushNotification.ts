import { randomUUID } from 'node:crypto';
import type { PushNotification } from '../../functions/src/services/PushSender';

export function buildPushNotification(overrides: Partial<PushNotification> = {}): PushNotification {
  return {
    tokens: [randomUUID()],
    platform: 'ios',
    title: 'Ada Sample',
    body: 'Say "hello"',
    target: { type: 'channel', id: 'channel-1' },
    collapseId: 'message-1',
    ...overrides,
  };
}
