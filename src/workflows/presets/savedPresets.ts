import {v7 as createUuid} from 'uuid';
import {createEditPreset, type EditPreset, isEmptyPreset} from '../../project/editPreset';
import {
  findPresetNameProblem,
  MAX_SAVED_PRESET_COUNT,
  normalizePresetName,
  type PresetProblem,
} from '../../project/presetName';
import {getSavedEdits} from '../../project/project';
import type {SavedPreset} from '../../store/savedPresetStore';
import type {AppContext} from '../AppContext';
import {settleTasks} from '../logError';
import {renderPresetPreview} from './renderPresetPreview';

function listSavedPresets({stores}: AppContext): SavedPreset[] {
  return stores.savedPresets.getState().savedPresets;
}

/** After a failed write the list in memory is the stored one again. */
async function storeSavedPresets(context: AppContext, savedPresets: SavedPreset[]): Promise<void> {
  const store = context.stores.savedPresets;
  const previousState = store.getState();
  try {
    await store.saveState({savedPresets});
  } catch (error) {
    await settleTasks(context, [store.saveState(previousState)]);
    throw error;
  }
}

/** Returns the reason why `preset` cannot be saved under any name, or null. */
export function findSaveProblem(context: AppContext, preset: EditPreset): PresetProblem | null {
  if (isEmptyPreset(preset)) {
    return 'empty_preset';
  }
  return listSavedPresets(context).length >= MAX_SAVED_PRESET_COUNT ? 'limit_reached' : null;
}

/** Stores the preset of the project's saved version, with a thumbnail file of its own. */
export async function savePreset(
  context: AppContext,
  projectId: string,
  nameInput: string,
): Promise<PresetProblem | null> {
  const {fileStorage} = context.services;
  const project = await context.stores.projects.getProject(projectId);
  const preset = createEditPreset(getSavedEdits(project));
  const name = normalizePresetName(nameInput);
  const otherPresets = listSavedPresets(context);
  const problem =
    findSaveProblem(context, preset) ??
    findPresetNameProblem(
      name,
      otherPresets.map(other => other.name),
    );
  if (problem) {
    return problem;
  }
  const id = createUuid();
  const thumbnailPath = `presets/${id}.jpg`;
  const {base64, ...thumbnailSize} = await renderPresetPreview(context, project, preset);
  await fileStorage.writeFile(thumbnailPath, base64);
  try {
    const savedPreset = {id, name, preset, thumbnailPath, thumbnailSize};
    await storeSavedPresets(context, [savedPreset, ...listSavedPresets(context)]);
  } catch (error) {
    await fileStorage.deletePath(thumbnailPath);
    throw error;
  }
  return null;
}

/** Projects that were made from the preset keep its earlier name. */
export async function renameSavedPreset(
  context: AppContext,
  id: string,
  nameInput: string,
): Promise<PresetProblem | null> {
  const name = normalizePresetName(nameInput);
  const savedPresets = listSavedPresets(context);
  const otherNames = savedPresets.filter(other => other.id !== id).map(other => other.name);
  const problem = findPresetNameProblem(name, otherNames);
  if (!problem) {
    await storeSavedPresets(
      context,
      savedPresets.map(other => (other.id === id ? {...other, name} : other)),
    );
  }
  return problem;
}

export async function deleteSavedPreset(
  context: AppContext,
  {id, thumbnailPath}: SavedPreset,
): Promise<void> {
  await storeSavedPresets(
    context,
    listSavedPresets(context).filter(other => other.id !== id),
  );
  await context.services.fileStorage.deletePath(thumbnailPath);
}
