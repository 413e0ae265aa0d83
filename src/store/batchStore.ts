import pLimit, {type LimitFunction} from 'p-limit';
import {z} from 'zod/v3';
import {batchSchema, recoverInterruptedBatch} from '../project/batch';
import {batchStateSchemaV1} from './batchSchemaV1';
import {migrateBatchStateV1} from './migrateBatchV1';
import {
  createPersistedStore,
  type PersistedStore,
  readStoredState,
  type StateServices,
} from './persistedStore';

const STORAGE_KEY = 'batch';
/** An empty marker, present while the latest write has succeeded. Its removal needs no free space. */
const CURRENT_MARKER_KEY = 'batchIsCurrent';
const MAX_CONCURRENT_JOB_COUNT = 3;
/** While the jobs wait for the model, as many further items prepare their uploads. */
const MAX_CONCURRENT_ITEM_COUNT = 2 * MAX_CONCURRENT_JOB_COUNT;

const batchStateSchema = z.object({
  /** Version 2 was written without `CURRENT_MARKER_KEY`. */
  schemaVersion: z.union([z.literal(2), z.literal(3)]),
  batch: batchSchema.nullable(),
  /** Projects that left a batch unfinished. Each stays here until its pending jobs have ended. */
  discardedProjectIds: z.array(z.string()),
  /** Projects that version 1 wrote to the gallery. Each stays here until its record has the flag. */
  galleryProjectIds: z.array(z.string()),
});
export type BatchState = z.infer<typeof batchStateSchema>;

const storedStateSchema = z.union([
  batchStateSchema,
  batchStateSchemaV1.transform(migrateBatchStateV1),
]);

const INITIAL_STATE: BatchState = {
  schemaVersion: 3,
  batch: null,
  discardedProjectIds: [],
  galleryProjectIds: [],
};

export interface BatchStore extends PersistedStore<BatchState> {
  enqueueItemTask: LimitFunction;
  enqueueJobTask: LimitFunction;
  enqueueCleanup: LimitFunction;
}

/** A state that is not current may lack a cancellation, so its unfinished items do not continue. */
async function readBatchState(services: StateServices): Promise<BatchState> {
  const [storedState, marker] = await Promise.all([
    readStoredState(services, STORAGE_KEY, storedStateSchema),
    services.keyValueStorage.getItem(CURRENT_MARKER_KEY),
  ]);
  const state = storedState ?? INITIAL_STATE;
  const isCurrent = marker !== null || state.schemaVersion === 2;
  return {
    ...state,
    schemaVersion: INITIAL_STATE.schemaVersion,
    batch: state.batch && recoverInterruptedBatch(state.batch, isCurrent ? 'queued' : 'cancelled'),
  };
}

/** The projects of an unreadable batch remain as saved projects and drafts. */
export async function loadBatchStore(services: StateServices): Promise<BatchStore> {
  const storage = services.keyValueStorage;
  const state = await readBatchState(services);
  const store = createPersistedStore(storage, STORAGE_KEY, state, INITIAL_STATE);

  async function saveState(changes: Partial<BatchState>): Promise<void> {
    try {
      await store.saveState(changes);
      await storage.setItem(CURRENT_MARKER_KEY, '');
    } catch (error) {
      await storage.removeItem(CURRENT_MARKER_KEY);
      throw error;
    }
  }

  return {
    ...store,
    saveState,
    enqueueItemTask: pLimit(MAX_CONCURRENT_ITEM_COUNT),
    enqueueJobTask: pLimit(MAX_CONCURRENT_JOB_COUNT),
    enqueueCleanup: pLimit(1),
  };
}

/** True for a project that a batch manages, which is therefore not one of the user's drafts. */
export function isBatchProject(state: BatchState, projectId: string): boolean {
  const isItem = state.batch?.items.some(item => item.projectId === projectId);
  return isItem || state.discardedProjectIds.includes(projectId);
}
