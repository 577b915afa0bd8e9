import { once } from 'node:events';
import { connect } from 'node:net';
import { URL, urlToHttpOptions } from 'node:url';

import { createConnectionError, readServiceAddress, type ServiceAddress } from './serviceAddress';

const DEFAULT_REDIS_PORT = 6379;

export async function assertRedisReachable(address: ServiceAddress): Promise<void> {
  const { hostname, port } = urlToHttpOptions(new URL(address.url));
  const socket = connect(Number(port ?? DEFAULT_REDIS_PORT), hostname ?? undefined);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(10_000) });
  } catch (error) {
    throw createConnectionError('Redis', address, error);
  } finally {
    socket.destroy();
  }
}

/** Servers can share this database, because each prefixes its keys with its PostgreSQL database. */
export function getTestRedisAddress(): ServiceAddress {
  return readServiceAddress('TEST_REDIS_URL', 'redis://127.0.0.1:6379/15');
}
