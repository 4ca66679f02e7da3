import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { FunctionsContext } from '../../functions/src/core/FunctionsContext';
import { PROJECT_ID } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { CALLER_HEADER, TOOLING_CALLER } from '../firestoreProxy/UsageLedger';
import { devFunctionsServices } from '../functions/devFunctionsServices';

// The Admin SDK takes emulator addresses only from the environment.
process.env.FIRESTORE_EMULATOR_HOST = new URL(endpoints.firestoreUrl).host;
process.env.FIREBASE_AUTH_EMULATOR_HOST = new URL(endpoints.authUrl).host;
process.env.METADATA_SERVER_DETECTION = 'none';

/** Returns a client whose operations the usage meter attributes to `TOOLING_CALLER`. */
export function createToolingFirestore(toolingApp: App): Firestore {
  const firestore = getFirestore(toolingApp);
  firestore.settings({ customHeaders: { [CALLER_HEADER]: TOOLING_CALLER } });
  return firestore;
}

const app = initializeApp({ projectId: PROJECT_ID }, 'tooling');

export const adminAuth = getAuth(app);
export const adminFirestore = createToolingFirestore(app);

/** Runs handlers in the calling process, on the same services as the Functions emulator. */
export const functionsContext: FunctionsContext = {
  ...devFunctionsServices,
  auth: adminAuth,
  firestore: adminFirestore,
};
