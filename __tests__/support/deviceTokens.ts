import type { Account, PushDevice } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { getDeviceTokenReference } from '../../functions/src/push/deviceTokens';
import { registerDeviceToken } from '../../functions/src/push/registerDeviceToken';
import { adminFirestore, functionsContext } from './admin';

/** Registers a new device for `caller` and returns its token. */
export async function registerTestDevice(
  caller: Account,
  platform: PushDevice['platform'] = 'ios',
) {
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
