import type {AppContext} from '../AppContext';
import {renderShareImage} from '../images/renderShareImage';
import {processProjects, type ProgressListener, type ProjectFailure} from './processProjects';

/**
 * Opens the system's share sheet with each project in the remembered format. Resolves with the
 * projects that are left out because they could not be rendered.
 */
export async function shareProjects(
  context: AppContext,
  projectIds: string[],
  onProgress?: ProgressListener,
): Promise<ProjectFailure[]> {
  const options = context.stores.shareOptions.getState();
  const {results: uris, failures} = await processProjects(
    context,
    projectIds,
    projectId => renderShareImage(context, projectId, options),
    onProgress,
  );
  if (uris.length > 0) {
    await context.services.shareSheet.shareImages(uris);
  }
  return failures;
}
