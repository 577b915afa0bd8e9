import type { Clock } from './types';

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => {
      clearTimeout(timerId);
    };
  },
};
