import type { PushTarget } from '@clubroom/domain';

export interface PushNotification {
  tokens: string[];
  platform: 'ios' | 'android';
  title: string;
  body: string;
  target: PushTarget;
  /** A device replaces an earlier notification with the same `collapseId`. */
  collapseId: string;
}

export interface PushSender {
  send: (notifications: PushNotification[]) => Promise<void>;
}
