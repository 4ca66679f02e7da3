import type { AppServices } from '../services/AppServices';
import type { DurableStorage } from '../services/storage/DurableStorage';
import type { OfflineCache } from '../services/storage/OfflineCache';
import type { LiveQueryRegistry } from './core/LiveQueryRegistry';
import type { ReplicaRegistry } from './core/replica/ReplicaRegistry';

/** The `extraArgument` of thunks, endpoints and listeners. */
export interface StoreServices extends AppServices {
  offlineCache: OfflineCache;
  durableStorage: DurableStorage;
  liveQueries: LiveQueryRegistry;
  replicas: ReplicaRegistry;
}

/** The signed-in member, for a request. Live endpoints receive the account instead. */
export interface MemberArgument {
  memberId: string;
}
