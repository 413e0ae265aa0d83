import {expect} from 'vitest';
import {countRows} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import {runConcurrently} from '../support/runConcurrently.js';

it('returns 0 for an unknown device without writing a row', async ({server}) => {
  const client = await server.createClient();

  expect(await client.getBalance()).toBe(0);
  expect(await countRows(server.pool, 'owners')).toBe(0);
});

it("hides one owner's credits from another", async ({server}) => {
  await server.createClient({balance: 20});
  const otherClient = await server.createClient();

  expect(await otherClient.getBalance()).toBe(0);
  expect(await otherClient.getLedgerPage()).toEqual({entries: [], nextCursor: null});
});

it('lists entries newest first, each with its edit or pack', async ({server}) => {
  const client = await server.createClient({balance: 20});
  await client.cancelJob(await server.createHangingJob(client));

  expect((await client.getLedgerPage()).entries).toMatchObject([
    {delta: 2, reason: 'refund', editId: 'movie-still', packId: null},
    {delta: -2, reason: 'spend', editId: 'movie-still', packId: null},
    {delta: 20, reason: 'purchase', editId: null, packId: 'credits_20'},
  ]);
});

it('continues after 50 entries from the cursor', async ({server}) => {
  const client = await server.createClient({balance: 60});
  await runConcurrently(50, index => client.postReceipt(`test:credits_20:${index}`));

  const {nextCursor} = await client.getLedgerPage();

  expect(await client.getLedgerPage(nextCursor)).toMatchObject({
    entries: [{delta: 60}],
    nextCursor: null,
  });
});

it('rejects a malformed cursor', async ({server}) => {
  const client = await server.createClient();

  const response = await client.sendRequest('GET', '/credits/entries?cursor=abc');

  expect(response).toMatchObject({status: 400, code: 'invalid_request'});
});

it('creates exactly 10 of 200 concurrent 2-credit jobs on a balance of 20', async ({server}) => {
  const client = await server.createClient({balance: 20});

  const responses = await runConcurrently(200, () => client.postJob());

  expect(responses.filter(({status}) => status === 202)).toHaveLength(10);
  expect(responses.filter(({status}) => status === 402)).toHaveLength(190);
  expect(await client.getBalance()).toBe(0);
});
