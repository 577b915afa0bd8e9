import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Bazaar } from '../api/generated';
import { beginSignOut, recordSale, revertSale, startSession } from './actions';
import { setSelectedBazaar } from './sessionSlice';
import type { DeviceNotice, PauseReason, RecordedSale } from './types';

/** The only slice that is not persisted. */
interface SyncStatusState {
  isOnline: boolean;
  isSigningOut: boolean;
  lastSelectedBazaar: Bazaar | null;
  /** Not shown yet. */
  notices: DeviceNotice[];
  /** The queued sale whose storage write is in progress. */
  unconfirmedSale: RecordedSale | null;
  /** By bazaar id. */
  pauseReasons: Partial<Record<string, PauseReason>>;
  /** By bazaar id: from 0 to 1, during a download of the whole catalog. */
  downloadProgress: Partial<Record<string, number>>;
}

const initialState: SyncStatusState = {
  isOnline: true,
  isSigningOut: false,
  lastSelectedBazaar: null,
  notices: [],
  unconfirmedSale: null,
  pauseReasons: {},
  downloadProgress: {},
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    setOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    addNotice(state, { payload }: PayloadAction<DeviceNotice>) {
      state.notices.push(payload);
    },
    clearNotices(state) {
      state.notices = [];
    },
    confirmSale(state) {
      state.unconfirmedSale = null;
    },
    setPauseReason(state, { payload }: PayloadAction<{ bazaarId: string; reason?: PauseReason }>) {
      state.pauseReasons[payload.bazaarId] = payload.reason;
    },
    setDownloadProgress(
      state,
      { payload }: PayloadAction<{ bazaarId: string; progress?: number }>,
    ) {
      state.downloadProgress[payload.bazaarId] = payload.progress;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(recordSale, (state, { payload: sale }) => {
        state.unconfirmedSale = sale;
      })
      .addCase(revertSale, (state) => {
        state.unconfirmedSale = null;
      })
      .addCase(setSelectedBazaar, (state, { payload: bazaar }) => {
        state.lastSelectedBazaar = bazaar ?? state.lastSelectedBazaar;
      })
      .addCase(beginSignOut, (state) => {
        state.isSigningOut = true;
      })
      .addCase(startSession, (state) => {
        state.isSigningOut = false;
        state.pauseReasons = {};
      });
  },
});

export const {
  setOnline,
  addNotice,
  clearNotices,
  confirmSale,
  setPauseReason,
  setDownloadProgress,
} = syncStatusSlice.actions;
