import {v5 as createNameBasedUuid} from 'uuid';
import {editStateSchema} from './editState';
import {isAiOp} from './op';
import {getEditState, type Project} from './project';

export function getProjectDirectory(projectId: string): string {
  return `projects/${projectId}`;
}

export function getProjectFilePath(projectId: string, baseName: string): string {
  return `${getProjectDirectory(projectId)}/${baseName}.jpg`;
}

/** Parsing puts the state's keys in one order, so that equal states have equal hashes. */
function computeEditStateHash(project: Project): string {
  const serializedState = JSON.stringify(editStateSchema.parse(getEditState(project)));
  return createNameBasedUuid(serializedState, createNameBasedUuid.URL);
}

/** A rendered file is named after its edit state, so its name shows whether it is current. */
export function getRenderedFilePath(project: Project, kind: 'thumbnail' | 'export'): string {
  return getProjectFilePath(project.id, `${kind}-${computeEditStateHash(project)}`);
}

/** Returns every file that the record refers to. */
export function listProjectFiles(project: Project): Set<string> {
  const aiOps = [...project.ops, ...project.redo, ...project.unappliedOps].filter(isAiOp);
  const paths = [
    project.sourceUri,
    project.previewUri,
    project.thumbnailUri,
    project.savedUri,
    project.baseState.baseUri,
    project.baseState.aestheticInputUri,
    ...aiOps.flatMap(op => [op.inputUri, op.resultUri]),
    ...project.pendingJobs.map(job => job.inputUri),
  ];
  return new Set(paths.filter(path => path !== null));
}

/** Returns the image to show for `path`. An AI result is about 2048 px, so it needs no preview. */
export function getPreviewPath(project: Project, path: string): string {
  return path === project.sourceUri ? project.previewUri : path;
}
