import {withTransaction, type Queryable} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {HttpError} from '../http/httpError.js';
import {lockOwner, type Owner} from '../owners/service.js';
import {setDownloadedAt, setResultRequestedAt} from './deliveryRepository.js';
import {findImage} from './imageRepository.js';
import {findJob, insertCancelledJob, upsertReport, type JobRow} from './repository.js';
import type {AiJob, CancelRequest, ReportReason} from './schemas.js';
import {expireJob, isActive, markJobCancelled, markJobConfirmed} from './transitions.js';

/** A job id, and the owner who requests it. */
export interface JobReference {
  owner: Owner;
  jobId: string;
}

export function formatJob(job: JobRow): AiJob {
  const {jobId, editId, status, cost, error, resultByteCount} = job;
  const resultUrl = resultByteCount ? `/ai/jobs/${jobId}/result` : null;
  const timeLeftMs = isActive(job) ? job.timeLeftMs : null;
  return {jobId, editId, status, cost, error, resultUrl, timeLeftMs};
}

export async function getOwnedJob(db: Queryable, {owner, jobId}: JobReference): Promise<JobRow> {
  const job = await findJob(db, jobId);
  if (job?.ownerId !== owner.id) {
    throw new HttpError(404, 'not_found', `job ${jobId} does not exist`);
  }
  return job;
}

/** Fails and refunds an expired job without waiting for the next sweep. */
async function getCurrentJob(dependencies: Dependencies, reference: JobReference): Promise<JobRow> {
  const job = await getOwnedJob(dependencies.pool, reference);
  if (!job.expiryError) {
    return job;
  }
  await expireJob(dependencies, job);
  return getOwnedJob(dependencies.pool, reference);
}

export async function getJob(dependencies: Dependencies, reference: JobReference): Promise<AiJob> {
  return formatJob(await getCurrentJob(dependencies, reference));
}

export async function isKnownJobId({pool}: Dependencies, jobId: string): Promise<boolean> {
  return (await findJob(pool, jobId)) !== undefined;
}

/** Records an unknown `jobId` as cancelled, so that an upload still in transit charges nothing. */
export async function cancelJob(
  dependencies: Dependencies,
  reference: JobReference,
  options: CancelRequest,
): Promise<AiJob> {
  const {pool} = dependencies;
  await withTransaction(pool, async transaction => {
    await lockOwner(transaction, reference.owner);
    await insertCancelledJob(transaction, reference.jobId, reference.owner.id);
  });
  const {jobId} = await getJob(dependencies, reference);
  await markJobCancelled(dependencies, jobId, options);
  return getJob(dependencies, reference);
}

function createMissingResultError(jobId: string): HttpError {
  return new HttpError(404, 'not_found', `job ${jobId} has no stored result`);
}

export async function getResultByteCount(
  dependencies: Dependencies,
  reference: JobReference,
): Promise<number> {
  const {jobId, resultByteCount} = await getCurrentJob(dependencies, reference);
  if (!resultByteCount) {
    throw createMissingResultError(jobId);
  }
  return resultByteCount;
}

/**
 * Call `getResultByteCount` first, which checks the owner. `sendResult` resolves to whether it
 * sent the whole response.
 */
export async function downloadResult(
  {pool}: Dependencies,
  jobId: string,
  sendResult: (jpeg: Buffer) => Promise<boolean>,
): Promise<void> {
  const [isRequestRecorded, result] = await Promise.all([
    setResultRequestedAt(pool, jobId),
    findImage(pool, jobId, 'result'),
  ]);
  if (!isRequestRecorded || !result) {
    throw createMissingResultError(jobId);
  }
  if (await sendResult(result)) {
    await setDownloadedAt(pool, jobId);
  }
}

export async function confirmResult({pool}: Dependencies, reference: JobReference): Promise<void> {
  const {jobId} = await getOwnedJob(pool, reference);
  await markJobConfirmed(pool, jobId);
}

export async function reportJob(
  {pool, logger}: Dependencies,
  reference: JobReference,
  reason: ReportReason,
): Promise<void> {
  const {jobId, editId} = await withTransaction(pool, async transaction => {
    // An account deletion waits for this lock, so the job still exists at the insert.
    await lockOwner(transaction, reference.owner);
    const job = await getOwnedJob(transaction, reference);
    await upsertReport(transaction, job.jobId, reason);
    return job;
  });
  logger.warn({jobId, editId, reason}, 'AI result reported');
}
