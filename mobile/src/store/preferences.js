import { createSlice } from '@reduxjs/toolkit';

/** Choices that belong to the device rather than to a user. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'dark', serverUrl: null, shortcutsOff: false },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
