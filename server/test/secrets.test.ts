import {expect} from 'vitest';
import {serializeError} from '../src/logger.js';
import {dumpRows} from './support/databaseState.js';
import {it} from './support/fixtures.js';
import {TEST_EMAIL, type TestServer} from './support/testServer.js';

/** Buys, signs in, runs a job and requests a code. Returns a pattern for the secrets involved. */
async function createSecrets(server: TestServer): Promise<RegExp> {
  const client = await server.createClient();
  await client.postReceipt('test:credits_20:secret-transaction', 'play_store');
  const {token} = await server.signIn(client);
  await client.sendRequest('POST', '/auth/merge');
  await client.runJob();
  const code = await server.requestCode();
  // The code's digits can occur by chance inside a hash or a timestamp.
  const codePattern = `[>" ]${code}[<" ]`;
  return new RegExp(
    [client.deviceId, token, codePattern, 'secret-transaction', '127\\.0\\.0\\.1'].join('|'),
  );
}

it('stores no device id, token, code, receipt or IP address', async ({server}) => {
  const secretPattern = await createSecrets(server);

  const rows = await dumpRows(server.pool);

  expect(rows).toContain('movie-still');
  expect(rows).not.toMatch(secretPattern);
});

it('logs no device id, token, code, receipt, IP address or email address', async ({server}) => {
  const secretPattern = await createSecrets(server);

  const log = server.logLines.join('');

  expect(log).toContain('"method":"POST","path":"/auth/verify","status":200');
  expect(log).not.toMatch(secretPattern);
  expect(log).not.toContain(TEST_EMAIL);
});

it('logs an error without the values that a library attached to it', () => {
  const error = Object.assign(new Error('duplicate key'), {code: '23505', detail: TEST_EMAIL});

  expect(serializeError(error)).toEqual({
    type: 'Error',
    message: 'duplicate key',
    code: '23505',
    stack: error.stack,
  });
});
