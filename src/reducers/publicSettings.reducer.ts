import type { PublicSettings } from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PublicSettingsState {
  settings: PublicSettings | null;
  isUpdateRequired: boolean;
}

const initialState: PublicSettingsState = { settings: null, isUpdateRequired: false };

const publicSettingsSlice = createSlice({
  name: 'publicSettings',
  initialState,
  reducers: {
    publicSettingsChanged: (_state, { payload }: PayloadAction<PublicSettingsState>) => payload,
  },
  selectors: {
    selectPublicSettings: (state) => state.settings,
    selectIsUpdateRequired: (state) => state.isUpdateRequired,
  },
});

export const publicSettingsReducer = publicSettingsSlice.reducer;
export const { publicSettingsChanged } = publicSettingsSlice.actions;
export const { selectIsUpdateRequired, selectPublicSettings } = publicSettingsSlice.selectors;
