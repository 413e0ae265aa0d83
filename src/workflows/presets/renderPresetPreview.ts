import {mergePresetEdits} from '../../project/applyEditPreset';
import {NO_CROP} from '../../project/cropParams';
import type {EditPreset} from '../../project/editPreset';
import type {Size} from '../../project/geometry';
import {getSavedEdits, type Project} from '../../project/project';
import type {AppContext} from '../AppContext';
import {encodePreview} from '../images/renderPreviews';

const MAX_EDGE_PX = 560;

/** Returns a JPEG of the project's photo with the preset's edits, and no sticker or caption. */
export function renderPresetPreview(
  context: AppContext,
  project: Project,
  preset: EditPreset,
): Promise<Size & {base64: string}> {
  const merged = mergePresetEdits(getSavedEdits(project), preset);
  const edits = {...merged, frame: preset.frame, stickers: []};
  return context.enqueueImageTask(() =>
    encodePreview(context, project, {
      path: edits.base.path,
      crop: NO_CROP,
      edits,
      maxEdgePx: MAX_EDGE_PX,
    }),
  );
}
