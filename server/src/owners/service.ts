import type {Transaction} from '../db/pool.js';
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
