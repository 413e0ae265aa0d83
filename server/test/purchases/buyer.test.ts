import {expect} from 'vitest';
import {lockOwnerRow} from '../../src/owners/repository.js';
import {getDeviceOwner, lockOwner} from '../../src/owners/service.js';
import {moveBuyers, upsertBuyer} from '../../src/purchases/buyerRepository.js';
import {findOwnerIdByOrderId} from '../../src/purchases/repository.js';
import {ApiClient, getSuccessBody, type ApiResponse} from '../support/apiClient.js';
import {it} from '../support/fixtures.js';
import {runBlockedAction} from '../support/runBlockedAction.js';
import type {TestServer} from '../support/testServer.js';

const BUYER_ID = '0b7e4c1a-5d2f-4e8b-9a36-c1f0d2e3a4b5';
const RECEIPT = `test:credits_20:GPA.1234:${BUYER_ID}`;

async function createBuyer(server: TestServer, buyerId = BUYER_ID): Promise<ApiClient> {
  const client = await server.createClient();
  getSuccessBody(await client.sendJson('POST', '/credits/buyers', {buyerId}));
  return client;
}

function postFromOtherDevice({url}: TestServer, receipt = RECEIPT): Promise<unknown> {
  return new ApiClient(url).postReceipt(receipt).then(getSuccessBody);
}

it('credits the device that registered the buyer id', async ({server}) => {
  const buyer = await createBuyer(server);

  expect(await postFromOtherDevice(server)).toEqual({balance: 0, isForOtherOwner: true});
  expect(await buyer.getBalance()).toBe(20);
});

it('credits the account whose user id is the buyer id', async ({server}) => {
  const buyer = await server.createClient();
  const {userId} = await server.signIn(buyer);
  await createBuyer(server, userId);

  await postFromOtherDevice(server, `test:credits_20:1:${userId}`);

  expect(await buyer.getBalance()).toBe(20);
});

it('credits the account that the buyer was merged into', async ({server}) => {
  const buyer = await createBuyer(server);
  await server.signIn(buyer);
  await buyer.mergeDevice();

  await new ApiClient(server.url, buyer.deviceId).postReceipt(RECEIPT);

  expect(await buyer.getBalance()).toBe(20);
});

it('assigns an unregistered buyer id in the merge', async ({server}) => {
  const buyer = await server.createClient();
  await server.signIn(buyer);
  await buyer.sendJson('POST', '/auth/merge', {buyerId: BUYER_ID});

  await postFromOtherDevice(server);

  expect(await buyer.getBalance()).toBe(20);
});

it('credits the account when a merge commits during the purchase', async ({server}) => {
  const buyer = await createBuyer(server);
  const device = getDeviceOwner(buyer.deviceId);
  const {userId} = await server.signIn(buyer);

  await runBlockedAction(server.pool, {
    takeLock: transaction => lockOwner(transaction, device),
    runAction: () => postFromOtherDevice(server),
    finishTransaction: transaction => moveBuyers(transaction, device.id, userId),
  });

  expect(await buyer.getBalance()).toBe(20);
});

it('does not deadlock with a merge when the buyer id is registered during the purchase', async ({
  server,
}) => {
  const client = await server.createClient({balance: 20});
  const device = getDeviceOwner(client.deviceId);
  const {userId} = await server.signIn(client);
  const postDuringRegistration = (): Promise<ApiResponse> =>
    runBlockedAction(server.pool, {
      takeLock: transaction => lockOwnerRow(transaction, userId),
      runAction: () => client.postReceipt(RECEIPT),
      finishTransaction: transaction => upsertBuyer(transaction, BUYER_ID, device.id),
    });

  // Takes the two locks of a merge, in its order.
  const response = await runBlockedAction(server.pool, {
    takeLock: transaction => lockOwner(transaction, device),
    runAction: postDuringRegistration,
    finishTransaction: transaction => lockOwnerRow(transaction, userId),
  });

  expect(response.status).toBe(200);
});

it('keeps the first owner of a buyer id', async ({server}) => {
  const buyer = await createBuyer(server);
  const otherClient = await createBuyer(server);

  await otherClient.postReceipt(RECEIPT);

  expect(await buyer.getBalance()).toBe(20);
});

it('credits the poster when the buyer id is unknown', async ({server}) => {
  expect(await postFromOtherDevice(server)).toEqual({balance: 20});
});

it('credits the poster when the buyer was deleted', async ({server}) => {
  const buyer = await createBuyer(server);
  await server.signIn(buyer);
  await buyer.mergeDevice();
  await buyer.sendRequest('DELETE', '/account');

  expect(await postFromOtherDevice(server)).toEqual({balance: 20});
});

it('finds the buyer by the order id', async ({server}) => {
  const buyer = await createBuyer(server);
  await postFromOtherDevice(server);

  expect(await findOwnerIdByOrderId(server.pool, ' gpa.1234 ')).toBe(
    getDeviceOwner(buyer.deviceId).id,
  );
});

it('logs a purchase once when its receipt is repeated', async ({server}) => {
  await postFromOtherDevice(server);
  await postFromOtherDevice(server);

  expect(server.logLines.filter(line => line.includes('purchase credited'))).toEqual([
    expect.stringContaining('"store":"app_store","packId":"credits_20","creditCount":20'),
  ]);
});
