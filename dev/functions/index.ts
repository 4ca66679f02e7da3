import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { statSync } from 'node:fs';
import { createFunctions } from '../../functions/src/createFunctions';
import { endpoints } from '../endpoints/nodeEndpoints';
import { devFunctionsServices } from './devFunctionsServices';

// The CLI sets the emulator's own address, which would bypass the Firestore proxy.
process.env.FIRESTORE_EMULATOR_HOST = new URL(endpoints.firestoreUrl).host;

const builtAtMs = statSync(__filename).mtimeMs;

export = {
  ...createFunctions(devFunctionsServices),
  /** The CLI reports readiness even if this bundle failed to load, so the scripts call this. */
  getBuildTime: onRequest((_request, response) => {
    response.json(builtAtMs);
  }),
  /** Signals to `waitForTriggers` that its event has been delivered. */
  deleteTriggerMarker: onDocumentCreated('triggerMarkers/{markerId}', ({ data }) =>
    data?.ref.delete(),
  ),
};
