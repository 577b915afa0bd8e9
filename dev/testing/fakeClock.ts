import { systemClock } from '../../src/services/systemClock';
import type { Clock } from '../../src/services/types';

export interface FakeClock extends Clock {
  /** Moves the time forward, and runs the timers that fall due. */
  advanceTime: (durationMs: number) => void;
}

export function createFakeClock(startTime = Date.now()): FakeClock {
  const timers = new Set<{ dueTime: number; callback: () => void }>();
  let currentTime = startTime;

  return {
    now: () => currentTime,
    startTimer: (callback, delayMs) => {
      const timer = { dueTime: currentTime + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime: (durationMs) => {
      currentTime += durationMs;
      for (const timer of [...timers].sort((first, second) => first.dueTime - second.dueTime)) {
        if (timer.dueTime <= currentTime && timers.delete(timer)) {
          timer.callback();
        }
      }
    },
  };
}

/** Runs timers `factor` times faster than real time. */
export function createScaledClock(factor: number): Clock {
  return {
    now: systemClock.now,
    startTimer: (callback, delayMs) => systemClock.startTimer(callback, delayMs / factor),
  };
}
