import { createSlice } from '@reduxjs/toolkit';

const signedOutState = { user: null, expiresAt: null, endedBecause: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState: signedOutState,
  reducers: {
    signedIn: (_state, { payload: { user, expiresAt } }) => ({
      ...signedOutState,
      user,
      expiresAt,
    }),
    signedOut: (_state, { payload: reason }) => ({ ...signedOutState, endedBecause: reason }),
    profileLoaded(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
});

export const { signedIn, signedOut, profileLoaded } = accountSlice.actions;
