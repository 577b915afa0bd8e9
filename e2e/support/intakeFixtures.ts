import type { Device } from './Device';
import { test as screenshotTest } from './screenshotFixtures';

/** Short forms of the steps that the intake scenarios repeat. */
interface Steps {
  /** Presses the topmost button whose name contains `name`. */
  pressButton: (name: string | RegExp) => Promise<void>;
  pressRadio: (name: string) => Promise<void>;
  fillField: (name: string, text: string) => Promise<void>;
  /** Captures the screen as `name` once `text` is visible. */
  captureState: (name: string, text: string) => Promise<void>;
  goBack: () => Promise<void>;
}

export const test = screenshotTest.extend<{ createSteps: (device: Device) => Steps }>({
  createSteps: ({ captureScreen, t }, use) =>
    use((device): Steps => {
      const { page } = device;
      return {
        pressButton: (name) => page.getByRole('button', { name }).last().click(),
        pressRadio: (name) => page.getByRole('radio', { name }).first().click(),
        fillField: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
        captureState: async (name, text): Promise<void> => {
          await page.getByText(text).filter({ visible: true }).first().waitFor();
          await captureScreen(device, name);
        },
        goBack: () => page.getByRole('button', { name: t('actions.back'), exact: true }).click(),
      };
    }),
});
