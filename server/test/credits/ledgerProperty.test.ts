import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect} from 'vitest';
import {expireJobs} from '../../src/aiJobs/transitions.js';
import type {ApiClient} from '../support/apiClient.js';
import {listOverdraftEntryIds, listUnbalancedOwnerIds} from '../support/databaseState.js';
import {it} from '../support/fixtures.js';
import type {TestServer} from '../support/testServer.js';

interface Action {
  type: 'purchase' | 'createJob' | 'cancelJob' | 'expireJob';
  /** Actions with the same index address the same job or receipt, so they race. */
  targetIndex: number;
}

/** Jobs far outnumber purchases, so that balances run out. */
const actionArbitrary = fc.record<Action>({
  type: fc.oneof(
    {arbitrary: fc.constant('purchase' as const), weight: 1},
    {arbitrary: fc.constant('createJob' as const), weight: 30},
    {arbitrary: fc.constantFrom('cancelJob', 'expireJob'), weight: 14},
  ),
  targetIndex: fc.noBias(fc.integer({min: 10, max: 39})),
});

/** One device's rounds run in order, and the actions of a round run concurrently. */
const roundsArbitrary = fc.array(fc.array(actionArbitrary, {minLength: 10, maxLength: 20}), {
  minLength: 3,
  maxLength: 3,
});

const outcomesArbitrary = fc.array(fc.constantFrom('success', 'error', 'refused', 'hang'), {
  minLength: 8,
  maxLength: 8,
});

async function runRounds(
  {pool, dependencies}: TestServer,
  client: ApiClient,
  rounds: Action[][],
): Promise<void> {
  const idPrefix = randomUUID().slice(0, -2);

  async function runAction({type, targetIndex}: Action): Promise<void> {
    const id = `${idPrefix}${targetIndex}`;
    switch (type) {
      case 'purchase':
        expect((await client.postReceipt(`test:credits_20:${id}`)).status).toBe(200);
        break;
      case 'createJob':
        expect((await client.postJob({jobId: id})).status).toBeOneOf([202, 402]);
        break;
      case 'cancelJob':
        await client.cancelJob(id);
        break;
      case 'expireJob':
        await pool.query('UPDATE ai_jobs SET deadline_at = now() WHERE id = $1', [id]);
        await pool.query(`UPDATE ai_job_images SET created_at = 'epoch' WHERE job_id = $1`, [id]);
        await expireJobs(dependencies);
    }
  }

  for (const actions of rounds) {
    await Promise.all(actions.map(runAction));
  }
}

it('keeps each balance at purchases minus charged jobs, and never below 0', async ({server}) => {
  const property = fc.asyncProperty(
    fc.tuple(roundsArbitrary, roundsArbitrary),
    outcomesArbitrary,
    async (roundsByDevice, outcomes) => {
      server.imageModel.outcomes = [...outcomes];

      await Promise.all(
        roundsByDevice.map(async rounds =>
          runRounds(server, await server.createClient({balance: 20}), rounds),
        ),
      );
      server.imageModel.releaseHangingCalls();

      expect(await listUnbalancedOwnerIds(server.pool)).toEqual([]);
      expect(await listOverdraftEntryIds(server.pool)).toEqual([]);
    },
  );

  await fc.assert(property, {seed: 20_270_109, numRuns: 10, endOnFailure: true});
});
