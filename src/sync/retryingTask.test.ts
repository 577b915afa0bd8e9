import { setImmediate as waitForPendingWork } from 'node:timers/promises';

import { createDeferred } from '../../dev/testing/deferred';
import { createFakeClock } from '../../dev/testing/fakeClock';
import { getRetryDelayMs, RetryingTask } from './retryingTask';

function createTask(runAttempt, minIntervalMs = 0) {
  const clock = createFakeClock();
  const task = new RetryingTask({ clock, runAttempt, minIntervalMs, onError: jest.fn() });
  async function advanceTime(durationMs) {
    await waitForPendingWork();
    clock.advanceTime(durationMs);
  }
  return { task, advanceTime };
}

it('doubles the retry delay from 1 to 30 seconds', () => {
  const actual = [1, 2, 3, 4, 5, 6, 5000].map(getRetryDelayMs);

  expect(actual).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('has no attempt limit', async () => {
  const runAttempt = jest.fn().mockRejectedValue(new Error('failure'));
  const { task, advanceTime } = createTask(runAttempt);

  task.requestRun();
  for (let retryCount = 0; retryCount < 200; retryCount += 1) {
    await advanceTime(30_000);
  }

  expect(runAttempt).toHaveBeenCalledTimes(201);
});

it('coalesces the requests during an attempt into one more attempt', async () => {
  const attempt = createDeferred();
  const runAttempt = jest.fn().mockReturnValue(attempt.promise);
  const { task } = createTask(runAttempt);

  task.requestRun();
  task.requestRun();
  task.requestRun();
  attempt.resolve();
  await waitForPendingWork();

  expect(runAttempt).toHaveBeenCalledTimes(2);
});

it('starts at most one attempt in each minimum interval', async () => {
  const runAttempt = jest.fn().mockResolvedValue(undefined);
  const { task, advanceTime } = createTask(runAttempt, 1000);

  for (let elapsedMs = 0; elapsedMs < 2500; elapsedMs += 100) {
    task.requestRun();
    await advanceTime(100);
  }

  expect(runAttempt).toHaveBeenCalledTimes(3);
});

it('does not retry after it was stopped', async () => {
  const runAttempt = jest.fn().mockRejectedValue(new Error('failure'));
  const { task, advanceTime } = createTask(runAttempt);

  task.requestRun();
  task.stopRunning();
  await advanceTime(30_000);

  expect(runAttempt).toHaveBeenCalledTimes(1);
});
