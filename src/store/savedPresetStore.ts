import {z} from 'zod/v3';
import {sizeSchema} from '../project/cropParams';
import {editPresetSchema} from '../project/editPreset';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';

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
const storedStateSchema = z.object({
  savedPresets: z
    .array(savedPresetSchema.nullable().catch(null))
    .transform(savedPresets => savedPresets.filter(savedPreset => savedPreset !== null)),
});

export type SavedPresetStore = PersistedStore<SavedPresetState>;

export function loadSavedPresetStore(storage: KeyValueStorage): Promise<SavedPresetStore> {
  return loadPersistedStore(storage, 'savedPresets', storedStateSchema, {savedPresets: []});
}
