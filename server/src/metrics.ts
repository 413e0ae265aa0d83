import {Counter, Gauge, Histogram, Registry} from 'prom-client';
import {getQueueState} from './aiJobs/admissionRepository.js';
import type {Pool} from './db/pool.js';

const DURATION_BUCKETS_SECONDS = [0.1, 1, 5, 10, 20, 30, 45, 60, 90, 120, 180];

/** The counters and histograms cover this process. The job gauge covers the whole database. */
export class Metrics {
  readonly registry = new Registry();

  readonly queueWaitSeconds = new Histogram({
    name: 'safelight_queue_wait_seconds',
    help: 'Time from the creation of a job until a worker claimed it.',
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });

  readonly modelCallSeconds = new Histogram({
    name: 'safelight_model_call_seconds',
    help: 'Duration of the model call of a job, with its retries, by outcome.',
    labelNames: ['outcome'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });

  readonly errorResponses = new Counter({
    name: 'safelight_error_responses_total',
    help: 'Error responses of the API, by error code.',
    labelNames: ['code'],
    registers: [this.registry],
  });

  readonly purchases = new Counter({
    name: 'safelight_purchases_total',
    help: 'Purchases that were credited.',
    labelNames: ['store', 'pack', 'sandbox'],
    registers: [this.registry],
  });

  readonly storeRefunds = new Counter({
    name: 'safelight_store_refunds_total',
    help: 'Refunds by a store, and their reversals.',
    labelNames: ['store', 'event'],
    registers: [this.registry],
  });

  readonly jobRefunds = new Counter({
    name: 'safelight_job_refunds_total',
    help: 'Refunded jobs, by error or `cancelled`.',
    labelNames: ['cause'],
    registers: [this.registry],
  });

  constructor(pool: Pool) {
    new Gauge({
      name: 'safelight_active_jobs',
      help: 'Queued and running jobs, over all processes.',
      labelNames: ['status'],
      registers: [this.registry],
      async collect() {
        const {queuedCount, runningCount} = await getQueueState(pool);
        this.set({status: 'queued'}, queuedCount);
        this.set({status: 'running'}, runningCount);
      },
    });
  }
}
