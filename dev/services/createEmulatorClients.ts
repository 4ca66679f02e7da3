import { DEFAULT_REGION } from '@clubroom/domain';
import type { Persistence } from 'firebase/auth';
import type { FirebaseClients } from '../../src/services/AppServices';
import { createFirebaseClients } from '../../src/services/firebase/createFirebaseClients';
import { endpoints } from '../endpoints/appEndpoints';
import { connectEmulators, EMULATOR_APP_OPTIONS } from './connectEmulators';

/** Auth stores its session under the API key, so each `sessionName` signs in separately. */
export function createEmulatorClients(persistence: Persistence, sessionName = ''): FirebaseClients {
  const options = { ...EMULATOR_APP_OPTIONS, apiKey: EMULATOR_APP_OPTIONS.apiKey + sessionName };
  const clients = createFirebaseClients(options, DEFAULT_REGION, persistence);
  connectEmulators(clients, endpoints);
  return clients;
}
