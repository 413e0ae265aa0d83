import {computeDownscaleFactor, scaleSize, type Size, type SizeLimit} from '../../project/geometry';
import type {VisibleEdits} from '../../project/visibleEdits';
import {computeSceneSize} from '../../renderer/scene';

export const EXPORT_SIZE_LIMIT: SizeLimit = {maxPixelCount: 40_000_000};

export function computeExportSize(edits: VisibleEdits): Size {
  const sceneSize = computeSceneSize(edits);
  return scaleSize(sceneSize, computeDownscaleFactor(sceneSize, EXPORT_SIZE_LIMIT));
}
