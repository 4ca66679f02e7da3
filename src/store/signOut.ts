import { endAuthSession, hasCachedDeletionRequest } from '../api/session.api';
import type { StoreServices } from '../api/StoreServices';
import { memberChanged, selectSession } from '../reducers/session.reducer';
import type { AppThunk } from './storeTypes';

async function clearDurableData(services: StoreServices, memberId: string): Promise<void> {
  await Promise.all([services.durableStorage.clear(memberId), services.files.clearPickedFiles()]);
}

/**
 * Keeps the drafts and the outbox for when the member returns, unless they requested deletion:
 * Firebase reports an account that was deleted while the app was closed as an expired sign-in.
 */
export async function clearExpiredSession(
  services: StoreServices,
  memberId: string,
): Promise<void> {
  const [isDeletionRequested] = await Promise.all([
    hasCachedDeletionRequest(services, memberId),
    services.offlineCache.clear(memberId),
  ]);
  if (isDeletionRequested) await clearDurableData(services, memberId);
}

/** Ends the session and removes all of the member's data from the device. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { memberId } = selectSession(getState());
    if (memberId === null) return;
    // Listeners close before the credentials are removed, so that none of them reports a denial.
    dispatch(memberChanged(null));
    try {
      await Promise.all([
        services.offlineCache.clear(memberId),
        clearDurableData(services, memberId),
      ]);
    } finally {
      await endAuthSession(services);
    }
  };
}
