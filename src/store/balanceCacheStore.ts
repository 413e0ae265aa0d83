import {z} from 'zod';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';

const balanceCacheSchema = z.object({ownerId: z.string().nullable(), balance: z.int()});

/** The latest balance that the server reported, and whose it is. */
export type BalanceCacheStore = PersistedStore<z.infer<typeof balanceCacheSchema>>;

export function loadBalanceCacheStore(storage: KeyValueStorage): Promise<BalanceCacheStore> {
  return loadPersistedStore(storage, 'balance', balanceCacheSchema, {ownerId: null, balance: 0});
}
