import {z} from 'zod/v3';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';

const balanceCacheSchema = z.object({balanceByOwnerId: z.record(z.string(), z.number().int())});

/** The first release stored the balance of one owner. */
const singleBalanceSchema = z
  .object({ownerId: z.string(), balance: z.number().int()})
  .transform(({ownerId, balance}) => ({balanceByOwnerId: {[ownerId]: balance}}));

/** The latest balances that the server reported for the device and for the signed-in account. */
export type BalanceCacheStore = PersistedStore<z.infer<typeof balanceCacheSchema>>;

export function loadBalanceCacheStore(storage: KeyValueStorage): Promise<BalanceCacheStore> {
  const schema = z.union([balanceCacheSchema, singleBalanceSchema]);
  return loadPersistedStore(storage, 'balance', schema, {balanceByOwnerId: {}});
}
