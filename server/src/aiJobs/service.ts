import {getAiEdit, type EditId} from '../aiEdits/catalog.js';
import {getBalance, insertEntry} from '../credits/repository.js';
import {withTransaction, type Pool} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {HttpError} from '../http/httpError.js';
import {lockOwner, type Owner} from '../owners/service.js';
import {enqueueTask} from '../queue/repository.js';
import {normalizeUpload} from './imageProcessing.js';
import {deleteJobImages, findImage, insertImage} from './imageRepository.js';
import {
  findJob,
  insertCancelledJob,
  insertQueuedJob,
  setDownloadedAt,
  upsertReport,
  type JobRow,
} from './repository.js';
import type {AiJob, ReportReason} from './schemas.js';
import {expireJob, markJobCancelled} from './transitions.js';

const JOB_TIMEOUT_SECONDS = 90;

/** A job id, and the owner who asks for it. */
export interface JobReference {
  owner: Owner;
  jobId: string;
}

function formatJob({jobId, editId, status, cost, error, hasResult}: JobRow): AiJob {
  const resultUrl = hasResult ? `/ai/jobs/${jobId}/result` : null;
  return {jobId, editId, status, cost, error, resultUrl};
}

async function getOwnedJob(pool: Pool, {owner, jobId}: JobReference): Promise<JobRow> {
  const job = await findJob(pool, jobId);
  if (job?.ownerId !== owner.id) {
    throw new HttpError(404, 'not_found', `job ${jobId} does not exist`);
  }
  return job;
}

/** Fails and refunds an expired job without waiting for the next sweep. */
export async function getJob(pool: Pool, reference: JobReference): Promise<AiJob> {
  const job = await getOwnedJob(pool, reference);
  if (job.expiryError) {
    await expireJob(pool, job.jobId);
    return formatJob(await getOwnedJob(pool, reference));
  }
  return formatJob(job);
}

/** The job, its spend entry, its upload and its queue task commit together or not at all. */
export async function createJob(
  pool: Pool,
  {owner, jobId}: JobReference,
  editId: EditId,
  image: Buffer,
): Promise<AiJob> {
  const edit = getAiEdit(editId);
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
  return getJob(pool, {owner, jobId});
}

/** Records an unknown `jobId` as cancelled, so that an upload still in transit charges nothing. */
export async function cancelJob(pool: Pool, reference: JobReference): Promise<AiJob> {
  await withTransaction(pool, async transaction => {
    await lockOwner(transaction, reference.owner);
    await insertCancelledJob(transaction, reference.jobId, reference.owner.id);
  });
  const {jobId} = await getJob(pool, reference);
  await markJobCancelled(pool, jobId);
  return getJob(pool, reference);
}

/** `sendResult` resolves to whether it sent the whole response, which rules out a refund. */
export async function downloadResult(
  pool: Pool,
  reference: JobReference,
  sendResult: (jpeg: Buffer) => Promise<boolean>,
): Promise<void> {
  const {jobId} = await getJob(pool, reference);
  const result = await findImage(pool, jobId, 'result');
  if (!result) {
    throw new HttpError(404, 'not_found', `job ${jobId} has no stored result`);
  }
  if (await sendResult(result)) {
    await setDownloadedAt(pool, jobId);
  }
}

/** The owner confirms receipt, so the job counts as downloaded and is never refunded. */
export async function deleteResult(pool: Pool, reference: JobReference): Promise<void> {
  const {jobId, status} = await getOwnedJob(pool, reference);
  if (status === 'succeeded') {
    await withTransaction(pool, async transaction => {
      await setDownloadedAt(transaction, jobId);
      await deleteJobImages(transaction, jobId);
    });
  }
}

export async function reportJob(
  {pool, logger}: Dependencies,
  reference: JobReference,
  reason: ReportReason,
): Promise<void> {
  const {jobId, editId} = await getJob(pool, reference);
  await upsertReport(pool, jobId, reason);
  logger.warn({jobId, editId, reason}, 'AI result reported');
}
