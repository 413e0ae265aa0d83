import {AESTHETICS} from '../catalog/aesthetics';
import {AESTHETIC_IDS, type AestheticId} from '../catalog/aiEditIds';
import {FILTER_IDS, type FilterId, FILTERS} from '../catalog/filters';
import {createFilter, NO_ADJUST, NO_FILTER} from './colorParams';
import type {EditPreset} from './editPreset';
import {createFrame, NO_FRAME} from './frameParams';
import {getImpliedBorderId} from './visibleEdits';

/** An entry of the camera's strip: the preset that the viewfinder shows and a capture receives. */
export interface CameraChoice {
  /** The id of the aesthetic, the filter or the saved preset. */
  id: string;
  label: string;
  preset: EditPreset;
  /** The user's name for a saved preset, which the capture takes. */
  name: string | null;
}

const EMPTY_PRESET: EditPreset = {
  aestheticId: null,
  filter: NO_FILTER,
  adjust: NO_ADJUST,
  frame: NO_FRAME,
  cropRatio: 'free',
};

export function createAestheticChoice(aestheticId: AestheticId): CameraChoice {
  const preset = {
    ...EMPTY_PRESET,
    aestheticId,
    frame: createFrame(getImpliedBorderId(aestheticId)),
  };
  return {id: aestheticId, label: AESTHETICS[aestheticId].name, preset, name: null};
}

function createFilterChoice(filterId: FilterId): CameraChoice {
  const preset = {...EMPTY_PRESET, filter: createFilter(filterId)};
  return {id: filterId, label: FILTERS[filterId].name, preset, name: null};
}

export const EMPTY_CHOICE: CameraChoice = {
  id: 'none',
  label: 'No look',
  preset: EMPTY_PRESET,
  name: null,
};
const AESTHETIC_CHOICES = AESTHETIC_IDS.map(createAestheticChoice);
export const FILTER_CHOICES = FILTER_IDS.map(createFilterChoice);

type NamedPreset = Pick<CameraChoice, 'id' | 'preset'> & {name: string};

export function createSavedPresetChoice({id, name, preset}: NamedPreset): CameraChoice {
  return {id, label: name, preset, name};
}

/** Returns the choices in the order of the strip. */
export function listCameraChoices(savedPresets: NamedPreset[]): CameraChoice[] {
  return [
    EMPTY_CHOICE,
    ...AESTHETIC_CHOICES,
    ...savedPresets.map(createSavedPresetChoice),
    ...FILTER_CHOICES,
  ];
}
