import type { FakeClock } from '../testing/fakeClock';
import { waitUntil } from '../testing/waitUntil';

export const TIME_STEP_MS = 100;
const TIMEOUT_MS = 600_000;

/** Advances the app's time in steps, so that its retries run, until `condition` is truthy. */
export function advanceUntil(
  clock: FakeClock,
  description: string,
  condition: () => unknown,
): Promise<void> {
  function advanceAndCheck(): unknown {
    clock.advanceTime(TIME_STEP_MS);
    return condition();
  }
  return waitUntil(description, advanceAndCheck, TIMEOUT_MS);
}
