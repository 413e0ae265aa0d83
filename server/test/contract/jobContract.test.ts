import {expect} from 'vitest';
import {expireJobs} from '../../src/aiJobs/transitions.js';
import {advanceTime} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import {SMALL_JPEG} from '../support/images.js';
import type {TestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';
import {ContractClient, type ContractTarget} from './contractClient.js';
import {JOB_CONTRACT_CASES} from './jobContract.js';

const STATUS_BY_OUTCOME = {
  success: 'succeeded',
  error: 'failed',
  refused: 'failed',
  hang: 'running',
} as const;

async function createTarget(server: TestServer): Promise<ContractTarget> {
  const {pool, imageModel, dependencies} = server;
  const client = await server.createClient({balance: 20});
  return {
    image: new Blob([SMALL_JPEG]),
    sendRequest(path, init) {
      const request = new Request(server.url + path, init);
      request.headers.set('X-Device-Id', client.deviceId);
      return fetch(request);
    },
    setNextOutcome: outcome => imageModel.setNextOutcome(outcome),
    async waitForModel(jobId, outcome) {
      await client.waitForJobStatus(jobId, STATUS_BY_OUTCOME[outcome]);
    },
    passDeadline: () => advanceTime(pool, '90 seconds'),
    async expireResults() {
      await waitUntil('every download is recorded', async () => {
        const {rowCount} = await pool.query(
          'SELECT FROM ai_jobs WHERE result_requested_at IS NOT NULL AND downloaded_at IS NULL',
        );
        return rowCount === 0;
      });
      await advanceTime(pool, '24 hours');
      await expireJobs(dependencies);
    },
  };
}

it.for(JOB_CONTRACT_CASES)('$title', async ({run}, {server}) => {
  await run(new ContractClient(await createTarget(server)), expect);
});
