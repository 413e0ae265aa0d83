import {expect} from 'vitest';
import type {ApiClient} from '../support/apiClient.js';
import {countRows, dumpRows} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import {TEST_EMAIL, type TestServer} from '../support/testServer.js';

async function createSignedInClient(server: TestServer): Promise<ApiClient> {
  const client = await server.createClient();
  await server.signIn(client);
  return client;
}

it('rejects an unknown token instead of falling back to the device', async ({server}) => {
  const client = await server.createClient({balance: 20});
  client.token = 'unknown';

  expect(await client.sendRequest('GET', '/credits')).toMatchObject({
    status: 401,
    code: 'invalid_token',
  });
});

it('revokes the token at sign-out', async ({server}) => {
  const client = await createSignedInClient(server);

  await client.sendRequest('DELETE', '/auth/session');

  expect((await client.sendRequest('GET', '/credits')).code).toBe('invalid_token');
});

it('keeps the session of another device at sign-out', async ({server}) => {
  const client = await createSignedInClient(server);
  const otherClient = await createSignedInClient(server);

  await client.sendRequest('DELETE', '/auth/session');

  expect((await otherClient.sendRequest('GET', '/account')).status).toBe(200);
});

it('finds no account for any session after deletion', async ({server}) => {
  const client = await createSignedInClient(server);
  const otherClient = await createSignedInClient(server);

  await client.sendRequest('DELETE', '/account');

  const expected = {status: 404, code: 'account_not_found'};
  expect(await client.sendRequest('GET', '/account')).toMatchObject(expected);
  expect(await otherClient.sendRequest('GET', '/account')).toMatchObject(expected);
});

it('keeps no row with the address, the user id or a ledger entry after deletion', async ({
  server,
}) => {
  const client = await server.createClient({balance: 20});
  const {userId} = await server.signIn(client);
  await client.mergeDevice();
  const jobId = await client.runJob();
  await client.sendJson('POST', `/ai/jobs/${jobId}/report`, {reason: 'other'});

  await client.sendRequest('DELETE', '/account');

  expect(await dumpRows(server.pool)).not.toMatch(new RegExp(`${TEST_EMAIL}|${userId}|${jobId}`));
  expect(await countRows(server.pool, 'credit_ledger')).toBe(0);
});

it("aborts the model call of a deleted account's job", async ({server}) => {
  const client = await createSignedInClient(server);
  await client.postReceipt('test:credits_20:1');
  await server.createHangingJob(client);

  await client.sendRequest('DELETE', '/account');

  await expect.poll(() => server.imageModel.lastRequest?.signal.aborted).toBe(true);
});

it("does not credit a deleted account's receipt again", async ({server}) => {
  const client = await createSignedInClient(server);
  await client.postReceipt('test:credits_20:1');
  await client.sendRequest('DELETE', '/account');
  await server.signIn(client);

  expect(await client.postReceipt('test:credits_20:1')).toMatchObject({
    status: 200,
    body: {balance: 0},
  });
});
