import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/AppServices';
import { PROJECT_ID, type Endpoints } from '../endpoints/endpoints';

export const EMULATOR_APP_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  { authUrl, host, ports }: Endpoints,
): void {
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
