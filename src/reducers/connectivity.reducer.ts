import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, serverClockOffsetMs: 0 },
  reducers: {
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
    /** The payload is the server's time minus the device's. */
    serverClockMeasured: (state, { payload: offsetMs }: PayloadAction<number>) => {
      state.serverClockOffsetMs = offsetMs;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectServerClockOffsetMs: (state) => state.serverClockOffsetMs,
  },
});

export const connectivityReducer = connectivitySlice.reducer;
export const { connectivityChanged, serverClockMeasured } = connectivitySlice.actions;
export const { selectIsOnline, selectServerClockOffsetMs } = connectivitySlice.selectors;
