import {FULL_SIZE_OPTIONS, type ShareOptions, shareOptionsSchema} from '../project/shareFormat';
import {loadPersistedStore, type PersistedStore, type StateServices} from './persistedStore';

export type ShareOptionsStore = PersistedStore<ShareOptions>;

export function loadShareOptionsStore(services: StateServices): Promise<ShareOptionsStore> {
  return loadPersistedStore(services, 'shareOptions', shareOptionsSchema, FULL_SIZE_OPTIONS);
}
