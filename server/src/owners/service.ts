import {createSavepoint, type Transaction} from '../db/pool.js';
import {computeHash} from '../hashing.js';
import {HttpError} from '../http/httpError.js';
import {lockOwnerRow, upsertAndLockOwner} from './repository.js';

/** Holds credits, purchases and jobs. An account's owner id is its user id. */
export interface Owner {
  kind: 'device' | 'account';
  id: string;
}

/** A device id is a credential, so the owner id is 128 bits of its hash, formatted as a UUID. */
export function getDeviceOwner(deviceId: string): Owner {
  const id = computeHash(deviceId).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  return {kind: 'device', id};
}

/**
 * Serializes the owner's transactions. To prevent deadlocks, locks are taken in this order:
 * purchase key, sandbox total, device, account, then job and purchase rows.
 */
export async function lockOwner(transaction: Transaction, owner: Owner): Promise<void> {
  if (owner.kind === 'device') {
    await upsertAndLockOwner(transaction, owner.id);
  } else if (!(await lockOwnerRow(transaction, owner.id))) {
    throw new HttpError(401, 'invalid_token', 'the account was deleted during the request');
  }
}

/**
 * Locks the owner that `findOwnerId` returns, or `fallbackOwner` when it returns none. Returns the
 * result of `findOwnerId` under that lock: a merge or a deletion can change it during the wait.
 */
export async function lockCurrentOwner(
  transaction: Transaction,
  findOwnerId: () => Promise<string | undefined>,
  fallbackOwner?: Owner,
): Promise<string | undefined> {
  const ownerId = await findOwnerId();
  const releaseLock = await createSavepoint(transaction);
  if (ownerId) {
    await lockOwnerRow(transaction, ownerId);
  } else if (fallbackOwner) {
    await lockOwner(transaction, fallbackOwner);
  }
  if ((await findOwnerId()) === ownerId) {
    return ownerId;
  }
  // Holding an account's lock while waiting for a device's would violate the lock order.
  await releaseLock();
  return lockCurrentOwner(transaction, findOwnerId, fallbackOwner);
}
