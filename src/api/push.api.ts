import { collections, DAY_MS, type Account, type PushDevice } from '@clubroom/domain';
import { z } from 'zod';
import type { AppServices } from '../services/AppServices';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { readStoredJson } from '../services/storage/readStoredJson';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { REQUEST_TIMEOUT_MS, withTimeout } from './core/withTimeout';

/** Both keys belong to the device, so they outlive a sign-out. */
const REGISTRATION_KEY = 'push/v1/registration';
const PROMPT_DISMISSAL_KEY = 'push/v1/isPromptDismissed';
const CALL_OPTIONS = { timeout: REQUEST_TIMEOUT_MS };
/** Bounds the outage if the server loses a token without a record on the account. */
export const MAX_REGISTRATION_AGE_MS = 3 * DAY_MS;

const registrationSchema = z.object({
  memberId: z.string(),
  token: z.string(),
  /** Absent while the outcome of the last call is unknown. */
  confirmation: z.object({ version: z.string(), confirmedAt: z.number() }).optional(),
});

type Registration = z.infer<typeof registrationSchema>;

/** Returns the member and token that the server may still hold for this device. */
export function readRegistration({ storage }: AppServices): Promise<Registration | undefined> {
  return readStoredJson(storage, REGISTRATION_KEY, registrationSchema);
}

function writeRegistration({ storage }: AppServices, registration: Registration): Promise<void> {
  return storage.setItem(REGISTRATION_KEY, JSON.stringify(registration));
}

/** Changes with `device`, and whenever the server has deleted a token of `account`. */
function getRegistrationVersion(account: Account, device: PushDevice): string {
  const deletedAt = account.deletionTimes[collections.deviceTokens.id];
  return JSON.stringify([account.id, account.sessionsValidAfter, deletedAt, device]);
}

/** Calls the server unless it has recently confirmed the same registration. */
export async function registerDevice(
  services: AppServices,
  account: Account,
  device: PushDevice,
): Promise<void> {
  const version = getRegistrationVersion(account, device);
  const previousRegistration = await readRegistration(services);
  const confirmation = previousRegistration?.confirmation;
  const ageMs = Math.abs(Date.now() - (confirmation?.confirmedAt ?? 0));
  if (confirmation?.version === version && ageMs < MAX_REGISTRATION_AGE_MS) return;
  if (previousRegistration && previousRegistration.token !== device.token)
    await invokeCallable(
      services.firebase,
      'unregisterDeviceToken',
      previousRegistration,
      CALL_OPTIONS,
    );

  const registration = { memberId: account.id, token: device.token };
  // Stored first: the call can succeed although its response is lost.
  await writeRegistration(services, registration);
  await invokeCallable(services.firebase, 'registerDeviceToken', device, CALL_OPTIONS);
  await writeRegistration(services, {
    ...registration,
    confirmation: { version, confirmedAt: Date.now() },
  });
}

/** Revokes the token on the device and on the server. Either one stops the pushes. */
export async function unregisterDevice(
  services: AppServices,
  { memberId, token }: Registration,
): Promise<void> {
  await writeRegistration(services, { memberId, token }).catch((error: unknown) => {
    console.warn(`Cannot write ${REGISTRATION_KEY}`, error);
  });
  await services.push.dismissAll();
  await Promise.all([
    withTimeout(services.push.unregister()).catch((error: unknown) => {
      console.warn('Cannot invalidate the push token on the device', error);
    }),
    invokeCallable(services.firebase, 'unregisterDeviceToken', { memberId, token }, CALL_OPTIONS),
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
