import {saveWorkingVersion} from '../../project/project';
import {markBaseResultSeen} from '../../project/projectResults';
import type {AppContext} from '../AppContext';
import {
  type ExportedImage,
  exportProject,
  hasCurrentThumbnail,
  writeThumbnail,
} from '../images/renderProject';
import {logError} from '../logError';
import {writeToGallery} from './writeToGallery';

export type SavePhase = 'rendering' | 'writing';

export interface SaveResult {
  image: ExportedImage;
  /** Why the gallery refused the image, or null. The project is saved either way. */
  galleryError: unknown;
}

/** Makes the working version the saved one. Does not write to the gallery. */
export function markProjectSaved(context: AppContext, projectId: string): Promise<void> {
  const {projects} = context.stores;
  return context.enqueueImageTask(async () => {
    const saved = saveWorkingVersion(await projects.getProject(projectId));
    const {savedAt, savedVersion} = saved;
    const thumbnailPath = hasCurrentThumbnail(saved)
      ? saved.thumbnailUri
      : await writeThumbnail(context, saved);
    await projects.updateProjectAtomically(projectId, latest => ({
      ...markBaseResultSeen(latest),
      savedAt,
      savedVersion,
      thumbnailUri: thumbnailPath,
    }));
  });
}

/** Saves the project first, and then its full-resolution image to the gallery. */
export async function saveProject(
  context: AppContext,
  projectId: string,
  onPhaseChange?: (phase: SavePhase) => void,
): Promise<SaveResult> {
  onPhaseChange?.('rendering');
  await markProjectSaved(context, projectId);
  const image = await exportProject(context, projectId);
  onPhaseChange?.('writing');
  try {
    await writeToGallery(context, projectId, image.uri);
    return {image, galleryError: null};
  } catch (galleryError) {
    logError(context, galleryError);
    return {image, galleryError};
  }
}
