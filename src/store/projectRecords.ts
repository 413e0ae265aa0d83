import {type Project, projectSchema} from '../project/project';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {migrateProjectV1} from './migrateProjectV1';
import {projectSchemaV1} from './projectSchemaV1';

/** Project ids, newest first. The storage keys alone yield them, so no record is read. */
export interface ProjectIndex {
  savedIds: string[];
  draftIds: string[];
  idsWithPendingJobs: string[];
}

const SAVED_PREFIX = 'project:';
const DRAFT_PREFIX = 'draft:';
/** The key of an empty marker beside a record that has pending jobs. */
const PENDING_JOBS_PREFIX = 'pendingJobs:';

/** Ids are UUIDv7, so their descending order is newest first. */
export function sortProjectIds(ids: string[]): string[] {
  return ids.sort().reverse();
}

export async function readProjectIndex(storage: KeyValueStorage): Promise<ProjectIndex> {
  const keys = await storage.getAllKeys();
  const listIds = (prefix: string): string[] =>
    sortProjectIds(keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)));
  const savedIds = listIds(SAVED_PREFIX);
  const savedIdSet = new Set(savedIds);
  return {
    savedIds,
    // Both keys exist when the app was killed during a first save.
    draftIds: listIds(DRAFT_PREFIX).filter(id => !savedIdSet.has(id)),
    idsWithPendingJobs: listIds(PENDING_JOBS_PREFIX),
  };
}

function parseRecord(json: string): Project | null {
  try {
    const record = JSON.parse(json);
    return projectSchema.parse(
      record.schemaVersion === 1 ? migrateProjectV1(projectSchemaV1.parse(record)) : record,
    );
  } catch {
    return null;
  }
}

/** Returns the records in the order of `ids`, with null for one that is missing or unreadable. */
export async function readProjectRecords(
  storage: KeyValueStorage,
  ids: string[],
): Promise<(Project | null)[]> {
  const jsonByKey = await storage.getMany(
    ids.flatMap(id => [SAVED_PREFIX + id, DRAFT_PREFIX + id]),
  );
  return ids.map(id =>
    parseRecord(jsonByKey[SAVED_PREFIX + id] ?? jsonByKey[DRAFT_PREFIX + id] ?? ''),
  );
}

/** Orders its writes so that an interruption loses neither the record nor a pending job. */
export async function writeProjectRecord(
  storage: KeyValueStorage,
  project: Project,
  previous: Project | undefined,
): Promise<void> {
  const hasPendingJobs = project.pendingJobs.length > 0;
  if (hasPendingJobs) {
    await storage.setItem(PENDING_JOBS_PREFIX + project.id, '');
  }
  const prefix = project.savedAt ? SAVED_PREFIX : DRAFT_PREFIX;
  await storage.setItem(prefix + project.id, JSON.stringify(project));
  if (project.savedAt && previous?.savedAt === null) {
    await storage.removeItem(DRAFT_PREFIX + project.id);
  }
  if (!hasPendingJobs && previous?.pendingJobs.length) {
    await storage.removeItem(PENDING_JOBS_PREFIX + project.id);
  }
}

export function deleteProjectRecord(storage: KeyValueStorage, id: string): Promise<void> {
  return storage.removeMany([SAVED_PREFIX + id, DRAFT_PREFIX + id, PENDING_JOBS_PREFIX + id]);
}
