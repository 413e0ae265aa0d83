import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {throwWriteError} from './files';

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage('safelight');
  return {
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => storage.setItem(key, value).catch(throwWriteError),
    removeItem: key => storage.removeItem(key),
    removeMany: keys => storage.removeMany(keys),
  };
}
