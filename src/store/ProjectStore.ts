import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import type {PendingJob} from '../project/pendingJob';
import type {Project} from '../project/project';
import {listProjectFiles} from '../project/projectFiles';
import {DeviceError} from '../services/DeviceError';
import type {Services} from '../services/Services';
import {
  deleteOrphanedFiles,
  deleteProjectFiles,
  removeCleanupMarker,
  writeCleanupMarker,
} from './cleanupMarkers';
import {
  type ProjectIndex,
  readProjectIndex,
  removeFromProjectIndex,
  updateProjectIndex,
  writeProjectOrder,
} from './projectIndex';
import {
  deleteProjectRecord,
  parseProjectRecord,
  readProjectRecords,
  removePendingJobsMarker,
  writeProjectRecord,
} from './projectRecords';

export type ProjectEntry =
  | {status: 'loading' | 'deleted'; project?: undefined}
  | {status: 'unreadable'; project?: undefined; error: unknown}
  | {status: 'ready'; project: Project};

type ProjectServices = Pick<Services, 'keyValueStorage' | 'fileStorage' | 'logger'>;
type ErrorListener = (error: unknown) => void;
type ProjectUpdate = (project: Project) => Project;

function createUnreadableError(id: string): DeviceError {
  return new DeviceError('project_unreadable', `project ${id} has no readable record`);
}

/** The projects in memory and in storage. Each has its own store, so an edit touches only one. */
export class ProjectStore {
  readonly index: StoreApi<ProjectIndex>;
  private readonly services: ProjectServices;
  private readonly logError: ErrorListener;
  private readonly entryById = new Map<string, StoreApi<ProjectEntry>>();
  private readonly storedRecordById = new Map<string, Project>();
  private readonly enqueueWrite = pLimit(1);

  private constructor(services: ProjectServices, index: ProjectIndex, logError: ErrorListener) {
    this.services = services;
    this.logError = logError;
    this.index = createStore(() => index);
  }

  /**
   * Reads the index and the projects that have pending jobs, and deletes the files that an
   * interrupted import or deletion left.
   */
  static async load(services: ProjectServices, logError: ErrorListener): Promise<ProjectStore> {
    const keys = await services.keyValueStorage.getAllKeys();
    const index = await readProjectIndex(services, keys);
    await deleteOrphanedFiles(services, keys).catch(logError);
    const store = new ProjectStore(services, index, logError);
    await store.loadPendingJobs().catch(logError);
    return store;
  }

  /** The entry's status is `loading` until `loadProjects` or `getProject` has read it. */
  getEntry(id: string): StoreApi<ProjectEntry> {
    const entry = this.entryById.get(id) ?? createStore<ProjectEntry>(() => ({status: 'loading'}));
    this.entryById.set(id, entry);
    return entry;
  }

  /** Returns undefined for a project that is deleted, unreadable or not in memory. */
  findLoadedProject(id: string): Project | undefined {
    return this.getEntry(id).getState().project;
  }

  listPendingJobs(): PendingJob[] {
    const {idsWithPendingJobs} = this.index.getState();
    return idsWithPendingJobs.flatMap(id => this.findLoadedProject(id)?.pendingJobs ?? []);
  }

  /** Reads those of `ids` that are not in memory, in one storage call. */
  async loadProjects(ids: string[]): Promise<void> {
    const isLoading = (id: string): boolean => this.getEntry(id).getState().status === 'loading';
    const missingIds = ids.filter(isLoading);
    if (missingIds.length === 0) {
      return;
    }
    const records = await readProjectRecords(this.services.keyValueStorage, missingIds);
    for (const [index, id] of missingIds.entries()) {
      if (isLoading(id)) {
        this.getEntry(id).setState(this.parseEntry(id, records[index]));
      }
    }
  }

  /** Rejects with the DeviceError `project_unreadable`. */
  async getProject(id: string): Promise<Project> {
    await this.loadProjects([id]);
    return this.requireLoadedProject(id);
  }

  /** `writeFiles` returns the project that names its files. A failure or a kill leaves none. */
  async addProject(id: string, writeFiles: () => Promise<Project>): Promise<Project> {
    await writeCleanupMarker(this.services, id);
    try {
      const project = await writeFiles();
      await this.enqueueWrite(() => this.writeProject(project));
      this.getEntry(id).setState({status: 'ready', project}, true);
      await removeCleanupMarker(this.services, id).catch(this.logError);
      return project;
    } catch (error) {
      await deleteProjectFiles(this.services, id).catch(this.logError);
      throw error;
    }
  }

