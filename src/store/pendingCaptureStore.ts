import {z} from 'zod/v3';
import {editPresetSchema} from '../project/editPreset';
import {loadPersistedStore, type PersistedStore, type StateServices} from './persistedStore';

const pendingCaptureSchema = z.object({
  projectId: z.string(),
  capturedAt: z.string(),
  photo: z.object({width: z.number(), height: z.number(), byteCount: z.number()}),
  preset: editPresetSchema,
  name: z.string().nullable(),
});

/** A photo that the camera has taken, until it is a draft with the preset's edits. */
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

const stateSchema = z.object({captures: z.array(pendingCaptureSchema)});

export interface PendingCaptureStore extends PersistedStore<z.infer<typeof stateSchema>> {
  /** Returns the captures of the previous process on the first call, and none on later calls. */
  takeInterruptedCaptures(): PendingCapture[];
}

export async function loadPendingCaptureStore(
  services: StateServices,
): Promise<PendingCaptureStore> {
  const store = await loadPersistedStore(services, 'pendingCaptures', stateSchema, {captures: []});
  const interruptedCaptures = [...store.getState().captures];
  return {...store, takeInterruptedCaptures: () => interruptedCaptures.splice(0)};
}
