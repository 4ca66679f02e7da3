import { randomBytes } from 'node:crypto';
import type { FunctionsServices } from '../core/FunctionsContext';
import { GatewayStatusError } from '../services/createGatewayPushSender';
import { describeError, SettingError } from './SettingError';

const PROBES = [
  {
    platform: 'ios',
    keySettings: 'APNS_KEY_ID, APPLE_TEAM_ID, the APNs key and iosBundleIdentifier',
  },
  { platform: 'android', keySettings: "the FCM service account's key" },
] as const;

function throwRequestError(error: unknown): never {
  if (error instanceof GatewayStatusError && error.status === 401) {
    throw new SettingError(
      'PUSH_GATEWAY_TOKEN',
      'The gateway refuses it.',
      'Set the same value in Secret Manager and in gateway/.env.',
    );
  }
  throw new SettingError(
    'pushGatewayUrl',
    `The request failed (${describeError(error)}).`,
    'Check that the gateway runs with a trusted certificate, and that the address ends in /api/push.',
  );
}

/** Pushes to a random token. APNs and FCM call it invalid only if they accept the gateway's key. */
export async function checkGateway({ pushSender }: FunctionsServices): Promise<void> {
  for (const { platform, keySettings } of PROBES) {
    const token = randomBytes(32).toString('hex');
    const {
      failedTokens,
      failureReasons = [],
      invalidTokens,
    } = await pushSender
      .send([
        {
          platform,
          tokens: [token],
          title: 'Test',
          body: 'Test',
          target: { type: 'reports', id: '' },
          collapseId: 'healthCheck',
        },
      ])
      .catch(throwRequestError);
    if (failedTokens.length > 0) {
      throw new SettingError(
        'gateway/.env',
        `The gateway cannot send to ${platform} (${failureReasons.join(', ')}).`,
        `Check ${keySettings}, and that gateway/gorush.yml enables the platform.`,
      );
    }
    if (invalidTokens.length === 0) {
      throw new SettingError(
        'gateway/gorush.yml',
        'The gateway reports no failures, so none would be retried.',
        'Set core.sync to true.',
      );
    }
  }
}
