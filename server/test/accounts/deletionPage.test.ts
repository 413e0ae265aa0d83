import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {countRows} from '../support/databaseState.js';
import {it as baseIt} from '../support/fixtures.js';
import {TEST_EMAIL, type TestServer} from '../support/testServer.js';

/** TEST_EMAIL has an account. */
const it = baseIt.extend('server', async ({startServer}) => {
  const server = await startServer();
  await server.signIn(await server.createClient());
  return server;
});

/** Returns the HTML of the next page. */
async function submitForm({url}: TestServer, fields: Record<string, string>): Promise<string> {
  const body = new URLSearchParams({email: TEST_EMAIL, clientId: randomUUID(), ...fields});
  return (await fetch(`${url}/delete-account`, {method: 'POST', body})).text();
}

async function requestDeletionCode(server: TestServer, email = TEST_EMAIL): Promise<string> {
  await submitForm(server, {action: 'send_code', email});
  return server.mailer.sentMails.at(-1)?.code ?? '';
}

it('deletes the account with the emailed code', async ({server}) => {
  await submitForm(server, {action: 'delete', code: await requestDeletionCode(server)});

  expect(await countRows(server.pool, 'accounts')).toBe(0);
});

it('does not accept a sign-in code', async ({server}) => {
  const page = await submitForm(server, {action: 'delete', code: await server.requestCode()});

  expect(page).toContain('Code not valid');
  expect(await countRows(server.pool, 'accounts')).toBe(1);
});

it('sends a code that cannot sign in', async ({server}) => {
  const body = {email: TEST_EMAIL, code: await requestDeletionCode(server)};
  const client = await server.createClient();

  expect((await client.sendJson('POST', '/auth/verify', body)).code).toBe('invalid_code');
});

it('asks for the code also for an address without an account', async ({server}) => {
  const page = await submitForm(server, {action: 'send_code', email: 'other@example.com'});

  expect(page).toContain('Check your email');
});

it('reports a missing account after the correct code', async ({server}) => {
  const email = 'other@example.com';
  const code = await requestDeletionCode(server, email);

  expect(await submitForm(server, {action: 'delete', email, code})).toContain(
    'No account to delete',
  );
});

it('accepts a form that is submitted twice', async ({server}) => {
  const fields = {
    action: 'delete',
    code: await requestDeletionCode(server),
    clientId: randomUUID(),
  };
  await submitForm(server, fields);

  expect(await submitForm(server, fields)).toContain('It was already deleted');
});

it('states the wait of an early resend', async ({server}) => {
  await requestDeletionCode(server);

  expect(await submitForm(server, {action: 'send_code'})).toMatch(/Try again in \d+ seconds\./);
});

it('escapes a refused address', async ({server}) => {
  const page = await submitForm(server, {action: 'send_code', email: '"Ann" <ann@example.com>'});

  expect(page).toContain('value="&#34;Ann&#34; &lt;ann@example.com&gt;"');
});
