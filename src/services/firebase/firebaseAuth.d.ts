import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this under the `react-native` condition, but its types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
