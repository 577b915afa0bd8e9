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
  const cliArguments = [require.resolve('expo/bin/cli'), 'export', ...exportArguments];
  const environment = { ...EXPO_ENVIRONMENT, ...options.environment };
  await runCommand(process.execPath, cliArguments, { ...options, environment });
}
