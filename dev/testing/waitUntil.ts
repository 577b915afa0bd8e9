import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Returns whether `condition` became truthy within `timeoutMs`. */
export async function pollCondition(condition: () => unknown, timeoutMs: number): Promise<boolean> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      return false;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return true;
}

export async function waitUntil(
  description: string,
  condition: () => unknown,
  timeoutMs = 60_000,
): Promise<void> {
  if (!(await pollCondition(condition, timeoutMs))) {
    throw new Error(`Timeout after ${timeoutMs} ms while waiting for ${description}`);
  }
}
