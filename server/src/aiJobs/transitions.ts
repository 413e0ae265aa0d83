/**
 * The transitions of an existing job to a terminal status. Each holds the job's row lock, and
 * changes the status, the ledger and the images in one transaction. The first terminal status is
 * final, except that `expireJob` fails a succeeded job whose result is gone and was not downloaded.
 */
import {insertEntry} from '../credits/repository.js';
import {withTransaction, type Pool, type Transaction} from '../db/pool.js';
import {deleteImagesOlderThan, deleteJobImages, insertImage} from './imageRepository.js';
import {listExpiredJobIds, lockJob, setJobStatus, type JobRow} from './repository.js';
import type {JobError} from './schemas.js';

const RESULT_RETENTION_HOURS = 24;

function isActive({status}: JobRow): boolean {
  return status === 'queued' || status === 'running';
}

async function refundJob(
  transaction: Transaction,
  {jobId, ownerId, cost}: JobRow,
  status: 'failed' | 'cancelled',
  error: JobError | null,
): Promise<void> {
  await setJobStatus(transaction, jobId, status, error);
  await deleteJobImages(transaction, jobId);
  await insertEntry(transaction, {ownerId, delta: cost, reason: 'refund', jobId});
}

/** Does nothing when the job has already ended or was deleted. */
function endActiveJob(
  pool: Pool,
  jobId: string,
  endJob: (transaction: Transaction, job: JobRow) => Promise<void>,
): Promise<void> {
  return withTransaction(pool, async transaction => {
    const job = await lockJob(transaction, jobId);
    if (job && isActive(job)) {
      await endJob(transaction, job);
    }
  });
}

export function markJobSucceeded(pool: Pool, jobId: string, result: Buffer): Promise<void> {
  return endActiveJob(pool, jobId, async transaction => {
    await setJobStatus(transaction, jobId, 'succeeded', null);
    await deleteJobImages(transaction, jobId);
    await insertImage(transaction, jobId, 'result', result);
  });
}

export function markJobFailed(pool: Pool, jobId: string, error: JobError): Promise<void> {
  return endActiveJob(pool, jobId, (transaction, job) =>
    refundJob(transaction, job, 'failed', error),
  );
}

export function markJobCancelled(pool: Pool, jobId: string): Promise<void> {
  return endActiveJob(pool, jobId, (transaction, job) =>
    refundJob(transaction, job, 'cancelled', null),
  );
}

/** Fails the job if it is past its deadline, or if its result is gone and was never downloaded. */
export function expireJob(pool: Pool, jobId: string): Promise<void> {
  return withTransaction(pool, async transaction => {
    const job = await lockJob(transaction, jobId);
    if (job?.expiryError) {
      await refundJob(transaction, job, 'failed', job.expiryError);
    }
  });
}

export async function expireJobs(pool: Pool): Promise<void> {
  await deleteImagesOlderThan(pool, RESULT_RETENTION_HOURS);
  for (const jobId of await listExpiredJobIds(pool)) {
    await expireJob(pool, jobId);
  }
}
