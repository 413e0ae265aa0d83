import {expect} from 'vitest';
import type {Session} from '../../src/accounts/schemas.js';
import {ApiClient, type ApiResponse} from '../support/apiClient.js';
import {countRows} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import {runConcurrently} from '../support/runConcurrently.js';
import {TEST_EMAIL} from '../support/testServer.js';

function postCode(client: ApiClient, code: string): Promise<ApiResponse<Session>> {
  return client.sendJson('POST', '/auth/verify', {email: TEST_EMAIL, code});
}

it('signs in the device that repeats its request', async ({server}) => {
  const client = await server.createClient();
  const code = await server.requestCode();
  await postCode(client, code);

  client.token = (await postCode(client, code)).body.token;

  expect((await client.sendRequest('GET', '/account')).status).toBe(200);
});

it('keeps one session after a repeat', async ({server}) => {
  const client = await server.createClient();
  const code = await server.requestCode();

  await runConcurrently(3, () => postCode(client, code));

  expect(await countRows(server.pool, 'sessions')).toBe(1);
});

it('accepts the repeat of a fifth attempt', async ({server}) => {
  const client = await server.createClient();
  const code = await server.requestCode();
  await runConcurrently(4, () => postCode(client, 'wrong'));
  await postCode(client, code);

  expect((await postCode(client, code)).status).toBe(200);
});

it('rejects a used code from another device', async ({server}) => {
  const code = await server.requestCode();
  await postCode(await server.createClient(), code);

  expect((await postCode(await server.createClient(), code)).code).toBe('invalid_code');
});

it('rejects a wrong code from the device that used the code', async ({server}) => {
  const client = await server.createClient();
  await postCode(client, await server.requestCode());

  expect((await postCode(client, 'wrong')).code).toBe('invalid_code');
});

it.for(['/auth/session', '/account'])(
  'rejects a repeat after DELETE %s',
  async (path, {server}) => {
    const client = await server.createClient();
    const code = await server.requestCode();
    client.token = (await postCode(client, code)).body.token;
    await client.sendRequest('DELETE', path);

    expect((await postCode(new ApiClient(server.url, client.deviceId), code)).code).toBe(
      'invalid_code',
    );
  },
);
