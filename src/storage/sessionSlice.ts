import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Bazaar, User } from '../api/generated';
import { endSession, startSession } from './actions';

interface SessionState {
  user: User | null;
  /** The last record that the server sent for the bazaar that the user has open. */
  selectedBazaar: Bazaar | null;
}

const initialState: SessionState = { user: null, selectedBazaar: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    setSelectedBazaar(state, { payload }: PayloadAction<Bazaar | null>) {
      state.selectedBazaar = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(startSession, (_state, { payload }) => ({ user: payload, selectedBazaar: null }))
      .addCase(endSession, () => initialState);
  },
});

export const { setUser, setSelectedBazaar } = sessionSlice.actions;
