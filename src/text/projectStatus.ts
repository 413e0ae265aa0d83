import {getChosenEdit} from '../catalog/aiEdits';
import {isAwaitingResult} from '../project/pendingJob';
import type {Project} from '../project/project';
import type {AiJobRun} from '../store/aiJobStore';
import {
  describeJobFailure,
  describeRunPhase,
  getResultName,
  WAITING_FOR_CONNECTION_LABEL,
} from './aiJobText';

/** The status of a project's AI edit, for the Prints tab. */
export interface JobStatus {
  kind: 'running' | 'failed' | 'newResult';
  editName: string;
  label: string;
  /** Set while the job runs. */
  startedAt?: string;
}

/** Returns the first that applies of the run, the failure, a pending job and the newest unseen result. */
export function getJobStatus(project: Project, run: AiJobRun | undefined): JobStatus | null {
  if (run) {
    const {edit, startedAt} = run;
    return {
      kind: 'running',
      editName: getChosenEdit(edit).name,
      label: describeRunPhase(run),
      startedAt,
    };
  }
  if (project.jobFailure) {
    const editName = getChosenEdit(project.jobFailure.edit).name;
    return {kind: 'failed', editName, label: describeJobFailure(project.jobFailure).title};
  }
  // Offline, a job that a kill interrupted has no run yet.
  const waitingJob = project.pendingJobs.find(isAwaitingResult);
  if (waitingJob) {
    return {
      kind: 'running',
      editName: getChosenEdit(waitingJob.edit).name,
      label: WAITING_FOR_CONNECTION_LABEL,
    };
  }
  const newResult = project.aiResults.filter(result => result.isNew).at(-1);
  return newResult
    ? {kind: 'newResult', editName: getResultName(newResult), label: 'New result'}
    : null;
}
