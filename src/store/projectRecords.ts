import {type Project, projectSchema} from '../project/project';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {migrateProjectV1} from './migrateProjectV1';
import {projectSchemaV1} from './projectSchemaV1';

/** A key is one of these and a project id. */
export const KEY_PREFIXES = {
  saved: 'project:',
  draft: 'draft:',
  /** An empty marker beside a record that has pending jobs. */
  pendingJobs: 'pendingJobs:',
  /** An empty marker during an import or a deletion, when files can exist without a record. */
  cleanup: 'cleanup:',
};

export function listIds(keys: string[], prefix: string): string[] {
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}

/** Throws when `json` is not a record of a known `schemaVersion`. */
export function parseProjectRecord(json: string): Project {
  const record = JSON.parse(json);
  return projectSchema.parse(
    record.schemaVersion === 1 ? migrateProjectV1(projectSchemaV1.parse(record)) : record,
  );
}

/** Returns the JSON of each record in the order of `ids`, with null for a missing one. */
export async function readProjectRecords(
  storage: KeyValueStorage,
  ids: string[],
): Promise<(string | null)[]> {
  const {saved, draft} = KEY_PREFIXES;
  const jsonByKey = await storage.getMany(ids.flatMap(id => [saved + id, draft + id]));
  return ids.map(id => jsonByKey[saved + id] ?? jsonByKey[draft + id] ?? null);
}

export function removePendingJobsMarker(storage: KeyValueStorage, id: string): Promise<void> {
  return storage.removeItem(KEY_PREFIXES.pendingJobs + id);
}

/** Orders its writes so that an interruption loses neither the record nor a pending job. */
export async function writeProjectRecord(
  storage: KeyValueStorage,
  project: Project,
  previous: Project | undefined,
): Promise<void> {
  const {saved, draft, pendingJobs} = KEY_PREFIXES;
  const hasPendingJobs = project.pendingJobs.length > 0;
  if (hasPendingJobs) {
    await storage.setItem(pendingJobs + project.id, '');
  }
  await storage.setItem((project.savedAt ? saved : draft) + project.id, JSON.stringify(project));
  if (project.savedAt && previous?.savedAt === null) {
    await storage.removeItem(draft + project.id);
  }
  if (!hasPendingJobs && previous?.pendingJobs.length) {
    await removePendingJobsMarker(storage, project.id);
  }
}

export function deleteProjectRecord(storage: KeyValueStorage, id: string): Promise<void> {
  const {saved, draft, pendingJobs} = KEY_PREFIXES;
  return storage.removeMany([saved + id, draft + id, pendingJobs + id]);
}
