import {fileURLToPath} from 'node:url';
import {runMigrations as runQueueMigrations} from 'graphile-worker';
import {runner as runMigrations} from 'node-pg-migrate';
import type {Logger} from 'pino';
import {createQueueLogger} from '../queue/queueLogger.js';
import {createPool, QUERY_TIMEOUT_MS, rejectConnection, type Pool} from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const dbClient = await pool.connect().catch(rejectConnection);
  try {
    await runMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
  } finally {
    dbClient.release();
  }
  await runQueueMigrations({pgPool: pool, logger: createQueueLogger(logger)});
}

/** Applies pending migrations and connects. Safe to call from several processes at once. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = 10,
): Promise<Pool> {
  // A migration, or the wait for another process's, can take longer than the query timeout.
  const migrationPool = createPool(databaseUrl, logger, {poolSize});
  await migrateDatabase(migrationPool, logger).finally(() => migrationPool.end());
  return createPool(databaseUrl, logger, {poolSize, queryTimeoutMs: QUERY_TIMEOUT_MS});
}
