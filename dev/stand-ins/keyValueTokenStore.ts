import type { KeyValueStorage, TokenStore } from '../../src/services/types';

const TOKEN_KEY = 'token';

export function createKeyValueTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
