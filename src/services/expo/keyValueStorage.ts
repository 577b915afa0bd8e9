import { Storage } from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from '../types';

/** Backed by SQLite, because AsyncStorage on Android cannot read an entry above about 2 MB. */
export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => Storage.getItem(key),
  setItem: (key, value) => Storage.setItem(key, value),
  removeItem: (key) => Storage.removeItem(key),
};
