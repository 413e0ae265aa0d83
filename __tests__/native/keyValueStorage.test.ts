import {createKeyValueStorage} from '../../src/native/keyValueStorage';
import {setFreeSpace} from './fakeReactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('./fakeReactNativeFs'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({setItem: () => Promise.reject(new Error('disk I/O error'))}),
}));

it('rejects a failed setItem with storage_full when free space is low', async () => {
  setFreeSpace(0);

  await expect(createKeyValueStorage().setItem('key', 'value')).rejects.toMatchObject({
    code: 'storage_full',
  });
});

it("rejects a failed setItem with the library's error when space is free", async () => {
  setFreeSpace(100_000_000);

  await expect(createKeyValueStorage().setItem('key', 'value')).rejects.toEqual(
    new Error('disk I/O error'),
  );
});
