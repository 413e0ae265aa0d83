import {v4 as createRandomUuid} from 'uuid';
import {NetworkError} from '../../api/errors';
import type {AiEditId} from '../../catalog/aiEditIds';
import {getSourceCrop} from '../../project/editState';
import {addPendingJob} from '../../project/pendingJobs';
import {getEditState, type PendingJob} from '../../project/project';
import {getProjectFilePath, getRevision} from '../../project/projectFiles';
import {type AiJobOutcome, findForegroundRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {AiJobError} from './AiJobError';
import {settleJob} from './settleJob';
import {trackRun} from './trackRun';
import {writeJobInput} from './writeJobInput';

type JobIdentity = Pick<PendingJob, 'jobId' | 'editId' | 'startedAt'>;

async function createPendingJob(
  context: AppContext,
  projectId: string,
  identity: JobIdentity,
): Promise<PendingJob> {
  const {projects} = context.stores;
  const project = await projects.getProject(projectId);
  const job: PendingJob = {
    ...identity,
    inputUri: getProjectFilePath(projectId, `input-${identity.jobId}`),
    sourceRegion: getSourceCrop(getEditState(project)),
    revision: getRevision(project),
    isCancelRequested: false,
  };
  await writeJobInput(context, project, job.editId, job.inputUri);
  await projects.updateProject(projectId, latest => addPendingJob(latest, job));
  return job;
}

/** The only place where an image leaves the device. */
async function uploadJob(
  {api, stores}: AppContext,
  job: PendingJob,
  signal: AbortSignal,
): Promise<void> {
  if (!stores.settings.getState().aiConsent) {
    throw new AiJobError('consent_required', job.jobId);
  }
  try {
    await api.createJob(job, signal);
  } catch (error) {
    if (!(error instanceof NetworkError && error.code === 'unreachable')) {
      throw error;
    }
    // The response may have been lost. The same key returns the same job and charges once.
    await api.createJob(job, signal);
  }
}

/** Runs an AI edit on the project. A call while the project has a running job joins that job. */
export function runAiJob(
  context: AppContext,
  projectId: string,
  editId: AiEditId,
): Promise<AiJobOutcome> {
  const currentRun = findForegroundRun(context.stores.aiJobs.getState(), projectId);
  if (currentRun) {
    return currentRun.outcome;
  }
  const identity = {jobId: createRandomUuid(), editId, startedAt: new Date().toISOString()};
  const run = {...identity, projectId, phase: 'uploading', isForeground: true} as const;
  return trackRun(context, run, async signal => {
    const job = await createPendingJob(context, projectId, identity);
    try {
      await uploadJob(context, job, signal);
    } catch (error) {
      // The server may have received an aborted upload, so `settleJob` must still cancel it.
      if (!signal.aborted) {
        throw error;
      }
    }
    refreshCredits(context);
    await settleJob(context, projectId, job, signal);
  });
}
