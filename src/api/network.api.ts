import type { CallableOutput } from '@clubroom/domain';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { withTimeout } from './core/withTimeout';
import type { StoreServices } from './StoreServices';

/** Drops Firestore's connection and, if `isOnline`, opens a new one without the SDK's backoff. */
export async function resetConnection(
  { firebase, liveQueries }: StoreServices,
  isOnline: boolean,
): Promise<void> {
  const { firestore } = firebase;
  const disconnection = disableNetwork(firestore);
  liveQueries.reconnectQueries();
  // The SDK runs operations in call order, so later requests see the new connection.
  await Promise.all([disconnection, isOnline && enableNetwork(firestore)]);
}

export function readWriteStatus(services: AppServices): Promise<CallableOutput<'getWriteStatus'>> {
  return withTimeout(invokeCallable(services.firebase, 'getWriteStatus', {}));
}
