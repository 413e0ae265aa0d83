import {randomUUID} from 'node:crypto';
import {expect, vi} from 'vitest';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {ApiClient} from '../support/apiClient.js';
import {it} from '../support/fixtures.js';

const JSON_HEADERS = {'Content-Type': 'application/json'};

it('reports health while the database answers', async ({server}) => {
  const client = await server.createClient();

  expect(await client.sendRequest('GET', '/health')).toMatchObject({
    status: 200,
    body: {status: 'ok'},
  });
});

it('fails the health check while the database is down', async ({server}) => {
  const client = await server.createClient();
  vi.spyOn(server.pool, 'query').mockRejectedValue(new Error('connection refused'));

  expect(await client.sendRequest('GET', '/health')).toMatchObject({
    status: 503,
    code: 'database_unavailable',
  });
});

it('hides the cause of an internal error from the client', async ({server}) => {
  const client = await server.createClient();
  vi.spyOn(server.pool, 'query').mockRejectedValue(new Error('connection refused'));

  expect(await client.sendRequest('GET', '/credits')).toMatchObject({
    status: 500,
    code: 'internal_error',
    message: 'the server failed to handle the request',
  });
});

it('names the method and the path of an unknown route', async ({server}) => {
  const client = await server.createClient();

  expect(await client.sendRequest('GET', '/missing')).toMatchObject({
    status: 404,
    code: 'not_found',
    message: 'no route matches GET /missing',
  });
});

it('has a route for every operation in openapi.json', async ({server}) => {
  const client = await server.createClient();

  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    for (const method of Object.keys(operations)) {
      const {message = ''} = await client.sendRequest(method, path.replace('{id}', randomUUID()));
      expect(message).not.toContain('no route matches');
    }
  }
});

it.for([
  {input: 'malformed JSON', body: '{"email":', status: 400, cause: 'JSON'},
  {input: 'a JSON array', body: '[]', status: 400, cause: 'must be an object'},
  {
    input: 'a body above 100 kB',
    body: `["${'a'.repeat(110_000)}"]`,
    status: 413,
    cause: 'too large',
  },
])('rejects $input and names the cause', async ({body, status, cause}, {server}) => {
  const client = await server.createClient();

  const response = await client.sendRequest('POST', '/auth/code', {headers: JSON_HEADERS, body});

  expect(response).toMatchObject({status, code: 'invalid_request'});
  expect(response.message).toContain(cause);
});

it('rejects a device id that is not a UUID', async ({server}) => {
  const response = await new ApiClient(server.url, 'device-1').sendRequest('GET', '/credits');

  expect(response).toMatchObject({status: 400, message: 'x-device-id: must be a UUID'});
});

it('ignores the case of a device id', async ({server}) => {
  const {deviceId} = await server.createClient({balance: 20});

  expect(await new ApiClient(server.url, deviceId.toUpperCase()).getBalance()).toBe(20);
});

it('forbids caching of responses', async ({server}) => {
  const client = await server.createClient();

  const {headers} = await client.sendRequest('GET', '/credits');

  expect(headers.get('Cache-Control')).toBe('no-store');
});
