import type { SqlDatabase } from '../../src/services/types';
import type { SyncServices } from '../../src/sync/device';
import { createKeyValueTokenStore } from '../stand-ins/keyValueTokenStore';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createNodeNetwork, type NodeNetwork } from './nodeNetwork';
import { openSqlJsDatabase } from './sqlJsDatabase';

/** The stored data belongs to this object, so opening it a second time is a restart of the app. */
export interface FakeHardware extends Omit<SyncServices, 'clock' | 'errorReporter'> {
  network: NodeNetwork;
  keyValueStorage: FakeStorage;
}

export function createFakeHardware(apiUrl: string): FakeHardware {
  let database: Promise<SqlDatabase> | undefined;
  return {
    network: createNodeNetwork(apiUrl),
    tokenStore: createKeyValueTokenStore(createFakeStorage()),
    keyValueStorage: createFakeStorage(),
    openDatabase: () => (database ??= openSqlJsDatabase()),
    deviceInfo: {
      suggestedName: 'Test phone',
      appVersion: '1.0.0',
      getLocale: () => ({ languageTag: 'en-US', currencyCode: 'EUR', timeZone: 'Europe/Berlin' }),
    },
  };
}
