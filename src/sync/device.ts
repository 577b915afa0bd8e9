import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { createApiClient } from '../api/apiClient';
import type { DeviceServices } from '../services/types';
import { migrateDatabase } from '../storage/databaseMigrations';
import { openStore } from '../storage/store';
import { selectBazaar } from './bazaarSelection';
import { restoreSession, type SessionManager } from './session';
import { startSyncEngine, type SyncEngine } from './syncEngine';
import type { DeviceEvents, SyncContext } from './types';

export type SyncServices = Pick<
  DeviceServices,
  | 'clock'
  | 'network'
  | 'tokenStore'
  | 'keyValueStorage'
  | 'openDatabase'
  | 'deviceInfo'
  | 'errorReporter'
>;

/** The app without its screens. It has no module-level state, so one process can run several. */
export interface Device extends SyncContext {
  session: SessionManager;
  engine: SyncEngine;
  closeDevice: () => void;
}

/** Rejects, with all stored data unchanged, when any of it cannot be read. */
export async function openDevice(services: SyncServices): Promise<Device> {
  const { clock, network, deviceInfo, errorReporter } = services;
  const database = await services.openDatabase();
  await migrateDatabase(database);
  const storedToken = await services.tokenStore.readToken();
  const persistedStore = await openStore(services.keyValueStorage);

  const events = mitt<DeviceEvents>();
  const client = createApiClient({
    network,
    getToken: () => session.getToken(),
    onUnauthorized: () => {
      session.expireSession();
    },
    onRequestSettled: (hasApiResponse) => {
      events.emit('requestSettled', hasApiResponse);
    },
  });
  const context: SyncContext = {
    ...persistedStore,
    client,
    clock,
    network,
    database,
    deviceInfo,
    errorReporter,
    events,
    registerMutex: new Mutex(),
  };
  const session: SessionManager = await restoreSession(context, services.tokenStore, storedToken);
  selectBazaar(context, context.store.getState().session.selectedBazaar);
  const engine = startSyncEngine(context, session.getToken);

  return {
    ...context,
    session,
    engine,
    closeDevice: (): void => {
      engine.stopSync();
      events.all.clear();
      persistedStore.stopPersisting();
    },
  };
}
