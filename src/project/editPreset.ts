import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {AESTHETICS} from '../catalog/aesthetics';
import {AESTHETIC_IDS} from '../catalog/aiEditIds';
import {CROP_RATIOS} from '../catalog/cropRatios';
import {FILTERS} from '../catalog/filters';
import {FRAME_NAMES} from '../catalog/frames';
import {NO_ADJUST, NO_FILTER} from './colorParams';
import {applyCropRatio} from './cropEditing';
import {NO_CROP} from './cropParams';
import {createFrame, listFrameIds} from './frameParams';
import type {Size} from './geometry';
import {createOp, type LocalEdit} from './op';
import {type Project, updateHistory} from './project';
import {getImpliedBorderId, type VisibleEdits, visibleEditsSchema} from './visibleEdits';

export const editPresetSchema = visibleEditsSchema
  .pick({filter: true, adjust: true, frame: true})
  .extend({aestheticId: z.enum(AESTHETIC_IDS).nullable(), cropRatio: z.enum(CROP_RATIOS)});

/** The part of an edit that suits any photo: no retouch, sticker, caption or crop position. */
export type EditPreset = z.infer<typeof editPresetSchema>;

export function createEditPreset({base, filter, adjust, frame, crop}: VisibleEdits): EditPreset {
  return {
    aestheticId: base.aestheticId,
    filter,
    adjust,
    frame: {...frame, caption: ''},
    cropRatio: crop.ratio,
  };
}

/** Returns the name of the aesthetic, else of the filter, else of the first frame, else null. */
export function getPresetName({aestheticId, filter, frame}: EditPreset): string | null {
  if (aestheticId) {
    return AESTHETICS[aestheticId].name;
  }
  if (filter.filterId !== 'none') {
    return FILTERS[filter.filterId].name;
  }
  const [frameId] = listFrameIds(frame);
  return frameId ? FRAME_NAMES[frameId] : null;
}

export function isEmptyPreset(preset: EditPreset): boolean {
  return (
    !getPresetName(preset) &&
    preset.filter.grain === 0 &&
    isEqual(preset.adjust, NO_ADJUST) &&
    preset.cropRatio === 'free'
  );
}

function listLocalEdits(preset: EditPreset, sourceSize: Size): LocalEdit[] {
  const {aestheticId, cropRatio, filter, adjust, frame} = preset;
  const edits: LocalEdit[] = [];
  if (cropRatio !== 'free') {
    edits.push({kind: 'crop', params: applyCropRatio(NO_CROP, cropRatio, sourceSize)});
  }
  if (!isEqual(filter, NO_FILTER)) {
    edits.push({kind: 'filter', params: filter});
  }
  if (!isEqual(adjust, NO_ADJUST)) {
    edits.push({kind: 'adjust', params: adjust});
  }
  // "None" needs an op too when the aesthetic would bring a border of its own.
  if (!isEqual(frame, createFrame(getImpliedBorderId(aestheticId)))) {
    const {borderId, effects, date, shuffleCount} = frame;
    edits.push({kind: 'frame', params: {borderId, effects, date, shuffleCount}});
  }
  return edits;
}

/** Gives an unedited project the preset's on-device edits, each as an op. The crop is centred. */
export function applyEditPreset(project: Project, preset: EditPreset): Project {
  return updateHistory(project, history => ({
    ...history,
    ops: listLocalEdits(preset, project.sourceSize).map(createOp),
  }));
}
