import {expect} from 'vitest';
import {createAppStoreVerifier} from '../src/receiptVerifiers/appStoreVerifier.js';
import {APP_STORE_OPTIONS, signNotification, signTransaction} from './mocks/appStoreSigner.js';
import {it} from './support/fixtures.js';
import type {TestServer} from './support/testServer.js';

async function getMetricLines({dependencies}: TestServer): Promise<string[]> {
  return (await dependencies.metrics.registry.metrics()).split('\n');
}

it('counts a repeated purchase once', async ({server}) => {
  const client = await server.createClient();

  await client.postReceipt('test:credits_20:1');
  await client.postReceipt('test:credits_20:1');

  expect(await getMetricLines(server)).toContain(
    'safelight_purchases_total{store="app_store",pack="credits_20",sandbox="false"} 1',
  );
});

it('counts a repeated store refund once', async ({startServer}) => {
  const server = await startServer({
    receiptVerifiers: {app_store: createAppStoreVerifier(APP_STORE_OPTIONS)},
  });
  const client = await server.createClient();
  await client.postReceipt(await signTransaction());
  const notification = {signedPayload: await signNotification('REFUND')};

  await client.sendJson('POST', '/store-notifications/app-store', notification);
  await client.sendJson('POST', '/store-notifications/app-store', notification);

  expect(await getMetricLines(server)).toContain(
    'safelight_store_refunds_total{store="app_store",event="refund"} 1',
  );
});

it('reports the queue depth', async ({startServer}) => {
  const server = await startServer({hasWorker: false});
  const client = await server.createClient({balance: 20});

  await client.createJob();

  expect(await getMetricLines(server)).toContain('safelight_active_jobs{status="queued"} 1');
});

it('records the queue wait of a claimed job', async ({server}) => {
  const client = await server.createClient({balance: 20});

  await client.runJob();

  expect(await getMetricLines(server)).toContain('safelight_queue_wait_seconds_count 1');
});

it('counts a refused job as a model outcome and as a refund', async ({server}) => {
  const client = await server.createClient({balance: 20});
  server.imageModel.setNextOutcome('refused');

  await client.waitForJobStatus(await client.createJob(), 'failed');

  const lines = await getMetricLines(server);
  expect(lines).toContain('safelight_model_call_seconds_count{outcome="refused"} 1');
  expect(lines).toContain('safelight_job_refunds_total{cause="refused"} 1');
});
