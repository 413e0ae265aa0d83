import {AiJobError} from '../../api/AiJobError';
import {hasApiErrorCode} from '../../api/errors';
import type {JobEvent} from '../../project/pendingJob';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';
import {findTaskJob, type JobTask} from './jobRecords';

/** Ends a job whose upload the server does not have. Only an account's deletion removes one. */
export function getMissingJobEvent(context: AppContext, task: JobTask): JobEvent {
  const job = findTaskJob(context, task);
  const wasOnServer = job?.isAccepted || job?.status === 'downloading';
  return {type: 'ended', cause: {errorCode: wasOnServer ? 'account_deleted' : 'unknown_job'}};
}

/**
 * Cancels a job for which the server answered `not_found`, so that an upload still in transit is
 * not charged. The server accepts the cancellation of an id that no owner has. It answers
 * `not_found` again only for the job of another owner.
 */
export async function endMissingJob(context: AppContext, task: JobTask): Promise<JobEvent> {
  try {
    await context.api.cancelJob(task.jobId);
    return getMissingJobEvent(context, task);
  } catch (error) {
    if (hasApiErrorCode(error, 'not_found')) {
      return {type: 'ended', cause: {errorCode: 'owner_changed'}};
    }
    logError(context, error);
    throw new AiJobError('connection_lost', task.jobId);
  }
}
