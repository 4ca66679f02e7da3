import { endpoints } from '../endpoints/nodeEndpoints';
import { sendRequest } from '../server/sendRequest';

/** Discards the trigger events of all writes until `enableTriggers`. */
export async function disableTriggers(): Promise<void> {
  await sendRequest('PUT', `${endpoints.hubUrl}/functions/disableBackgroundTriggers`);
}

/**
 * Reloads the functions, which takes seconds. The disabled triggers stay registered, so each call
 * also adds one discarded delivery to every later event.
 */
export async function enableTriggers(): Promise<void> {
  await sendRequest('PUT', `${endpoints.hubUrl}/functions/enableBackgroundTriggers`);
}

export async function runWithoutTriggers<T>(operation: () => Promise<T>): Promise<T> {
  await disableTriggers();
  try {
    return await operation();
  } finally {
    await enableTriggers();
  }
}
