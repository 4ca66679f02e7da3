import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { subscribe } from 'node:diagnostics_channel';
import { statSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { createFunctions } from '../../functions/src/createFunctions';
import { endpoints } from '../endpoints/nodeEndpoints';
import { devFunctionsServices } from './devFunctionsServices';

// The CLI sets the emulator's own address, which would bypass the Firestore proxy.
process.env.FIRESTORE_EMULATOR_HOST = new URL(endpoints.firestoreUrl).host;

// The CLI names the next function over IPC, and a request on a kept-alive connection can overtake
// that message and run the previous function. One on a new connection cannot.
subscribe('http.server.request.start', (message) => {
  (message as { response: ServerResponse }).response.setHeader('connection', 'close');
});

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
