import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { endSession, startSession } from './actions';

interface DraftsState {
  /** Drafts outlast an expired session, for this user only. */
  ownerId: string | null;
  jsonByKey: Partial<Record<string, string>>;
}

const initialState: DraftsState = { ownerId: null, jsonByKey: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ key: string; json: string | undefined }>) {
      state.jsonByKey[payload.key] = payload.json;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(startSession, (state, { payload: user }) =>
        state.ownerId === user.id ? state : { ownerId: user.id, jsonByKey: {} },
      )
      .addCase(endSession, (state, { payload: cause }) =>
        cause === 'signedOut' ? initialState : state,
      );
  },
});

export const { setDraft } = draftsSlice.actions;
