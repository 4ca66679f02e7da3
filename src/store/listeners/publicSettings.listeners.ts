import { toBrand } from '@clubroom/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import { connectivityChanged, selectIsOnline } from '../../reducers/connectivity.reducer';
import { appStarted } from '../../reducers/session.reducer';
import { applyBrand, restoreBrand, selectLiveAppearance } from '../brand';
import { refreshPublicSettings, restorePublicSettings } from '../publicSettings';
import type { AppStartListening } from '../storeTypes';

export function registerPublicSettingsListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, connectivityChanged),
    effect: async (action, { dispatch, getState }) => {
      if (appStarted.match(action))
        await Promise.all([dispatch(restoreBrand()), dispatch(restorePublicSettings())]);
      if (selectIsOnline(getState())) await dispatch(refreshPublicSettings());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectLiveAppearance(state) !== selectLiveAppearance(previousState),
    effect: (_action, { dispatch, getState }) => {
      const appearance = selectLiveAppearance(getState());
      if (appearance) dispatch(applyBrand(toBrand(appearance)));
    },
  });
}
