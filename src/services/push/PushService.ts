import type { PushDevice, PushTarget } from '@clubroom/domain';

type Unsubscribe = () => void;

export interface PushService {
  /** Returns this installation's token. It never prompts for the permission. */
  register: () => Promise<PushDevice>;
  /** Stops showing pushes at once, and invalidates the token. Android rejects the latter offline. */
  unregister: () => Promise<void>;
  onTokenChange: (listener: (device: PushDevice) => void) => Unsubscribe;
  /** Reports each push that arrives in the foreground. It is shown if `listener` returns true. */
  onReceive: (listener: (target: PushTarget) => boolean) => Unsubscribe;
  /** Reports each tapped push once, including the one that launched the app. */
  onOpen: (listener: (target: PushTarget) => void) => Unsubscribe;
  /** Removes the delivered notifications of `target` from the notification centre. */
  dismiss: (target: PushTarget) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Sets the number on the app icon. Zero removes it. */
  setBadgeCount: (count: number) => Promise<void>;
}
