import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {ApiClient} from '../support/apiClient.js';
import {advanceTime} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import type {TestServer} from '../support/testServer.js';

/** Returns the status of a write request from a new device. */
async function sendWrite({url}: TestServer, forwardedFor = '192.0.2.1'): Promise<number> {
  const headers = {'X-Forwarded-For': forwardedFor};
  const path = `/ai/jobs/${randomUUID()}/cancel`;
  return (await new ApiClient(url).sendRequest('POST', path, {headers})).status;
}

it('charges nothing for a job above the limit', async ({startServer}) => {
  const server = await startServer({settings: {writesPerIpPerMinute: 1}});
  const client = await server.createClient({balance: 20});
  await client.createJob();

  expect(await client.postJob()).toMatchObject({status: 429, code: 'rate_limited'});
  expect(await client.getBalance()).toBe(18);
});

it('allows writes again after a minute', async ({startServer}) => {
  const server = await startServer({settings: {writesPerIpPerMinute: 1}});
  await sendWrite(server);

  await advanceTime(server.pool, '1 minute');

  expect(await sendWrite(server)).toBe(200);
});

it('shares a counter between servers', async ({startServer}) => {
  const options = {settings: {writesPerIpPerMinute: 1}};
  await sendWrite(await startServer(options));

  expect(await sendWrite(await startServer(options))).toBe(429);
});

it('ignores X-Forwarded-For by default', async ({startServer}) => {
  const server = await startServer({settings: {writesPerIpPerMinute: 1}});
  await sendWrite(server, '192.0.2.1');

  expect(await sendWrite(server, '192.0.2.2')).toBe(429);
});

it('counts each forwarded address behind a trusted proxy', async ({startServer}) => {
  const server = await startServer({settings: {writesPerIpPerMinute: 1, trustedProxyCount: 1}});
  await sendWrite(server, '192.0.2.1');

  expect(await sendWrite(server, '192.0.2.2')).toBe(200);
});

it('counts an IPv6 /64 network as one address', async ({startServer}) => {
  const server = await startServer({settings: {writesPerIpPerMinute: 1, trustedProxyCount: 1}});
  await sendWrite(server, '2001:db8::1');

  expect(await sendWrite(server, '2001:db8::2')).toBe(429);
});

it('limits code requests from one IP address across email addresses', async ({startServer}) => {
  const server = await startServer({settings: {signInsPerIpPerHour: 1}});
  const client = await server.createClient();
  await client.sendJson('POST', '/auth/code', {email: 'first@example.com'});

  const response = await client.sendJson('POST', '/auth/code', {email: 'second@example.com'});

  expect(response).toMatchObject({status: 429, code: 'rate_limited'});
});

it.for([
  ['192.0.2.1:4711', '192.0.2.1:4712'],
  ['[2001:db8::1]:4711', '[2001:db8::1]:4712'],
])('counts %s and %s as one address', async ([firstAddress, secondAddress], {startServer}) => {
  const server = await startServer({settings: {writesPerIpPerMinute: 1, trustedProxyCount: 1}});
  await sendWrite(server, firstAddress);

  expect(await sendWrite(server, secondAddress)).toBe(429);
});

it('limits the writes of one owner', async ({startServer}) => {
  const server = await startServer({settings: {writesPerOwnerPerMinute: 1}});
  const client = await server.createClient();
  await server.signIn(client);
  await client.mergeDevice();

  expect((await client.sendRequest('POST', '/auth/merge')).code).toBe('rate_limited');
});

it("does not count an owner's refused writes against its address", async ({startServer}) => {
  const server = await startServer({
    settings: {writesPerOwnerPerMinute: 1, writesPerIpPerMinute: 2},
  });
  const client = await server.createClient();
  await client.cancelJob(randomUUID());
  await client.sendRequest('POST', `/ai/jobs/${randomUUID()}/cancel`);

  expect(await sendWrite(server)).toBe(200);
});

it('credits a purchase while the write limits are exceeded', async ({startServer}) => {
  const server = await startServer({
    settings: {writesPerOwnerPerMinute: 1, writesPerIpPerMinute: 1},
  });
  const client = await server.createClient();
  await client.cancelJob(randomUUID());

  expect((await client.postReceipt('test:credits_20:1')).body).toEqual({balance: 20});
});

it('limits the code requests of one device', async ({startServer}) => {
  const server = await startServer({settings: {signInsPerDevicePerHour: 1}});
  const client = await server.createClient();
  await client.sendJson('POST', '/auth/code', {email: 'first@example.com'});

  const response = await client.sendJson('POST', '/auth/code', {email: 'second@example.com'});

  expect(response).toMatchObject({status: 429, code: 'rate_limited'});
});
