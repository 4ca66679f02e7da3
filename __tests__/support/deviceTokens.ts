import type { Account, PushDevice } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { getDeviceTokenReference } from '../../functions/src/push/deviceTokens';
import { registerDeviceToken } from '../../functions/src/push/registerDeviceToken';
import { adminFirestore, functionsContext } from './admin';
import { waitForQueuedNotifications } from './devServer';

/** Registers a new device for `caller` and returns its token. */
export async function registerTestDevice(
  caller: Account,
  platform: PushDevice['platform'] = 'ios',
) {
  // Otherwise the device could receive the notification of an earlier action.
  await waitForQueuedNotifications();
  const token = randomUUID();
  await registerDeviceToken(functionsContext, {
    caller,
    input: { token, platform },
    ipAddress: '',
  });
  return token;
}

export async function readTokenOwnerId(token: string) {
  return (await getDeviceTokenReference(adminFirestore, token).get()).get('memberId') as
    string | undefined;
}
