import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { startGoServer, type GoServer } from '../stack/goServer';
import { createTestDatabase, runQuery } from '../stack/postgres';
import { assertRedisReachable, getTestRedisAddress } from '../stack/redis';
import { startSmtpSink } from '../stack/smtpSink';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

const SERVER_COUNT = 2;
const runProgram = promisify(execFile);

/** The functions that release a run's resources, in order of acquisition. */
export type Cleanups = (() => unknown)[];

export interface ServerCluster {
  /** The first server's own address, which no fault of the load balancer affects. */
  directUrl: string;
  serverPorts: number[];
  postgresProxy: TcpProxy;
  redisProxy: TcpProxy;
  killServer: (index: number) => Promise<void>;
  restartServer: (index: number) => Promise<void>;
  dumpDatabase: () => Promise<Buffer>;
  /** Restarts the servers on the contents of `backup`. Returns how many sales that removed. */
  restoreDatabase: (backup: Buffer) => Promise<number>;
}

/** Starts the servers on a database of their own. They reach it and Redis only through proxies. */
export async function startServerCluster(cleanups: Cleanups): Promise<ServerCluster> {
  const redisAddress = getTestRedisAddress();
  await assertRedisReachable(redisAddress);
  const database = await createTestDatabase();
  cleanups.push(database.drop);
  const smtpSink = await startSmtpSink();
  const postgresProxy = await startTcpProxy(database.url, 5432);
  const redisProxy = await startTcpProxy(redisAddress.url, 6379);
  const servers: GoServer[] = [];

  async function killServer(index: number): Promise<void> {
    await servers[index].stop('SIGKILL');
  }

  async function killAllServers(): Promise<void> {
    await Promise.all([...servers.keys()].map(killServer));
  }

  async function startServer(index: number): Promise<void> {
    servers[index] = await startGoServer({
      databaseUrl: postgresProxy.url,
      redisUrl: redisProxy.url,
      smtpPort: smtpSink.port,
      port: servers.at(index)?.port,
      // Every request during an outage logs an error.
      environment: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'error+1' },
    });
  }

  async function startAllServers(): Promise<void> {
    for (let index = 0; index < SERVER_COUNT; index += 1) {
      await startServer(index);
    }
  }

  async function dumpDatabase(): Promise<Buffer> {
    const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
    return (await runProgram('pg_dump', ['--format=custom', database.url], options)).stdout;
  }

  async function countSales(): Promise<number> {
    const address = { variableName: 'TEST_DATABASE_URL', url: database.url };
    return Number((await runQuery(address, 'SELECT FROM sales')).rowCount);
  }

  async function restoreDatabase(backup: Buffer): Promise<number> {
    await killAllServers();
    const saleCountBefore = await countSales();
    const restore = runProgram('pg_restore', [
      '--clean',
      '--single-transaction',
      `--dbname=${database.url}`,
    ]);
    restore.child.stdin?.end(backup);
    await restore;
    const removedSaleCount = saleCountBefore - (await countSales());
    await startAllServers();
    return removedSaleCount;
  }

  cleanups.push(smtpSink.stop, postgresProxy.stop, redisProxy.stop, killAllServers);
  await startAllServers();
  return {
    directUrl: servers[0].url,
    serverPorts: servers.map(({ port }) => port),
    postgresProxy,
    redisProxy,
    killServer,
    restartServer: startServer,
    dumpDatabase,
    restoreDatabase,
  };
}
