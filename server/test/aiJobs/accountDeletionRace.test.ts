import {expect} from 'vitest';
import {deleteOwnerJobs} from '../../src/aiJobs/repository.js';
import {withTransaction} from '../../src/db/pool.js';
import {deleteOwner, lockOwnerRow} from '../../src/owners/repository.js';
import type {ApiClient, ApiResponse} from '../support/apiClient.js';
import {hasLockWait} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import {waitUntil} from '../support/waitUntil.js';

const SEND_FUNCTIONS = {
  job: (client: ApiClient) => client.postJob(),
  cancel: (client: ApiClient, jobId: string) =>
    client.sendRequest('POST', `/ai/jobs/${jobId}/cancel`),
  report: (client: ApiClient, jobId: string) =>
    client.sendJson('POST', `/ai/jobs/${jobId}/report`, {reason: 'other'}),
};

it.for(['job', 'cancel', 'report'] as const)(
  'answers 401 to a %s that arrives while its account is being deleted',
  async (requestKind, {server}) => {
    const client = await server.createClient({balance: 20});
    const {userId} = await server.signIn(client);
    await client.mergeDevice();
    const jobId = await client.runJob();
    let response: Promise<ApiResponse> | undefined;

    await withTransaction(server.pool, async transaction => {
      await lockOwnerRow(transaction, userId);
      await deleteOwnerJobs(transaction, userId);
      response = SEND_FUNCTIONS[requestKind](client, jobId);
      await waitUntil('the request waits for a lock', () => hasLockWait(server.pool));
      await deleteOwner(transaction, userId);
    });

    expect(await response).toMatchObject({status: 401, code: 'invalid_token'});
  },
);
