import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { DeviceServices } from '../services/types';
import { addNotice } from '../storage/syncStatusSlice';
import type { Device } from '../sync/device';
import { removeListedBazaar, upsertListedBazaar } from './bazaarList';
import type { Bazaar } from './generated';
import { createQueryClient, refreshQueries } from './queryClient';
import {
  getBazaarQueryPrefix,
  isPersistedQueryKey,
  LOCAL_QUERY_PREFIX,
  LOCAL_SALES_QUERY_PREFIX,
  PERSISTED_QUERY_OPTIONS,
} from './queryKeys';
import { watchRoleChanges } from './roleChanges';

export interface QueryCache {
  queryClient: QueryClient;
  closeQueryCache: () => void;
}

/** Creates the query client, restores its saved queries, and invalidates them on `device.events`. */
export async function openQueryCache(
  device: Device,
  services: Pick<DeviceServices, 'keyValueStorage' | 'deviceInfo'>,
): Promise<QueryCache> {
  const { events, store, engine, errorReporter } = device;
  const queryClient = createQueryClient({
    onWriteSucceeded: engine.requestRefresh,
    onWriteRetrying: () => {
      store.dispatch(addNotice('writeRetrying'));
    },
  });
  const persistence: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: services.keyValueStorage, key: 'queries' }),
    buster: services.deviceInfo.appVersion,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
    dehydrateOptions: {
      // A query whose refresh failed keeps its data, which an offline start needs.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        isPersistedQueryKey(queryKey) && state.data !== undefined,
    },
  };
  try {
    await persistQueryClientRestore(persistence);
  } catch (error) {
    errorReporter.reportError(error, 'queryCacheRestore');
  }
  const stopPersisting = persistQueryClientSubscribe(persistence);

  const { user, selectedBazaar } = store.getState().session;
  if (!user) {
    queryClient.clear();
  }
  const roleWatcher = watchRoleChanges(queryClient);

  function receiveBazaar(bazaar: Bazaar): void {
    roleWatcher.setRole(bazaar.id, bazaar.role);
    upsertListedBazaar(queryClient, bazaar);
  }

  if (selectedBazaar) {
    receiveBazaar(selectedBazaar);
  }

  events.on('bazaarReceived', receiveBazaar);
  events.on('membershipEnded', (bazaarId) => {
    roleWatcher.setRole(bazaarId, undefined);
    removeListedBazaar(queryClient, bazaarId);
  });
  events.on('serverDataChanged', (bazaarId) => {
    refreshQueries(queryClient, bazaarId === null ? [] : getBazaarQueryPrefix(bazaarId));
  });
  events.on('catalogChanged', () => {
    refreshQueries(queryClient, LOCAL_QUERY_PREFIX);
  });
  events.on('salesChanged', () => {
    refreshQueries(queryClient, LOCAL_SALES_QUERY_PREFIX);
    refreshQueries(queryClient, LOCAL_QUERY_PREFIX);
  });
  events.on('sessionEnded', () => {
    queryClient.clear();
  });

  return {
    queryClient,
    closeQueryCache: (): void => {
      stopPersisting();
      roleWatcher.stopWatching();
      queryClient.clear();
    },
  };
}
