import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../../services/storage/stored-schemas';
import { signedOut, stateRestored } from '../actions';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    sessionStarted: (_session, action: PayloadAction<Session>) =>
      action.payload,
    sessionExpired: session => session && { ...session, isExpired: true },
  },
  extraReducers: builder =>
    builder
      .addCase(
        stateRestored,
        (_session, { payload }) => payload.session ?? null,
      )
      .addCase(signedOut, () => null),
  selectors: {
    selectSession: session => session,
    selectActiveSession: session => (session?.isExpired ? null : session),
  },
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
export const { selectSession, selectActiveSession } = sessionSlice.selectors;
