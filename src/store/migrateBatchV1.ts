import type {ErrorCode} from '../api/getErrorCode';
import type {Batch, BatchItem} from '../project/batch';
import {createFrame} from '../project/frameParams';
import type {BatchStateV1, BatchV1} from './batchSchemaV1';
import type {BatchState} from './batchStore';
import {migrateFilter} from './migrateProjectV1';

/** Version 1 stored a failure's message and not its code. */
const ERROR_CODE_BY_TITLE: Partial<Record<string, ErrorCode>> = {
  'Unsupported image': 'unsupported_image',
  'This photo is too large': 'photo_too_large',
  'Your storage is full': 'storage_full',
  'The photo file is missing': 'file_missing',
  "This print can't be opened": 'project_unreadable',
  "You're offline": 'offline',
  "Can't reach the server": 'unreachable',
  'That took too long': 'timeout',
  'Not enough credits': 'insufficient_credits',
  'Too many requests': 'rate_limited',
  "This photo couldn't be sent": 'invalid_image',
  'This photo is too large to send': 'image_too_large',
  "You've been signed out": 'invalid_token',
  "This edit couldn't be made for this photo": 'refused',
  "That edit didn't work": 'model_error',
  'That edit took too long': 'job_timeout',
  'That result has expired': 'result_expired',
  'Your sign-in changed during that edit': 'owner_changed',
  "That edit didn't reach us": 'unknown_job',
  "Your result is ready, but didn't download": 'download_failed',
  'AI sharing is off': 'consent_required',
};

function migrateItem({projectId, status, errorMessage}: BatchV1['items'][number]): BatchItem {
  if (status !== 'failed' && status !== 'rejected') {
    return {projectId, status, failure: null};
  }
  const errorCode = errorMessage
    ? (ERROR_CODE_BY_TITLE[errorMessage.title] ?? 'unexpected')
    : 'import_interrupted';
  return {projectId, status, failure: {errorCode}};
}

function migrateBatch({sourceProjectId, preset, items}: BatchV1): Batch {
  const {frameId, filter, ...unchangedFields} = preset;
  return {
    preset: {...unchangedFields, filter: migrateFilter(filter), frame: createFrame(frameId)},
    name: null,
    sourceProjectId,
    isExposureMatched: false,
    items: items.map(migrateItem),
  };
}

export function migrateBatchStateV1({batch, discardedProjectIds}: BatchStateV1): BatchState {
  const galleryItems = batch?.items.filter(item => item.isInGallery) ?? [];
  return {
    schemaVersion: 2,
    batch: batch && migrateBatch(batch),
    discardedProjectIds,
    galleryProjectIds: galleryItems.map(item => item.projectId),
  };
}
