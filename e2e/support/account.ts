import type { Page } from '@playwright/test';

/** Starts on the Sign-in screen. */
export async function submitNewAccount(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mia Novak');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('a test password');
  await page.getByRole('button', { name: 'Create account' }).click();
}
