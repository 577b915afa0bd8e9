import { availableParallelism } from 'node:os';

import { runCommand, type CommandOptions } from './processes';

/** Keeps Expo's CLI from contacting Expo's servers and from broadcasting on the local network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export async function runExpoExport(
  exportArguments: string[],
  options: CommandOptions,
): Promise<void> {
  // Metro's default is one worker on 2 cores.
  const workerArguments = ['--max-workers', String(Math.min(availableParallelism(), 4))];
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'export',
    ...workerArguments,
    ...exportArguments,
  ];
  const environment = { ...EXPO_ENVIRONMENT, ...options.environment };
  await runCommand(process.execPath, cliArguments, { ...options, environment });
}
