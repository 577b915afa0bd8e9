import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 50;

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

/** Polls `url` until it answers with a success status. */
export async function waitUntilReady(url: string, hasExited = (): boolean => false): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    if (hasExited()) {
      throw new Error(`The process that serves ${url} exited during startup`);
    }
    const response = await fetch(url, { signal }).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not succeed within ${STARTUP_TIMEOUT_MS} ms`);
}
