import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { URL } from 'node:url';

import { listenOnLoopback, LOOPBACK_HOST } from '../stack/ports';

export interface TcpProxy {
  /** The target's URL, with the proxy's host and port. */
  url: string;
  /** Cutting resets the open connections, and every new one. */
  setCut: (isCut: boolean) => void;
  stop: () => Promise<void>;
}

/** Copies data in both directions, and destroys both sockets when either ends. */
export function joinSockets(first: Duplex, second: Duplex): void {
  function destroyBoth(): void {
    first.destroy();
    second.destroy();
  }
  pipeline(first, second, destroyBoth);
  pipeline(second, first, destroyBoth);
}

export async function startTcpProxy(targetUrl: string, defaultPort: number): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) {
      socket.destroy();
      return;
    }
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    joinSockets(
      socket,
      connect({ host: target.hostname, port: Number(target.port || defaultPort), noDelay: true }),
    );
  });
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;

  function setCut(value: boolean): void {
    isCut = value;
    for (const socket of isCut ? sockets : []) {
      socket.destroy();
    }
  }

  return {
    url: proxyUrl.href,
    setCut,
    stop: async () => {
      setCut(true);
      await once(server.close(), 'close');
    },
  };
}
