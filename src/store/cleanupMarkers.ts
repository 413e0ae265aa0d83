import {getProjectCacheDirectory, getProjectDirectory} from '../project/projectFiles';
import type {Services} from '../services/Services';
import {KEY_PREFIXES, listIds} from './projectRecords';

type Storage = Pick<Services, 'keyValueStorage' | 'fileStorage'>;

export function writeCleanupMarker({keyValueStorage}: Storage, id: string): Promise<void> {
  return keyValueStorage.setItem(KEY_PREFIXES.cleanup + id, '');
}

export function removeCleanupMarker({keyValueStorage}: Storage, id: string): Promise<void> {
  return keyValueStorage.removeItem(KEY_PREFIXES.cleanup + id);
}

/** Keeps the marker when the deletion fails, so that the next launch repeats it. */
export async function deleteProjectFiles(storage: Storage, id: string): Promise<void> {
  await storage.fileStorage.deletePath(getProjectDirectory(id));
  await storage.fileStorage.deletePath(getProjectCacheDirectory(id));
  await removeCleanupMarker(storage, id);
}

/** Deletes the files of each id that has a marker in `keys` and no record. Lists no directory. */
export async function deleteOrphanedFiles(storage: Storage, keys: string[]): Promise<void> {
  const {saved, draft, cleanup} = KEY_PREFIXES;
  await Promise.all(
    listIds(keys, cleanup).map(id =>
      keys.includes(saved + id) || keys.includes(draft + id)
        ? removeCleanupMarker(storage, id)
        : deleteProjectFiles(storage, id),
    ),
  );
}
