import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { createSessionStorage } from '../device/createSessionStorage';

/** Keeps Firebase Authentication's session in the device's keychain or keystore. */
export function createSecurePersistence(): Persistence {
  return getReactNativePersistence(createSessionStorage());
}
