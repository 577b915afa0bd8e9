import type { Clock, Network } from '../services/types';
import { getRetryDelayMs } from './retryingTask';

interface LiveEventOptions {
  network: Network;
  clock: Clock;
  bazaarId: string;
  token: string;
  /** Called for each event, and when the socket closes, as it does when the membership ends. */
  onChange: () => void;
}

/** Keeps a socket to the bazaar's events open. Returns the function that closes it. */
export function subscribeToLiveEvents(options: LiveEventOptions): () => void {
  const { network, clock, bazaarId, token, onChange } = options;
  let failureCount = 0;
  let cancelSubscription: () => void;

  function openConnection(): void {
    cancelSubscription = network.openSocket({
      url: `${network.apiUrl.replace(/^http/, 'ws')}/bazaars/${bazaarId}/events`,
      firstMessage: JSON.stringify({ token }),
      onMessage: () => {
        failureCount = 0;
        onChange();
      },
      onClose: () => {
        failureCount += 1;
        cancelSubscription = clock.startTimer(openConnection, getRetryDelayMs(failureCount));
        onChange();
      },
    });
  }

  openConnection();
  return () => {
    cancelSubscription();
  };
}
