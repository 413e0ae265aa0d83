import {withTransaction, type Pool, type Transaction} from '../../src/db/pool.js';
import {waitUntil} from './waitUntil.js';

interface BlockedAction<Result> {
  takeLock: (transaction: Transaction) => Promise<unknown>;
  runAction: () => Promise<Result>;
  /** Runs in the transaction of `takeLock`, while the action waits. */
  finishTransaction?: (transaction: Transaction) => Promise<unknown>;
}

/** Reads pg_locks, because pg_stat_activity does not change within a transaction. */
async function isBlockingStatement(transaction: Transaction): Promise<boolean> {
  const {rows} = await transaction.query(
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
  );
  return rows.length > 0;
}

/** Starts `runAction` while a transaction holds a lock, and commits once the action waits for it. */
export async function runBlockedAction<Result>(
  pool: Pool,
  {takeLock, runAction, finishTransaction}: BlockedAction<Result>,
): Promise<Result> {
  const {result} = await withTransaction(pool, async transaction => {
    await takeLock(transaction);
    const result = runAction();
    await waitUntil('the action waits for the lock', () => isBlockingStatement(transaction));
    await finishTransaction?.(transaction);
    // In an object, so that the transaction commits without awaiting the action.
    return {result};
  });
  return result;
}
