import { createSlice } from '@reduxjs/toolkit';

export const directoryReducer = createSlice({
  name: 'directory',
  initialState: {},
  reducers: {},
}).reducer;
