import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { createQueryClient, refreshQueries } from '../api/queryClient';
import {
  getBazaarQueryPrefix,
  isPersistedQueryKey,
  LOCAL_QUERY_PREFIX,
  LOCAL_SALES_QUERY_PREFIX,
} from '../api/queryKeys';
import { watchRoleChanges } from '../api/roleChanges';
import type { DeviceServices } from '../services/types';
import { addNotice } from '../storage/syncStatusSlice';
import type { Device } from './device';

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
  if (selectedBazaar) {
    roleWatcher.receiveBazaar(selectedBazaar);
  }

  events.on('bazaarReceived', roleWatcher.receiveBazaar);
  events.on('membershipEnded', roleWatcher.removeBazaar);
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
