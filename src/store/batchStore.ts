import pLimit, {type LimitFunction} from 'p-limit';
import {z} from 'zod';
import {editPresetSchema} from '../project/editPreset';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';
import {presetSchemaV1} from './presetSchemaV1';

const MAX_CONCURRENT_JOB_COUNT = 3;
/** While the jobs wait for the model, as many further items prepare their uploads. */
const MAX_CONCURRENT_ITEM_COUNT = 2 * MAX_CONCURRENT_JOB_COUNT;

/**
 * importing → imported → queued → preparing → running → succeeded, failed or (through cancelling)
 * cancelled. `preparing` lasts until the item's AI job may start, and a free edit skips it. A photo
 * that cannot be imported is `rejected`. Only a failed or cancelled item can be retried.
 */
const statusSchema = z.enum([
  'importing',
  'rejected',
  'imported',
  'queued',
  'preparing',
  'running',
  'cancelling',
  'succeeded',
  'failed',
  'cancelled',
]);
export type BatchItemStatus = z.infer<typeof statusSchema>;

export const STARTED_STATUSES: BatchItemStatus[] = ['preparing', 'running'];
export const IN_PROGRESS_STATUSES: BatchItemStatus[] = [
  'queued',
  ...STARTED_STATUSES,
  'cancelling',
];

/** The work behind each of these statuses ends with the process. */
const STATUS_AFTER_RESTART: Partial<Record<BatchItemStatus, BatchItemStatus>> = {
  importing: 'rejected',
  preparing: 'queued',
  running: 'queued',
  cancelling: 'cancelled',
};

const itemSchema = z.object({
  projectId: z.string(),
  status: statusSchema.transform(status => STATUS_AFTER_RESTART[status] ?? status),
  errorMessage: z.object({title: z.string(), detail: z.string()}).nullable(),
  isInGallery: z.boolean(),
});
export type BatchItem = z.infer<typeof itemSchema>;

const batchSchema = z.object({
  sourceProjectId: z.string(),
  preset: z.union([editPresetSchema, presetSchemaV1]),
  items: z.array(itemSchema),
});
export type Batch = z.infer<typeof batchSchema>;

const batchStateSchema = z.object({
  batch: batchSchema.nullable(),
  /** Projects that left a batch unfinished. Each stays here until its pending jobs have ended. */
  discardedProjectIds: z.array(z.string()),
});
type BatchState = z.infer<typeof batchStateSchema>;

export interface BatchStore extends PersistedStore<BatchState> {
  enqueueItemTask: LimitFunction;
  enqueueJobTask: LimitFunction;
  enqueueCleanup: LimitFunction;
}

export async function loadBatchStore(storage: KeyValueStorage): Promise<BatchStore> {
  const initialState: BatchState = {batch: null, discardedProjectIds: []};
  // The projects of an unreadable batch remain as saved projects and drafts.
  return {
    ...(await loadPersistedStore(storage, 'batch', batchStateSchema, initialState)),
    enqueueItemTask: pLimit(MAX_CONCURRENT_ITEM_COUNT),
    enqueueJobTask: pLimit(MAX_CONCURRENT_JOB_COUNT),
    enqueueCleanup: pLimit(1),
  };
}

/** Returns the project ids of the items that have one of `statuses`. */
export function listItemIds(batch: Batch | null, statuses: BatchItemStatus[]): string[] {
  const items = batch?.items ?? [];
  return items.filter(item => statuses.includes(item.status)).map(item => item.projectId);
}

type BatchPhase = 'importing' | 'review' | 'running' | 'finished';

export function getBatchPhase(batch: Batch): BatchPhase {
  const hasItem = (...statuses: BatchItemStatus[]): boolean =>
    listItemIds(batch, statuses).length > 0;
  if (hasItem('importing')) {
    return 'importing';
  }
  if (hasItem(...IN_PROGRESS_STATUSES)) {
    return 'running';
  }
  return hasItem('imported') ? 'review' : 'finished';
}

/** True for a project that a batch manages, which is therefore not one of the user's drafts. */
export function isBatchProject(state: BatchState, projectId: string): boolean {
  const isItem = state.batch?.items.some(item => item.projectId === projectId);
  return isItem || state.discardedProjectIds.includes(projectId);
}
