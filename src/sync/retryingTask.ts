import type { Clock } from '../services/types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles from 1 s to 30 s. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

interface RetryingTaskOptions {
  clock: Clock;
  runAttempt: () => Promise<void>;
  onError: (error: unknown, failureCount: number) => void;
  /** The least time between the starts of two attempts. */
  minIntervalMs: number;
}

/** Runs one attempt at a time, and repeats a failed one with backoff and no attempt limit. */
export class RetryingTask {
  private isRequested = false;
  private isRunning = false;
  private isStopped = false;
  private failureCount = 0;
  private cancelIntervalTimer: (() => void) | undefined;
  private cancelRetryTimer: (() => void) | undefined;

  constructor(private readonly options: RetryingTaskOptions) {}

  /** Ensures that an attempt starts after this call, without waiting for the backoff. */
  requestRun(): void {
    this.isRequested = true;
    this.startAttemptIfDue();
  }

  stopRunning(): void {
    this.isStopped = true;
    this.cancelIntervalTimer?.();
    this.cancelRetryTimer?.();
  }

  private startAttemptIfDue(): void {
    if (!this.isRequested || this.isRunning || this.isStopped || this.cancelIntervalTimer) {
      return;
    }
    this.isRequested = false;
    this.isRunning = true;
    this.cancelRetryTimer?.();
    if (this.options.minIntervalMs > 0) {
      this.cancelIntervalTimer = this.options.clock.startTimer(() => {
        this.cancelIntervalTimer = undefined;
        this.startAttemptIfDue();
      }, this.options.minIntervalMs);
    }
    void this.runAttempt();
  }

  private async runAttempt(): Promise<void> {
    try {
      await this.options.runAttempt();
      this.failureCount = 0;
    } catch (error) {
      this.scheduleRetry(error);
    }
    this.isRunning = false;
    this.startAttemptIfDue();
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount += 1;
    this.cancelRetryTimer = this.options.clock.startTimer(() => {
      this.requestRun();
    }, getRetryDelayMs(this.failureCount));
    this.options.onError(error, this.failureCount);
  }
}
