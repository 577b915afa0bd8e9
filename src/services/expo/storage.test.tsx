import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';

import { openDatabase } from './database';
import { keyValueStorage } from './keyValueStorage';
import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { getItem: jest.fn(), setItem: jest.fn() } }));

it('writes, reads and deletes the token under one key that SecureStore accepts', async () => {
  await Promise.all([
    tokenStore.writeToken('secret'),
    tokenStore.readToken(),
    tokenStore.deleteToken(),
  ]);

  const { setItemAsync, getItemAsync, deleteItemAsync } = SecureStore;
  const actual = new Set(
    [setItemAsync, getItemAsync, deleteItemAsync].map(({ mock }) => mock.lastCall[0]),
  );
  expect([...actual]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
});

it.each(['getItem', 'setItem'])('passes a failure of %s on to its caller', async (method) => {
  const expected = new Error('database or disk is full');
  Storage[method].mockRejectedValue(expected);

  await expect(keyValueStorage[method]('key', 'value')).rejects.toBe(expected);
});

it('binds named parameters in a query', async () => {
  const getAllAsync = jest.fn();
  openDatabaseAsync.mockResolvedValue({ getAllAsync });

  await (await openDatabase()).queryRows('SELECT $code', { $code: '0042017' });

  expect(getAllAsync).toHaveBeenCalledWith('SELECT $code', { $code: '0042017' });
});
