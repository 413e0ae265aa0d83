import pg from 'pg';
import type {Logger} from 'pino';
import {ConfigError} from '../config.js';

export type Pool = pg.Pool;
/** A connection inside `withTransaction`. Functions that take row locks require one. */
export type Transaction = pg.PoolClient;
export type Queryable = Pool | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger, poolSize: number): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both listeners, a database restart ends the process with an unhandled 'error' event.
  pool.on('error', error => logger.debug({err: error}, 'idle database connection removed'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'database connection lost'));
  });
  return pool;
}

/** Turns a failure of the first connection into one line that says what to set. */
export function rejectConnection(error: NodeJS.ErrnoException): never {
  throw new ConfigError(
    `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
      'Start it, or set DATABASE_URL to postgres://user:password@host:port/database.',
  );
}

export async function withTransaction<Result>(
  pool: Pool,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
