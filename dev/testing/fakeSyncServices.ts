import { systemClock } from '../../src/services/systemClock';
import type { Clock, ErrorReporter, SqlDatabase } from '../../src/services/types';
import type { SyncServices } from '../../src/sync/device';
import { createKeyValueTokenStore } from '../stand-ins/keyValueTokenStore';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createNodeNetwork, type NodeNetwork } from './nodeNetwork';
import { openSqlJsDatabase } from './sqlJsDatabase';

/** The stored data belongs to this object, so opening it a second time is a restart of the app. */
export interface FakeSyncServices extends SyncServices {
  network: NodeNetwork;
  keyValueStorage: FakeStorage;
  errorReporter: jest.Mocked<ErrorReporter>;
}

export function createFakeSyncServices(options: {
  apiUrl: string;
  clock?: Clock;
}): FakeSyncServices {
  let database: Promise<SqlDatabase> | undefined;
  return {
    clock: options.clock ?? systemClock,
    network: createNodeNetwork(options.apiUrl),
    tokenStore: createKeyValueTokenStore(createFakeStorage()),
    keyValueStorage: createFakeStorage(),
    openDatabase: () => (database ??= openSqlJsDatabase()),
    deviceInfo: {
      suggestedName: 'Test phone',
      appVersion: '1.0.0',
      getLocale: () => ({ languageTag: 'en-US', currencyCode: 'EUR', timeZone: 'Europe/Berlin' }),
    },
    errorReporter: { reportError: jest.fn(), setUserId: jest.fn() },
  };
}
