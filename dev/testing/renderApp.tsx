import {
  cleanupAsync,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../../App';
import type { Bazaar } from '../../src/api/generated';
import type { Clock } from '../../src/services/types';
import type { Settings } from '../../src/storage/settingsSlice';
import { startMemoryServer, type MemoryServer } from '../memory-server/memoryServer';
import { createFakeServices, type FakeServices } from './fakeServices';
import { storeSession } from './storeSession';

interface RenderOptions {
  /** The selected bazaar. Without one, the app starts at the list of bazaars. */
  bazaar?: Bazaar;
  settings?: Partial<Settings>;
  isSignedIn?: boolean;
  clock?: Clock;
  /** Fakes that the test prepared, such as a denied camera. */
  services?: FakeServices;
}

interface RenderedApp {
  services: FakeServices;
  user: ReturnType<typeof userEvent.setup>;
}

/** Gives each test of the file a new server, and returns the function that gets it. */
export function setUpMemoryServer(): () => MemoryServer {
  let server: MemoryServer;
  beforeEach(async () => {
    server = await startMemoryServer();
  });
  afterEach(async () => {
    await cleanupAsync();
    await server.stop();
  });
  return () => server;
}

/** Renders the whole app on what `services` has stored, and waits for its first screen. */
async function startApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmountAsync();
  await startApp(services);
}

export async function renderApp(
  server: MemoryServer,
  { bazaar, settings, isSignedIn = true, clock, ...options }: RenderOptions = {},
): Promise<RenderedApp> {
  const services = options.services ?? createFakeServices({ apiUrl: server.url, clock });
  if (isSignedIn) {
    await storeSession(services, { ...server.seedUser(), bazaar, settings });
  }
  await startApp(services);
  return { services, user: userEvent.setup() };
}

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export async function findTabBar(): Promise<ReturnType<typeof within>> {
  return within(await screen.findByTestId('tab-bar'));
}

/** Opens a tab, or an entry of the More sheet, by its English label. */
export async function openDestination(name: string): Promise<void> {
  const tabBar = await findTabBar();
  const moreTab = tabBar.getByRole(TAB_ROLE, { name: 'More' });
  const tab = tabBar.queryByRole(TAB_ROLE, { name });
  await fireEventAsync.press(tab ?? moreTab);
  if (!tab) {
    await fireEventAsync.press(
      within(await screen.findByLabelText('More')).getByRole('button', { name }),
    );
  }
}

/** Presses the topmost enabled button of that name, so a dialog's wins over its screen's. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await fireEventAsync.press(buttons[buttons.length - 1]);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
