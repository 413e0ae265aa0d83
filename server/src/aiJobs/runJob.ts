import {getAiEdit} from '../aiEdits/catalog.js';
import type {Dependencies} from '../dependencies.js';
import {EditRefusedError} from '../imageModel/imageModel.js';
import {startPolling} from '../polling.js';
import {normalizeResult} from './imageProcessing.js';
import {findImage} from './imageRepository.js';
import {claimJob, findJob, type ClaimedJob} from './repository.js';
import type {JobError} from './schemas.js';
import {markJobFailed, markJobSucceeded} from './transitions.js';

const STATUS_POLL_INTERVAL_MS = 500;

async function createResult(
  {pool, imageModel}: Dependencies,
  {jobId, editId, variantId, deadline}: ClaimedJob,
  signal: AbortSignal,
): Promise<Buffer> {
  const image = await findImage(pool, jobId, 'upload');
  if (!image) {
    throw new Error(`job ${jobId} has no stored upload`);
  }
  const edit = getAiEdit(editId, variantId);
  const output = await imageModel.editImage({image, edit, deadline, signal});
  return normalizeResult(output, image);
}

function getJobError(error: unknown, signal: AbortSignal): JobError {
  if (error instanceof EditRefusedError) {
    return 'refused';
  }
  return signal.aborted ? 'timeout' : 'model_error';
}

/** Calls the model at most once per job, however often the queue delivers `jobId`. */
export async function runJob(
  dependencies: Dependencies,
  jobId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const {pool, logger} = dependencies;
  const job = await claimJob(pool, jobId);
  if (!job) {
    // If it is still active, it is past its deadline or a database error ended an earlier delivery.
    await markJobFailed(pool, jobId, 'timeout');
    return;
  }

  // Polling the row sees a cancel or a deletion from any process, also after a lost connection.
  const controller = new AbortController();
  const pollLogger = logger.child({poll: 'job_status', jobId});
  const statusPolling = startPolling(pollLogger, STATUS_POLL_INTERVAL_MS, async () => {
    const shouldAbort = shutdownSignal.aborted || job.deadline <= new Date();
    if (shouldAbort || (await findJob(pool, jobId))?.status !== 'running') {
      controller.abort();
    }
  });

  try {
    await markJobSucceeded(pool, jobId, await createResult(dependencies, job, controller.signal));
    logger.info({jobId, editId: job.editId}, 'AI job produced a result');
  } catch (error) {
    const level = controller.signal.aborted ? 'info' : 'warn';
    logger[level]({jobId, editId: job.editId, err: error}, 'AI job produced no result');
    await markJobFailed(pool, jobId, getJobError(error, controller.signal));
  } finally {
    await statusPolling.stop();
  }
}
