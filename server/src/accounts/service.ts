import {randomBytes, randomUUID} from 'node:crypto';
import {deleteOwnerJobs, moveJobs} from '../aiJobs/repository.js';
import {getBalance, moveEntries} from '../credits/repository.js';
import type {Balance} from '../credits/schemas.js';
import {withTransaction, type Pool, type Transaction} from '../db/pool.js';
import {computeHash} from '../hashing.js';
import {HttpError} from '../http/httpError.js';
import {copyOwnerBlock, deleteOwner, insertOwner, lockOwnerRow} from '../owners/repository.js';
import {lockOwner, type Owner} from '../owners/service.js';
import {moveBuyers, upsertBuyer} from '../purchases/buyerRepository.js';
import {movePurchases} from '../purchases/repository.js';
import {replaceCodeSession} from './codeRepository.js';
import type {CodeService, CodeSubmission} from './codeService.js';
import {
  deleteSession,
  findAccountByTokenHash,
  findUserIdByEmail,
  insertAccount,
  insertSession,
} from './repository.js';
import type {Account, Session} from './schemas.js';

async function findOrCreateUserId(transaction: Transaction, email: string): Promise<string> {
  const existingUserId = await findUserIdByEmail(transaction, email);
  if (existingUserId) {
    return existingUserId;
  }
  const userId = randomUUID();
  await insertOwner(transaction, userId);
  await insertAccount(transaction, {userId, email});
  return userId;
}

/** A repeated submission replaces its earlier session, whose token never reached the device. */
export function signIn(codeService: CodeService, submission: CodeSubmission): Promise<Session> {
  return codeService.redeemCode(submission, async (transaction, emailHash) => {
    const userId = await findOrCreateUserId(transaction, submission.email);
    const token = randomBytes(32).toString('base64url');
    const tokenHash = computeHash(token);
    await insertSession(transaction, tokenHash, userId);
    const previousTokenHash = await replaceCodeSession(transaction, emailHash, tokenHash);
    if (previousTokenHash) {
      await deleteSession(transaction, previousTokenHash);
    }
    return {token, userId};
  });
}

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
    // Moving jobs first waits for a refund in progress, so `moveEntries` includes its entry.
    await moveJobs(transaction, device.id, account.id);
    await movePurchases(transaction, device.id, account.id);
    await moveEntries(transaction, device.id, account.id);
    return {balance: await getBalance(transaction, account.id)};
  });
}

async function deleteAccountRows(transaction: Transaction, userId: string): Promise<void> {
  await lockOwnerRow(transaction, userId);
  // Deleting the owner before its jobs would deadlock with a refund that holds a job's lock.
  await deleteOwnerJobs(transaction, userId);
  await deleteOwner(transaction, userId);
}

export function deleteAccount(pool: Pool, account: Owner): Promise<void> {
  return withTransaction(pool, transaction => deleteAccountRows(transaction, account.id));
}

/** Returns false when the address has no account. */
export function deleteAccountByCode(
  codeService: CodeService,
  submission: CodeSubmission,
): Promise<boolean> {
  return codeService.redeemCode(submission, async transaction => {
    const userId = await findUserIdByEmail(transaction, submission.email);
    if (userId) {
      await deleteAccountRows(transaction, userId);
    }
    return userId !== undefined;
  });
}
