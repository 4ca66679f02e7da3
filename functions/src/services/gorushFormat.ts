import { ANDROID_NOTIFICATION_CHANNEL_ID } from '@clubroom/domain';
import { z } from 'zod';
import type { PushNotification } from './PushSender';

const PLATFORM_CODES = { ios: 1, android: 2 } as const;
/** gorush's `log.hide_token` replaces this many characters at each end of a token. */
const TOKEN_MASK = '*'.repeat(10);

/** gorush reports only the APNs reason or the FCM message, without a code. */
const INVALID_TOKEN_ERROR =
  /unregistered|NotRegistered|ExpiredToken|BadDeviceToken|entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  counts: z.number(),
  /** The failures only. */
  logs: z.array(z.object({ token: z.string(), error: z.string() })),
});

export interface TokenFailure {
  token: string;
  reason: string;
  isTokenInvalid: boolean;
}

export function toGorushNotification(
  { tokens, platform, title, body, target, collapseId }: PushNotification,
  iosBundleIdentifier: string,
): object {
  const targetKey = `${target.type}:${target.id}`;
  // expo-notifications exposes `body` as the notification's data.
  const platformFields = {
    ios: {
      title,
      message: body,
      data: { body: target },
      sound: 'default',
      topic: iosBundleIdentifier,
      collapse_id: collapseId,
      'thread-id': targetKey,
    },
    // A data message, of which FCM keeps 100 for an offline device. A top-level `title`, `message`
    // or `sound` would make it a notification message, of which FCM keeps one.
    android: {
      data: {
        title,
        message: body,
        body: target,
        tag: targetKey,
        channelId: ANDROID_NOTIFICATION_CHANNEL_ID,
      },
    },
  }[platform];
  return { tokens, platform: PLATFORM_CODES[platform], priority: 'high', ...platformFields };
}

function maskToken(token: string): string {
  const { length } = TOKEN_MASK;
  if (token.length < 2 * length) return '*'.repeat(token.length);
  return token
    .replaceAll(token.slice(-length), TOKEN_MASK)
    .replaceAll(token.slice(0, length), TOKEN_MASK);
}

/** Lists the failures in gorush's response to one notification. Its status is 200 regardless. */
export function parseGorushFailures(responseBody: unknown, tokens: string[]): TokenFailure[] {
  const { counts, logs } = responseSchema.parse(responseBody);
  const batchFailure =
    counts < tokens.length
      ? 'the platform is disabled in the gateway'
      : logs.find(({ token }) => token === '')?.error;
  if (batchFailure !== undefined) {
    return tokens.map((token) => ({ token, reason: batchFailure, isTokenInvalid: false }));
  }
  const errorsByToken = new Map(logs.map(({ token, error }) => [token, error]));
  return tokens.flatMap((token) => {
    const error = errorsByToken.get(token) ?? errorsByToken.get(maskToken(token));
    if (error === undefined) return [];
    // A transport error of APNs quotes the request's URL, which holds the token.
    const reason = error.replaceAll(token, '[token]');
    return [{ token, reason, isTokenInvalid: INVALID_TOKEN_ERROR.test(error) }];
  });
}
