import { ANDROID_NOTIFICATION_CHANNEL_ID, SECOND_MS } from '@clubroom/domain';
import { chunk } from 'es-toolkit';
import type { PushNotification, PushSender } from './PushSender';

interface GatewaySettings {
  /** The gateway's push endpoint, such as `https://push.example.org/api/push`. */
  url: string;
  /** Sent as a bearer token. gorush has no authentication, so its reverse proxy checks it. */
  accessToken: string;
  /** The APNs topic. APNs requires one, and gorush has no default. */
  iosBundleIdentifier: string;
}

const PLATFORM_CODES = { ios: 1, android: 2 } as const;
const MAX_TOKENS_PER_NOTIFICATION = 500;
/** Keeps a request below the 1 MB that reverse proxies commonly accept. */
const MAX_NOTIFICATIONS_PER_REQUEST = 8;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

function toGatewayNotifications(
  notification: PushNotification,
  iosBundleIdentifier: string,
): object[] {
  const { platform, title, body, target, collapseId } = notification;
  const platformFields = {
    ios: { topic: iosBundleIdentifier, 'thread-id': `${target.type}:${target.id}` },
    android: {
      android: { notification: { tag: collapseId, channel_id: ANDROID_NOTIFICATION_CHANNEL_ID } },
    },
  }[platform];
  return chunk(notification.tokens, MAX_TOKENS_PER_NOTIFICATION).map((tokens) => ({
    tokens,
    platform: PLATFORM_CODES[platform],
    title,
    message: body,
    // expo-notifications exposes `body` as the notification's data, and uses `tag` as its id.
    data: { body: target, tag: collapseId },
    collapse_id: collapseId,
    priority: 'high',
    sound: 'default',
    ...platformFields,
  }));
}

async function postNotifications(
  { url, accessToken }: GatewaySettings,
  notifications: object[],
): Promise<void> {
  const { protocol } = new URL(url);
  if (protocol !== 'https:') {
    throw new RangeError(`The push gateway url must use https:, received ${protocol}`);
  }
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ notifications }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The push gateway responded with status ${response.status}`);
}

/** Posts notifications to the organization's gateway, in gorush's request format. */
export function createGatewayPushSender(getSettings: () => GatewaySettings): PushSender {
  return {
    async send(notifications) {
      const settings = getSettings();
      const batches = chunk(
        notifications.flatMap((notification) =>
          toGatewayNotifications(notification, settings.iosBundleIdentifier),
        ),
        MAX_NOTIFICATIONS_PER_REQUEST,
      );
      const requests = batches.map((batch) => postNotifications(settings, batch));
      // Every request settles before a failure is thrown: a function that returned loses its CPU.
      await Promise.allSettled(requests);
      await Promise.all(requests);
      return { failedTokens: [], invalidTokens: [] };
    },
  };
}
