import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';

import type { KeyValueStorage } from '../services/types';
import { cartsSlice } from './cartsSlice';
import { createConfirmedStorage } from './confirmedStorage';
import { draftsSlice } from './draftsSlice';
import { queueSlice } from './queueSlice';
import { registersSlice } from './registersSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { migrateState, STATE_VERSION } from './stateMigrations';
import { syncStatusSlice } from './syncStatusSlice';

const rootReducer = combineSlices(
  sessionSlice,
  settingsSlice,
  draftsSlice,
  cartsSlice,
  queueSlice,
  registersSlice,
  syncStatusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/**
 * Each write serializes the whole queue, so writing after every upload of a long queue would take
 * quadratic time. A sale whose removal was not written yet is only uploaded again.
 */
const QUEUE_WRITE_INTERVAL_MS = 200;
/** A change to one of these is written at once, together with the queue. */
const UNTHROTTLED_SLICES = ['session', 'settings', 'drafts', 'carts', 'registers'] as const;

export interface PersistedStore {
  store: Store<RootState>;
  /** Resolves when the current state is in storage, and rejects when writing it fails. */
  confirmWrite: () => Promise<void>;
  stopPersisting: () => void;
}

/**
 * Reads and migrates the stored state before the store exists, and rejects if either fails.
 * By default, redux-persist overwrites the stored state after a failed or slow read.
 */
export async function openStore(keyValueStorage: KeyValueStorage): Promise<PersistedStore> {
  const storage = createConfirmedStorage(keyValueStorage);
  const config: PersistConfig<RootState> = {
    key: 'tagtill',
    version: STATE_VERSION,
    storage,
    blacklist: [syncStatusSlice.name],
    timeout: 0,
    throttle: QUEUE_WRITE_INTERVAL_MS,
  };
  const storedState = await migrateState((await getStoredState(config)) as PersistedState);

  const store = configureStore({
    reducer: persistReducer<RootState>(
      { ...config, getStoredState: () => Promise.resolve(storedState) },
      rootReducer,
    ),
    // The development checks traverse the whole queue on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => {
      resolve(startedPersistor);
    });
  });

  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const isWriteDue = UNTHROTTLED_SLICES.some((name) => state[name] !== previousState[name]);
    // flush() dispatches an action, and so calls this listener again.
    previousState = state;
    if (isWriteDue) {
      void persistor.flush();
    }
  });

  return {
    store,
    confirmWrite: (): Promise<void> => {
      // flush() calls setItem synchronously; its promise says nothing about the result.
      void persistor.flush();
      return storage.confirmLastWrite();
    },
    stopPersisting: (): void => {
      persistor.pause();
      void persistor.flush();
    },
  };
}
