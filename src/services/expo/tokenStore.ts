import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

const TOKEN_KEY = 'session-token';

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // Excludes the token from a backup that is restored to another iPhone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
