import {fileURLToPath} from 'node:url';
import {runMigrations as runQueueMigrations} from 'graphile-worker';
import {runner as runMigrations} from 'node-pg-migrate';
import type {Logger} from 'pino';
import {createQueueLogger} from '../queue/queueLogger.js';
import {createPool, rejectConnection, type Pool} from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Connects and applies pending migrations. Safe to call from several processes at once. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = 10,
): Promise<Pool> {
  const pool = createPool(databaseUrl, logger, poolSize);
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
  return pool;
}
