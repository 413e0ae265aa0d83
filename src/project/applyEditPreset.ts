import isEqual from 'fast-deep-equal';
import {createDefaultChoice} from '../catalog/aiEdits';
import type {CropRatio} from '../catalog/cropRatios';
import {composeCrops} from './crop';
import {applyCropRatio} from './cropEditing';
import type {Crop} from './cropParams';
import {
  createEditPreset,
  type EditPreset,
  hasSameCatalogEntries,
  isEmptyPreset,
} from './editPreset';
import {getEditState} from './editState';
import {pushOp} from './history';
import {createOp, type LocalEdit} from './op';
import {getWorkingEdits, type Project, updateHistory} from './project';
import {getImpliedBorderId, type VisibleEdits} from './visibleEdits';

/** A preset without a ratio leaves the crop as it is. */
function computePresetCrop({base, crop}: VisibleEdits, cropRatio: CropRatio): Crop {
  return cropRatio === 'free' ? crop : applyCropRatio(crop, cropRatio, base.size);
}

/** Returns `edits` with the preset's filter, sliders, frames and ratio. The caption stays. */
export function mergePresetEdits(edits: VisibleEdits, preset: EditPreset): VisibleEdits {
  return {
    ...edits,
    crop: computePresetCrop(edits, preset.cropRatio),
    filter: preset.filter,
    adjust: preset.adjust,
    frame: {...preset.frame, caption: edits.frame.caption},
  };
}

function listChangedEdits(project: Project, preset: EditPreset): LocalEdit[] {
  const current = getWorkingEdits(project);
  const {base, crop, filter, adjust, frame} = mergePresetEdits(current, preset);
  // A border that the user has not chosen will follow the preset's aesthetic.
  const currentBorderId =
    getEditState(project).frame.borderId ??
    getImpliedBorderId(preset.aestheticId ?? base.aestheticId);
  const edits: LocalEdit[] = [];
  if (!isEqual(crop, current.crop)) {
    edits.push({kind: 'crop', params: composeCrops(base.sourceRegion, crop, project.sourceSize)});
  }
  if (!isEqual(filter, current.filter)) {
    edits.push({kind: 'filter', params: filter});
  }
  if (!isEqual(adjust, current.adjust)) {
    edits.push({kind: 'adjust', params: adjust});
  }
  if (!isEqual(frame, {...current.frame, borderId: currentBorderId})) {
    edits.push({kind: 'frame', params: frame});
  }
  return edits;
}

/**
 * Appends an op for each on-device edit that the preset changes, and queues its aesthetic unless
 * the base already shows it. With a `name`, the project takes that name.
 */
export function applyEditPreset(
  project: Project,
  {preset, name}: {preset: EditPreset; name: string | null},
): Project {
  const {aestheticId} = preset;
  const ops = listChangedEdits(project, preset).map(createOp);
  const otherPresets = project.namedPresets.filter(other => other.name !== name);
  const needsAesthetic = aestheticId !== null && aestheticId !== project.aestheticId;
  return {
    ...updateHistory(project, history => ops.reduce(pushOp, history)),
    queuedEdit: needsAesthetic ? createDefaultChoice(aestheticId) : project.queuedEdit,
    namedPresets: name === null ? otherPresets : [{name, preset}, ...otherPresets],
  };
}

/** Returns the name of the latest named preset that `edits` still show, or null. */
export function findPresetName(project: Project, edits: VisibleEdits): string | null {
  const preset = createEditPreset(edits);
  const match = project.namedPresets.find(named => hasSameCatalogEntries(named.preset, preset));
  return match && !isEmptyPreset(preset) ? match.name : null;
}
