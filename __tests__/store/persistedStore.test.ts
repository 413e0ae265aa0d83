import {z} from 'zod/v3';
import {loadPersistedStore, type PersistedStore} from '../../src/store/persistedStore';
import {MemoryKeyValueStorage} from '../support/MemoryKeyValueStorage';

const schema = z.object({deviceId: z.string(), launchCount: z.number().int()});

let storage: MemoryKeyValueStorage;

beforeEach(() => {
  storage = new MemoryKeyValueStorage();
});

function loadStore(initialDeviceId: string): Promise<PersistedStore<z.infer<typeof schema>>> {
  const services = {keyValueStorage: storage, logger: {logError: jest.fn()}};
  return loadPersistedStore(services, 'state', schema, {deviceId: initialDeviceId, launchCount: 0});
}

it('stores a change together with the other fields', async () => {
  await (await loadStore('first')).saveState({launchCount: 3});

  expect((await loadStore('second')).getState()).toEqual({deviceId: 'first', launchCount: 3});
});

it('rejects a failed read and keeps the stored state', async () => {
  await (await loadStore('first')).saveState({launchCount: 1});
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));

  await expect(loadStore('second')).rejects.toThrow('database is locked');

  expect((await loadStore('third')).getState().deviceId).toBe('first');
});

it('keeps a change in memory when it cannot be written', async () => {
  const store = await loadStore('first');
  storage.isFull = true;

  await expect(store.saveState({launchCount: 3})).rejects.toMatchObject({code: 'storage_full'});

  expect(store.getState().launchCount).toBe(3);
});

it('loads the initial state after a reset on storage_full', async () => {
  const store = await loadStore('first');
  await store.saveState({launchCount: 3});
  storage.isFull = true;

  await store.resetState();

  expect((await loadStore('second')).getState()).toEqual({deviceId: 'second', launchCount: 0});
});

describe('when the storage is slow to apply the first of two overlapping writes', () => {
  beforeEach(() => {
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise<void>(resolve => setImmediate(resolve));
      storage.valueByKey.set(key, value);
    });
  });

  it('stores the later change', async () => {
    const store = await loadStore('first');

    await Promise.all([store.saveState({launchCount: 1}), store.saveState({launchCount: 2})]);

    expect((await loadStore('second')).getState().launchCount).toBe(2);
  });

  it('stores the later reset', async () => {
    const store = await loadStore('first');

    await Promise.all([store.saveState({launchCount: 1}), store.resetState()]);

    expect((await loadStore('second')).getState().launchCount).toBe(0);
  });
});
