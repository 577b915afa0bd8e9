import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { MAX_FONT_SCALE } from '../../src/theme/typography';
import type { TestOptions } from '../support/fixtures';

export default defineConfig<TestOptions>(baseConfig, {
  testDir: '.',
  testIgnore: [],
  timeout: 300_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: [
    { name: 'en' },
    { name: 'de', use: { language: 'de', locale: 'de-DE', viewport: { width: 360, height: 640 } } },
    {
      name: 'large',
      use: {
        language: 'de',
        locale: 'de-DE',
        viewport: { width: 360, height: 780 },
        isMobile: true,
        fontScale: MAX_FONT_SCALE,
        safeAreaInsets: { top: 24, bottom: 48 },
      },
    },
  ],
});
