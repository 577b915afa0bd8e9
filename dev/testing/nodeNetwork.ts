import { WebSocket as NodeWebSocket } from 'ws';

import type { Network } from '../../src/services/types';
import { bindWebSocket } from '../../src/services/webSocket';
import { createSwitchableNetwork } from '../stand-ins/switchableNetwork';
import { createToggle } from '../stand-ins/toggle';

export interface NodeNetwork extends Network {
  setOffline: (isOffline: boolean) => void;
}

export function createNodeNetwork(apiUrl: string): NodeNetwork {
  const offline = createToggle(false);
  const openSocket: Network['openSocket'] = (options) => {
    // ws throws an error that has no listener. Its close event follows every error.
    const socket = new NodeWebSocket(options.url).on('error', () => undefined);
    return bindWebSocket(socket as unknown as WebSocket, options);
  };
  const network = createSwitchableNetwork({ apiUrl, httpAdapter: 'http', openSocket }, offline);
  return { ...network, setOffline: offline.setOn };
}
