import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { getLaunchOptions } from './dev/stack/chromium';
import { CACHE_DIRECTORY } from './dev/stack/paths';
import type { TestOptions } from './e2e/support/fixtures';

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  outputDir: path.join(CACHE_DIRECTORY, 'playwright'),
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  reporter: 'list',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
  },
});
