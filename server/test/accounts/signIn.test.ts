import {expect, onTestFinished, vi} from 'vitest';
import {deleteExpiredCodes} from '../../src/accounts/codeRepository.js';
import {startExpirySweep} from '../../src/expirySweep.js';
import {HttpError} from '../../src/http/httpError.js';
import {ApiClient, type ApiResponse} from '../support/apiClient.js';
import {advanceTime, countRows} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import {runConcurrently} from '../support/runConcurrently.js';
import {TEST_EMAIL, type TestServer} from '../support/testServer.js';

/** Has seven digits, so it never equals a real code. */
const WRONG_CODE = '0000000';

function postEmail({url}: TestServer, email = TEST_EMAIL): Promise<ApiResponse> {
  return new ApiClient(url).sendJson('POST', '/auth/code', {email});
}

function postCode({url}: TestServer, code: string, email = TEST_EMAIL): Promise<ApiResponse> {
  return new ApiClient(url).sendJson('POST', '/auth/verify', {email, code});
}

it('mails a six-digit code', async ({server}) => {
  expect(await server.requestCode()).toMatch(/^\d{6}$/);
});

it('creates the account at the first sign-in', async ({server}) => {
  const client = await server.createClient();

  const {userId} = await server.signIn(client);

  expect((await client.sendRequest('GET', '/account')).body).toEqual({userId, email: TEST_EMAIL});
});

it('returns the same account at the next sign-in', async ({server}) => {
  const {userId} = await server.signIn(await server.createClient());

  expect(await server.signIn(await server.createClient())).toMatchObject({userId});
});

it('answers a code request identically with and without an account', async ({server}) => {
  await server.signIn(await server.createClient());

  expect((await postEmail(server, TEST_EMAIL)).status).toBe(204);
  expect((await postEmail(server, 'other@example.com')).status).toBe(204);
});

it.for([' User@Example.COM\n', '\u200buser@example.com\u00a0', 'ｕｓｅｒ＠example.com'])(
  'normalizes the address %j',
  async (email, {server}) => {
    await postEmail(server, email);

    expect(server.mailer.sentMails).toMatchObject([{email: 'user@example.com'}]);
  },
);

it.for([
  ['r&d@example.com', 'r&d@example.com'],
  ['name@example.xn--p1ai', 'name@example.xn--p1ai'],
  ['name@example.рф', 'name@example.xn--p1ai'],
  ['user@example', 'user@example'],
])('accepts %s, as an HTML email field does', async ([email, expectedEmail], {server}) => {
  await postEmail(server, email);

  expect(server.mailer.sentMails).toMatchObject([{email: expectedEmail}]);
});

it.for([
  '',
  'user',
  'user@example..com',
  'zoë@example.com',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('rejects the address %j', async (email, {server}) => {
  expect(await postEmail(server, email)).toMatchObject({status: 400, code: 'invalid_email'});
});

it.for([' ', '-', '\u00a0'])(
  'accepts a code pasted with the separator %j',
  async (separator, {server}) => {
    const code = await server.requestCode();

    const response = await postCode(server, ` ${code.slice(0, 3)}${separator}${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  },
);

it('rejects a wrong code', async ({server}) => {
  await server.requestCode();

  expect(await postCode(server, WRONG_CODE)).toMatchObject({status: 400, code: 'invalid_code'});
});

it("rejects another address's code", async ({server}) => {
  const code = await server.requestCode();

  expect((await postCode(server, code, 'other@example.com')).code).toBe('invalid_code');
});

it('accepts the correct code at the fifth attempt', async ({server}) => {
  const code = await server.requestCode();
  await runConcurrently(4, () => postCode(server, WRONG_CODE));

  expect((await postCode(server, code)).status).toBe(200);
});

it('rejects the correct code after 5 attempts', async ({server}) => {
  const code = await server.requestCode();
  await runConcurrently(5, () => postCode(server, WRONG_CODE));

  expect(await postCode(server, code)).toMatchObject({status: 429, code: 'too_many_attempts'});
});

it('gives a resent code its own attempts', async ({server}) => {
  await server.requestCode();
  await runConcurrently(5, () => postCode(server, WRONG_CODE));
  await advanceTime(server.pool, '30 seconds');

  expect((await postCode(server, await server.requestCode())).status).toBe(200);
});

it('accepts a code after 9 minutes', async ({server}) => {
  const code = await server.requestCode();
  await advanceTime(server.pool, '9 minutes');

  expect((await postCode(server, code)).status).toBe(200);
});

it('rejects a code after 10 minutes', async ({server}) => {
  const code = await server.requestCode();
  await advanceTime(server.pool, '10 minutes');

  expect(await postCode(server, code)).toMatchObject({status: 400, code: 'invalid_code'});
});

it('deletes an expired code in the expiry sweep', async ({server}) => {
  await server.requestCode();
  await advanceTime(server.pool, '10 minutes');

  const sweep = startExpirySweep(server.dependencies);
  onTestFinished(() => sweep.stop());

  await expect.poll(() => countRows(server.pool, 'sign_in_codes')).toBe(0);
});

it('keeps an unexpired code when expired codes are deleted', async ({server}) => {
  const code = await server.requestCode();
  await advanceTime(server.pool, '9 minutes');

  await deleteExpiredCodes(server.pool);

  expect((await postCode(server, code)).status).toBe(200);
});

it('accepts a code once, also when it is sent concurrently', async ({server}) => {
  const code = await server.requestCode();

  const responses = await runConcurrently(3, () => postCode(server, code));

  expect(responses.map(({status}) => status).sort()).toEqual([200, 400, 400]);
});

it('refuses a resend within 30 s with a Retry-After header', async ({server}) => {
  await server.requestCode();

  const response = await postEmail(server);

  expect(response).toMatchObject({status: 429, code: 'rate_limited'});
  expect(response.headers.get('Retry-After')).toMatch(/^\d{1,2}$/);
});

it('refuses the sixth code for an address within an hour', async ({server}) => {
  for (let codeCount = 0; codeCount < 5; codeCount += 1) {
    await server.requestCode();
    await advanceTime(server.pool, '10 minutes');
  }

  expect(await postEmail(server)).toMatchObject({status: 429, code: 'rate_limited'});
});

it('states the hourly wait for a sixth code that is also an early resend', async ({server}) => {
  for (let codeCount = 0; codeCount < 5; codeCount += 1) {
    await advanceTime(server.pool, '30 seconds');
    await server.requestCode();
  }

  const {headers} = await postEmail(server);

  expect(Math.ceil(Number(headers.get('Retry-After')) / 60)).toBe(58);
});

it('does not count a refused resend against the hourly limit', async ({server}) => {
  await runConcurrently(5, () => postEmail(server));
  await advanceTime(server.pool, '30 seconds');

  expect((await postEmail(server)).status).toBe(204);
});

it('does not count a failed delivery against the limits', async ({server}) => {
  const sendSpy = vi.spyOn(server.mailer, 'sendCode');
  sendSpy.mockRejectedValue(new HttpError(503, 'mail_unavailable', 'SMTP delivery failed'));
  for (let failureCount = 0; failureCount < 5; failureCount += 1) {
    await postEmail(server);
  }
  sendSpy.mockRestore();

  expect((await postEmail(server)).status).toBe(204);
});
