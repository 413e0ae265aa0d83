import {z} from 'zod/v3';
import {loadPersistedStore, type PersistedStore, type StateServices} from './persistedStore';

const balanceCacheSchema = z.object({balanceByOwnerId: z.record(z.string(), z.number().int())});

/** The first release stored the balance of one owner. */
const singleBalanceSchema = z
  .object({ownerId: z.string(), balance: z.number().int()})
  .transform(({ownerId, balance}) => ({balanceByOwnerId: {[ownerId]: balance}}));

/** The latest balances that the server reported for the device and for the signed-in account. */
export type BalanceCacheStore = PersistedStore<z.infer<typeof balanceCacheSchema>>;

export function loadBalanceCacheStore(services: StateServices): Promise<BalanceCacheStore> {
  const schema = z.union([balanceCacheSchema, singleBalanceSchema]);
  return loadPersistedStore(services, 'balance', schema, {balanceByOwnerId: {}});
}
