import {z} from 'zod/v3';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';

const settingsSchema = z.object({
  aiConsent: z.boolean(),
  consentAt: z.string().datetime().nullable(),
});

export type SettingsStore = PersistedStore<z.infer<typeof settingsSchema>>;

export function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return loadPersistedStore(storage, 'settings', settingsSchema, {
    aiConsent: false,
    consentAt: null,
  });
}
