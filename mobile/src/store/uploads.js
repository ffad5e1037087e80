import { createSlice } from '@reduxjs/toolkit';

// How much of each file has reached the server, from 0 to 1, by its id.
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadAdvanced: (state, { payload: { id, share } }) => void (state[id] = share),
    uploadEnded: (state, { payload: id }) => void delete state[id],
  },
});

export const { uploadAdvanced, uploadEnded } = uploadsSlice.actions;
