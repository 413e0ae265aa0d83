import {loadSessionStore} from '../../src/store/sessionStore';
import {MemoryKeyValueStorage} from '../support/MemoryKeyValueStorage';

let storage: MemoryKeyValueStorage;

beforeEach(() => {
  storage = new MemoryKeyValueStorage();
});

async function loadDeviceId(): Promise<string> {
  return (await loadSessionStore(storage)).getState().deviceId;
}

it('keeps the device id of the first launch', async () => {
  const firstDeviceId = await loadDeviceId();

  expect(await loadDeviceId()).toBe(firstDeviceId);
});

it('rejects when a new device id cannot be stored', async () => {
  storage.isFull = true;

  await expect(loadDeviceId()).rejects.toMatchObject({code: 'storage_full'});
});

it('loads a stored device id on storage_full', async () => {
  const firstDeviceId = await loadDeviceId();
  storage.isFull = true;

  expect(await loadDeviceId()).toBe(firstDeviceId);
});
