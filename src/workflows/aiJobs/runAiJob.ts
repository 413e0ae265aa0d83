import {v4 as createRandomUuid} from 'uuid';
import type {AiEditId} from '../../catalog/aiEditIds';
import {createPendingJob, findEquivalentJob} from '../../project/pendingJobs';
import type {TemporaryImage} from '../../services/imaging';
import {type AiJobOutcome, findForegroundRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {refreshCredits} from '../balance';
import {isJobPending} from './pendingJobRecords';
import {resumeJob} from './resumeAiJobs';
import {settleJob} from './settleJob';
import {submitJob} from './submitJob';
import {trackRun} from './trackRun';

/**
 * Settles a pending job of the same edit and history, so that one result is never paid for twice.
 * Resolves with whether that job delivered its result, and rejects while its end is unknown.
 */
async function settleEquivalentJob(
  context: AppContext,
  projectId: string,
  editId: AiEditId,
): Promise<boolean> {
  const job = findEquivalentJob(await context.stores.projects.getProject(projectId), editId);
  if (!job) {
    return false;
  }
  const outcome = await resumeJob(context, projectId, job, {isForeground: false});
  if (outcome.status === 'failed' && isJobPending(context, projectId, job.jobId)) {
    throw outcome.error;
  }
  return outcome.status === 'succeeded';
}

/**
 * Runs an AI edit on the project. A call while the project has a running job joins that job.
 * `preparedInput` is the result of `createJobInput` for this edit, if the caller already has it.
 */
export function runAiJob(
  context: AppContext,
  projectId: string,
  editId: AiEditId,
  preparedInput?: TemporaryImage,
): Promise<AiJobOutcome> {
  const currentRun = findForegroundRun(context.stores.aiJobs.getState(), projectId);
  if (currentRun) {
    return currentRun.outcome;
  }
  const identity = {jobId: createRandomUuid(), editId, startedAt: new Date().toISOString()};
  const run = {...identity, projectId, phase: 'uploading', isForeground: true} as const;
  return trackRun(context, run, async signal => {
    if (await settleEquivalentJob(context, projectId, editId)) {
      return;
    }
    const project = await context.stores.projects.getProject(projectId);
    const job = createPendingJob(project, identity);
    await submitJob(context, project, job, signal, preparedInput);
    refreshCredits(context);
    await settleJob(context, projectId, job, signal);
  });
}
