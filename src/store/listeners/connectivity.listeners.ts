import { resetConnection } from '../../api/network.api';
import { connectivityChanged } from '../../reducers/connectivity.reducer';
import { appStarted, appStopped } from '../../reducers/session.reducer';
import type { AppStartListening } from '../storeTypes';

export function registerConnectivityListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, extra: services, take }) => {
      const unsubscribe = services.connectivity.onChange((isOnline) => {
        void resetConnection(services, isOnline);
        dispatch(connectivityChanged(isOnline));
        if (isOnline) services.liveQueries.retryFailedQueries();
      });
      await take(appStopped.match);
      unsubscribe();
    },
  });
}
