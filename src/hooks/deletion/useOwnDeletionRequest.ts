import type { DeletionRequest } from '@clubroom/domain';
import { deletionApi } from '../../api/deletion.api';
import { useSubscription, type Subscription } from '../useSubscription';

export function useOwnDeletionRequest(): Subscription<DeletionRequest | null> {
  return useSubscription(deletionApi.endpoints.getOwnDeletionRequest, undefined);
}
