import type {Pool} from '../db/pool.js';
import type {Owner} from '../owners/service.js';
import {getBalance, listEntries} from './repository.js';
import type {Balance, LedgerPage} from './schemas.js';

const PAGE_SIZE = 50;

export async function getOwnerBalance(pool: Pool, owner: Owner): Promise<Balance> {
  return {balance: await getBalance(pool, owner.id)};
}

export async function getLedgerPage(
  pool: Pool,
  owner: Owner,
  cursor?: string,
): Promise<LedgerPage> {
  // The extra row shows whether another page follows.
  const rows = await listEntries(pool, owner.id, cursor || null, PAGE_SIZE + 1);
  const entries = rows.slice(0, PAGE_SIZE);
  const lastEntry = entries.at(-1);
  return {entries, nextCursor: lastEntry && rows.length > PAGE_SIZE ? lastEntry.entryId : null};
}
