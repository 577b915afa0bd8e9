import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createAccount, type Account } from '../../dev/fixtures/account';
import { BazaarFixture } from '../../dev/fixtures/BazaarFixture';
import { startPreviewServer } from '../../dev/stack/preview';
import type { Mail } from '../../dev/stack/smtpSink';
import { startTestBackend, type TestBackend } from '../../dev/stack/testBackend';
import type { AccountCreate, BazaarUpdate } from '../../src/api/generated';
import { i18n } from '../../src/i18n';
import { collectConsoleProblems } from './consoleProblems';
import { Device, type SafeAreaInsets } from './Device';
import { createStorageState, type DeviceState } from './deviceStorage';
import { takeMail } from './mail';

export { expect };

export interface TestOptions {
  language: 'en' | 'de';
  /** A value other than 1 needs Playwright's option `isMobile`. */
  fontScale: number;
  safeAreaInsets: SafeAreaInsets;
}

interface DeviceOptions extends DeviceState {
  /** Runs before the app loads, to delay or refuse the requests of its first screen. */
  onBeforeLoad?: (device: Device) => Promise<void>;
}

interface TestFixtures {
  /** The app's messages in `language`. */
  t: TFunction;
  /** A test fails unless this is empty at its end. */
  consoleProblems: string[];
  createAccount: (fields?: Partial<AccountCreate>) => Promise<Account>;
  /** Creates a bazaar in setup, with a new account as its organizer. */
  createBazaar: (settings?: BazaarUpdate) => Promise<BazaarFixture>;
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  readMail: (recipient: string) => Promise<Mail>;
}

interface WorkerFixtures {
  previewUrl: string;
  backend: TestBackend;
}

export const test = baseTest.extend<TestOptions & TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  previewUrl: [
    async ({}, use): Promise<void> => {
      const previewServer = await startPreviewServer('development');
      await use(previewServer.url);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ previewUrl }, use): Promise<void> => {
      const backend = await startTestBackend({ CORS_ORIGINS: previewUrl });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  t: ({ language }, use) => use(i18n.getFixedT(language)),

  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect([...new Set(problems)], 'console errors and warnings').toEqual([]);
  },

  context: async ({ context, consoleProblems }, use) => {
    collectConsoleProblems(context, consoleProblems);
    await use(context);
  },

  createAccount: ({ backend }, use) => use((fields) => createAccount(backend.apiUrl, fields)),

  createBazaar: ({ backend, locale, timezoneId }, use) =>
    use(async (settings) =>
      BazaarFixture.create(await createAccount(backend.apiUrl), {
        currency: 'EUR',
        locale,
        timeZone: timezoneId,
        ...settings,
      }),
    ),

  openDevice: async (
    { browser, backend: { apiUrl }, previewUrl, consoleProblems, t, fontScale, safeAreaInsets },
    use,
  ) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ onBeforeLoad, ...state } = {}) => {
      const storageState = await createStorageState(
        { previewUrl, apiUrl },
        { ...state, fontScale },
      );
      const context = await browser.newContext({ storageState });
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      const device = new Device(await context.newPage(), apiUrl, t);
      await device.setSafeAreaInsets(safeAreaInsets);
      await onBeforeLoad?.(device);
      await device.page.goto(previewUrl);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  readMail: ({ backend }, use) => use((recipient) => takeMail(backend.smtpSink, recipient)),
});
