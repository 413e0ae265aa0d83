import {deleteOwnerJobs, moveJobs} from '../aiJobs/repository.js';
import {getBalance, moveEntries} from '../credits/repository.js';
import type {Balance} from '../credits/schemas.js';
import {withTransaction, type Pool} from '../db/pool.js';
import {HttpError} from '../http/httpError.js';
import {copyOwnerBlock, deleteOwner} from '../owners/repository.js';
import {lockOwner, type Owner} from '../owners/service.js';
import {moveBuyers, upsertBuyer} from '../purchases/buyerRepository.js';
import {movePurchases} from '../purchases/repository.js';
import {deleteSession, findAccountByTokenHash} from './repository.js';
import type {Account} from './schemas.js';

export async function getAccount(pool: Pool, tokenHash: string): Promise<Account> {
  const account = await findAccountByTokenHash(pool, tokenHash);
  if (!account) {
    throw new HttpError(404, 'account_not_found', 'the Authorization header names no account');
  }
  return account;
}

export async function signOut(pool: Pool, tokenHash: string): Promise<void> {
  await deleteSession(pool, tokenHash);
}

/** Moves rows instead of copying a balance, so a repeated merge finds nothing left to move. */
export function mergeDevice(
  pool: Pool,
  device: Owner,
  account: Owner,
  buyerId: string | undefined,
): Promise<Balance> {
  return withTransaction(pool, async transaction => {
    await lockOwner(transaction, device);
    await lockOwner(transaction, account);
    if (buyerId) {
      await upsertBuyer(transaction, buyerId, device.id);
    }
    await copyOwnerBlock(transaction, device.id, account.id);
    await moveBuyers(transaction, device.id, account.id);
    // Jobs go before entries: that waits for a refund in progress, whose entry then moves too.
    await moveJobs(transaction, device.id, account.id);
    await movePurchases(transaction, device.id, account.id);
    await moveEntries(transaction, device.id, account.id);
    return {balance: await getBalance(transaction, account.id)};
  });
}

export function deleteAccount(pool: Pool, account: Owner): Promise<void> {
  return withTransaction(pool, async transaction => {
    await lockOwner(transaction, account);
    // Jobs go first: deleting the owner would deadlock with a refund that holds a job's lock.
    await deleteOwnerJobs(transaction, account.id);
    await deleteOwner(transaction, account.id);
  });
}
