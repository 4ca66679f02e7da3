import { pushTargetSchema, SECOND_MS, type PushDevice, type PushTarget } from '@clubroom/domain';
import { isEqual, noop, without } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PushNotification } from '../functions/src/services/PushSender';
import type { PermissionService } from '../src/services/media/PermissionService';
import type { PushService } from '../src/services/push/PushService';
import type { KeyValueStorage } from '../src/services/storage/KeyValueStorage';
import { LAUNCH_TARGET_KEY, TOKEN_KEY } from './push/storageKeys';
import { sendRequest } from './server/sendRequest';

const POLL_INTERVAL_MS = SECOND_MS;

/** Receives what the functions sent to this device from the dev server. `FakePushBanner` shows it. */
export class FakePush implements PushService {
  private presented: PushNotification[] = [];
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private receiveListener: ((target: PushTarget) => boolean) | undefined;
  private openListener: ((target: PushTarget) => void) | undefined;
  private changeListener: (() => void) | undefined;

  constructor(
    private readonly serverUrl: string,
    private readonly permissions: PermissionService,
    private readonly storage: KeyValueStorage,
  ) {}

  async register(): Promise<PushDevice> {
    const token = (await this.storage.getItem(TOKEN_KEY)) ?? randomUUID();
    await this.storage.setItem(TOKEN_KEY, token);
    clearInterval(this.pollTimer);
    this.pollTimer = setInterval(() => {
      this.receiveNotifications(token).catch((error: unknown) => {
        console.warn('Cannot poll the dev server for pushes', error);
      });
    }, POLL_INTERVAL_MS);
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  }

  /** Keeps the token for the next `register`, as iOS may. */
  unregister(): Promise<void> {
    clearInterval(this.pollTimer);
    return Promise.resolve();
  }

  onTokenChange(): () => void {
    return noop;
  }

  onReceive(listener: (target: PushTarget) => boolean): () => void {
    this.receiveListener = listener;
    return () => (this.receiveListener = undefined);
  }

  onOpen(listener: (target: PushTarget) => void): () => void {
    this.openListener = listener;
    void this.openLaunchTarget();
    return () => (this.openListener = undefined);
  }

  dismiss(target: PushTarget): Promise<void> {
    this.setPresented(
      this.presented.filter((notification) => !isEqual(notification.target, target)),
    );
    return Promise.resolve();
  }

  dismissAll(): Promise<void> {
    this.setPresented([]);
    return Promise.resolve();
  }

  /** The preview has no app icon. */
  setBadgeCount(): Promise<void> {
    return Promise.resolve();
  }

  openNotification(notification: PushNotification): void {
    this.setPresented(without(this.presented, notification));
    this.openListener?.(notification.target);
  }

  readonly getPresented = (): PushNotification[] => this.presented;

  readonly onPresentedChange = (listener: () => void): (() => void) => {
    this.changeListener = listener;
    return () => (this.changeListener = undefined);
  };

  private setPresented(notifications: PushNotification[]): void {
    this.presented = notifications;
    this.changeListener?.();
  }

  private async receiveNotifications(token: string): Promise<void> {
    if ((await this.permissions.getStatus('notifications')) !== 'granted') return;
    const response = await sendRequest('POST', `${this.serverUrl}/push/deliveries/${token}`);
    for (const notification of (await response.json()) as PushNotification[]) {
      if (!this.receiveListener?.(notification.target)) continue;
      // As on Android, a target has one notification.
      await this.dismiss(notification.target);
      this.setPresented([...this.presented, notification]);
    }
  }

  private async openLaunchTarget(): Promise<void> {
    const json = await this.storage.getItem(LAUNCH_TARGET_KEY);
    if (json === null) return;
    await this.storage.multiRemove([LAUNCH_TARGET_KEY]);
    this.openListener?.(pushTargetSchema.parse(JSON.parse(json)));
  }
}
