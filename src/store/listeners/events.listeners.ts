import { SECOND_MS } from '@clubroom/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import { calendarApi } from '../../api/calendar.api';
import { connectivityChanged, selectIsOnline } from '../../reducers/connectivity.reducer';
import { memberActivated, memberDeactivated, selectAccount } from '../../reducers/session.reducer';
import { prefetchEvents } from '../events/prefetchEvents';
import type { AppStartListening } from '../storeTypes';
import { registerSessionTask } from './registerSessionTask';

/** A network change during the launch aborts the reads, so a failed attempt is repeated. */
const ATTEMPT_DELAYS_MS = [0, 2 * SECOND_MS, 30 * SECOND_MS];

export function registerEventListeners(startListening: AppStartListening): void {
  registerSessionTask(startListening, prefetchEvents);

  startListening({
    matcher: isAnyOf(memberActivated, memberDeactivated, connectivityChanged),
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
