import { SECOND_MS } from '@clubroom/domain';
import { chunk, partition, retry, Semaphore, uniq } from 'es-toolkit';
import { parseGorushFailures, toGorushNotification, type TokenFailure } from './gorushFormat';
import type { PushNotification, PushResult, PushSender } from './PushSender';

interface GatewaySettings {
  /** The gateway's push endpoint, such as `https://push.example.org/api/push`. */
  url: string;
  /** Sent as a bearer token, which the gateway's proxy checks. */
  accessToken: string;
  /** The APNs topic. APNs requires one, and gorush has no default. */
  iosBundleIdentifier: string;
}

/** FCM's limit for one batch. */
const MAX_TOKENS_PER_REQUEST = 500;
const MAX_CONCURRENT_REQUESTS = 16;
/** For one `send` call. It leaves a trigger with the default timeout time to queue the failures. */
const SEND_TIMEOUT_MS = 40 * SECOND_MS;
/** These retries span a restart of the gateway. The notification queue spans an outage. */
const RETRY_OPTIONS = { retries: 2, delay: 2 * SECOND_MS };

export class GatewayStatusError extends Error {
  constructor(readonly status: number) {
    super(`The push gateway responded with status ${status}`);
  }
}

/** False for a timeout, after which gorush continues sending. */
function isGatewayRestarting(error: unknown): boolean {
  if (error instanceof GatewayStatusError) return error.status === 502 || error.status === 503;
  return (error as { cause?: { code?: unknown } }).cause?.code === 'ECONNREFUSED';
}

async function postNotification(
  { url, accessToken, iosBundleIdentifier }: GatewaySettings,
  notification: PushNotification,
  signal: AbortSignal,
): Promise<TokenFailure[]> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      notifications: [toGorushNotification(notification, iosBundleIdentifier)],
    }),
    redirect: 'error',
    signal,
  });
  if (response.ok) return parseGorushFailures(await response.json(), notification.tokens);
  await response.body?.cancel();
  throw new GatewayStatusError(response.status);
}

function summarizeFailures(failures: TokenFailure[]): PushResult {
  const [invalid, failed] = partition(failures, ({ isTokenInvalid }) => isTokenInvalid);
  return {
    failedTokens: failed.map(({ token }) => token),
    failureReasons: uniq(failed.map(({ reason }) => reason)),
    invalidTokens: invalid.map(({ token }) => token),
  };
}

/** Posts notifications to the organization's gorush gateway. Rejects if every request failed. */
export function createGatewayPushSender(getSettings: () => GatewaySettings): PushSender {
  return {
    async send(notifications) {
      const settings = getSettings();
      const { protocol } = new URL(settings.url);
      if (protocol !== 'https:') {
        throw new RangeError(`The push gateway url must use https:, received ${protocol}`);
      }
      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
      const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
      const requestErrors: unknown[] = [];

      async function sendBatch(batch: PushNotification): Promise<TokenFailure[]> {
        await semaphore.acquire();
        try {
          return await retry(() => postNotification(settings, batch, signal), {
            ...RETRY_OPTIONS,
            shouldRetry: isGatewayRestarting,
          });
        } catch (error) {
          requestErrors.push(error);
          const failure = { reason: String(error), isTokenInvalid: false };
          return batch.tokens.map((token) => ({ ...failure, token }));
        } finally {
          semaphore.release();
        }
      }

      const batches = notifications.flatMap((notification) =>
        chunk(notification.tokens, MAX_TOKENS_PER_REQUEST).map((tokens) => ({
          ...notification,
          tokens,
        })),
      );
      const failures = await Promise.all(batches.map(sendBatch));
      if (batches.length > 0 && requestErrors.length === batches.length) throw requestErrors[0];
      return summarizeFailures(failures.flat());
    },
  };
}
