import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the bound port. With `port` 0, the operating system chooses it. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns `preferredPort` if it is free, and otherwise any free port. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, preferredPort).catch(() => listenOnLoopback(server));
  await once(server.close(), 'close');
  return port;
}

/** Releases the port without waiting for open connections. */
export async function closeHttpServer(server: HttpServer): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}
