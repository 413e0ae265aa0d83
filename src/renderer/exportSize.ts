import {computeCroppedSize} from '../project/crop';
import {computeDownscaleFactor, scaleSize, type Size} from '../project/geometry';
import {getSavedEdits, type Project} from '../project/project';
import {EXPORT_SIZE_LIMIT} from '../project/sizeLimits';
import type {VisibleEdits} from '../project/visibleEdits';
import {computeSceneSize} from './scene';

export type ReductionCause = 'importLimit' | 'aiResult' | 'crop' | 'exportLimit';

export function computeExportSize(edits: VisibleEdits): Size {
  const sceneSize = computeSceneSize(edits);
  return scaleSize(sceneSize, computeDownscaleFactor(sceneSize, EXPORT_SIZE_LIMIT));
}

function countPixels({width, height}: Size): number {
  return width * height;
}

/** Lists why the exported photo has fewer pixels than it had in the library. */
export function listReductionCauses(project: Project): ReductionCause[] {
  const edits = getSavedEdits(project);
  const {base, crop} = edits;
  const regionPixelCount = countPixels(computeCroppedSize(base.sourceRegion, project.sourceSize));
  const photoPixelCount = countPixels(computeCroppedSize(crop, base.size));
  const sourcePixelCount = countPixels(project.sourceSize);
  if (photoPixelCount > sourcePixelCount) {
    return [];
  }
  const causes: ReductionCause[] = [];
  if (countPixels(base.size) < regionPixelCount) {
    causes.push('aiResult');
  } else if (project.isSourceDownscaled) {
    causes.push('importLimit');
  }
  if (regionPixelCount < sourcePixelCount || photoPixelCount < countPixels(base.size)) {
    causes.push('crop');
  }
  if (countPixels(computeSceneSize(edits)) > EXPORT_SIZE_LIMIT.maxPixelCount) {
    causes.push('exportLimit');
  }
  return causes;
}
