import { expect, type Download, type Page, type Request } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ErrorCode } from '../../src/api/generated';
import type { englishMessages } from '../../src/i18n/locales/en';

type DestinationKey = keyof typeof englishMessages.common.destinations;

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** The preview in a browser context of its own, standing for one phone. */
export class Device {
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
    private readonly t: TFunction,
  ) {
    page.on('request', (request) => {
      if (request.url().startsWith(apiUrl)) {
        this.pendingRequests.add(request);
      }
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('framenavigated', () => {
      this.pendingRequests.clear();
    });
  }

  /** Presses the destination's tab, or else its entry under More. */
  async openDestination(key: DestinationKey): Promise<void> {
    const { page, t } = this;
    const name = t(`destinations.${key}`);
    const tabName = key === 'Sales' || key === 'Lookup' ? t(`tabs.${key}`) : name;
    const tab = page.getByRole('tab', { name: tabName, exact: true });
    const moreTab = page.getByRole('tab', { name: t('tabs.More'), exact: true });
    await moreTab.waitFor();
    if (await tab.isVisible()) {
      await tab.click();
    } else {
      await moreTab.click();
      await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    }
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.evaluate((value) => {
      window.tagtill.setOffline(value);
    }, isOffline);
  }

  async setCameraDenied(isDenied: boolean): Promise<void> {
    await this.page.evaluate((value) => {
      window.tagtill.setCameraDenied(value);
    }, isDenied);
  }

  async setSafeAreaInsets(insets: SafeAreaInsets): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** Reports `code` to the open viewfinder. */
  async presentCode(code: string): Promise<void> {
    await this.page.evaluate((value) => {
      window.tagtill.presentCode(value);
    }, code);
  }

  /** Returns the file that `action` prints or shares. */
  async captureDownload(action: () => Promise<unknown>): Promise<Download> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return download;
  }

  /** Leaves API requests whose path matches unanswered, also past the app's request timeout. */
  async delayRequests(pathPattern: RegExp): Promise<void> {
    await this.page.addInitScript(disableRequestTimeout);
    await this.page.evaluate(disableRequestTimeout);
    await this.page.route(this.createUrlMatcher(pathPattern), (route) => {
      this.pendingRequests.delete(route.request());
    });
  }

  /** Answers API requests whose path matches with an error. */
  async refuseRequests(
    pathPattern: RegExp,
    status = 500,
    code: ErrorCode = 'internal_error',
  ): Promise<void> {
    await this.page.route(this.createUrlMatcher(pathPattern), (route) =>
      route.fulfill({
        status,
        contentType: 'application/problem+json',
        json: { status, code, detail: `The test refuses ${pathPattern.source}` },
      }),
    );
  }

  /** Ends `delayRequests` and `refuseRequests`. */
  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll();
  }

  /** Waits until every API request has finished, except those of `delayRequests`. */
  async waitForRequests(): Promise<void> {
    await expect
      .poll(() => Array.from(this.pendingRequests, (request) => request.url()))
      .toEqual([]);
  }

  private createUrlMatcher(pathPattern: RegExp): (url: URL) => boolean {
    return (url) => url.origin === this.apiUrl && pathPattern.test(url.pathname);
  }
}

/** Runs in the page. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true });
}
