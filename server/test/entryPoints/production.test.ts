import {exec} from 'node:child_process';
import {promisify} from 'node:util';
import {beforeAll, expect} from 'vitest';
import {ApiClient} from '../support/apiClient.js';
import {deleteAllRows} from '../support/databaseState.js';
import {createDeployment} from '../support/deployment.js';
import {it as baseIt} from '../support/fixtures.js';
import {runConcurrently} from '../support/runConcurrently.js';
import {SERVER_DIRECTORY, spawnEntryPoint} from '../support/serverProcess.js';
import {TEST_EMAIL} from '../support/testServer.js';

const it = baseIt
  .extend('deployment', {scope: 'file'}, async ({databaseUrl, pool}, {onCleanup}) => {
    await deleteAllRows(pool);
    const deployment = await createDeployment(databaseUrl);
    onCleanup(() => deployment.stop());
    return deployment;
  })
  .extend('api', {scope: 'file'}, ({deployment}) => deployment.startApi({}, 'dist/main.js'));

beforeAll(async () => {
  await promisify(exec)('npm run build -- --noCheck', {cwd: SERVER_DIRECTORY});
});

it.for(['dist/main.js', 'dist/worker.js'])(
  '%s exits and names each missing variable',
  async path => {
    const entryPoint = spawnEntryPoint(path, {});

    expect(await entryPoint.exitCode).toBe(1);
    expect(entryPoint.getOutput().match(/\w+(?=: is not set)/g)).toEqual([
      'DATABASE_URL',
      'HASH_SECRET',
      'IMAGE_MODEL_URL',
      'IMAGE_MODEL_API_KEY',
      'IMAGE_MODEL_NAME',
      'IMAGE_MODEL_PROCESSOR_NAME',
      'SMTP_URL',
      'MAIL_FROM',
      'APP_STORE_BUNDLE_ID',
      'APP_STORE_APP_ID',
      'APP_STORE_ROOT_CERTIFICATE_FILE',
      'PLAY_PACKAGE_NAME',
      'PLAY_SERVICE_ACCOUNT_FILE',
      'TRUSTED_PROXY_COUNT',
    ]);
  },
);

it.for(['app_store', 'play_store'] as const)(
  'refuses a fake receipt for %s',
  async (store, {api}) => {
    const response = await new ApiClient(api.url).postReceipt('test:credits_20:1', store);

    expect(response).toMatchObject({status: 400, code: 'invalid_receipt'});
  },
);

it('serves no dev route', async ({api}) => {
  expect((await new ApiClient(api.url).sendRequest('GET', '/dev/image-model')).status).toBe(404);
});

it('names the configured processor', async ({api}) => {
  const {body} = await new ApiClient(api.url).sendRequest('GET', '/ai/edits');

  expect(body).toMatchObject({processorName: 'Example Processor'});
});

it('signs in with the code that it sent over SMTP', async ({api, deployment}) => {
  const client = new ApiClient(api.url);
  await client.sendJson('POST', '/auth/code', {email: TEST_EMAIL});
  const code = deployment.smtpServer.findCode(TEST_EMAIL);

  const response = await client.sendJson('POST', '/auth/verify', {email: TEST_EMAIL, code});

  expect(response.status).toBe(200);
});

it('signs in 40 devices at one address with the default limits', async ({api, deployment}) => {
  const responses = await runConcurrently(40, async index => {
    const client = new ApiClient(api.url);
    const email = `carrier-${index}@example.com`;
    await client.sendJson('POST', '/auth/code', {email});
    const code = deployment.smtpServer.findCode(email);
    return client.sendJson('POST', '/auth/verify', {email, code});
  });

  expect(responses.filter(({status}) => status === 200)).toHaveLength(40);
});

it('serves the account deletion page', async ({api}) => {
  const response = await fetch(`${api.url}/delete-account`);

  expect(await response.text()).toContain('<h1>Delete your account</h1>');
});

it("serves the deletion page's fonts", async ({api}) => {
  const response = await fetch(`${api.url}/delete-account/inter-400.woff2`);

  expect(response.headers.get('Content-Type')).toBe('font/woff2');
});

it('runs a job on the configured model', async ({api, deployment, startServer}) => {
  const server = await startServer({hasWorker: false});
  const {deviceId} = await server.createClient({balance: 20});

  await new ApiClient(api.url, deviceId).runJob();

  expect(deployment.modelServer.requests).toMatchObject([{model: 'test-model'}]);
});
