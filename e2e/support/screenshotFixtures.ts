import path from 'node:path';

import { childrenContent, germanContent } from '../../dev/demo/content';
import { createSampleBazaar, type SampleBazaar } from '../../dev/demo/sampleBazaar';
import { createTeam } from '../../dev/demo/team';
import type { BazaarStatus, BazaarUpdate } from '../../src/api/generated';
import { test as baseTest } from './fixtures';
import { captureBothThemes } from './screenCapture';

interface ScreenshotFixtures {
  /** Writes `screenshots/<scenario file>/<name>.<project>-<theme>.png`. */
  captureScreen: typeof captureBothThemes;
  /** Creates a small bazaar, open by default. In German it has long names and large amounts. */
  createSample: (options?: BazaarUpdate & { status?: BazaarStatus }) => Promise<SampleBazaar>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  captureScreen: ({}, use, { file, project }) =>
    use((target, name) =>
      captureBothThemes(target, `${path.basename(file, '.spec.ts')}/${name}.${project.name}`),
    ),

  createSample: ({ backend, language, locale, timezoneId }, use) =>
    use(async ({ status = 'open', ...settings } = {}) => {
      const content = language === 'de' ? germanContent : childrenContent;
      return createSampleBazaar({
        team: await createTeam(backend.apiUrl, content.members),
        content,
        settings: { locale, timeZone: timezoneId, ...settings },
        status,
        vendorCount: 12,
        itemsPerVendor: 14,
        saleCount: 24,
      });
    }),
});
