import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import type {Project} from '../project/project';
import {getProjectDirectory, listProjectFiles} from '../project/projectFiles';
import {DeviceError} from '../services/DeviceError';
import type {Services} from '../services/Services';
import {
  deleteProjectRecord,
  type ProjectIndex,
  readProjectRecords,
  sortProjectIds,
  writeProjectRecord,
} from './projectRecords';

export type ProjectEntry =
  | {status: 'loading' | 'unreadable' | 'deleted'; project?: undefined}
  | {status: 'ready'; project: Project};

type ProjectStorage = Pick<Services, 'keyValueStorage' | 'fileStorage'>;

function getIndexMembership(project: Project | undefined): Record<keyof ProjectIndex, boolean> {
  return {
    savedIds: Boolean(project?.savedAt),
    draftIds: project?.savedAt === null,
    idsWithPendingJobs: Boolean(project?.pendingJobs.length),
  };
}

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  if (ids.includes(id) === isMember) {
    return ids;
  }
  return isMember ? sortProjectIds([id, ...ids]) : ids.filter(otherId => otherId !== id);
}

/** The projects in memory and in storage. Each has its own store, so an edit touches only one. */
export class ProjectStore {
  readonly index: StoreApi<ProjectIndex>;
  private readonly storage: ProjectStorage;
  private readonly entryById = new Map<string, StoreApi<ProjectEntry>>();
  private readonly storedRecordById = new Map<string, Project>();
  private readonly enqueueWrite = pLimit(1);

  constructor(storage: ProjectStorage, index: ProjectIndex) {
    this.storage = storage;
    this.index = createStore(() => index);
  }

  /** The entry's status is `loading` until `loadProjects` or `getProject` has read it. */
  getEntry(id: string): StoreApi<ProjectEntry> {
    const entry = this.entryById.get(id) ?? createStore<ProjectEntry>(() => ({status: 'loading'}));
    this.entryById.set(id, entry);
    return entry;
  }

  /** Reads those of `ids` that are not in memory, in one storage call. */
  async loadProjects(ids: string[]): Promise<void> {
    const isLoading = (id: string): boolean => this.getEntry(id).getState().status === 'loading';
    const missingIds = ids.filter(isLoading);
    if (missingIds.length === 0) {
      return;
    }
    const records = await readProjectRecords(this.storage.keyValueStorage, missingIds);
    for (const [index, id] of missingIds.entries()) {
      const project = records[index];
      if (!isLoading(id)) {
        continue;
      }
      if (project) {
        this.storedRecordById.set(id, project);
      }
      this.getEntry(id).setState(project ? {status: 'ready', project} : {status: 'unreadable'});
    }
  }

  /** Rejects with the DeviceError `project_unreadable`. */
  async getProject(id: string): Promise<Project> {
    await this.loadProjects([id]);
    return this.getLoadedProject(id);
  }

  async addProject(project: Project): Promise<void> {
    await this.enqueueWrite(() => this.writeProject(project));
    this.getEntry(project.id).setState({status: 'ready', project});
  }

  /**
   * Updates a loaded project in memory at once, and resolves when the record is written. After a
   * failed write the change stays in memory, and the next write includes it.
   */
  async updateProject(id: string, update: (project: Project) => Project): Promise<void> {
    this.getEntry(id).setState({status: 'ready', project: update(this.getLoadedProject(id))});
    await this.writeChanges(id);
  }

  /** Writes the changes that are only in memory because their write failed. Never rejects. */
  async retryFailedWrites(): Promise<void> {
    await Promise.allSettled([...this.storedRecordById.keys()].map(id => this.writeChanges(id)));
  }

  async deleteProject(id: string): Promise<void> {
    await this.enqueueWrite(async () => {
      await deleteProjectRecord(this.storage.keyValueStorage, id);
      this.storedRecordById.delete(id);
      this.updateIndex(id, undefined);
      this.getEntry(id).setState({status: 'deleted', project: undefined});
    });
    await this.storage.fileStorage.deletePath(getProjectDirectory(id));
  }

  private getLoadedProject(id: string): Project {
    const {status, project} = this.getEntry(id).getState();
    if (!project) {
      throw new DeviceError('project_unreadable', `project ${id} has status ${status}`);
    }
    return project;
  }

  /** Resolves once the record holds every change that is in memory. */
  writeChanges(id: string): Promise<void> {
    return this.enqueueWrite(async () => {
      const {project} = this.getEntry(id).getState();
      if (project && project !== this.storedRecordById.get(id)) {
        await this.writeProject(project);
      }
    });
  }

  /** Writes the record, and then deletes the files that only its previous version named. */
  private async writeProject(project: Project): Promise<void> {
    const previous = this.storedRecordById.get(project.id);
    await writeProjectRecord(this.storage.keyValueStorage, project, previous);
    this.storedRecordById.set(project.id, project);
    // An index update scans every id, and most writes are edits that need none.
    if (!isEqual(getIndexMembership(previous), getIndexMembership(project))) {
      this.updateIndex(project.id, project);
    }

    const currentPaths = listProjectFiles(project);
    const obsoletePaths = [...listProjectFiles(previous ?? project)].filter(
      path => !currentPaths.has(path),
    );
    // The change is stored, so a file that cannot be deleted must not report it as failed.
    await Promise.allSettled(obsoletePaths.map(path => this.storage.fileStorage.deletePath(path)));
  }

  private updateIndex(id: string, project: Project | undefined): void {
    const membership = getIndexMembership(project);
    this.index.setState(({savedIds, draftIds, idsWithPendingJobs}) => ({
      savedIds: setMembership(savedIds, id, membership.savedIds),
      draftIds: setMembership(draftIds, id, membership.draftIds),
      idsWithPendingJobs: setMembership(idsWithPendingJobs, id, membership.idsWithPendingJobs),
    }));
  }
}
