import { endpoints } from '../endpoints/nodeEndpoints';
import { sendRequest } from '../server/sendRequest';

/** Discards the trigger events of `operation`'s writes. Ending it reloads the functions. */
export async function runWithoutTriggers<T>(operation: () => Promise<T>): Promise<T> {
  await sendRequest('PUT', `${endpoints.hubUrl}/functions/disableBackgroundTriggers`);
  try {
    return await operation();
  } finally {
    await sendRequest('PUT', `${endpoints.hubUrl}/functions/enableBackgroundTriggers`);
  }
}
