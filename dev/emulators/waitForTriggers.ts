import { MINUTE_MS } from '@clubroom/domain';
import { delay } from 'es-toolkit';
import { adminFirestore } from './adminContext';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 3 * MINUTE_MS;

/**
 * Resolves once the emulator has delivered the events of all earlier writes. It delivers them in
 * order, also to disabled triggers, so a bulk write delays every later trigger.
 */
export async function waitForTriggers(): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  const marker = await adminFirestore.collection('triggerMarkers').add({});
  while ((await marker.get()).exists) {
    if (performance.now() > deadlineMs) {
      throw new Error(`deleteTriggerMarker did not delete ${marker.path} within ${TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
