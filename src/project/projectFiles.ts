import {v5 as createNameBasedUuid} from 'uuid';
import {CACHE_DIRECTORY} from '../services/FileStorage';
import {getSavedEdits, type Project} from './project';
import type {ShareFormat, ShareOptions} from './shareFormat';
import {visibleEditsSchema} from './visibleEdits';

/**
 * A rendered file is named after its edits and this number, so its name shows whether it is
 * current. Increment it in each release that draws the same edits differently.
 */
const RENDERER_VERSION = 3;

export function getProjectDirectory(projectId: string): string {
  return `projects/${projectId}`;
}

export function getProjectCacheDirectory(projectId: string): string {
  return `${CACHE_DIRECTORY}/${projectId}`;
}

export function getProjectFilePath(projectId: string, baseName: string): string {
  return `${getProjectDirectory(projectId)}/${baseName}.jpg`;
}

export function getResultPath(projectId: string, jobId: string): string {
  return getProjectFilePath(projectId, `result-${jobId}`);
}

/** Parsing puts the keys in one order, so that equal edits have equal names. */
function getRenderedFileName(project: Project, prefix: string): string {
  const serializedEdits = JSON.stringify(visibleEditsSchema.parse(getSavedEdits(project)));
  const hash = createNameBasedUuid(serializedEdits, createNameBasedUuid.URL);
  return `${prefix}-v${RENDERER_VERSION}-${hash}`;
}

export function getThumbnailPath(project: Project): string {
  return getProjectFilePath(project.id, getRenderedFileName(project, 'thumbnail'));
}

export function getExportDirectory(projectId: string, format: ShareFormat): string {
  return `${getProjectCacheDirectory(projectId)}/${format}`;
}

export function getExportPath(project: Project, {format, background}: ShareOptions): string {
  const name = getRenderedFileName(project, format === 'full' ? 'export' : background);
  return `${getExportDirectory(project.id, format)}/${name}.jpg`;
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
