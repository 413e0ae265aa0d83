import {z} from 'zod/v3';
import {sizeSchema} from '../project/cropParams';
import {editPresetSchema} from '../project/editPreset';
import type {Logger} from '../services/system';
import {loadPersistedStore, type PersistedStore, type StateServices} from './persistedStore';

const savedPresetSchema = z.object({
  id: z.string(),
  name: z.string(),
  preset: editPresetSchema,
  /** A picture with the preset's edits. It belongs to no project. */
  thumbnailPath: z.string(),
  thumbnailSize: sizeSchema,
});
export type SavedPreset = z.infer<typeof savedPresetSchema>;

interface SavedPresetState {
  /** The newest first. */
  savedPresets: SavedPreset[];
}

/** An unreadable element is skipped, so that the others still load. */
function parseSavedPresets(elements: unknown[], logger: Logger): SavedPreset[] {
  return elements.flatMap(element => {
    const {data, error} = savedPresetSchema.safeParse(element);
    if (error) {
      logger.logError(error);
    }
    return data ?? [];
  });
}

export type SavedPresetStore = PersistedStore<SavedPresetState>;

export function loadSavedPresetStore(services: StateServices): Promise<SavedPresetStore> {
  const schema = z.object({
    savedPresets: z
      .array(z.unknown())
      .transform(elements => parseSavedPresets(elements, services.logger)),
  });
  return loadPersistedStore(services, 'savedPresets', schema, {savedPresets: []});
}
