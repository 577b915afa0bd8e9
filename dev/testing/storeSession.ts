import type { Bazaar, Session } from '../../src/api/generated';
import { startSession } from '../../src/storage/actions';
import { setSelectedBazaar } from '../../src/storage/sessionSlice';
import { changeSettings, type Settings } from '../../src/storage/settingsSlice';
import { openStore } from '../../src/storage/store';
import type { SyncServices } from '../../src/sync/device';

interface StoredSession extends Session {
  bazaar?: Bazaar | null;
  settings?: Partial<Settings>;
}

/** Writes what a sign-in leaves in storage, so that the app starts signed in. */
export async function storeSession(
  services: Pick<SyncServices, 'keyValueStorage' | 'tokenStore'>,
  { user, token, bazaar = null, settings = {} }: StoredSession,
): Promise<void> {
  await services.tokenStore.writeToken(token);
  const { store, confirmWrite, stopPersisting } = await openStore(services.keyValueStorage);
  store.dispatch(startSession(user));
  store.dispatch(setSelectedBazaar(bazaar));
  store.dispatch(changeSettings(settings));
  await confirmWrite();
  stopPersisting();
}
