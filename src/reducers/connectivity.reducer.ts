import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const connectivityReducer = connectivitySlice.reducer;
export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
