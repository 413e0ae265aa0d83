import {AiJobError} from '../../api/AiJobError';
import {hasApiErrorCode} from '../../api/errors';
import {getErrorCode} from '../../api/getErrorCode';
import type {JobEvent, PendingJob} from '../../project/pendingJob';
import {getProjectDirectory, getResultPath} from '../../project/projectFiles';
import {getImageSize} from '../../renderer/drawPhoto';
import type {AppContext} from '../AppContext';
import {runWithImage} from '../images/imageFiles';
import {logError} from '../logError';
import {endMissingJob} from './endMissingJob';
import {dispatchJobEvent, findTaskJob, type JobTask} from './jobRecords';
import {getFinalEvent, pollJob} from './pollJob';

async function downloadResult(context: AppContext, task: JobTask, url: string): Promise<JobEvent> {
  const {projectId, jobId} = task;
  const {fileStorage} = context.services;
  const path = getResultPath(projectId, jobId);
  try {
    const statusCode = await context.api.downloadJobResult(url, path);
    if (!context.stores.projects.findLoadedProject(projectId)) {
      // The project was deleted meanwhile. The server refunds the unconfirmed result.
      await fileStorage.deletePath(getProjectDirectory(projectId));
      return {type: 'ended'};
    }
    if (statusCode === 200) {
      const size = await runWithImage(context, fileStorage.getUri(path), getImageSize);
      return {type: 'resultStored', path, size};
    }
    const job = await context.api.getJob(jobId);
    if (!job.resultUrl) {
      return getFinalEvent(context, task, job);
    }
  } catch (error) {
    logError(context, error);
    if (hasApiErrorCode(error, 'not_found')) {
      return endMissingJob(context, task);
    }
    if (getErrorCode(error) === 'storage_full') {
      throw new AiJobError('result_storage_full', jobId);
    }
  }
  throw new AiJobError('download_failed', jobId);
}

/** The server refunds the job of an earlier owner, for which it answers `not_found`, on expiry. */
async function sendLastRequest(request: Promise<unknown>): Promise<JobEvent> {
  await request.catch(error => {
    if (!hasApiErrorCode(error, 'not_found')) {
      throw error;
    }
  });
  return {type: 'ended'};
}

async function runStep(context: AppContext, task: JobTask, job: PendingJob): Promise<JobEvent> {
  const {api, stores} = context;
  const {updateRun} = stores.aiJobs.getState();
  switch (job.status) {
    case 'running':
      return pollJob(context, task);
    case 'downloading':
      updateRun(job.jobId, {phase: 'downloading', isWaitingForConnection: false});
      return downloadResult(context, task, job.resultUrl);
    case 'cancelling':
      updateRun(job.jobId, {isForeground: false});
      return sendLastRequest(api.cancelJob(job.jobId));
    case 'confirming':
      updateRun(job.jobId, {isForeground: false});
      // The confirmation makes the charge final, so the record with the result is written first.
      await stores.projects.writeChanges(task.projectId);
      return sendLastRequest(api.confirmJobResult(job.jobId));
  }
}

/** Runs the step of each status until the job has ended. After a rejection the job stays pending. */
export async function settleJob(context: AppContext, task: JobTask): Promise<void> {
  const job = findTaskJob(context, task);
  if (job) {
    await dispatchJobEvent(context, task, await runStep(context, task, job));
    await settleJob(context, task);
  }
}
