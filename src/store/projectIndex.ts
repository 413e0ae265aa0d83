import {z} from 'zod/v3';
import type {Project} from '../project/project';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {readStoredState, type StateServices} from './persistedStore';
import {KEY_PREFIXES, listIds} from './projectRecords';

/** Launch builds it from the storage keys and two id lists, and reads no record. */
export interface ProjectIndex {
  /** The latest save first. */
  savedIds: string[];
  /** The latest edit first. */
  draftIds: string[];
  idsWithPendingJobs: string[];
}

const ORDER_KEYS = {savedIds: 'savedOrder', draftIds: 'draftOrder'};
const orderSchema = z.array(z.string());

/** Returns an empty list for a value that is missing or unreadable. */
async function readOrder(services: StateServices, key: string): Promise<string[]> {
  return (await readStoredState(services, key, orderSchema)) ?? [];
}

/**
 * An id that `order` lacks is from release 1.0.0, and follows the others. Ids are UUIDv7, so their
 * descending order is newest first.
 */
function sortIds(ids: string[], order: string[]): string[] {
  const unorderedIds = new Set(ids);
  const orderedIds = order.filter(id => unorderedIds.delete(id));
  return orderedIds.concat(Array.from(unorderedIds).sort().reverse());
}

/** `keys` is the result of `keyValueStorage.getAllKeys`. */
export async function readProjectIndex(
  services: StateServices,
  keys: string[],
): Promise<ProjectIndex> {
  const [savedOrder, draftOrder] = await Promise.all([
    readOrder(services, ORDER_KEYS.savedIds),
    readOrder(services, ORDER_KEYS.draftIds),
  ]);
  const savedIds = listIds(keys, KEY_PREFIXES.saved);
  const savedIdSet = new Set(savedIds);
  // Both keys exist when the app was killed during a first save.
  const draftIds = listIds(keys, KEY_PREFIXES.draft).filter(id => !savedIdSet.has(id));
  return {
    savedIds: sortIds(savedIds, savedOrder),
    draftIds: sortIds(draftIds, draftOrder),
    idsWithPendingJobs: listIds(keys, KEY_PREFIXES.pendingJobs),
  };
}

/** Writes the list that holds `project`, if it differs between the two indexes. */
export async function writeProjectOrder(
  storage: KeyValueStorage,
  project: Project,
  index: ProjectIndex,
  previousIndex: ProjectIndex,
): Promise<void> {
  const listName = project.savedAt ? 'savedIds' : 'draftIds';
  if (index[listName] !== previousIndex[listName]) {
    await storage.setItem(ORDER_KEYS[listName], JSON.stringify(index[listName]));
  }
}

function removeId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : ids;
}

function addId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids : [id, ...ids];
}

function moveIdToFront(ids: string[], id: string): string[] {
  return ids[0] === id ? ids : [id].concat(removeId(ids, id));
}

/** The start of a job counts as an edit, so that the draft that shows its progress is in view. */
function isEdited(project: Project, previous: Project | undefined): boolean {
  return project.ops !== previous?.ops || project.pendingJobs.length > previous.pendingJobs.length;
}

/** Keeps the identity of each unchanged list. An edit of the first draft scans no list. */
export function updateProjectIndex(
  {savedIds, draftIds, idsWithPendingJobs}: ProjectIndex,
  project: Project,
  previous: Project | undefined,
): ProjectIndex {
  const {id, savedAt, pendingJobs} = project;
  const updatePendingIds = pendingJobs.length > 0 ? addId : removeId;
  const index = {savedIds, draftIds, idsWithPendingJobs: updatePendingIds(idsWithPendingJobs, id)};
  if (savedAt === null) {
    return isEdited(project, previous) ? {...index, draftIds: moveIdToFront(draftIds, id)} : index;
  }
  return savedAt === previous?.savedAt
    ? index
    : {...index, savedIds: moveIdToFront(savedIds, id), draftIds: removeId(draftIds, id)};
}

export function removeFromProjectIndex(index: ProjectIndex, id: string): ProjectIndex {
  return {
    savedIds: removeId(index.savedIds, id),
    draftIds: removeId(index.draftIds, id),
    idsWithPendingJobs: removeId(index.idsWithPendingJobs, id),
  };
}
