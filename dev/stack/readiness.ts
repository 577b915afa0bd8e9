import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 50;

/** Polls `url` until it returns a success status. */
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
