import { createSlice } from '@reduxjs/toolkit';

const signedOut = { token: null, user: null, company: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...signedOut, ready: false, server: null, signOutReason: null },
  reducers: {
    /** Also brings the user's `cache` and outbox `entries`, as the device had stored them. */
    sessionOpened: (_, { payload }) => ({ ...payload.session, ready: true, signOutReason: null }),
    sessionClosed: (_, { payload: { server, reason = null } }) => ({
      ...signedOut,
      ready: true,
      server,
      signOutReason: reason,
    }),
    accountChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { sessionOpened, sessionClosed, accountChanged } = sessionSlice.actions;

export const selectSession = (state) => state.session;

/** Whose cache and outbox: one user on one server. */
export const ownerOf = ({ server, user }) => `${server}|${user.id}`;

export default sessionSlice;
