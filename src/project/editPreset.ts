import isEqual from 'fast-deep-equal';
import {z} from 'zod/v3';
import {AESTHETIC_IDS} from '../catalog/aiEditIds';
import {CROP_RATIOS} from '../catalog/cropRatios';
import {NO_ADJUST} from './colorParams';
import {listFrameIds} from './frameParams';
import {type VisibleEdits, visibleEditsSchema} from './visibleEdits';

export const editPresetSchema = visibleEditsSchema
  .pick({filter: true, adjust: true, frame: true})
  .extend({aestheticId: z.enum(AESTHETIC_IDS).nullable(), cropRatio: z.enum(CROP_RATIOS)});

/** The part of an edit that suits any photo: no retouch, sticker, caption or crop position. */
export type EditPreset = z.infer<typeof editPresetSchema>;

/** A preset and the name that the user gave it. */
export const namedPresetSchema = z.object({name: z.string(), preset: editPresetSchema});

export function createEditPreset({base, filter, adjust, frame, crop}: VisibleEdits): EditPreset {
  return {
    aestheticId: base.aestheticId,
    filter,
    adjust,
    frame: {...frame, caption: ''},
    cropRatio: crop.ratio,
  };
}

export function isEmptyPreset(preset: EditPreset): boolean {
  return (
    preset.aestheticId === null &&
    preset.filter.filterId === 'none' &&
    listFrameIds(preset.frame).length === 0 &&
    preset.filter.grain === 0 &&
    isEqual(preset.adjust, NO_ADJUST) &&
    preset.cropRatio === 'free'
  );
}

/** True when both use the same aesthetic, filter and frames, whatever their options and sliders. */
export function hasSameCatalogEntries(first: EditPreset, second: EditPreset): boolean {
  return (
    first.aestheticId === second.aestheticId &&
    first.filter.filterId === second.filter.filterId &&
    isEqual(listFrameIds(first.frame), listFrameIds(second.frame))
  );
}
