import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './paths';

export interface CommandOptions {
  /** Defaults to the repository root. */
  workingDirectory?: string;
  /** Extends the environment of this process. */
  environment?: Record<string, string>;
}

/** Runs `command`, and rejects unless it exits with status 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  { workingDirectory = ROOT_DIRECTORY, environment }: CommandOptions = {},
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    const status = String(child.exitCode ?? child.signalCode);
    throw new Error(`${child.spawnargs.join(' ')} exited with status ${status}`);
  }
}

/** Runs a script's main function. A failure prints its message and exits with status 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
