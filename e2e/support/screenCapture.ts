import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { Device } from './Device';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** A spinner never gives two equal frames. */
const MAX_FRAME_COUNT = 8;

const CONTRAST_AND_NAMING_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-meter-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'empty-heading',
  'image-alt',
  'input-button-name',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
  'summary-name',
  'svg-img-alt',
];

function getPage(target: Device | Page): Page {
  return target instanceof Device ? target.page : target;
}

/** Repeats the screenshot until two consecutive frames are equal. */
async function saveStableScreenshot(target: Device | Page, outputPath: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    if (target instanceof Device) {
      await target.waitForRequests();
    }
    const frame = await getPage(target).screenshot({
      path: outputPath,
      animations: 'disabled',
      fullPage: !(target instanceof Device),
    });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // The legacy mode differs only for cross-origin frames, and does not open a page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().withRules(CONTRAST_AND_NAMING_RULES);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any.at(0)?.message ?? ''} ${node.html}`),
  );
}

/** Writes `<baseName>-light.png` and `<baseName>-dark.png`, and checks both themes with axe. */
export async function captureBothThemes(target: Device | Page, baseName: string): Promise<void> {
  const page = getPage(target);
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['light', 'dark'] as const) {
    const name = `${baseName}-${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await saveStableScreenshot(target, path.join(OUTPUT_DIRECTORY, `${name}.png`));
    expect.soft(await findAccessibilityViolations(page), `axe violations in ${name}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
