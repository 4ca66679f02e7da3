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
    effect: async (action, api) => {
      if (appStarted.match(action))
        await Promise.all([api.dispatch(restoreBrand()), api.dispatch(restorePublicSettings())]);
      if (selectIsOnline(api.getState())) await api.dispatch(refreshPublicSettings());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectLiveAppearance(state) !== selectLiveAppearance(previousState),
    effect: (_action, api) => {
      const appearance = selectLiveAppearance(api.getState());
      if (appearance) api.dispatch(applyBrand(toBrand(appearance)));
    },
  });
}
