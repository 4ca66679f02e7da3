// Follows gorush 1.23: router/server.go, notify/notification{,_apns,_fcm}.go and logx/log.go.
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

/** Strict, whereas gorush ignores a misspelt field. */
const notificationSchema = z.strictObject({
  tokens: z.array(z.string()).min(1).max(500),
  platform: z.literal([1, 2]),
  priority: z.enum(['normal', 'high']).optional(),
  title: z.string().optional(),
  message: z.string().optional(),
  sound: z.string().optional(),
  data: z.record(z.string(), z.unknown()).default({}),
  topic: z.string().optional(),
  android: z.object({ notification: z.unknown() }).optional(),
  collapse_id: z.string().max(64).optional(),
  'thread-id': z.string().optional(),
});

export interface GorushBehavior {
  /** The APNs reason or FCM message for each token that fails. */
  errorsByToken?: Record<string, string>;
  /** Fails a whole FCM batch. */
  batchError?: string;
  isPlatformEnabled?: boolean;
  /** `log.hide_token`. */
  isTokenHidden?: boolean;
}

export function toApnsRequest(gorushNotification: unknown) {
  const { title, message, sound, data, ...fields } = notificationSchema.parse(gorushNotification);
  return {
    topic: fields.topic,
    collapseId: fields.collapse_id,
    priority: fields.priority === 'high' ? 10 : 5,
    aps: { alert: { title, body: message }, sound, 'thread-id': fields['thread-id'] },
    userInfo: data,
  };
}

export function toFcmMessage(gorushNotification: unknown) {
  const { title, message, sound, data, ...fields } = notificationSchema.parse(gorushNotification);
  const hasNotification = [title, message, sound, fields.android?.notification].some(Boolean);
  return {
    topic: fields.topic,
    priority: fields.priority,
    notification: hasNotification ? { title, body: message } : null,
    data: mapValues(data, (value) => (typeof value === 'string' ? value : JSON.stringify(value))),
  };
}

/** Returns the tokens that a request reaches, and the response of gorush with `core.sync`. */
export function handleGorushRequest(requestBody: unknown, behavior: GorushBehavior = {}) {
  const {
    errorsByToken = {},
    batchError,
    isPlatformEnabled = true,
    isTokenHidden = true,
  } = behavior;
  const { notifications } = z
    .object({ notifications: z.array(notificationSchema).min(1).max(100) })
    .parse(requestBody);
  const tokens = isPlatformEnabled ? notifications.flatMap((entry) => entry.tokens) : [];
  const mask = '*'.repeat(10);
  const failures = batchError
    ? [{ token: '', error: batchError }]
    : tokens
        .filter((token) => token in errorsByToken)
        .map((token) => ({
          token: isTokenHidden ? mask + token.slice(10, -10) + mask : token,
          error: errorsByToken[token],
        }));
  return {
    deliveredTokens: batchError ? [] : tokens.filter((token) => !(token in errorsByToken)),
    responseBody: {
      success: 'ok',
      counts: tokens.length,
      logs: failures.map((failure) => ({ ...failure, type: 'failed-push' })),
    },
  };
}
