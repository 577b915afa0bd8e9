import { createFakeClock } from '../../dev/testing/fakeClock';
import { subscribeToLiveEvents } from './liveEvents';

function startSubscription() {
  const clock = createFakeClock();
  const openSocket = jest.fn().mockReturnValue(jest.fn());
  const network = { apiUrl: 'https://tagtill.example/api', openSocket };
  const unsubscribe = subscribeToLiveEvents({
    network,
    clock,
    bazaarId: 'bazaar-1',
    token: 'secret',
    onChange: jest.fn(),
  });
  return { clock, openSocket, unsubscribe };
}

it('sends the token as the first message, and not in the URL', () => {
  const { openSocket } = startSubscription();

  expect(openSocket.mock.lastCall[0]).toMatchObject({
    url: 'wss://tagtill.example/api/bazaars/bazaar-1/events',
    firstMessage: '{"token":"secret"}',
  });
});

it('opens the socket again after it closed', () => {
  const { clock, openSocket } = startSubscription();

  openSocket.mock.lastCall[0].onClose();
  clock.advanceTime(1000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

it('cancels a pending reconnection when the subscription ends', () => {
  const { clock, openSocket, unsubscribe } = startSubscription();

  openSocket.mock.lastCall[0].onClose();
  unsubscribe();
  clock.advanceTime(1000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
