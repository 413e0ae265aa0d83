import pg from 'pg';
import {rejectConnection} from '../src/db/pool.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/safelight';

const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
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
