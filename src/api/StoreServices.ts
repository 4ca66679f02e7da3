import type { AppServices } from '../services/AppServices';
import type { DurableStorage } from '../services/storage/DurableStorage';
import type { OfflineCache } from '../services/storage/OfflineCache';
import type { LiveController } from './core/LiveController';

/** The `extraArgument` of thunks, endpoints and listeners. */
export interface StoreServices extends AppServices {
  offlineCache: OfflineCache;
  durableStorage: DurableStorage;
  /** The open subscriptions and paginated lists, by `controllerId`. */
  liveControllers: Map<string, LiveController>;
}

/** Endpoints that use the offline cache take the id of the member who owns it. */
export interface MemberArgument {
  memberId: string;
}
