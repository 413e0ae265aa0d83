import {run, type TaskList} from 'graphile-worker';
import {runJob} from '../aiJobs/runJob.js';
import type {Dependencies} from '../dependencies.js';
import {deleteUnusedOwners} from '../owners/repository.js';
import {deleteExpiredBuyers} from '../purchases/buyerRepository.js';
import {syncPlayRefunds} from '../purchases/refundService.js';
import {acknowledgePlayPurchase} from '../purchases/service.js';
import type {Stoppable} from '../shutdown.js';
import {createQueueLogger} from './queueLogger.js';
import type {TaskPayloads} from './repository.js';

/** Daily, in UTC. `fill` backfills a run that was missed while no worker was up. */
const CRONTAB = `
17 3 * * * sync_play_refunds ?fill=1d&max=10
47 3 * * * delete_unused_owners ?fill=1d&max=10
`;

function createTaskList(dependencies: Dependencies): TaskList {
  return {
    run_ai_job: (payload, {abortSignal}) => {
      const {jobId} = payload as TaskPayloads['run_ai_job'];
      return runJob(dependencies, jobId, abortSignal);
    },
    acknowledge_play_purchase: (payload, {job}) => {
      const {purchaseToken} = payload as TaskPayloads['acknowledge_play_purchase'];
      const isLastAttempt = job.attempts >= job.max_attempts;
      return acknowledgePlayPurchase(dependencies, purchaseToken, isLastAttempt);
    },
    sync_play_refunds: () => syncPlayRefunds(dependencies),
    delete_unused_owners: async () => {
      await deleteExpiredBuyers(dependencies.pool);
      await deleteUnusedOwners(dependencies.pool);
    },
  };
}

/** Runs queued tasks until stopped, across database outages. */
export async function startQueueWorker(dependencies: Dependencies): Promise<Stoppable> {
  const {pool, logger, settings} = dependencies;
  // graphile-worker does not await the query that releases a task, so its failure during an outage
  // would end the process. Its batched mode is no alternative: there, a failure stalls the runner.
  const logRejection = (error: unknown): void => logger.error({err: error}, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);

  const runner = await run({
    pgPool: pool,
    logger: createQueueLogger(logger),
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: settings.workerConcurrency,
    gracefulShutdownAbortTimeout: settings.shutdownTimeoutMs,
    noHandleSignals: true,
  });
  return {
    async stop() {
      await runner.stop();
      process.off('unhandledRejection', logRejection);
    },
  };
}
