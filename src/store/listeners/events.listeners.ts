import { calendarApi } from '../../api/calendar.api';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import { memberActivated, selectAccount } from '../../reducers/session.reducer';
import type { AppStartListening } from '../storeTypes';

export function registerEventListeners(startListening: AppStartListening): void {
  startListening({
    // A launch without a connection is made up for when the connection returns.
    predicate: (action, state, previousState) =>
      memberActivated.match(action) || (selectIsOnline(state) && !selectIsOnline(previousState)),
    effect: async (_action, api) => {
      const account = selectAccount(api.getState());
      if (account?.status !== 'active' || !selectIsOnline(api.getState())) return;
      const { error } = await api.dispatch(
        calendarApi.endpoints.syncCalendar.initiate({ memberId: account.id }, { track: false }),
      );
      if (error) console.warn('Calendar synchronization failed', error);
    },
  });
}
