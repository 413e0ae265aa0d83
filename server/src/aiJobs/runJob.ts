import {getAiEdit} from '../aiEdits/catalog.js';
import type {Dependencies} from '../dependencies.js';
import {EditRefusedError, ModelKeyRejectedError} from '../imageModel/imageModel.js';
import {startPolling} from '../polling.js';
import {normalizeResult} from './imageProcessing.js';
import {findImage} from './imageRepository.js';
import {claimJob, findJob, markJobSucceeded, type ClaimedJob} from './repository.js';
import type {JobError} from './schemas.js';
import {markJobFailed} from './transitions.js';

const STATUS_POLL_INTERVAL_MS = 500;

async function createResult(
  {imageModel, metrics}: Dependencies,
  {jobId, editId, variantId, deadline}: ClaimedJob,
  image: Buffer | undefined,
  signal: AbortSignal,
): Promise<Buffer> {
  if (!image) {
    throw new Error(`job ${jobId} has no stored upload`);
  }
  const edit = getAiEdit(editId, variantId);
  const stopTimer = metrics.modelCallSeconds.startTimer();
  try {
    const output = await imageModel.editImage({image, edit, deadline, signal});
    const result = await normalizeResult(output, image);
    stopTimer({outcome: 'success'});
    return result;
  } catch (error) {
    stopTimer({outcome: signal.aborted ? 'aborted' : getJobError(error, signal)});
    throw error;
  }
}

function getJobError(error: unknown, signal: AbortSignal): JobError {
  if (error instanceof EditRefusedError) {
    return 'refused';
  }
  return signal.aborted ? 'timeout' : 'model_error';
}

function getLogLevel(error: unknown, signal: AbortSignal): 'info' | 'warn' | 'error' {
  if (error instanceof ModelKeyRejectedError) {
    return 'error';
  }
  return signal.aborted ? 'info' : 'warn';
}

/** Calls the model at most once per job, however often the queue delivers `jobId`. */
export async function runJob(
  dependencies: Dependencies,
  jobId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const {pool, logger, metrics} = dependencies;
  const [job, upload] = await Promise.all([
    claimJob(pool, jobId),
    findImage(pool, jobId, 'upload'),
  ]);
  if (!job) {
    // If it is still active, it was queued too long or a database error ended an earlier delivery.
    await markJobFailed(dependencies, jobId, 'timeout');
    return;
  }

  metrics.queueWaitSeconds.observe(job.queueWaitSeconds);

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
    const result = await createResult(dependencies, job, upload, controller.signal);
    await markJobSucceeded(pool, jobId, result);
    logger.info({jobId, editId: job.editId}, 'AI job produced a result');
  } catch (error) {
    const level = getLogLevel(error, controller.signal);
    logger[level]({jobId, editId: job.editId, err: error}, 'AI job produced no result');
    await markJobFailed(dependencies, jobId, getJobError(error, controller.signal));
  } finally {
    await statusPolling.stop();
  }
}
