import type { PushDevice } from '@clubroom/domain';
import { z } from 'zod';
import type { AppServices } from '../services/AppServices';
import { readStoredJson } from '../services/storage/readStoredJson';
import { baseApi } from './baseApi';
import { callFunction, createRequest } from './core/createRequest';
import { REQUEST_TIMEOUT_MS, withTimeout } from './core/withTimeout';

/** Both keys belong to the device, so they outlive a sign-out. */
const REGISTRATION_KEY = 'push/v1/registration';
const PROMPT_DISMISSAL_KEY = 'push/v1/isPromptDismissed';
const CALL_OPTIONS = { timeout: REQUEST_TIMEOUT_MS };

const registrationSchema = z.object({ memberId: z.string(), token: z.string() });

type Registration = z.infer<typeof registrationSchema>;

/** Returns the member and token that the server may still hold for this device. */
export function readRegistration({ storage }: AppServices): Promise<Registration | undefined> {
  return readStoredJson(storage, REGISTRATION_KEY, registrationSchema);
}

export async function registerDevice(
  services: AppServices,
  memberId: string,
  device: PushDevice,
): Promise<void> {
  const previousRegistration = await readRegistration(services);
  if (previousRegistration && previousRegistration.token !== device.token) {
    await callFunction(services, 'unregisterDeviceToken', previousRegistration, CALL_OPTIONS);
  }
  // Stored first: the call can succeed although its response is lost.
  await services.storage.setItem(
    REGISTRATION_KEY,
    JSON.stringify({ memberId, token: device.token }),
  );
  await callFunction(services, 'registerDeviceToken', device, CALL_OPTIONS);
}

/** Revokes the token on the device and on the server. Either one stops the pushes. */
export async function unregisterDevice(
  services: AppServices,
  registration: Registration,
): Promise<void> {
  await services.push.dismissAll();
  await Promise.all([
    withTimeout(services.push.unregister()).catch((error: unknown) => {
      console.warn('Cannot invalidate the push token on the device', error);
    }),
    callFunction(services, 'unregisterDeviceToken', registration, CALL_OPTIONS),
  ]);
  await services.storage.multiRemove([REGISTRATION_KEY]);
}

export const pushApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query(
      createRequest(async ({ permissions, storage }, _argument: undefined) => ({
        status: await permissions.getStatus('notifications'),
        isPromptDismissed: (await storage.getItem(PROMPT_DISMISSAL_KEY)) !== null,
      })),
    ),
    dismissNotificationPrompt: build.mutation(
      createRequest(({ storage }, _argument: undefined) =>
        storage.setItem(PROMPT_DISMISSAL_KEY, 'true'),
      ),
    ),
  }),
});
