import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppConfig, AppServices, FirebaseClients } from '../AppServices';
import { createCalendarService } from './createCalendarService';
import { createConnectivityService } from './createConnectivityService';
import { createPasskeyService } from './createPasskeyService';
import { createPushService } from './createPushService';
import { createReleaseServices } from './createReleaseServices';
import { createShareService } from './createShareService';
import { createDeviceMediaServices } from './media/createDeviceMediaServices';

/** Creates the services of a phone. */
export function createDeviceServices(config: AppConfig, firebase: FirebaseClients): AppServices {
  return {
    ...createDeviceMediaServices(firebase.functions),
    ...createReleaseServices(config),
    config,
    firebase,
    storage: AsyncStorage,
    generateId: randomUUID,
    connectivity: createConnectivityService(),
    calendar: createCalendarService(),
    share: createShareService(),
    passkeys: createPasskeyService(),
    push: createPushService(),
  };
}
