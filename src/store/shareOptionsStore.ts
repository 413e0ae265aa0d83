import {FULL_SIZE_OPTIONS, type ShareOptions, shareOptionsSchema} from '../project/shareFormat';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';

export type ShareOptionsStore = PersistedStore<ShareOptions>;

export function loadShareOptionsStore(storage: KeyValueStorage): Promise<ShareOptionsStore> {
  return loadPersistedStore(storage, 'shareOptions', shareOptionsSchema, FULL_SIZE_OPTIONS);
}