  /**
   * Updates a loaded project in memory at once, and resolves when the record is written. After a
   * failed write the change stays in memory, and the next write includes it.
   */
  async updateProject(id: string, update: ProjectUpdate): Promise<void> {
    this.updateEntry(id, update);
    await this.writeChanges(id);
  }

  /** Unlike `updateProject`, it writes first, so a failed write changes nothing. */
  updateProjectAtomically(id: string, update: ProjectUpdate): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.writeProject(update(this.requireLoadedProject(id)));
      this.updateEntry(id, update);
    });
  }

  /** True while a change to any project is only in memory. */
  hasUnwrittenChanges(): boolean {
    return [...this.storedRecordById].some(
      ([id, record]) => !isEqual(this.findLoadedProject(id), record),
    );
  }

  /** Resolves once the record holds every change that is in memory. */
  writeChanges(id: string): Promise<void> {
    return this.enqueueWrite(async () => {
      const project = this.findLoadedProject(id);
      if (project && project !== this.storedRecordById.get(id)) {
        await this.writeProject(project);
      }
    });
  }

  /** Writes the changes that are only in memory because their write failed. Never rejects. */
  async retryFailedWrites(): Promise<void> {
    const ids = [...this.storedRecordById.keys()];
    await Promise.all(ids.map(id => this.writeChanges(id).catch(this.logError)));
  }

  async deleteProject(id: string): Promise<void> {
    await this.enqueueWrite(async () => {
      // A deletion must succeed when `storage_full` prevents the marker.
      await writeCleanupMarker(this.services, id).catch(this.logError);
      await deleteProjectRecord(this.services.keyValueStorage, id);
      this.storedRecordById.delete(id);
      this.index.setState(index => removeFromProjectIndex(index, id));
      this.getEntry(id).setState({status: 'deleted'}, true);
    });
    await deleteProjectFiles(this.services, id);
  }

  /** Also removes each marker that a kill or a failed write left beside a record without jobs. */
  private async loadPendingJobs(): Promise<void> {
    const markedIds = this.index.getState().idsWithPendingJobs;
    await this.loadProjects(markedIds);
    const staleIds = markedIds.filter(id => this.findLoadedProject(id)?.pendingJobs.length === 0);
    this.index.setState({idsWithPendingJobs: markedIds.filter(id => !staleIds.includes(id))});
    await Promise.all(
      staleIds.map(id => removePendingJobsMarker(this.services.keyValueStorage, id)),
    );
  }

  private parseEntry(id: string, json: string | null | undefined): ProjectEntry {
    try {
      if (json) {
        const project = parseProjectRecord(json);
        this.storedRecordById.set(id, project);
        return {status: 'ready', project};
      }
    } catch (error) {
      this.logError(error);
    }
    return {status: 'unreadable', error: createUnreadableError(id)};
  }

  private requireLoadedProject(id: string): Project {
    const project = this.findLoadedProject(id);
    if (!project) {
      throw createUnreadableError(id);
    }
    return project;
  }

  private updateEntry(id: string, update: ProjectUpdate): void {
    this.getEntry(id).setState({status: 'ready', project: update(this.requireLoadedProject(id))});
  }

  /** Writes the record, and then deletes the files that only its previous version named. */
  private async writeProject(project: Project): Promise<void> {
    const {fileStorage, keyValueStorage} = this.services;
    const previous = this.storedRecordById.get(project.id);
    const previousIndex = this.index.getState();
    const index = updateProjectIndex(previousIndex, project, previous);
    await writeProjectOrder(keyValueStorage, project, index, previousIndex);
    await writeProjectRecord(keyValueStorage, project, previous);
    this.storedRecordById.set(project.id, project);
    if (!shallow(index, previousIndex)) {
      this.index.setState(index);
    }

    const currentPaths = listProjectFiles(project);
    const obsoletePaths = [...listProjectFiles(previous ?? project)].filter(
      path => !currentPaths.has(path),
    );
    // The change is stored, so a file that cannot be deleted must not report it as failed.
    await Promise.all(obsoletePaths.map(path => fileStorage.deletePath(path).catch(this.logError)));
  }
}
