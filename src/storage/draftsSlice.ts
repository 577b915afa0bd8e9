import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** JSON texts by user id, then by key. They outlast a session, and no other user sees them. */
type DraftsState = Partial<Record<string, Partial<Record<string, string>>>>;

interface DraftChange {
  userId: string;
  key: string;
  json: string | undefined;
}

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload: { userId, key, json } }: PayloadAction<DraftChange>) {
      state[userId] = { ...state[userId], [key]: json };
    },
  },
});

export const { setDraft } = draftsSlice.actions;
