import type {AiEditChoice} from '../../catalog/aiEdits';
import {isAwaitingResult, type PendingJob} from '../../project/pendingJob';
import type {Project} from '../../project/project';
import {findRecoverableJob} from '../../project/projectJobs';
import {type AiJobOutcome, findRun} from '../../store/aiJobStore';
import type {AppContext} from '../AppContext';
import {dismissJobFailure} from './jobRecords';
import {settleJob} from './settleJob';
import {trackRun} from './trackRun';

/** Settles a stored job in the background, or joins the run that is already settling it. */
export function resumeJob(
  context: AppContext,
  projectId: string,
  job: PendingJob,
): Promise<AiJobOutcome> {
  const run = {...job, projectId, phase: 'processing', isForeground: false} as const;
  const currentRun = findRun(context.stores.aiJobs.getState(), job.jobId);
  return currentRun?.outcome ?? trackRun(context, run, task => settleJob(context, task));
}

/**
 * Continues the unfinished job of `edit` with its progress showing, at no cost. Returns null when
 * there is none, and a retry therefore needs a new job.
 */
export function recoverJob(
  context: AppContext,
  project: Project,
  edit: AiEditChoice,
): Promise<AiJobOutcome> | null {
  const job = findRecoverableJob(project, edit);
  if (!job) {
    return null;
  }
  dismissJobFailure(context, project.id);
  const outcome = resumeJob(context, project.id, job);
  context.stores.aiJobs.getState().updateRun(job.jobId, {isForeground: true});
  return outcome;
}

/** Resumes each pending job whose backoff has elapsed by `nowMs`. By default that is every job. */
export async function resumePendingJobs(context: AppContext, nowMs = Infinity): Promise<void> {
  const {aiJobs, projects} = context.stores;
  const projectIds = projects.index.getState().idsWithPendingJobs;
  await projects.loadProjects(projectIds);
  const outcomes: Promise<AiJobOutcome>[] = [];
  for (const project of projectIds.flatMap(id => projects.findLoadedProject(id) ?? [])) {
    for (const job of project.pendingJobs) {
      const backoff = aiJobs.getState().backoffByJobId.get(job.jobId);
      if (!findRun(aiJobs.getState(), job.jobId) && (backoff?.retryAtMs ?? 0) <= nowMs) {
        outcomes.push(resumeJob(context, project.id, job));
        // A job that a kill interrupted shows its progress again. A retry shows none.
        const isRetry = backoff || project.jobFailure?.jobId === job.jobId;
        aiJobs.getState().updateRun(job.jobId, {isForeground: !isRetry && isAwaitingResult(job)});
      }
    }
  }
  await Promise.all(outcomes);
}
