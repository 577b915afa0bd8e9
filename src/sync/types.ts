import type { Mutex } from 'async-mutex';
import type { Emitter } from 'mitt';

import type { ApiClient } from '../api/apiClient';
import type { Bazaar } from '../api/generated';
import type { Clock, DeviceInfo, ErrorReporter, Network, SqlDatabase } from '../services/types';
import type { PersistedStore } from '../storage/store';
import type { CartLine, LocalItem } from '../storage/types';

export type DeviceEvents = {
  bazaarReceived: Bazaar;
  /** The payload is the id of a bazaar that was deleted, or that the user was removed from. */
  membershipEnded: string;
  /** The payload says whether this API answered the request. */
  requestSettled: boolean;
  /** The payload is the id of the changed bazaar, or `null` when any data can have changed. */
  serverDataChanged: string | null;
  catalogChanged: undefined;
  /** The queue or the sale history changed. */
  salesChanged: undefined;
  resyncStarted: undefined;
  sessionEnded: undefined;
};

/** What the sync functions of one device share. */
export interface SyncContext extends PersistedStore {
  client: ApiClient;
  clock: Clock;
  network: Network;
  database: SqlDatabase;
  deviceInfo: Pick<DeviceInfo, 'suggestedName'>;
  errorReporter: ErrorReporter;
  events: Emitter<DeviceEvents>;
  /** Serializes cart changes, completing a sale, and reading `saleCount` for a heartbeat. */
  registerMutex: Mutex;
}

export type SellingBlock =
  'wrongRole' | 'bazaarNotOpen' | 'bazaarClosed' | 'registerClosed' | 'awaitingServer';

export interface BlockedResult {
  outcome: 'blocked';
  reason: SellingBlock;
}

export type AddLineResult =
  { outcome: 'added'; line: CartLine } | { outcome: 'cartFull' } | BlockedResult;

export type AddItemResult =
  | AddLineResult
  | { outcome: 'alreadyInCart' | 'sold' | 'withdrawn'; item: LocalItem }
  | { outcome: 'unknownCode'; isServerChecked: boolean };

export type AddManualLineResult = AddLineResult | { outcome: 'unknownVendor' };

export type CompleteSaleResult =
  | { outcome: 'completed'; saleId: string }
  | { outcome: 'storageFailed' | 'emptyCart' | 'insufficientAmount' }
  | BlockedResult;

export interface ItemLookupResult {
  item: LocalItem | null;
  /** Whether the server answered, so that a missing item does not exist. */
  isServerChecked: boolean;
}
