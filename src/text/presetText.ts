import {AESTHETICS} from '../catalog/aesthetics';
import type {AestheticId} from '../catalog/aiEditIds';
import {FILTERS} from '../catalog/filters';
import {FRAME_NAMES} from '../catalog/frames';
import {ADJUST_KEYS} from '../project/colorParams';
import type {EditPreset} from '../project/editPreset';
import {listFrameIds} from '../project/frameParams';
import {
  MAX_PRESET_NAME_LENGTH,
  MAX_SAVED_PRESET_COUNT,
  type PresetProblem,
} from '../project/presetName';
import type {ErrorMessage} from './errorMessages';
import {formatAdjustment} from './formatting';

export const FREE_PRESET_NOTE = 'This look runs on your phone and sends nothing.';
export const EMPTY_PRESET_DETAIL =
  'Give this photo a look, a filter, an adjustment, a frame or a crop ratio first.';

export const PRESET_PROBLEM_MESSAGES: Record<PresetProblem, ErrorMessage> = {
  blank: {title: 'Give this look a name', detail: 'A name needs more than spaces.'},
  too_long: {
    title: 'That name is too long',
    detail: `Use at most ${MAX_PRESET_NAME_LENGTH} characters.`,
  },
  duplicate: {title: 'You already have a look with this name', detail: 'Choose another one.'},
  empty_preset: {
    title: 'No look to save yet',
    detail: EMPTY_PRESET_DETAIL,
  },
  limit_reached: {
    title: `You have ${MAX_SAVED_PRESET_COUNT} looks, the most you can keep`,
    detail: 'Delete one from My looks on the Re-shoot tab, then save this one.',
  },
};

export const PRESET_SAVED_MESSAGE = {
  title: 'Added to My looks',
  detail: 'Find it on the Re-shoot tab, in Filters and in the camera.',
};

/** Names each part of the preset, as in "Vintage", "Warmth +40" and "4:5 crop". */
export function listPresetParts({
  aestheticId,
  filter,
  adjust,
  frame,
  cropRatio,
}: EditPreset): string[] {
  return [
    aestheticId !== null && AESTHETICS[aestheticId].name,
    filter.filterId !== 'none' && FILTERS[filter.filterId].name,
    filter.isGrainCustom && `Grain ${filter.grain}`,
    ...ADJUST_KEYS.map(key => adjust[key] !== 0 && formatAdjustment(key, adjust[key])),
    ...listFrameIds(frame).map(frameId => FRAME_NAMES[frameId]),
    cropRatio !== 'free' && `${cropRatio} crop`,
  ].filter(name => name !== false);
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

export function describeQueuedAesthetic(aestheticId: AestheticId): ErrorMessage {
  return {
    title: `${AESTHETICS[aestheticId].name} is waiting in Re-shoot`,
    detail: 'The free part of this look is on. Nothing is spent until you tap Apply.',
  };
}

/** The note below the choice of a photo. Both parameters are undefined for the free tools. */
export function describeSpending(aestheticId?: AestheticId, preset?: EditPreset): string {
  if (aestheticId ?? preset?.aestheticId) {
    return 'Nothing is spent until you apply the look.\nResults depend on the photo and the light.';
  }
  return preset ? FREE_PRESET_NOTE : 'These tools run on your phone and send nothing.';
}
