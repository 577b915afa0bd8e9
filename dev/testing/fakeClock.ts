import type { Clock } from '../../src/services/types';

export interface FakeClock extends Clock {
  /** Moves the time forward, and runs the timers that fall due. */
  advanceTime: (durationMs: number) => void;
  /** Runs the pending timers whose delay is at most `maxDelayMs`. The time stays the same. */
  runTimers: (maxDelayMs: number) => void;
}

interface Timer {
  dueTime: number;
  delayMs: number;
  callback: () => void;
}

export function createFakeClock(): FakeClock {
  const timers = new Set<Timer>();
  let currentTime = Date.now();

  function runMatchingTimers(isDue: (timer: Timer) => boolean): void {
    for (const timer of [...timers].filter(isDue)) {
      // An earlier callback can have cancelled the timer.
      if (timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  return {
    now: () => currentTime,
    startTimer: (callback, delayMs) => {
      const timer = { dueTime: currentTime + delayMs, delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime: (durationMs): void => {
      currentTime += durationMs;
      runMatchingTimers(({ dueTime }) => dueTime <= currentTime);
    },
    runTimers: (maxDelayMs): void => {
      runMatchingTimers(({ delayMs }) => delayMs <= maxDelayMs);
    },
  };
}
