import type { ReplicatedDocument } from '../../../services/storage/ReplicaStore';
import type { Replica } from './Replica';

/** Resolves once `replica` includes this device's acknowledged writes, or no list follows it. */
export function waitForOwnWrites(replica: Replica<ReplicatedDocument>): Promise<void> {
  return new Promise((resolve) => {
    const stopObserving = replica.observe(checkReplica);
    function checkReplica(): void {
      if (replica.hasSubscriber && !replica.hasOwnWrites) return;
      stopObserving();
      resolve();
    }
    checkReplica();
  });
}
