import { SECOND_MS } from '@clubroom/domain';
import { calendarApi } from '../../api/calendar.api';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import { memberActivated, memberDeactivated, selectAccount } from '../../reducers/session.reducer';
import type { AppStartListening } from '../storeTypes';

/** A network change during the launch aborts the reads, so a failed attempt is repeated. */
const ATTEMPT_DELAYS_MS = [0, 2 * SECOND_MS, 30 * SECOND_MS];

export function registerEventListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      memberActivated.match(action) ||
      memberDeactivated.match(action) ||
      selectIsOnline(state) !== selectIsOnline(previousState),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      const account = memberDeactivated.match(action) ? null : selectAccount(api.getState());
      if (account?.status !== 'active' || !selectIsOnline(api.getState())) return;
      for (const delayMs of ATTEMPT_DELAYS_MS) {
        await api.delay(delayMs);
        const { error } = await api.dispatch(
          calendarApi.endpoints.syncCalendar.initiate({ memberId: account.id }, { track: false }),
        );
        if (!error) return;
        console.warn('Calendar synchronization failed', error);
      }
    },
  });
}
