import { setImmediate as waitForPendingWork } from 'node:timers/promises';

import { createDeferred } from '../../dev/testing/deferred';
import { createFakeStorage } from '../../dev/testing/fakeStorage';
import { cartsSlice } from './cartsSlice';
import storedStateV1 from './fixtures/storedStateV1.json';
import { changeSettings } from './settingsSlice';
import { openStore } from './store';

const STATE_KEY = 'persist:tagtill';

/** redux-persist stores an object whose values are the JSON texts of the slices. */
function createStorageWithState(state) {
  const storage = createFakeStorage();
  const slices = Object.entries(state).map(([name, slice]) => [name, JSON.stringify(slice)]);
  storage.entries.set(STATE_KEY, JSON.stringify(Object.fromEntries(slices)));
  return storage;
}

afterEach(() => {
  jest.useRealTimers();
});

it('opens a state of version 1 whole', async () => {
  const { store } = await openStore(createStorageWithState(storedStateV1));

  expect(store.getState()).toMatchObject(storedStateV1);
});

it('loses no sale when the first read fails', async () => {
  const storage = createStorageWithState(storedStateV1);
  storage.setReadFault('fail');
  await expect(openStore(storage)).rejects.toThrow('read failed');
  storage.setReadFault(null);

  const { store } = await openStore(storage);

  expect(store.getState().queue).toEqual(storedStateV1.queue);
});

it('loses no sale when the read takes 10 seconds', async () => {
  jest.useFakeTimers();
  const storage = createStorageWithState(storedStateV1);
  const read = createDeferred();
  storage.setReadFault(read.promise);

  const opening = openStore(storage);
  await jest.advanceTimersByTimeAsync(10_000);
  read.resolve();

  expect((await opening).store.getState().queue).toEqual(storedStateV1.queue);
});

it.each([
  ['a later version', JSON.stringify({ _persist: '{"version":99}' })],
  ['truncated JSON', '{"queue":"[{'],
])('refuses %s and leaves it unchanged', async (_name, expected) => {
  const storage = createFakeStorage();
  storage.entries.set(STATE_KEY, expected);
  // redux-persist logs a parse error outside production.
  jest.spyOn(console, 'log').mockImplementation();

  await expect(openStore(storage)).rejects.toThrow();

  expect(storage.entries.get(STATE_KEY)).toBe(expected);
});

it('writes a cart line at once, without waiting for a timer', async () => {
  jest.useFakeTimers();
  const storage = createFakeStorage();
  const { store } = await openStore(storage);
  const [line] = storedStateV1.carts['bazaar-1'].lines;

  store.dispatch(cartsSlice.actions.addLine({ bazaarId: 'bazaar-1', line }));
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.entries.get(STATE_KEY)).toContain(line.id);
});

it('repeats a failed write on the next confirmation, with no further state change', async () => {
  const storage = createFakeStorage();
  const { store, confirmWrite } = await openStore(storage);
  storage.setWriteFault('fail');
  store.dispatch(changeSettings({ registerName: 'Stage' }));
  await expect(confirmWrite()).rejects.toThrow('write failed');
  storage.setWriteFault(null);

  await confirmWrite();

  expect(storage.entries.get(STATE_KEY)).toContain('Stage');
});

it('does not let a slow write overwrite a later one', async () => {
  const storage = createFakeStorage();
  const { store, confirmWrite } = await openStore(storage);
  const slowWrite = createDeferred();
  storage.setWriteFault(slowWrite.promise);
  store.dispatch(changeSettings({ registerName: 'First' }));
  const firstWrite = confirmWrite();
  await waitForPendingWork();
  storage.setWriteFault(null);
  store.dispatch(changeSettings({ registerName: 'Second' }));
  const secondWrite = confirmWrite();
  await waitForPendingWork();

  slowWrite.resolve();
  await Promise.all([firstWrite, secondWrite]);

  expect(storage.entries.get(STATE_KEY)).toContain('Second');
});
