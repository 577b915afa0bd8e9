import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { toString as renderQrCode } from 'qrcode';

import { seedDemoData } from '../demo/demoData';
import { TEST_LOGINS } from '../demo/testLogins';
import { EXPO_ENVIRONMENT } from '../stack/expoCli';
import { buildGoServer, startGoServer } from '../stack/goServer';
import { PREVIEW_DIRECTORY } from '../stack/paths';
import { findFreePort } from '../stack/ports';
import { createDatabase, dropDatabase, runQuery } from '../stack/postgres';
import { runMain } from '../stack/processes';
import { waitUntilReady } from '../stack/readiness';
import { assertRedisReachable } from '../stack/redis';
import { readServiceAddress, type ServiceAddress } from '../stack/serviceAddress';
import { startSmtpSink, type Mail } from '../stack/smtpSink';

interface Endpoints {
  /** The address at which a phone reaches this computer. `localhost` admits no other device. */
  host: string;
  apiPort: number;
  metroPort: number;
  previewPort: number;
}

/** Skips the interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(
      ([name]) => !/^(br-|bridge|docker|tailscale|u?tun|vbox|veth|virbr|vmnet|wg)/i.test(name),
    )
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

async function chooseEndpoints(): Promise<Endpoints> {
  const firstPort = Number(process.env.DEV_PORT ?? 8080);
  return {
    host: process.env.DEV_HOST ?? findLanAddress() ?? 'localhost',
    apiPort: await findFreePort(firstPort),
    metroPort: await findFreePort(firstPort + 1),
    previewPort: await findFreePort(firstPort + 2),
  };
}

function printMail({ recipients, subject, text }: Mail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
}

async function printSummary({ host, apiPort, metroPort, previewPort }: Endpoints): Promise<void> {
  const phoneUrl = `exp://${host}:${metroPort}`;
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email, password }]) => `  ${role.padEnd(17)}${email.padEnd(25)}${password}`,
  );
  console.log(`
${await renderQrCode(phoneUrl, { type: 'terminal', small: true })}
Tagtill is running. Mail is printed here. Press Ctrl+C to stop.

  Browser preview  http://localhost:${previewPort}
  Phone (Expo Go)  ${phoneUrl}, or scan the code above
  Server           http://${host}:${apiPort}

Test logins
${logins.join('\n')}

In Riverside Kids Sale, the items 0042001 to 0042016 start unsold.
`);
}

async function seedEmptyDatabase(postgres: ServiceAddress, apiUrl: string): Promise<void> {
  if ((await runQuery(postgres, 'SELECT FROM users LIMIT 1')).rowCount === 0) {
    console.log('Creating the demo data. `npm run dev -- --reset` creates it anew.');
    await seedDemoData(apiUrl);
  }
}

/** Settles when a bundler exits. */
function runBundlers({ host, apiPort, metroPort, previewPort }: Endpoints): Promise<unknown> {
  const phoneBundler = {
    name: 'phone',
    command: `expo start --port ${metroPort} ${host === 'localhost' ? '--localhost' : '--lan'}`,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  };
  const previewBundler = {
    name: 'preview',
    command: `expo start --port ${previewPort} --localhost`,
    cwd: PREVIEW_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
  };
  return concurrently([phoneBundler, previewBundler], {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  }).result.catch(() => {
    throw new Error('expo start exited with an error');
  });
}

async function runDevelopmentStack(): Promise<void> {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const postgres = readServiceAddress(
    'DATABASE_URL',
    'postgres://postgres@127.0.0.1:5432/tagtill_dev',
  );
  const redis = readServiceAddress('REDIS_URL', 'redis://127.0.0.1:6379/0');
  await assertRedisReachable(redis);
  if (flags.reset) {
    await dropDatabase(postgres);
  }
  await createDatabase(postgres);

  console.log('Building the server.');
  await buildGoServer();
  const endpoints = await chooseEndpoints();
  const { host, apiPort, metroPort, previewPort } = endpoints;
  const smtpSink = await startSmtpSink();
  const server = await startGoServer({
    databaseUrl: postgres.url,
    redisUrl: redis.url,
    smtpPort: smtpSink.port,
    port: apiPort,
    environment: {
      ...(host !== 'localhost' && { HTTP_ADDRESS: `:${apiPort}` }),
      PUBLIC_URL: `http://${host}:${apiPort}`,
      CORS_ORIGINS: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
    },
  });

  const bundlerExit = runBundlers(endpoints);
  const startup = Promise.all([
    seedEmptyDatabase(postgres, server.url),
    waitUntilReady(`http://localhost:${metroPort}/status`),
    waitUntilReady(`http://localhost:${previewPort}/status`),
  ]).then(async () => {
    await printSummary(endpoints);
    // The mail before this point is the demo data's invitations, which are already accepted.
    smtpSink.events.on('mail', printMail);
  });
  await Promise.race([startup, bundlerExit]);
  await bundlerExit;
  await Promise.all([server.stop(), smtpSink.stop()]);
}

runMain(runDevelopmentStack);
