import {getAiEdit, MIN_EDIT_COST} from '../aiEdits/catalog.js';
import {withTransaction} from '../db/pool.js';
import type {Dependencies} from '../dependencies.js';
import {HttpError} from '../http/httpError.js';
import {lockOwner} from '../owners/service.js';
import {enqueueTask} from '../queue/repository.js';
import {checkAdmission, createKeyConflictError} from './admission.js';
import {normalizeUpload} from './imageProcessing.js';
import type {Upload} from './imageTransfer.js';
import {insertQueuedJob} from './repository.js';
import type {AiJob} from './schemas.js';
import {formatJob, getJob, getOwnedJob, type JobReference} from './service.js';

/** The checks that need no request body. Returns the job when the request is a replay. */
export async function checkJobRequest(
  dependencies: Dependencies,
  reference: JobReference,
): Promise<AiJob | undefined> {
  const {pool, settings} = dependencies;
  const request = {jobId: reference.jobId, ownerId: reference.owner.id, cost: MIN_EDIT_COST};
  const admission = await checkAdmission(pool, settings, request);
  return admission === 'replay' ? getJob(dependencies, reference) : undefined;
}

/** The job, its spend entry, its upload and its queue task commit together or not at all. */
export async function createJob(
  {pool, settings}: Dependencies,
  reference: JobReference,
  {editId, variantId, expectedCost, image}: Upload,
): Promise<AiJob> {
  const {owner, jobId} = reference;
  const ownerId = owner.id;
  const edit = getAiEdit(editId, variantId);
  const {cost} = edit;
  if (expectedCost !== undefined && expectedCost !== cost) {
    throw new HttpError(409, 'cost_changed', `expectedCost ${expectedCost} is not cost ${cost}`);
  }
  const upload = await normalizeUpload(image);

  return withTransaction(pool, async transaction => {
    await lockOwner(transaction, owner);
    if ((await checkAdmission(transaction, settings, {jobId, ownerId, cost})) === 'new') {
      const deadlineSeconds = settings.jobDeadlineSeconds;
      if (!(await insertQueuedJob(transaction, {jobId, ownerId, edit, deadlineSeconds, upload}))) {
        throw createKeyConflictError(jobId);
      }
      await enqueueTask(transaction, 'run_ai_job', {jobId});
    }
    // Read under the owner's lock, which a merge or an account deletion waits for.
    return formatJob(await getOwnedJob(transaction, reference));
  });
}
