import type { PushDevice, PushTarget } from '@clubroom/domain';

export interface PushNotification {
  tokens: string[];
  platform: PushDevice['platform'];
  title: string;
  body: string;
  target: PushTarget;
  /** Identifies the cause, so that a device which receives it twice shows it once. */
  collapseId: string;
}

/** A token in neither list was accepted by APNs or FCM. */
export interface PushResult {
  /** The gateway, APNs or FCM failed for these tokens, and a later attempt may succeed. */
  failedTokens: string[];
  /** The distinct causes of `failedTokens`. They contain no token. */
  failureReasons?: string[];
  /** These tokens belong to no installation any more. That is not a failure of the service. */
  invalidTokens: string[];
}

export interface PushSender {
  /** A rejection means that nothing was sent. */
  send: (notifications: PushNotification[]) => Promise<PushResult>;
}
