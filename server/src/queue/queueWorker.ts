import {setTimeout as delay} from 'node:timers/promises';
import {run, type Runner, type TaskList} from 'graphile-worker';
import {runJob} from '../aiJobs/runJob.js';
import type {Dependencies} from '../dependencies.js';
import type {Stoppable} from '../shutdown.js';
import {syncPlayRefunds} from '../purchases/refundService.js';
import {createQueueLogger} from './queueLogger.js';
import type {TaskPayloads} from './repository.js';

const RESTART_DELAY_MS = 1000;
/** Daily at 03:17 UTC. `fill` makes up for a run that was missed while no worker was up. */
const CRONTAB = '17 3 * * * sync_play_refunds ?fill=1d&max=10';

function createTaskList(dependencies: Dependencies): TaskList {
  return {
    run_ai_job: (payload, {abortSignal}) => {
      const {jobId} = payload as TaskPayloads['run_ai_job'];
      return runJob(dependencies, jobId, abortSignal);
    },
    acknowledge_play_purchase: payload => {
      const {purchaseToken} = payload as TaskPayloads['acknowledge_play_purchase'];
      return dependencies.receiptVerifiers.play_store.acknowledgePurchase(purchaseToken);
    },
    sync_play_refunds: () => syncPlayRefunds(dependencies),
  };
}

function startRunner(dependencies: Dependencies): Promise<Runner> {
  const {pool, logger, settings} = dependencies;
  return run({
    pgPool: pool,
    logger: createQueueLogger(logger),
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: settings.workerConcurrency,
    gracefulShutdownAbortTimeout: settings.shutdownTimeoutMs,
    noHandleSignals: true,
    // Unbatched, a database error while releasing a task is an unhandled rejection.
    // Batched, it stops the runner, which startQueueWorker then restarts.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  });
}

/** Runs queued tasks until stopped, across database outages. */
export function startQueueWorker(dependencies: Dependencies): Stoppable {
  let runner: Runner | undefined;
  let isStopping = false;

  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        runner = await startRunner(dependencies);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        dependencies.logger.error({err: error}, 'queue runner failed and will restart');
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      isStopping = true;
      // Runner.stop rejects when the runner has already stopped.
      await Promise.allSettled([runner?.stop(), supervision]);
    },
  };
}
