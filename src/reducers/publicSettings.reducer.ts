import type { Brand, PublicSettings } from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PublicSettingsState {
  settings: PublicSettings | null;
  isUpdateRequired: boolean;
  /** Undefined until the device's copy has been read, and null if it has none. */
  brand?: Brand | null;
}

const initialState: PublicSettingsState = { settings: null, isUpdateRequired: false };

const publicSettingsSlice = createSlice({
  name: 'publicSettings',
  initialState,
  reducers: {
    publicSettingsChanged: (
      state,
      { payload }: PayloadAction<Omit<PublicSettingsState, 'brand'>>,
    ) => ({ ...state, ...payload }),
    brandChanged: (state, { payload }: PayloadAction<Brand | null>) => {
      state.brand = payload;
    },
  },
  selectors: {
    selectBrand: (state) => state.brand,
    selectPublicSettings: (state) => state.settings,
    selectIsUpdateRequired: (state) => state.isUpdateRequired,
  },
});

export const publicSettingsReducer = publicSettingsSlice.reducer;
export const { brandChanged, publicSettingsChanged } = publicSettingsSlice.actions;
export const { selectBrand, selectIsUpdateRequired, selectPublicSettings } =
  publicSettingsSlice.selectors;
