import {expect} from 'vitest';
import {deleteOwnerJobs} from '../../src/aiJobs/repository.js';
import {deleteOwner, lockOwnerRow} from '../../src/owners/repository.js';
import type {ApiClient} from '../support/apiClient.js';
import {it} from '../support/fixtures.js';
import {runBlockedAction} from '../support/runBlockedAction.js';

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

    const response = await runBlockedAction(server.pool, {
      takeLock: async transaction => {
        await lockOwnerRow(transaction, userId);
        await deleteOwnerJobs(transaction, userId);
      },
      runAction: () => SEND_FUNCTIONS[requestKind](client, jobId),
      finishTransaction: transaction => deleteOwner(transaction, userId),
    });

    expect(response).toMatchObject({status: 401, code: 'invalid_token'});
  },
);
