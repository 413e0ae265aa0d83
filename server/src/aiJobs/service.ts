import {getAiEdit} from '../aiEdits/catalog.js';
import {getBalance, insertEntry} from '../credits/repository.js';
import {withTransaction, type Pool} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {HttpError} from '../http/httpError.js';
import {lockOwner, type Owner} from '../owners/service.js';
import {enqueueTask} from '../queue/repository.js';
import {setDownloadedAt, setResultRequestedAt} from './deliveryRepository.js';
import {normalizeUpload} from './imageProcessing.js';
import {findImage, insertImage} from './imageRepository.js';
import type {Upload} from './imageTransfer.js';
import {
  findJob,
  insertCancelledJob,
  insertQueuedJob,
  upsertReport,
  type JobRow,
} from './repository.js';
import type {AiJob, CancelRequest, ReportReason} from './schemas.js';
import {expireJob, isActive, markJobCancelled, markJobConfirmed} from './transitions.js';

const JOB_TIMEOUT_SECONDS = 90;

/** A job id, and the owner who asks for it. */
export interface JobReference {
  owner: Owner;
  jobId: string;
}

function formatJob(job: JobRow): AiJob {
  const {jobId, editId, status, cost, error, hasResult} = job;
  const resultUrl = hasResult ? `/ai/jobs/${jobId}/result` : null;
  const timeLeftMs = isActive(job) ? job.timeLeftMs : null;
  return {jobId, editId, status, cost, error, resultUrl, timeLeftMs};
}

async function getOwnedJob(pool: Pool, {owner, jobId}: JobReference): Promise<JobRow> {
  const job = await findJob(pool, jobId);
  if (job?.ownerId !== owner.id) {
    throw new HttpError(404, 'not_found', `job ${jobId} does not exist`);
  }
  return job;
}

/** Fails and refunds an expired job without waiting for the next sweep. */
export async function getJob(dependencies: Dependencies, reference: JobReference): Promise<AiJob> {
  const {pool} = dependencies;
  const job = await getOwnedJob(pool, reference);
  if (job.expiryError) {
    await expireJob(dependencies, job);
    return formatJob(await getOwnedJob(pool, reference));
  }
  return formatJob(job);
}

/** The job, its spend entry, its upload and its queue task commit together or not at all. */
export async function createJob(
  dependencies: Dependencies,
  {owner, jobId}: JobReference,
  {editId, variantId, expectedCost, image}: Upload,
): Promise<AiJob> {
  const {pool} = dependencies;
  const edit = getAiEdit(editId, variantId);
  const {cost} = edit;
  const ownerId = owner.id;
  const upload = await normalizeUpload(image);

  await withTransaction(pool, async transaction => {
    await lockOwner(transaction, owner);
    const isNew = await insertQueuedJob(transaction, {
      jobId,
      ownerId,
      edit,
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
    });
    if (!isNew) {
      if ((await findJob(transaction, jobId))?.ownerId !== ownerId) {
        throw new HttpError(409, 'idempotency_key_conflict', `job ${jobId} has another owner`);
      }
      return;
    }
    if (expectedCost !== undefined && expectedCost !== cost) {
      throw new HttpError(409, 'cost_changed', `expectedCost ${expectedCost} is not cost ${cost}`);
    }
    const balance = await getBalance(transaction, ownerId);
    if (balance < cost) {
      throw new HttpError(
        402,
        'insufficient_credits',
        `balance ${balance} is less than cost ${cost}`,
      );
    }
    await insertEntry(transaction, {ownerId, delta: -cost, reason: 'spend', jobId});
    await insertImage(transaction, jobId, 'upload', upload);
    await enqueueTask(transaction, 'run_ai_job', {jobId});
  });
  return getJob(dependencies, {owner, jobId});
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
  await markJobCancelled(pool, jobId, options);
  return getJob(dependencies, reference);
}

/** `sendResult` resolves to whether it sent the whole response. */
export async function downloadResult(
  dependencies: Dependencies,
  reference: JobReference,
  sendResult: (jpeg: Buffer) => Promise<boolean>,
): Promise<void> {
  const {pool} = dependencies;
  const {jobId} = await getJob(dependencies, reference);
  await setResultRequestedAt(pool, jobId);
  const result = await findImage(pool, jobId, 'result');
  if (!result) {
    throw new HttpError(404, 'not_found', `job ${jobId} has no stored result`);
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
  dependencies: Dependencies,
  reference: JobReference,
  reason: ReportReason,
): Promise<void> {
  const {pool, logger} = dependencies;
  const {jobId, editId} = await getJob(dependencies, reference);
  await upsertReport(pool, jobId, reason);
  logger.warn({jobId, editId, reason}, 'AI result reported');
}
