import {z} from 'zod';
import {AESTHETICS} from '../catalog/aesthetics';
import {CROP_RATIOS} from '../catalog/cropRatios';
import {FILTERS} from '../catalog/filters';
import {FRAME_NAMES} from '../catalog/frames';
import {type EditState, editStateSchema, getVisibleFrameId} from './editState';
import {frameChoiceSchema} from './params';

export const editPresetSchema = editStateSchema
  .pick({aestheticId: true, filter: true, adjust: true})
  .extend({frameId: frameChoiceSchema, cropRatio: z.enum(CROP_RATIOS)});

/** The part of an edit that suits any photo: no retouch, sticker or crop position. */
export type EditPreset = z.infer<typeof editPresetSchema>;

export function createEditPreset(state: EditState): EditPreset {
  const {aestheticId, filter, adjust} = state;
  // An AI result has no crop of its own, and keeps the ratio of the latest crop before it.
  const cropRatio = Object.values(state.cropByBaseUri).at(-1)?.ratio ?? 'free';
  return {aestheticId, filter, adjust, frameId: getVisibleFrameId(state), cropRatio};
}

/** Returns the name of the aesthetic, else of the filter, else of the frame, else null. */
export function getPresetName({aestheticId, filter, frameId}: EditPreset): string | null {
  if (aestheticId) {
    return AESTHETICS[aestheticId].name;
  }
  if (filter.filterId !== 'none') {
    return FILTERS[filter.filterId].name;
  }
  return frameId === 'none' ? null : FRAME_NAMES[frameId];
}
