import { isAnyOf } from '@reduxjs/toolkit';
import { connectivityChanged, selectIsOnline } from '../../reducers/connectivity.reducer';
import { appStarted } from '../../reducers/session.reducer';
import { refreshPublicSettings, restorePublicSettings } from '../publicSettings';
import type { AppStartListening } from '../storeTypes';

export function registerPublicSettingsListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, connectivityChanged),
    effect: async (action, { dispatch, getState }) => {
      if (appStarted.match(action)) await dispatch(restorePublicSettings());
      if (selectIsOnline(getState())) await dispatch(refreshPublicSettings());
    },
  });
}
