import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    connectionChanged(state, { payload: online }) {
      state.online = online;
    },
  },
  selectors: { selectOnline: (state) => state.online },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;

/** Calls `listener` each time the connection comes back. */
export function onBackOnline(store, listener) {
  let wasOnline = selectOnline(store.getState());
  return store.subscribe(() => {
    const online = selectOnline(store.getState());
    const cameBack = online && !wasOnline;
    wasOnline = online;
    if (cameBack) listener();
  });
}
