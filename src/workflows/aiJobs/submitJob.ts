import {onlineManager} from '@tanstack/react-query';
import {AiJobError} from '../../api/AiJobError';
import {ApiError, NetworkError} from '../../api/errors';
import {addPendingJob} from '../../project/pendingJobs';
import type {PendingJob, Project} from '../../project/project';
import type {TemporaryImage} from '../../services/imaging';
import type {AppContext} from '../AppContext';
import {storeTemporaryImage} from '../images/imageFiles';
import {createJobInput} from './createJobInput';
import {discardPendingJob} from './pendingJobRecords';

function assertCanUpload({stores}: AppContext, jobId: string): void {
  if (!onlineManager.isOnline()) {
    throw new NetworkError('offline', `job ${jobId} was not sent because the device is offline`);
  }
  if (!stores.settings.getState().aiConsent) {
    throw new AiJobError('consent_required', jobId);
  }
}

async function uploadJob(
  context: AppContext,
  projectId: string,
  job: PendingJob,
  signal: AbortSignal,
): Promise<void> {
  try {
    await context.api.createJob(job, signal);
  } catch (error) {
    if (error instanceof NetworkError && error.code === 'unreachable') {
      // The response may have been lost. The same key returns the same job and charges once.
      await context.api.createJob(job, signal);
      return;
    }
    if (error instanceof ApiError && error.status < 500) {
      await discardPendingJob(context, projectId, job);
    }
    throw error;
  }
}

/**
 * Persists the job and then uploads its image. No other function sends an image. After a failure
 * the job stays pending only if the server may have created it.
 */
export async function submitJob(
  context: AppContext,
  project: Project,
  job: PendingJob,
  signal: AbortSignal,
  preparedInput: TemporaryImage | undefined,
): Promise<void> {
  try {
    const input = preparedInput ?? (await createJobInput(context, project, job.editId));
    await storeTemporaryImage(context, input, job.inputUri);
    await context.stores.projects.updateProject(project.id, latest => addPendingJob(latest, job));
    assertCanUpload(context, job.jobId);
  } catch (error) {
    await discardPendingJob(context, project.id, job);
    throw error;
  }
  try {
    await uploadJob(context, project.id, job, signal);
  } catch (error) {
    // The server may have received an aborted upload, so the caller must still cancel the job.
    if (!signal.aborted) {
      throw error;
    }
  }
}
