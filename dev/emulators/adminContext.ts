import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { FunctionsContext } from '../../functions/src/core/FunctionsContext';
import { PROJECT_ID } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { devFunctionsServices } from '../functions/devFunctionsServices';

// The Admin SDK takes emulator addresses only from the environment.
process.env.FIRESTORE_EMULATOR_HOST = new URL(endpoints.firestoreUrl).host;
process.env.FIREBASE_AUTH_EMULATOR_HOST = new URL(endpoints.authUrl).host;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: PROJECT_ID }, 'tooling');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);

/** Runs handlers in the calling process, on the same services as the Functions emulator. */
export const functionsContext: FunctionsContext = {
  ...devFunctionsServices,
  auth: adminAuth,
  firestore: adminFirestore,
};
