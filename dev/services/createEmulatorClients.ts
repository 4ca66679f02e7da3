import { DEFAULT_REGION } from '@clubroom/domain';
import type { Persistence } from 'firebase/auth';
import type { FirebaseClients } from '../../src/services/AppServices';
import { createFirebaseClients } from '../../src/services/firebase/createFirebaseClients';
import { endpoints } from '../endpoints/appEndpoints';
import { connectEmulators, EMULATOR_APP_OPTIONS } from './connectEmulators';

export function createEmulatorClients(persistence: Persistence): FirebaseClients {
  const clients = createFirebaseClients(EMULATOR_APP_OPTIONS, DEFAULT_REGION, persistence);
  connectEmulators(clients, endpoints);
  return clients;
}
