import {AiJobError, type AiJobErrorCode} from '../../api/AiJobError';
import {hasApiErrorCode} from '../../api/errors';
import type {JobEvent} from '../../project/pendingJob';
import type {AppContext} from '../AppContext';
import {logError} from '../logError';

/**
 * Cancels a job for which the server answered `not_found`, so that an upload still in transit is
 * not charged. The server accepts the cancellation of an id that no owner has, and the job then
 * ends with `errorCode`. It answers `not_found` again only for the job of another owner.
 */
export async function endMissingJob(
  context: AppContext,
  jobId: string,
  errorCode: Extract<AiJobErrorCode, 'unknown_job' | 'account_deleted'>,
): Promise<JobEvent> {
  try {
    await context.api.cancelJob(jobId);
    return {type: 'ended', cause: {errorCode}};
  } catch (error) {
    if (hasApiErrorCode(error, 'not_found')) {
      return {type: 'ended', cause: {errorCode: 'owner_changed'}};
    }
    logError(context, error);
    throw new AiJobError('connection_lost', jobId);
  }
}
