import isEqual from 'fast-deep-equal';
import type {AiEditChoice} from '../catalog/aiEdits';
import {selectAiInput} from './aiInput';
import {aiRequestSchema} from './aiResult';
import type {Size} from './geometry';
import {getHistoryRevision} from './history';
import {isAwaitingResult, type JobEvent, type PendingJob, transitionJob} from './pendingJob';
import type {Project} from './project';
import {getProjectFilePath} from './projectFiles';
import {selectResult} from './projectResults';

export function createPendingJob(
  project: Project,
  identity: Pick<PendingJob, 'jobId' | 'edit' | 'startedAt'>,
): PendingJob {
  const {inputBasePath, sourceRegion, aestheticId} = selectAiInput(project, identity.edit);
  return {
    ...identity,
    status: 'running',
    inputPath: getProjectFilePath(project.id, `input-${identity.jobId}`),
    inputBasePath,
    sourceRegion,
    aestheticId,
    revision: getHistoryRevision(project),
  };
}

export function findPendingJob(
  project: Project | undefined,
  jobId: string,
): PendingJob | undefined {
  return project?.pendingJobs.find(job => job.jobId === jobId);
}

/** Returns the job that a retry of `edit` continues. Such a retry costs nothing. */
export function findRecoverableJob(project: Project, edit: AiEditChoice): PendingJob | undefined {
  return project.pendingJobs.find(job => isEqual(job.edit, edit) && isAwaitingResult(job));
}

function clearJobFailure(project: Project, jobId: string): Project {
  return project.jobFailure?.jobId === jobId ? {...project, jobFailure: null} : project;
}

/** The result becomes the base only if the history is as it was when the job began. */
function addResult(project: Project, job: PendingJob, path: string, size: Size): Project {
  const createdAt = new Date().toISOString();
  const result = {...aiRequestSchema.parse(job), path, size, createdAt, isNew: true};
  const extended = {
    ...clearJobFailure(project, job.jobId),
    aiResults: [...project.aiResults, result],
    queuedEdit: isEqual(project.queuedEdit, job.edit) ? null : project.queuedEdit,
  };
  return getHistoryRevision(project) === job.revision ? selectResult(extended, result) : extended;
}

/** Advances the job. A result, a failure or a cancellation replaces the job's earlier failure. */
export function applyJobEvent(project: Project, jobId: string, event: JobEvent): Project {
  const job = findPendingJob(project, jobId);
  if (!job) {
    return project;
  }
  const pendingJobs = project.pendingJobs.flatMap(other =>
    other === job ? (transitionJob(job, event) ?? []) : other,
  );
  const advanced = {...project, pendingJobs};
  if (event.type === 'accepted') {
    return job.isAccepted ? project : advanced;
  }
  if (event.type === 'resultStored') {
    return addResult(advanced, job, event.path, event.size);
  }
  if (event.type === 'succeeded' || !isAwaitingResult(job)) {
    return advanced;
  }
  return event.cause
    ? {...advanced, jobFailure: {jobId, edit: job.edit, ...event.cause}}
    : clearJobFailure(advanced, jobId);
}
