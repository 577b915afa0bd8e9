import type { BrowserContextOptions } from '@playwright/test';

import type { Account } from '../../dev/fixtures/account';
import type { BazaarFixture } from '../../dev/fixtures/BazaarFixture';
import { createKeyValueTokenStore } from '../../dev/stand-ins/keyValueTokenStore';
import { createFakeStorage } from '../../dev/testing/fakeStorage';
import { storeSession } from '../../dev/testing/storeSession';
import type { Settings } from '../../src/storage/settingsSlice';

export interface DeviceState {
  /** The signed-in account. Defaults to the organizer of `bazaar`, and otherwise to none. */
  account?: Account;
  /** The selected bazaar. */
  bazaar?: BazaarFixture;
  settings?: Partial<Settings>;
  fontScale?: number;
}

/** Returns the browser storage with which the preview starts in `state`. */
export async function createStorageState(
  { previewUrl, apiUrl }: { previewUrl: string; apiUrl: string },
  state: DeviceState,
): Promise<NonNullable<BrowserContextOptions['storageState']>> {
  const { bazaar, account = bazaar?.organizer, settings, fontScale = 1 } = state;
  const keyValueStorage = createFakeStorage();
  await keyValueStorage.setItem('preview.apiUrl', apiUrl);
  await keyValueStorage.setItem('preview.fontScale', String(fontScale));
  if (account) {
    await storeSession(
      { keyValueStorage, tokenStore: createKeyValueTokenStore(keyValueStorage) },
      {
        user: account.user,
        token: account.token,
        bazaar: await bazaar?.fetchBazaar(account),
        settings: { registerName: 'Register 1', ...settings },
      },
    );
  }
  const localStorage = Array.from(keyValueStorage.entries, ([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}
