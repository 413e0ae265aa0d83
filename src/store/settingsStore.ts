import {z} from 'zod/v3';
import {loadPersistedStore, type PersistedStore, type StateServices} from './persistedStore';

const settingsSchema = z.object({
  aiConsent: z.boolean(),
  consentAt: z.string().datetime().nullable(),
});

export type SettingsStore = PersistedStore<z.infer<typeof settingsSchema>>;

export function loadSettingsStore(services: StateServices): Promise<SettingsStore> {
  return loadPersistedStore(services, 'settings', settingsSchema, {
    aiConsent: false,
    consentAt: null,
  });
}
