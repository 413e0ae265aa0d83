import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import {expect} from 'vitest';
import {createApp} from '../../src/app.js';
import {startHttpServer} from '../../src/http/httpServer.js';
import {ApiClient} from '../support/apiClient.js';
import {it as baseIt} from '../support/fixtures.js';
import {startStalledUpload} from '../support/stalledUpload.js';
import {waitUntil} from '../support/waitUntil.js';

const it = baseIt.extend('shortTimeoutUrl', async ({server}, {onCleanup}) => {
  const httpServer = await startHttpServer(createApp(server.dependencies), {socketTimeoutMs: 500});
  onCleanup(() => httpServer.stop());
  return httpServer.loopbackUrl;
});

it('answers 402 at a balance of 0 before the body is sent', async ({server}) => {
  const request = startStalledUpload(await server.createClient());

  const [response] = (await once(request, 'response')) as [IncomingMessage];

  expect(response.statusCode).toBe(402);
});

it("accepts an upload while another owner's uploads stall", async ({server}) => {
  const stalledClient = await server.createClient({balance: 20});
  const client = await server.createClient({balance: 20});
  Array.from({length: 10}, () => startStalledUpload(stalledClient));

  await client.runJob();

  expect((await client.postJob()).status).toBe(202);
});

it('frees the memory budget of uploads whose connections closed', async ({server}) => {
  const client = await server.createClient({balance: 20});
  const requests = Array.from({length: 3}, () => startStalledUpload(client));
  await (await server.createClient({balance: 20})).runJob();

  requests.reverse().forEach(request => request.destroy());

  expect((await client.postJob({image: Buffer.alloc(9_000_000)})).code).toBe('invalid_image');
});

it('closes a stalled upload', async ({server, shortTimeoutUrl}) => {
  const {deviceId} = await server.createClient({balance: 20});

  const request = startStalledUpload(new ApiClient(shortTimeoutUrl, deviceId));

  expect(await once(request, 'error')).toMatchObject([{code: 'ECONNRESET'}]);
});

it('closes a stalled download without counting it as sent', async ({server, shortTimeoutUrl}) => {
  const client = await server.createClient({balance: 20});
  const path = `/ai/jobs/${await client.runJob()}/result`;
  // Larger than the socket buffers, so the response cannot finish unless the client reads it.
  await server.pool.query('UPDATE ai_job_images SET jpeg = $1', [Buffer.alloc(12_000_000)]);

  get(shortTimeoutUrl + path, {headers: {'X-Device-Id': client.deviceId}}, response =>
    response.pause(),
  ).on('error', error => expect(error).toMatchObject({code: 'ECONNRESET'}));
  await waitUntil('the response ends', () => server.logLines.join().includes(path));

  const {rows} = await server.pool.query('SELECT downloaded_at FROM ai_jobs');
  expect(rows).toEqual([{downloaded_at: null}]);
});
