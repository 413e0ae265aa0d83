import {expect, vi} from 'vitest';
import {openDatabase} from '../../src/db/openDatabase.js';
import {QUERY_TIMEOUT_MS, type Pool} from '../../src/db/pool.js';
import {createLogger} from '../../src/logger.js';
import {it} from '../support/fixtures.js';
import {runBlockedAction} from '../support/runBlockedAction.js';

/**
 * Blocks `runQueries` on the `migrations` table while a fake clock passes the query timeout.
 * Returns the error of `runQueries`, or undefined when it succeeds.
 */
function blockPastQueryTimeout(
  pool: Pool,
  runQueries: () => Promise<unknown>,
): Promise<Error | undefined> {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  return runBlockedAction(pool, {
    takeLock: transaction => transaction.query('LOCK migrations'),
    runAction: () =>
      runQueries().then(
        () => undefined,
        (error: Error) => error,
      ),
    finishTransaction: () => vi.advanceTimersByTimeAsync(2 * QUERY_TIMEOUT_MS),
  }).finally(() => vi.useRealTimers());
}

it('fails a query that is blocked past the query timeout', async ({pool}) => {
  const error = await blockPastQueryTimeout(pool, () => pool.query('SELECT FROM migrations'));

  expect(error?.message).toBe('Query read timeout');
});

it('exempts migrations from the query timeout', async ({pool, databaseUrl}) => {
  const error = await blockPastQueryTimeout(pool, async () => {
    const migratedPool = await openDatabase(databaseUrl, createLogger('silent'));
    await migratedPool.end();
  });

  expect(error).toBeUndefined();
});
