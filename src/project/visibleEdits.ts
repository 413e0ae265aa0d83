import type {z} from 'zod/v3';
import type {AestheticId} from '../catalog/aiEditIds';
import {aiResultSchema, findResult} from './aiResult';
import {computeRelativeCrop, containsCrop} from './crop';
import {type Crop, NO_CROP} from './cropParams';
import {type EditState, editStateSchema, UNEDITED_STATE} from './editState';
import {type BorderChoice, frameSchema} from './frameParams';
import type {Size} from './geometry';

const baseImageSchema = aiResultSchema.pick({
  path: true,
  size: true,
  sourceRegion: true,
  aestheticId: true,
});

export const visibleEditsSchema = editStateSchema
  .omit({resultPath: true})
  .extend({base: baseImageSchema, frame: frameSchema});

/**
 * Everything that determines the picture, and nothing else: equal values draw equal pixels. Unlike
 * that of an `EditState`, its `crop` is relative to `base`.
 */
export type VisibleEdits = z.infer<typeof visibleEditsSchema>;

/** The images that can be a project's base. */
export interface BaseImages {
  sourceUri: string;
  sourceSize: Size;
  aiResults: VisibleEdits['base'][];
}

function getBaseImage(images: BaseImages, resultPath: string | null): VisibleEdits['base'] {
  const result = findResult(images.aiResults, resultPath);
  if (!result) {
    return {
      path: images.sourceUri,
      size: images.sourceSize,
      sourceRegion: NO_CROP,
      aestheticId: null,
    };
  }
  const {path, size, sourceRegion, aestheticId} = result;
  return {path, size, sourceRegion, aestheticId};
}

/** Summer Instant implies the Instant Film border until the user chooses a border or "None". */
export function getImpliedBorderId(aestheticId: AestheticId | null): BorderChoice {
  return aestheticId === 'summer-instant' ? 'instant-film' : 'none';
}

/** Returns the part of the source photo that shows: the crop, if the base covers it. */
export function getSourceCrop(images: BaseImages, {resultPath, crop}: EditState): Crop {
  const {sourceRegion} = getBaseImage(images, resultPath);
  return containsCrop(sourceRegion, crop, images.sourceSize) ? crop : sourceRegion;
}

export function getVisibleEdits(images: BaseImages, state: EditState): VisibleEdits {
  const {resultPath, ...localEdits} = state;
  const base = getBaseImage(images, resultPath);
  return {
    ...localEdits,
    base,
    crop: computeRelativeCrop(base.sourceRegion, getSourceCrop(images, state), images.sourceSize),
    frame: {...state.frame, borderId: state.frame.borderId ?? getImpliedBorderId(base.aestheticId)},
  };
}

/** Returns the edits of an image that has `crop` and no other edit. */
export function createCropOnlyEdits(imageSize: Size, crop: Crop): VisibleEdits {
  const images = {sourceUri: 'image', sourceSize: imageSize, aiResults: []};
  return getVisibleEdits(images, {...UNEDITED_STATE, crop});
}
