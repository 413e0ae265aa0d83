import {v5 as createNameBasedUuid} from 'uuid';
import {getSavedEdits, type Project} from './project';
import {visibleEditsSchema} from './visibleEdits';

export function getProjectDirectory(projectId: string): string {
  return `projects/${projectId}`;
}

export function getProjectFilePath(projectId: string, baseName: string): string {
  return `${getProjectDirectory(projectId)}/${baseName}.jpg`;
}

export function getResultPath(projectId: string, jobId: string): string {
  return getProjectFilePath(projectId, `result-${jobId}`);
}

/** Parsing puts the state's keys in one order, so that equal states have equal hashes. */
function computeEditStateHash(project: Project): string {
  const serializedState = JSON.stringify(visibleEditsSchema.parse(getSavedEdits(project)));
  return createNameBasedUuid(serializedState, createNameBasedUuid.URL);
}

/** A rendered file is named after its edit state, so its name shows whether it is current. */
export function getRenderedFilePath(project: Project, kind: 'thumbnail' | 'export'): string {
  return getProjectFilePath(project.id, `${kind}-${computeEditStateHash(project)}`);
}

/** Returns every file that the record refers to. */
export function listProjectFiles(project: Project): Set<string> {
  const paths = [
    project.sourceUri,
    project.previewUri,
    project.thumbnailUri,
    project.savedUri,
    ...project.aiResults.flatMap(result => [result.inputPath, result.path]),
    ...project.pendingJobs.flatMap(job => [job.inputPath, getResultPath(project.id, job.jobId)]),
  ];
  return new Set(paths.filter(path => path !== null));
}

/** Returns the image to show for `path`. An AI result is about 2048 px, so it needs no preview. */
export function getPreviewPath(project: Project, path: string): string {
  return path === project.sourceUri ? project.previewUri : path;
}
