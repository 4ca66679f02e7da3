import { endAuthSession } from '../api/session.api';
import { memberChanged, selectSession } from '../reducers/session.reducer';
import { signInLinkClosed } from '../reducers/signIn.reducer';
import { clearDurableData } from './clearDurableData';
import type { AppThunk } from './storeTypes';

/** Ends the session and removes all of the member's data from the device. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { memberId } = selectSession(getState());
    if (memberId === null) return;
    dispatch(signInLinkClosed());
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
