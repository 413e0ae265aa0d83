import {AiJobError} from '../../api/AiJobError';
import type {Size} from '../../project/geometry';
import {completePendingJob} from '../../project/pendingJobs';
import type {PendingJob} from '../../project/project';
import {getProjectFilePath} from '../../project/projectFiles';
import {getImageSize} from '../../renderer/drawPhoto';
import {DeviceError} from '../../services/DeviceError';
import type {AppContext} from '../AppContext';
import {runWithImage} from '../images/imageFiles';
import {showErrorToast} from '../toasts';

/** Returns the size of the downloaded image, or null when no complete image arrived. */
async function downloadImage(context: AppContext, url: string, path: string): Promise<Size | null> {
  try {
    const statusCode = await context.api.downloadJobResult(url, path);
    const uri = context.services.fileStorage.getUri(path);
    return statusCode === 200 ? await runWithImage(context, uri, getImageSize) : null;
  } catch (error) {
    if (error instanceof DeviceError && error.code === 'storage_full') {
      throw error;
    }
    return null;
  }
}

/** The server's copy is deleted only after both the file and the record are stored. */
export async function storeJobResult(
  context: AppContext,
  projectId: string,
  job: PendingJob,
  resultUrl: string,
): Promise<void> {
  const resultPath = getProjectFilePath(projectId, `result-${job.jobId}`);
  const resultSize = await downloadImage(context, resultUrl, resultPath);
  if (!resultSize) {
    throw new AiJobError('download_failed', job.jobId);
  }
  try {
    await context.stores.projects.updateProject(projectId, project =>
      completePendingJob(project, job, resultPath, resultSize),
    );
  } catch (error) {
    // The project in memory has the result. A failed outcome would offer to pay for it again.
    showErrorToast(context, error);
    return;
  }
  // If this request fails, the server deletes its copy after 24 hours.
  context.api.deleteJobResult(job.jobId).catch(() => {});
}
