import {z} from 'zod/v3';
import type {AestheticId} from '../catalog/aiEditIds';
import {createDefaultChoice} from '../catalog/aiEdits';
import {editPresetSchema} from './editPreset';
import {jobFailureSchema} from './pendingJob';
import {isInGallery, isSavedVersionInGallery, type Project} from './project';
import {findRecoverableJob} from './projectJobs';
import {findMatchingResult} from './projectResults';

/**
 * importing → imported → queued → preparing → running → succeeded, failed or (through cancelling)
 * cancelled. `preparing` lasts until the item's AI job may start, and a free edit skips it. An item
 * is `delayed` from a `server_busy` to its retry. A photo that cannot be imported is `rejected`.
 */
const statusSchema = z.enum([
  'importing',
  'rejected',
  'imported',
  'queued',
  'preparing',
  'running',
  'delayed',
  'cancelling',
  'succeeded',
  'failed',
  'cancelled',
]);
export type BatchItemStatus = z.infer<typeof statusSchema>;

export const MAX_BATCH_ITEM_COUNT = 30;
export const STARTED_STATUSES: BatchItemStatus[] = ['preparing', 'running', 'delayed'];
export const IN_PROGRESS_STATUSES: BatchItemStatus[] = [
  'queued',
  ...STARTED_STATUSES,
  'cancelling',
];
export const RETRYABLE_STATUSES: BatchItemStatus[] = ['failed', 'cancelled'];

const itemSchema = z.object({
  projectId: z.string(),
  status: statusSchema,
  /** Null unless the item is `failed` or `rejected`. */
  failure: jobFailureSchema.pick({errorCode: true, retryAfterSeconds: true}).nullable(),
});
export type BatchItem = z.infer<typeof itemSchema>;

export const batchSchema = z.object({
  preset: editPresetSchema,
  /** The user's name for the preset, or null when it has none. */
  name: z.string().nullable(),
  /** The project that the preset was copied from. Null without one, and once it is deleted. */
  sourceProjectId: z.string().nullable(),
  isExposureMatched: z.boolean(),
  items: z.array(itemSchema),
});
export type Batch = z.infer<typeof batchSchema>;

export type BatchSource = Pick<Batch, 'preset' | 'name' | 'sourceProjectId'>;

export function buildBatch(
  source: BatchSource,
  projectIds: string[],
  status: BatchItemStatus,
): Batch {
  const {preset, name, sourceProjectId} = source;
  const items = projectIds.map(projectId => ({projectId, status, failure: null}));
  return {preset, name, sourceProjectId, isExposureMatched: false, items};
}

/** Returns the project ids of the items that have one of `statuses`. */
export function listItemIds(batch: Batch | null, statuses: BatchItemStatus[]): string[] {
  const items = batch?.items ?? [];
  return items.filter(item => statuses.includes(item.status)).map(item => item.projectId);
}

/** Returns the ids of the source and of the succeeded items, for "Save all" and "Share all". */
export function listOutputIds(batch: Batch): string[] {
  const succeededIds = listItemIds(batch, ['succeeded']);
  return batch.sourceProjectId ? [batch.sourceProjectId, ...succeededIds] : succeededIds;
}

/** The batch shows the source's saved version, so its unsaved changes are not part of the output. */
export function isOutputInGallery(batch: Batch, project: Project): boolean {
  const isSource = project.id === batch.sourceProjectId;
  return isSource ? isSavedVersionInGallery(project) : isInGallery(project);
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

/** Returns the ids of the items that closing the batch would leave without a saved project. */
export function listUnfinishedIds(batch: Batch | null): string[] {
  return listItemIds(batch, ['importing', 'imported', ...RETRYABLE_STATUSES]);
}

function recoverInterruptedItem(item: BatchItem, unfinishedStatus: BatchItemStatus): BatchItem {
  if (item.status === 'importing') {
    return {...item, status: 'rejected', failure: {errorCode: 'import_interrupted'}};
  }
  if (item.status === 'cancelling') {
    return {...item, status: 'cancelled'};
  }
  return IN_PROGRESS_STATUSES.includes(item.status) ? {...item, status: unfinishedStatus} : item;
}

/**
 * Replaces each status whose work ended with the previous process. A queued or started item gets
 * `unfinishedStatus`.
 */
export function recoverInterruptedBatch(batch: Batch, unfinishedStatus: BatchItemStatus): Batch {
  return {...batch, items: batch.items.map(item => recoverInterruptedItem(item, unfinishedStatus))};
}

/** True when the project has the aesthetic's result, or a job that can still deliver it. */
export function isAestheticCharged(project: Project, aestheticId: AestheticId): boolean {
  const edit = createDefaultChoice(aestheticId);
  return Boolean(findMatchingResult(project, edit) ?? findRecoverableJob(project, edit));
}
