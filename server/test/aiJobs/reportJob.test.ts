import {expect} from 'vitest';
import {it} from '../support/fixtures.js';

it('records one report per job', async ({server}) => {
  const client = await server.createClient({balance: 20});
  const jobId = await client.runJob();

  await client.sendJson('POST', `/ai/jobs/${jobId}/report`, {reason: 'other'});
  await client.sendJson('POST', `/ai/jobs/${jobId}/report`, {reason: 'changed_identity'});

  const {rows} = await server.pool.query('SELECT job_id, reason FROM ai_job_reports');
  expect(rows).toEqual([{job_id: jobId, reason: 'changed_identity'}]);
});

it('rejects an unknown report reason', async ({server}) => {
  const client = await server.createClient({balance: 20});
  const jobId = await client.runJob();

  const response = await client.sendJson('POST', `/ai/jobs/${jobId}/report`, {reason: 'blurry'});

  expect(response).toMatchObject({status: 400, code: 'invalid_request'});
});
