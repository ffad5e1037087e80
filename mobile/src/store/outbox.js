import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

// An entry is { id, order, kind, lane, payload, failures, error }. With an error it has failed for good.
const entries = createEntityAdapter({ sortComparer: (left, right) => left.order - right.order });

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: entries.getInitialState(),
  reducers: {
    outboxLoaded: entries.setAll,
    entryPut: entries.setOne,
    entryRemoved: entries.removeOne,
  },
});

export const { outboxLoaded, entryPut, entryRemoved } = outboxSlice.actions;
export const { selectAll: selectOutbox } = entries.getSelectors((state) => state.outbox);
