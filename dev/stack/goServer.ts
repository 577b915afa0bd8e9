import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { CACHE_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { runCommand } from './processes';
import { waitUntilReady } from './readiness';

const EXECUTABLE_PATH = path.join(CACHE_DIRECTORY, 'tagtill-server');

export interface GoServerOptions {
  databaseUrl: string;
  redisUrl: string;
  smtpPort: number;
  /** Defaults to a free port. */
  port?: number;
  /** Overrides the server's other variables. */
  environment?: Record<string, string>;
}

export interface GoServer {
  url: string;
  port: number;
  processId: number;
  /** Sends `signal`, SIGTERM by default, and waits until the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Go leaves an up-to-date executable alone. `-buildvcs=false` keeps it so across commits. */
export async function buildGoServer(): Promise<void> {
  const buildArguments = ['build', '-buildvcs=false', '-o', EXECUTABLE_PATH, './cmd/tagtill'];
  await runCommand('go', ['-C', 'server', ...buildArguments]);
}

/** Starts the executable of `buildGoServer`, and waits until it has migrated the database. */
export async function startGoServer(options: GoServerOptions): Promise<GoServer> {
  const port = options.port ?? (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(EXECUTABLE_PATH, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      REDIS_URL: options.redisUrl,
      JWT_SECRET: 'a secret for development and tests only',
      HTTP_ADDRESS: `${LOOPBACK_HOST}:${port}`,
      PUBLIC_URL: url,
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(options.smtpPort),
      SMTP_TLS: 'none',
      SMTP_USERNAME: '',
      MAIL_FROM: 'Tagtill <mail@tagtill.test>',
      SUPPORT_EMAIL: 'support@tagtill.test',
      ...options.environment,
    },
  });
  await once(child, 'spawn');

  function killServer(): void {
    child.kill('SIGKILL');
  }
  process.once('exit', killServer);
  const exit = once(child, 'exit').finally(() => process.off('exit', killServer));

  await waitUntilReady(`${url}/readyz`, () => child.exitCode !== null);
  return {
    url,
    port,
    processId: Number(child.pid),
    stop: async (signal): Promise<void> => {
      child.kill(signal);
      await exit;
    },
  };
}
