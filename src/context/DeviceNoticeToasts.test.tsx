import { screen } from '@testing-library/react-native';

import { renderApp, setUpMemoryServer } from '../../dev/testing/renderApp';

const server = setUpMemoryServer();

it('explains a 401 that the first request after startup receives', async () => {
  server().refuseCalls('GET /bazaars', 401, 'unauthenticated');

  await renderApp(server(), {});

  expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();
});
