import {test} from 'vitest';
import {openDatabase} from '../../src/db/openDatabase.js';
import {createLogger} from '../../src/logger.js';
import {deleteAllRows} from './databaseState.js';
import {createTemporaryDatabase} from './localDatabase.js';
import {startTestServer, type TestServer, type TestServerOptions} from './testServer.js';

/** A test that uses `server` or `startServer` begins with empty tables. Its servers end with it. */
export const it = test
  .extend('databaseUrl', {scope: 'worker'}, async ({}, {onCleanup}) => {
    const database = await createTemporaryDatabase();
    onCleanup(() => database.drop());
    return database.url;
  })
  .extend('pool', {scope: 'worker'}, async ({databaseUrl}, {onCleanup}) => {
    const pool = await openDatabase(databaseUrl, createLogger('silent'));
    onCleanup(() => pool.end());
    return pool;
  })
  .extend('startServer', async ({pool}, {onCleanup}) => {
    await deleteAllRows(pool);
    const servers: TestServer[] = [];
    onCleanup(async () => {
      await Promise.all(servers.map(server => server.stop()));
    });
    return async (options?: TestServerOptions) => {
      const server = await startTestServer(pool, options);
      servers.push(server);
      return server;
    };
  })
  .extend('server', ({startServer}) => startServer());
