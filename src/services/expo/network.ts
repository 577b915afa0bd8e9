import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';
import { bindWebSocket } from '../webSocket';

export function createNetwork(apiUrl: string): Network {
  // By default NetInfo asks a Google host, or on Android the system. Both report a hall's network
  // without internet access as offline, although it reaches the server.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, useNativeReachability: false });

  return {
    apiUrl,
    httpAdapter: 'xhr',
    openSocket: (options) => bindWebSocket(new WebSocket(options.url), options),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
  };
}
