import type {AppContext} from '../AppContext';
import {exportProject} from '../images/renderProject';

/** Opens the share sheet with the current state of each project, at full resolution. */
export async function shareProjects(context: AppContext, projectIds: string[]): Promise<void> {
  const images = await Promise.all(projectIds.map(id => exportProject(context, id)));
  await context.services.shareSheet.shareImages(images.map(image => image.uri));
}
