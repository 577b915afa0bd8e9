import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { openQueryCache } from '../api/queryCache';
import type { DeviceServices } from '../services/types';
import { openDevice, type Device } from '../sync/device';
import { DeviceContext } from './DeviceContext';
import { ServicesContext } from './ServicesContext';

interface DeviceProviderProps {
  services: DeviceServices;
  /** Shown instead of `children` when the stored data cannot be read. */
  renderStartupError: (retryStartup: () => void) => ReactNode;
  children: ReactNode;
}

interface Runtime {
  device: Device;
  queryClient: QueryClient;
  stopRuntime: () => void;
}

async function startRuntime(services: DeviceServices): Promise<Runtime | 'failed'> {
  try {
    const device = await openDevice(services);
    const { queryClient, closeQueryCache } = await openQueryCache(device, services);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        device.engine.requestSync();
      }
    });
    const stopRuntime = (): void => {
      appStateSubscription.remove();
      closeQueryCache();
      device.closeDevice();
    };
    return { device, queryClient, stopRuntime };
  } catch (error) {
    services.errorReporter.reportError(error, 'startup');
    return 'failed';
  }
}

/** Renders nothing until the stored data is read, so no screen can overwrite it. */
export function DeviceProvider(props: DeviceProviderProps): ReactElement {
  const { services, renderStartupError, children } = props;
  const [runtime, setRuntime] = useState<Runtime | 'starting' | 'failed'>('starting');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isMounted = true;
    const startup = startRuntime(services);
    void startup.then((result) => {
      if (isMounted) {
        setRuntime(result);
      }
    });
    return (): void => {
      isMounted = false;
      void startup.then((result) => {
        if (result !== 'failed') {
          result.stopRuntime();
        }
      });
    };
  }, [services, attemptCount]);

  function retryStartup(): void {
    setRuntime('starting');
    setAttemptCount(attemptCount + 1);
  }

  return (
    <ServicesContext value={services}>
      {runtime === 'failed' && renderStartupError(retryStartup)}
      {typeof runtime === 'object' && (
        <DeviceContext value={runtime.device}>
          <StoreProvider store={runtime.device.store}>
            <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
          </StoreProvider>
        </DeviceContext>
      )}
    </ServicesContext>
  );
}
