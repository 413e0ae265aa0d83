import pg from 'pg';
import type {Logger} from 'pino';
import {ConfigError} from '../config.js';

export type Pool = pg.Pool;
/** A connection inside `withTransaction`. Functions that take row locks require one. */
export type Transaction = pg.PoolClient;
export type Queryable = Pool | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Below the app's 15 s request timeout. */
export const QUERY_TIMEOUT_MS = 10_000;
/** graphile-worker returns a connection to the pool even when its query has timed out. */
const CONNECTION_LIFETIME_SECONDS = 60;
/** PostgreSQL then releases the locks of a transaction whose connection is unresponsive. */
const BEGIN_STATEMENT = `BEGIN; SET LOCAL idle_in_transaction_session_timeout = '30s'`;

interface PoolOptions {
  poolSize: number;
  /** Queries have no timeout when this is undefined. */
  queryTimeoutMs?: number;
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  {poolSize, queryTimeoutMs}: PoolOptions,
): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    keepAlive: true,
  });
  // Without both listeners, a database restart ends the process with an unhandled 'error' event.
  pool.on('error', error => logger.debug({err: error}, 'idle database connection removed'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'database connection lost'));
  });
  return pool;
}

/** Converts a failure of the first connection to a ConfigError that names DATABASE_URL. */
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
  try {
    await client.query(BEGIN_STATEMENT);
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Not awaited: on an unresponsive connection, the caller would wait for a second timeout.
    client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** The returned function rolls back to the savepoint, which releases the locks taken after it. */
export async function createSavepoint(transaction: Transaction): Promise<() => Promise<unknown>> {
  await transaction.query('SAVEPOINT latest');
  return () => transaction.query('ROLLBACK TO SAVEPOINT latest');
}
