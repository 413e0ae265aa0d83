/**
 * The transitions that refund a job or make its charge final. Each holds the job's row lock, and
 * changes the status, the ledger and the images in one transaction. The first terminal status is
 * final, except that a succeeded job can be discarded or can expire until it is confirmed.
 */
import {insertEntry} from '../credits/repository.js';
import {withTransaction, type Pool, type Transaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import type {Metrics} from '../metrics.js';
import {lockOwnerRow} from '../owners/repository.js';
import {countSentResultRefunds, setConfirmedAt, setRefundDeniedAt} from './deliveryRepository.js';
import {deleteImagesOlderThan, deleteJobImages} from './imageRepository.js';
import {
  deleteOldCancelsWithoutUpload,
  listExpiredJobs,
  lockJob,
  setJobStatus,
  type JobRow,
} from './repository.js';
import type {CancelRequest, JobError} from './schemas.js';

const RESULT_RETENTION_HOURS = 24;
/** Far longer than an upload can take. */
const CANCEL_RETENTION_HOURS = 1;
const SENT_RESULT_REFUND_WINDOW_DAYS = 30;

export function isActive({status}: JobRow): boolean {
  return status === 'queued' || status === 'running';
}

/** A null `error` cancels the job. */
async function refundJob(
  transaction: Transaction,
  metrics: Metrics,
  {jobId, ownerId, cost}: JobRow,
  error: JobError | null,
): Promise<void> {
  await setJobStatus(transaction, jobId, error ? 'failed' : 'cancelled', error);
  await deleteJobImages(transaction, jobId);
  await insertEntry(transaction, {ownerId, delta: cost, reason: 'refund', jobId});
  metrics.jobRefunds.inc({cause: error ?? 'cancelled'});
}

/** Does nothing when the job was deleted. */
function withLockedJob(
  pool: Pool,
  jobId: string,
  updateJob: (transaction: Transaction, job: JobRow) => Promise<void>,
): Promise<void> {
  return withTransaction(pool, async transaction => {
    const job = await lockJob(transaction, jobId);
    if (job) {
      await updateJob(transaction, job);
    }
  });
}

export function markJobFailed(
  {pool, metrics}: Dependencies,
  jobId: string,
  error: JobError,
): Promise<void> {
  return withLockedJob(pool, jobId, async (transaction, job) => {
    if (isActive(job)) {
      await refundJob(transaction, metrics, job, error);
    }
  });
}

export function markJobCancelled(
  {pool, metrics}: Dependencies,
  jobId: string,
  {discardResult}: CancelRequest,
): Promise<void> {
  return withLockedJob(pool, jobId, async (transaction, job) => {
    const canDiscard = discardResult && job.resultByteCount && !job.isResultRequested;
    if (isActive(job) || canDiscard) {
      await refundJob(transaction, metrics, job, null);
    }
  });
}

/** Makes the charge of a succeeded job final. Does nothing to any other job. */
export function markJobConfirmed(pool: Pool, jobId: string): Promise<void> {
  return withTransaction(pool, async transaction => {
    if (await setConfirmedAt(transaction, jobId)) {
      await deleteJobImages(transaction, jobId);
    }
  });
}

/**
 * Fails the job if it is past its deadline, or if its result is gone and was never confirmed.
 * A modified client could download and never confirm, so refunds of sent results are limited.
 */
export function expireJob(
  {pool, logger, metrics, settings}: Dependencies,
  {jobId, ownerId}: Pick<JobRow, 'jobId' | 'ownerId'>,
): Promise<void> {
  return withTransaction(pool, async transaction => {
    await lockOwnerRow(transaction, ownerId);
    const job = await lockJob(transaction, jobId);
    if (!job?.expiryError) {
      return;
    }
    const isRefundLimitReached =
      job.isDownloaded &&
      (await countSentResultRefunds(transaction, job.ownerId, SENT_RESULT_REFUND_WINDOW_DAYS)) >=
        settings.sentResultRefundLimit;
    if (isRefundLimitReached) {
      await setRefundDeniedAt(transaction, jobId);
      logger.warn({jobId}, 'unconfirmed result was not refunded');
    } else {
      await refundJob(transaction, metrics, job, job.expiryError);
    }
  });
}

export async function expireJobs(dependencies: Dependencies): Promise<void> {
  const {pool} = dependencies;
  await deleteImagesOlderThan(pool, RESULT_RETENTION_HOURS);
  await deleteOldCancelsWithoutUpload(pool, CANCEL_RETENTION_HOURS);
  for (const job of await listExpiredJobs(pool)) {
    await expireJob(dependencies, job);
  }
}
