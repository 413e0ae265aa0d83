import type {AppContext} from '../AppContext';
import {type ExportedImage, exportProject, refreshThumbnail} from '../images/renderProject';

export type SavePhase = 'rendering' | 'writing';

export interface SaveResult {
  image: ExportedImage;
  /** Why the gallery refused the image, or null. The project is saved either way. */
  galleryError: unknown;
}

/** Makes a draft a saved project, or updates a saved one. Does not write to the gallery. */
export async function markProjectSaved(context: AppContext, projectId: string): Promise<void> {
  await refreshThumbnail(context, projectId);
  const savedAt = new Date().toISOString();
  await context.stores.projects.updateProject(projectId, project => ({...project, savedAt}));
}

/** Saves the project first, and then its full-resolution image to the gallery. */
export async function saveProject(
  context: AppContext,
  projectId: string,
  onPhaseChange?: (phase: SavePhase) => void,
): Promise<SaveResult> {
  onPhaseChange?.('rendering');
  const image = await exportProject(context, projectId);
  onPhaseChange?.('writing');
  await markProjectSaved(context, projectId);
  try {
    await context.services.gallery.saveImage(image.uri);
    return {image, galleryError: null};
  } catch (galleryError) {
    return {image, galleryError};
  }
}
