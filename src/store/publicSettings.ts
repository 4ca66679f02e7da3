import { isVersionBelow, publicSettingsSchema, type PublicSettings } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { withTimeout } from '../api/core/withTimeout';
import { publicSettingsChanged, selectPublicSettings } from '../reducers/publicSettings.reducer';
import { readStoredJson } from '../services/storage/readStoredJson';
import { applyBrand, selectLiveAppearance } from './brand';
import type { AppThunk } from './storeTypes';

const STORAGE_KEY = 'publicSettings/v1';

function applyPublicSettings(settings: PublicSettings): AppThunk {
  return (dispatch, _getState, { appVersion }) => {
    const isUpdateRequired = isVersionBelow(appVersion, settings.minimumAppVersion);
    dispatch(publicSettingsChanged({ settings, isUpdateRequired }));
  };
}

export function restorePublicSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const settings = await readStoredJson(storage, STORAGE_KEY, publicSettingsSchema);
    if (settings && !selectPublicSettings(getState())) dispatch(applyPublicSettings(settings));
  };
}

/** Never rejects: the stored settings apply until a request succeeds. */
export function refreshPublicSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fetchPublicSettings, storage }) => {
    try {
      const settings = await withTimeout(fetchPublicSettings());
      // The CDN's copy can be a minute older than the listener's.
      if (!selectLiveAppearance(getState())) dispatch(applyBrand(settings.brand));
      if (isEqual(settings, selectPublicSettings(getState()))) return;
      dispatch(applyPublicSettings(settings));
      await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
    } catch (error) {
      console.warn('Cannot refresh the public settings', error);
    }
  };
}
