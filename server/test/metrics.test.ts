import {expect} from 'vitest';
import {createAppStoreVerifier} from '../src/receiptVerifiers/appStoreVerifier.js';
import {APP_STORE_OPTIONS, signNotification, signTransaction} from './mocks/appStoreSigner.js';
import {it} from './support/fixtures.js';
import type {TestServer} from './support/testServer.js';

async function getMetricLines({dependencies}: TestServer): Promise<string[]> {
  return (await dependencies.metrics.registry.metrics()).split('\n');
}

it('counts a repeated purchase and its repeated store refund once', async ({startServer}) => {
  const server = await startServer({
    receiptVerifiers: {app_store: createAppStoreVerifier(APP_STORE_OPTIONS)},
  });
  const client = await server.createClient();
  const receipt = await signTransaction();
  const notification = {signedPayload: await signNotification('REFUND')};

  await client.postReceipt(receipt);
  await client.postReceipt(receipt);
  await client.sendJson('POST', '/store-notifications/app-store', notification);
  await client.sendJson('POST', '/store-notifications/app-store', notification);

  const lines = await getMetricLines(server);
  expect(lines).toContain(
    'safelight_purchases_total{store="app_store",pack="credits_20",sandbox="false"} 1',
  );
  expect(lines).toContain('safelight_store_refunds_total{store="app_store",event="refund"} 1');
});

it('counts a refused job as a model outcome and as a refund', async ({server}) => {
  const client = await server.createClient({balance: 20});
  server.imageModel.setNextOutcome('refused');

  await client.waitForJobStatus(await client.createJob(), 'failed');

  const lines = await getMetricLines(server);
  expect(lines).toContain('safelight_model_call_seconds_count{outcome="refused"} 1');
  expect(lines).toContain('safelight_job_refunds_total{cause="refused"} 1');
});
