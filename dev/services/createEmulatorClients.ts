import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/AppServices';
import { createFirebaseClients } from '../../src/services/firebase/createFirebaseClients';
import { endpoints } from '../endpoints/appEndpoints';
import { PROJECT_ID } from '../endpoints/endpoints';

export function createEmulatorClients(persistence: Persistence): FirebaseClients {
  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence);
  connectAuthEmulator(clients.auth, endpoints.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, endpoints.host, endpoints.ports.firestore);
  connectFunctionsEmulator(clients.functions, endpoints.host, endpoints.ports.functions);
  return clients;
}
