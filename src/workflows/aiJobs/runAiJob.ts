import {onlineManager} from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import {v4 as createRandomUuid} from 'uuid';
import {AiJobError} from '../../api/AiJobError';
import {ApiError, type ApiErrorCode, NetworkError} from '../../api/errors';
import {type AiEditChoice, getChosenEdit} from '../../catalog/aiEdits';
import type {PendingJob} from '../../project/pendingJob';
import type {Project} from '../../project/project';
import {createPendingJob, findPendingJob} from '../../project/projectJobs';
import type {TemporaryImage} from '../../services/imaging';
import {type AiJobOutcome, findForegroundRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {storeTemporaryImage} from '../images/imageFiles';
import {logError} from '../logError';
import {createJobInput} from './createJobInput';
import {dismissJobFailure, dispatchJobEvent, type JobTask} from './jobRecords';
import {recoverJob, resumeJob} from './resumeAiJobs';
import {settleJob} from './settleJob';
import {trackRun} from './trackRun';

/** The server may have created the job before it failed with one of these. */
const INCONCLUSIVE_CODES: ApiErrorCode[] = ['internal_error', 'database_unavailable'];

/** A cancelled job holds its credits until the server receives the cancellation. */
async function sendCancellations(
  context: AppContext,
  project: Project,
  edit: AiEditChoice,
): Promise<void> {
  for (const job of project.pendingJobs) {
    if (job.status === 'cancelling' && isEqual(job.edit, edit)) {
      await resumeJob(context, project.id, job);
      if (findPendingJob(context.stores.projects.findLoadedProject(project.id), job.jobId)) {
        throw new AiJobError('cancellation_unsent', job.jobId);
      }
    }
  }
}

/** Rejects only when the server has no job. After a lost response, a poll returns its status. */
async function uploadJob(context: AppContext, task: JobTask, job: PendingJob): Promise<void> {
  const {signal} = task;
  if (signal.aborted || !context.stores.settings.getState().aiConsent) {
    throw new AiJobError(signal.aborted ? 'unknown_job' : 'consent_required', job.jobId);
  }
  if (!onlineManager.isOnline()) {
    throw new NetworkError('offline', `job ${job.jobId} needs a connection`);
  }
  try {
    await context.api.createJob({...job, expectedCost: getChosenEdit(job.edit).cost}, signal);
    context.stores.aiJobs.getState().updateRun(job.jobId, {phase: 'processing'});
    await dispatchJobEvent(context, task, {type: 'accepted'});
  } catch (error) {
    if (error instanceof ApiError && !INCONCLUSIVE_CODES.includes(error.code)) {
      throw error;
    }
    logError(context, error);
  }
}

/** Persists the job and then uploads its image. No other function sends an image. */
async function submitJob(context: AppContext, task: JobTask, job: PendingJob): Promise<void> {
  try {
    await context.stores.projects.updateProject(task.projectId, project => ({
      ...project,
      pendingJobs: [...project.pendingJobs, job],
    }));
    await uploadJob(context, task, job);
  } catch (error) {
    await dispatchJobEvent(context, task, {type: 'ended'});
    // The store deletes only the files of a record that it has written.
    await context.services.fileStorage.deletePath(job.inputPath);
    throw error;
  }
}

/**
 * Runs `edit` on the project. It joins the project's running job or continues an unfinished job of
 * `edit` instead, if there is one. `preparedInput` is the result of `createJobInput` for `edit`.
 */
export async function runAiJob(
  context: AppContext,
  projectId: string,
  edit: AiEditChoice,
  preparedInput?: TemporaryImage,
): Promise<AiJobOutcome> {
  const project = await context.stores.projects.getProject(projectId);
  const earlierOutcome =
    findForegroundRun(context.stores.aiJobs.getState(), projectId)?.outcome ??
    recoverJob(context, project, edit);
  if (earlierOutcome) {
    return earlierOutcome;
  }

  const identity = {jobId: createRandomUuid(), edit, startedAt: new Date().toISOString()};
  const job = createPendingJob(project, identity);
  const run = {...identity, projectId, phase: 'uploading', isForeground: true} as const;
  return trackRun(context, run, async task => {
    await dismissJobFailure(context, projectId);
    await sendCancellations(context, project, edit);
    const input = preparedInput ?? (await createJobInput(context, project, edit));
    await storeTemporaryImage(context, input, job.inputPath);
    await submitJob(context, task, job);
    refreshCredits(context);
    await settleJob(context, task);
  });
}
