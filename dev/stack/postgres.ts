import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

import { createConnectionError, readServiceAddress, type ServiceAddress } from './serviceAddress';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function runQuery(
  address: ServiceAddress,
  statement: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const client = new Client({ connectionString: address.url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch((error: unknown) => {
      throw createConnectionError('PostgreSQL', address, error);
    });
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

function getDatabaseName(address: ServiceAddress): string {
  return decodeURIComponent(new URL(address.url).pathname.slice(1));
}

function replaceDatabaseName(address: ServiceAddress, databaseName: string): ServiceAddress {
  const url = new URL(address.url);
  url.pathname = `/${databaseName}`;
  return { ...address, url: url.href };
}

/** Creates the database that `address` names, unless it exists. */
export async function createDatabase(address: ServiceAddress): Promise<void> {
  const name = getDatabaseName(address);
  const adminAddress = replaceDatabaseName(address, 'postgres');
  const match = await runQuery(adminAddress, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (match.rowCount === 0) {
    await runQuery(adminAddress, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(address: ServiceAddress): Promise<void> {
  await runQuery(
    replaceDatabaseName(address, 'postgres'),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(address))} WITH (FORCE)`,
  );
}

/** Creates an empty database with a random name, on the server at `TEST_DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const address = replaceDatabaseName(
    getTestPostgresAddress(),
    `tagtill_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(address);
  return { url: address.url, drop: () => dropDatabase(address) };
}

function getTestPostgresAddress(): ServiceAddress {
  return readServiceAddress('TEST_DATABASE_URL', 'postgres://postgres@127.0.0.1:5432/postgres');
}
