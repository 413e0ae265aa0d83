import {type AiEditId, isAestheticId} from '../catalog/aiEditIds';
import {getSourceCrop} from './editState';
import type {Size} from './geometry';
import {appendOp, getHistoryRevision} from './history';
import type {AiOp} from './op';
import {getEditState, type PendingJob, type Project, updateHistory} from './project';
import {getProjectFilePath} from './projectFiles';

type JobIdentity = Pick<PendingJob, 'jobId' | 'editId' | 'startedAt'>;

export function createPendingJob(project: Project, identity: JobIdentity): PendingJob {
  return {
    ...identity,
    inputUri: getProjectFilePath(project.id, `input-${identity.jobId}`),
    sourceRegion: getSourceCrop(getEditState(project)),
    revision: getHistoryRevision(project),
    isCancelRequested: false,
  };
}

/** Returns the pending job that a new job of `editId` would repeat. */
export function findEquivalentJob(project: Project, editId: AiEditId): PendingJob | undefined {
  const revision = getHistoryRevision(project);
  return project.pendingJobs.find(job => job.editId === editId && job.revision === revision);
}

export function addPendingJob(project: Project, job: PendingJob): Project {
  return {...project, pendingJobs: [...project.pendingJobs, job]};
}

export function removePendingJob(project: Project, jobId: string): Project {
  return {...project, pendingJobs: project.pendingJobs.filter(job => job.jobId !== jobId)};
}

export function markCancelRequested(project: Project, jobId: string): Project {
  const pendingJobs = project.pendingJobs.map(job =>
    job.jobId === jobId ? {...job, isCancelRequested: true} : job,
  );
  return {...project, pendingJobs};
}

function createAiOp(job: PendingJob, resultUri: string, resultSize: Size): AiOp {
  const {jobId, editId, inputUri, sourceRegion} = job;
  const createdAt = new Date().toISOString();
  const fields = {id: jobId, createdAt, inputUri, resultUri, resultSize, sourceRegion};
  return isAestheticId(editId)
    ? {...fields, kind: 'ai_aesthetic', params: {editId}}
    : {...fields, kind: 'ai_retouch', params: {editId}};
}

/** Applies the result if the history is as it was when the job began, and otherwise keeps it. */
export function completePendingJob(
  project: Project,
  job: PendingJob,
  resultUri: string,
  resultSize: Size,
): Project {
  const op = createAiOp(job, resultUri, resultSize);
  const completed = removePendingJob(project, job.jobId);
  return getHistoryRevision(project) === job.revision
    ? updateHistory(completed, history => appendOp(history, op))
    : {...completed, unappliedOps: [...project.unappliedOps, op]};
}

export function removeUnappliedOp(project: Project, op: AiOp): Project {
  return {...project, unappliedOps: project.unappliedOps.filter(({id}) => id !== op.id)};
}

export function applyUnappliedOp(project: Project, op: AiOp): Project {
  return updateHistory(removeUnappliedOp(project, op), history => appendOp(history, op));
}
