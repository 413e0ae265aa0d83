import type {Queryable} from '../db/pool.js';
import {findOwnerIdByPrefix} from './repository.js';

/** The first 48 bits of the owner id, such as `3F2A-91BC-77D0`. It is not a credential. */
export function formatSupportId(ownerId: string): string {
  return ownerId.replace(/^(.{4})(.{4})-(.{4}).*/, '$1-$2-$3').toUpperCase();
}

/** Ignores case, spaces and dashes. Returns undefined for text that is not a known support id. */
export async function findOwnerIdBySupportId(
  db: Queryable,
  supportId: string,
): Promise<string | undefined> {
  const prefix = supportId.replace(/[\s\p{Dash}]/gu, '');
  if (!/^[\da-f]{12}$/i.test(prefix)) {
    return undefined;
  }
  return findOwnerIdByPrefix(db, prefix);
}
