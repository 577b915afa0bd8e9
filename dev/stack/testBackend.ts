import { startGoServer, type GoServer } from './goServer';
import { createTestDatabase } from './postgres';
import { assertRedisReachable, getTestRedisAddress } from './redis';
import { startSmtpSink, type SmtpSink } from './smtpSink';

export interface TestBackend {
  apiUrl: string;
  databaseUrl: string;
  redisUrl: string;
  server: GoServer;
  smtpSink: SmtpSink;
  /** Stops the server and the SMTP sink, and drops the database. */
  stop: () => Promise<void>;
}

/** Starts the server on an empty database of its own. Call `buildGoServer` first. */
export async function startTestBackend(environment?: Record<string, string>): Promise<TestBackend> {
  const redisAddress = getTestRedisAddress();
  await assertRedisReachable(redisAddress);
  const database = await createTestDatabase();
  const smtpSink = await startSmtpSink();
  const urls = { databaseUrl: database.url, redisUrl: redisAddress.url };

  async function releaseResources(): Promise<void> {
    await Promise.all([smtpSink.stop(), database.drop()]);
  }

  try {
    const server = await startGoServer({ ...urls, smtpPort: smtpSink.port, environment });
    return {
      ...urls,
      apiUrl: server.url,
      server,
      smtpSink,
      stop: () => server.stop('SIGKILL').then(releaseResources),
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
