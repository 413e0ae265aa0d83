import {expect} from 'vitest';
import {it} from '../support/fixtures.js';

it.for([
  {method: 'GET', path: '/ai/jobs/:id'},
  {method: 'GET', path: '/ai/jobs/:id/result'},
  {method: 'DELETE', path: '/ai/jobs/:id/result'},
  {method: 'POST', path: '/ai/jobs/:id/cancel'},
  {method: 'POST', path: '/ai/jobs/:id/report', body: {reason: 'other'}},
])(
  "answers 404 to $method $path for another owner's job",
  async ({method, path, body}, {server}) => {
    const client = await server.createClient({balance: 20});
    const otherClient = await server.createClient();
    const jobId = await client.runJob();

    const response = await otherClient.sendJson(method, path.replace(':id', jobId), body);

    expect(response).toMatchObject({status: 404, code: 'not_found'});
  },
);

it('keeps a job running when another owner tries to cancel it', async ({server}) => {
  const client = await server.createClient({balance: 20});
  const otherClient = await server.createClient();
  const jobId = await server.createHangingJob(client);

  await otherClient.sendRequest('POST', `/ai/jobs/${jobId}/cancel`);

  expect((await client.getJob(jobId)).status).toBe('running');
});
