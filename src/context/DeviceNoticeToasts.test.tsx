import { screen } from '@testing-library/react-native';

import { renderApp, setUpMemoryServer } from '../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

it('explains a 401 that the first request after startup receives', async () => {
  getServer().refuseCalls('GET /bazaars', 401, 'unauthenticated');

  await renderApp(getServer(), {});

  expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();
});
