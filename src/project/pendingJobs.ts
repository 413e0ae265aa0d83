import {isAestheticId} from '../catalog/aiEditIds';
import type {Size} from './geometry';
import {appendOp} from './history';
import type {AiOp} from './op';
import {type PendingJob, type Project, updateHistory} from './project';
import {getRevision} from './projectFiles';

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

/** Applies the result if the picture is as it was when the job began, and otherwise keeps it. */
export function completePendingJob(
  project: Project,
  job: PendingJob,
  resultUri: string,
  resultSize: Size,
): Project {
  const op = createAiOp(job, resultUri, resultSize);
  const completed = removePendingJob(project, job.jobId);
  return getRevision(project) === job.revision
    ? updateHistory(completed, history => appendOp(history, op))
    : {...completed, unappliedOps: [...project.unappliedOps, op]};
}

export function removeUnappliedOp(project: Project, op: AiOp): Project {
  return {...project, unappliedOps: project.unappliedOps.filter(({id}) => id !== op.id)};
}

export function applyUnappliedOp(project: Project, op: AiOp): Project {
  return updateHistory(removeUnappliedOp(project, op), history => appendOp(history, op));
}
