import { createQueryClient } from './queryClient';

jest.useFakeTimers();

// A phone test, because React Query collects nothing in an environment without `window`.
it('collects a query that has had no observer for 5 minutes', () => {
  const queryClient = createQueryClient({
    onWriteSucceeded: jest.fn(),
    onWriteRetrying: jest.fn(),
  });
  queryClient.setQueryData(['search'], ['result']);

  jest.advanceTimersByTime(5 * 60_000);

  expect(queryClient.getQueryData(['search'])).toBeUndefined();
});
