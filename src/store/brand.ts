import { brandSchema, type Appearance, type Brand } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { appearanceApi } from '../api/appearance.api';
import type { RootState } from '../reducers';
import { brandChanged, selectBrand } from '../reducers/publicSettings.reducer';
import { readStoredJson } from '../services/storage/readStoredJson';
import type { AppThunk } from './storeTypes';

const STORAGE_KEY = 'brand/v1';

const selectAppearanceQuery = appearanceApi.endpoints.getAppearance.select(undefined);

/** Returns the stored appearance while a member's listener keeps it current. */
export function selectLiveAppearance(state: RootState): Appearance | null {
  const { data } = selectAppearanceQuery(state);
  return data?.isStale === false ? (data.value ?? null) : null;
}

export function restoreBrand(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const brand = await readStoredJson(storage, STORAGE_KEY, brandSchema);
    if (selectBrand(getState()) === undefined) dispatch(brandChanged(brand ?? null));
  };
}

/** Applies `brand` and stores it for the first frame of the next launch. */
export function applyBrand(brand: Brand): AppThunk {
  return (dispatch, getState, { storage }) => {
    if (isEqual(brand, selectBrand(getState()))) return;
    dispatch(brandChanged(brand));
    storage.setItem(STORAGE_KEY, JSON.stringify(brand)).catch((error: unknown) => {
      console.warn(`Cannot write ${STORAGE_KEY}`, error);
    });
  };
}
