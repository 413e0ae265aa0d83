import {expect} from 'vitest';
import {syncPlayRefunds} from '../../src/purchases/refundService.js';
import {createPlayStoreVerifier} from '../../src/receiptVerifiers/playStoreVerifier.js';
import {PLAY_STORE_OPTIONS, startPlayServer} from '../mocks/playServer.js';
import {it as baseIt} from '../support/fixtures.js';
import type {TestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const TOKEN = 'abcdefgh.AO-J1Oy_1';

const it = baseIt
  .extend('play', async ({}, {onCleanup}) => {
    const play = await startPlayServer();
    onCleanup(() => play.stop());
    play.state.purchases[TOKEN] = {};
    return play;
  })
  .extend('verifier', ({play}) => createPlayStoreVerifier(PLAY_STORE_OPTIONS, play.fetch))
  .extend('server', ({startServer, verifier}) =>
    startServer({receiptVerifiers: {play_store: verifier}}),
  )
  .extend('client', ({server}) => server.createClient());

/** Waits until no acknowledge task is new or running, and returns the number that remain stored. */
async function countFailedAcknowledgeTasks({pool}: TestServer): Promise<number> {
  const tasks = await waitUntil('every acknowledge task has ended or failed', async () => {
    const {rows} = await pool.query<{hasFailed: boolean}>(
      `SELECT last_error IS NOT NULL AS "hasFailed" FROM graphile_worker.jobs
       WHERE task_identifier = 'acknowledge_play_purchase'`,
    );
    return rows.every(row => row.hasFailed) && rows;
  });
  return tasks.length;
}

async function enqueueAcknowledgeTask(
  {pool}: TestServer,
  purchaseToken: string,
  maxAttemptCount: number,
): Promise<void> {
  await pool.query(
    `SELECT graphile_worker.add_job('acknowledge_play_purchase', $1, max_attempts => $2)`,
    [{purchaseToken}, maxAttemptCount],
  );
}

it('credits the product and the quantity that Play reports', async ({play, client}) => {
  play.state.purchases[TOKEN] = {
    productLineItem: [{productId: 'credits_60', productOfferDetails: {quantity: 2}}],
  };

  expect((await client.postReceipt(TOKEN, 'play_store')).body).toEqual({balance: 120});
});

it('reads the order id and the buyer id', async ({play, verifier}) => {
  const buyerId = '0b7e4c1a-5d2f-4e8b-9a36-c1f0d2e3a4b5';
  play.state.purchases[TOKEN] = {orderId: 'GPA.1234', obfuscatedExternalAccountId: buyerId};

  expect(await verifier.verifyReceipt(TOKEN)).toMatchObject({orderId: 'GPA.1234', buyerId});
});

it('acknowledges a credited purchase', async ({play, client}) => {
  await client.postReceipt(TOKEN, 'play_store');

  await expect.poll(() => play.state.acknowledgedTokens).toEqual([TOKEN]);
});

it.for([400, 404, 410])(
  'deletes the acknowledge task when Play answers it with status %i',
  async (status, {play, server, client}) => {
    play.state.acknowledgeFailureStatus = status;

    await client.postReceipt(TOKEN, 'play_store');

    expect(await countFailedAcknowledgeTasks(server)).toBe(0);
  },
);

it('deletes the acknowledge task when the token lookup is rejected', async ({server}) => {
  await enqueueAcknowledgeTask(server, 'unknown-token', 25);

  expect(await countFailedAcknowledgeTasks(server)).toBe(0);
});

it('keeps the acknowledge task for a retry during a Play outage', async ({
  play,
  server,
  client,
}) => {
  play.state.acknowledgeFailureStatus = 500;

  await client.postReceipt(TOKEN, 'play_store');

  expect(await countFailedAcknowledgeTasks(server)).toBe(1);
});

it('deletes the acknowledge task when its last attempt fails', async ({play, server}) => {
  play.state.acknowledgeFailureStatus = 500;

  await enqueueAcknowledgeTask(server, TOKEN, 1);

  expect(await countFailedAcknowledgeTasks(server)).toBe(0);
});

it('does not acknowledge a purchase that the app already consumed', async ({play, verifier}) => {
  play.state.purchases[TOKEN] = {acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'};

  await verifier.acknowledgePurchase(TOKEN);

  expect(play.state.acknowledgedTokens).toEqual([]);
});

it.for([
  {purchaseState: 'PENDING', status: 409, code: 'purchase_pending'},
  {purchaseState: 'CANCELLED', status: 400, code: 'invalid_receipt'},
])(
  'answers $code for a $purchaseState purchase',
  async ({purchaseState, ...expected}, {play, client}) => {
    play.state.purchases[TOKEN] = {purchaseStateContext: {purchaseState}};

    expect(await client.postReceipt(TOKEN, 'play_store')).toMatchObject(expected);
  },
);

it("counts a licence tester's purchase as a sandbox purchase", async ({play, verifier}) => {
  play.state.purchases[TOKEN] = {testPurchaseContext: {fopType: 'TEST'}};

  expect((await verifier.verifyReceipt(TOKEN)).isSandbox).toBe(true);
});

it.for(['unknown-token', 'test:credits_20:1', `${TOKEN}?copy=1`, `copy/../${TOKEN}`])(
  'rejects the receipt %s',
  async (receipt, {verifier}) => {
    await expect(verifier.verifyReceipt(receipt)).rejects.toMatchObject({
      status: 400,
      code: 'invalid_receipt',
    });
  },
);

it('reports store_unavailable when the OAuth request is rejected', async ({play, verifier}) => {
  play.state.failureStatus = 400;

  await expect(verifier.verifyReceipt(TOKEN)).rejects.toMatchObject({
    status: 503,
    code: 'store_unavailable',
  });
});

it('reports store_unavailable when Play names no purchase state', async ({play, client}) => {
  play.state.purchases[TOKEN] = {
    purchaseStateContext: {purchaseState: 'PURCHASE_STATE_UNSPECIFIED'},
  };

  expect(await client.postReceipt(TOKEN, 'play_store')).toMatchObject({
    status: 503,
    code: 'store_unavailable',
  });
});

it('reports a Play outage without quoting the token', async ({play, verifier}) => {
  await verifier.verifyReceipt(TOKEN);
  play.state.failureStatus = 500;

  await expect(verifier.verifyReceipt(TOKEN)).rejects.toMatchObject({
    code: 'store_unavailable',
    message: 'Google Play request failed with status 500',
  });
});

it('lists no refunds when Play has none', async ({verifier}) => {
  expect(await verifier.listRefunds()).toEqual([]);
});

it('removes the credits of a purchase on a later page of voided purchases', async ({
  play,
  server,
}) => {
  const client = await server.createClient({balance: 60});
  await client.postReceipt(TOKEN, 'play_store');
  play.state.voidedTokens = ['other-token', TOKEN];

  await server.pool.query(`SELECT graphile_worker.add_job('sync_play_refunds')`);

  await expect.poll(async () => (await client.getLedgerPage()).entries[0]?.delta).toBe(-20);
});

it('applies a voided purchase once across daily polls', async ({play, server}) => {
  const client = await server.createClient({balance: 60});
  await client.postReceipt(TOKEN, 'play_store');
  play.state.voidedTokens = [TOKEN];

  await syncPlayRefunds(server.dependencies);
  await syncPlayRefunds(server.dependencies);

  expect(await client.getBalance()).toBe(60);
});
