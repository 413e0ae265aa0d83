import {readFile} from 'node:fs/promises';
import pg from 'pg';
import {expect, test} from 'vitest';
import {expireJobs} from '../../src/aiJobs/transitions.js';
import {openDatabase} from '../../src/db/openDatabase.js';
import {createLogger} from '../../src/logger.js';
import {ApiClient} from '../support/apiClient.js';
import {advanceTime} from '../support/databaseState.js';
import {getImageSize} from '../support/images.js';
import {createTemporaryDatabase} from '../support/localDatabase.js';
import {startTestServer, TEST_EMAIL} from '../support/testServer.js';

// In firstRelease.sql, this device bought 20 credits with transaction 1001 and has 15 left.
const DEVICE_ID = '00000000-0000-4000-8000-000000000001';
const DOWNLOADED_JOB_ID = '00000000-0000-4000-8000-000000000102';
const UNDOWNLOADED_JOB_ID = '00000000-0000-4000-8000-000000000103';
const SESSION_TOKEN = 'FpAysRXxUJy5P87GRG22lQkHOj3938hJUMtFprGmbkA';

async function restoreDump(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL('firstRelease.sql', import.meta.url), 'utf8'));
  await client.end();
}

const it = test
  .extend('server', async ({}, {onCleanup}) => {
    const database = await createTemporaryDatabase();
    await restoreDump(database.url);
    const pool = await openDatabase(database.url, createLogger('silent'));
    const server = await startTestServer(pool);
    onCleanup(async () => {
      await server.stop();
      await pool.end();
      await database.drop();
    });
    return server;
  })
  .extend('client', ({server}) => new ApiClient(server.url, DEVICE_ID));

it("keeps a device's balance and history", async ({client}) => {
  const {entries} = await client.getLedgerPage();

  expect(entries.map(entry => entry.delta)).toEqual([1, -1, 1, -1, -1, -2, -2, 20]);
  expect(await client.getBalance()).toBe(15);
});

it("keeps an account's session and balance", async ({client}) => {
  client.token = SESSION_TOKEN;

  expect((await client.sendRequest('GET', '/account')).body).toMatchObject({email: TEST_EMAIL});
  expect(await client.getBalance()).toBe(59);
});

it('does not credit a stored purchase again', async ({client}) => {
  expect((await client.postReceipt('test:credits_20:1001')).body).toEqual({balance: 15});
});

it('serves a stored result', async ({client}) => {
  expect(await getImageSize(await client.downloadResult(UNDOWNLOADED_JOB_ID))).toBe('16x12');
});

it('counts a downloaded job as confirmed, and refunds only the other', async ({server, client}) => {
  await advanceTime(server.pool, '24 hours');

  await expireJobs(server.dependencies);

  expect((await client.getJob(DOWNLOADED_JOB_ID)).status).toBe('succeeded');
  expect((await client.getJob(UNDOWNLOADED_JOB_ID)).error).toBe('result_expired');
  expect(await client.getBalance()).toBe(16);
});

it('runs an edit with the requests of the first release', async ({client}) => {
  const jobId = await client.runJob({editId: 'hair'});

  // That app sends a cancel without a body to recover a result.
  const {resultUrl} = await client.cancelJob(jobId);
  const download = await client.sendRequest<Buffer>('GET', `${resultUrl}`);
  await client.deleteResult(jobId);

  expect(await getImageSize(download.body)).toBe('64x48');
  expect(await client.getBalance()).toBe(14);
});

it('signs in and merges with the requests of the first release', async ({server, client}) => {
  await server.signIn(client);

  expect(await client.mergeDevice()).toEqual({balance: 74});
});
