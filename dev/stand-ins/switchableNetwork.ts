import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { Network } from '../../src/services/types';
import type { Toggle } from './toggle';

/** Wraps a network, so that it passes no request, response or event while `offline` is on. */
export function createSwitchableNetwork(
  network: Omit<Network, 'subscribeToConnectivity'>,
  offline: Toggle,
): Network {
  function assertOnline(): void {
    if (offline.isOn()) {
      throw new AxiosError('The offline switch is on', AxiosError.ERR_NETWORK);
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    assertOnline();
    const response = await getAdapter(network.httpAdapter)(config);
    assertOnline();
    return response;
  };

  return {
    apiUrl: network.apiUrl,
    httpAdapter,
    openSocket: (options) =>
      network.openSocket({
        ...options,
        onMessage: (message) => {
          if (!offline.isOn()) {
            options.onMessage(message);
          }
        },
      }),
    subscribeToConnectivity: (listener): (() => void) => {
      listener(!offline.isOn());
      return offline.subscribe((isOffline) => {
        listener(!isOffline);
      });
    },
  };
}
