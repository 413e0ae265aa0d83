import {v7 as createUuid} from 'uuid';
import {applyEditPreset} from '../../project/applyEditPreset';
import {formatWallClockTime} from '../../project/wallClockTime';
import type {SourcePhoto} from '../../services/imaging';
import type {PendingCapture} from '../../store/pendingCaptureStore';
import type {AppContext} from '../AppContext';
import {settleTasks} from '../logError';
import {changeProject} from './editProject';
import {importPhoto} from './importPhoto';

function getCapturePath({projectId}: PendingCapture): string {
  return `captures/${projectId}.jpg`;
}

function importCapture(
  context: AppContext,
  capture: PendingCapture,
  projectId: string,
): Promise<unknown> {
  const uri = context.services.fileStorage.getUri(getCapturePath(capture));
  return importPhoto(context, {...capture.photo, uri}, 'camera', projectId);
}

function applyCaptureEdits(
  context: AppContext,
  capture: PendingCapture,
  projectId: string,
): Promise<void> {
  return changeProject(context, projectId, project =>
    applyEditPreset({...project, capturedAt: capture.capturedAt}, capture),
  );
}

async function removeCapture(context: AppContext, capture: PendingCapture): Promise<void> {
  const store = context.stores.pendingCaptures;
  const captures = store.getState().captures.filter(other => other !== capture);
  await settleTasks(context, [
    context.services.fileStorage.deletePath(getCapturePath(capture)),
    captures.length > 0 ? store.saveState({captures}) : store.resetState(),
  ]);
}

/**
 * Makes a draft of `photo` with the preset's edits, and returns its id. The photo is persisted
 * before the import, which takes seconds, so that `resumeCaptures` can finish after a kill.
 */
export async function storeCapture(
  context: AppContext,
  {uri, ...photo}: SourcePhoto,
  {preset, name}: Pick<PendingCapture, 'preset' | 'name'>,
): Promise<string> {
  const {fileStorage} = context.services;
  const store = context.stores.pendingCaptures;
  const projectId = createUuid();
  const capture = {projectId, capturedAt: formatWallClockTime(new Date()), photo, preset, name};
  try {
    await store.saveState({captures: [...store.getState().captures, capture]});
    await fileStorage.moveFile(uri, getCapturePath(capture));
    await importCapture(context, capture, projectId);
    await applyCaptureEdits(context, capture, projectId);
    return projectId;
  } finally {
    await settleTasks(context, [
      fileStorage.deleteTemporaryFile(uri),
      removeCapture(context, capture),
    ]);
  }
}

async function resumeCapture(context: AppContext, capture: PendingCapture): Promise<void> {
  const {projects} = context.stores;
  await projects.loadProjects([capture.projectId]);
  if (projects.findLoadedProject(capture.projectId)) {
    await applyCaptureEdits(context, capture, capture.projectId);
  } else if (await context.services.fileStorage.hasFile(getCapturePath(capture))) {
    // The launch deletes the files of the interrupted import, so this one needs another id.
    const projectId = createUuid();
    await importCapture(context, capture, projectId);
    await applyCaptureEdits(context, capture, projectId);
  }
  await removeCapture(context, capture);
}

/** Finishes the captures that the previous process left. Call it once, at launch. */
export function resumeCaptures(context: AppContext): Promise<void> {
  const {captures} = context.stores.pendingCaptures.getState();
  return settleTasks(
    context,
    captures.map(capture => resumeCapture(context, capture)),
  );
}
