import { expect, type Locator, type Page } from '@playwright/test';

import { i18n } from '../../src/i18n';
import type { Device } from './Device';

const english = i18n.getFixedT('en', ['common', 'dashboard', 'register'] as const);

/** Goes from the dashboard to a register that has its catalog and may sell. */
export async function openRegister(device: Device, t = english): Promise<Device> {
  await expect(device.page.getByText(t('dashboard:readiness.ready.title'))).toBeVisible();
  await device.openDestination('Register');
  return device;
}

/** Clicks the topmost button of that name, so a dialog's wins over its screen's. */
export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Types as a laser scanner does: into whatever has the focus, with no tap before it. */
export async function scanCode(page: Page, code: string, t = english): Promise<void> {
  await expect(page.getByLabel(t('register:scanner.input'))).toBeFocused();
  await page.keyboard.type(`${code}\n`);
}

/** Presses keys of the in-app keypad. */
export async function pressKeys(page: Page, keys: string, t = english): Promise<void> {
  const labels: Partial<Record<string, string>> = {
    '.': t('keypad.decimal'),
    '/': t('keypad.slash'),
  };
  for (const key of keys) {
    await clickButton(page, labels[key] ?? key);
  }
}

/** Completes the sale with three taps, and ends on the receipt. */
export async function payExactAmount(page: Page, t = english): Promise<void> {
  await clickButton(page, t('register:payCash'));
  await page.getByRole('radio', { name: t('register:payment.exact') }).click();
  await clickButton(page, t('register:payment.complete'));
  await expect(page.getByText(t('register:receipt.paidExactly'))).toBeVisible();
}

/** Its text is the line count and the total, such as `1 item€4.50`. */
export function getCartTotal(page: Page): Locator {
  return page.getByLabel(/^\d+ items?, total/);
}

/** Leaves out the text of the screens that lie behind the focused one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).first();
}
