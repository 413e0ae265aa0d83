import {randomBytes} from 'node:crypto';
import {
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/database.js';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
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
