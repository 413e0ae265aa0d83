import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {rejectConnection} from '../../src/db/pool.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/safelight';

const UNKNOWN_DATABASE_CODE = '3D000';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch(rejectConnection);
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) {
      rejectConnection(error as Error);
    }
    const name = pg.escapeIdentifier(client.database ?? '');
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${name}`);
  } finally {
    await client.end();
  }
}

/** Ends the database's connections, and refuses new ones until `runAction` settles. */
export async function runDuringOutage(
  databaseUrl: string,
  runAction: () => Promise<void>,
): Promise<void> {
  const name = new URL(databaseUrl).pathname.slice(1);
  await runMaintenanceStatement(databaseUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  try {
    await runMaintenanceStatement(
      databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
    );
    await runAction();
  } finally {
    await runMaintenanceStatement(databaseUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `safelight_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await runMaintenanceStatement(url, `CREATE DATABASE ${name}`);
  return {url, drop: () => runMaintenanceStatement(url, `DROP DATABASE ${name} WITH (FORCE)`)};
}
