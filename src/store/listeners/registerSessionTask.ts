import { isAnyOf } from '@reduxjs/toolkit';
import { memberActivated, memberDeactivated } from '../../reducers/session.reducer';
import type { AppListenerApi, AppStartListening } from '../storeTypes';

export type SessionTask = (api: AppListenerApi, memberId: string) => Promise<never>;

/** Runs `runTask` from a member's activation until their deactivation cancels it. */
export function registerSessionTask(startListening: AppStartListening, runTask: SessionTask): void {
  startListening({
    matcher: isAnyOf(memberActivated, memberDeactivated),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      if (memberActivated.match(action)) await runTask(api, action.payload.memberId);
    },
  });
}
