import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `{ text, tone?: 'success' | 'danger' | 'waiting' | 'notice', detail?, action?: { label, onPress } }` */
    toastShown: (_state, { payload }) => payload,
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
