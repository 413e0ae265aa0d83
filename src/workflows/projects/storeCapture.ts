import {v7 as createUuid} from 'uuid';
import {getErrorCode} from '../../api/getErrorCode';
import {applyEditPreset} from '../../project/applyEditPreset';
import {formatWallClockTime} from '../../project/wallClockTime';
import type {SourcePhoto} from '../../services/imaging';
import type {PendingCapture} from '../../store/pendingCaptureStore';
import type {AppContext} from '../AppContext';
import {logError, settleTasks} from '../logError';
import {changeProject} from './editProject';
import {createDraft} from './importPhoto';

function getCapturePath({projectId}: PendingCapture): string {
  return `captures/${projectId}.jpg`;
}

async function importCapture(context: AppContext, capture: PendingCapture): Promise<void> {
  const uri = context.services.fileStorage.getUri(getCapturePath(capture));
  await createDraft(context, {...capture.photo, uri}, 'camera', capture.projectId);
}

function applyCaptureEdits(context: AppContext, capture: PendingCapture): Promise<void> {
  return changeProject(context, capture.projectId, project =>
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
    await importCapture(context, capture);
    await applyCaptureEdits(context, capture);
    return projectId;
  } finally {
    await settleTasks(context, [
      fileStorage.deleteTemporaryFile(uri),
      removeCapture(context, capture),
    ]);
  }
}

/** After `storage_full` the capture stays pending for the next launch. */
async function resumeCapture(context: AppContext, capture: PendingCapture): Promise<void> {
  const {projects} = context.stores;
  await projects.loadProjects([capture.projectId]);
  try {
    if (!projects.findLoadedProject(capture.projectId)) {
      await importCapture(context, capture);
    }
    await applyCaptureEdits(context, capture);
  } catch (error) {
    if (getErrorCode(error) === 'storage_full') {
      return;
    }
    logError(context, error);
  }
  await removeCapture(context, capture);
}

/** Finishes the captures that the previous process left. */
export function resumeCaptures(context: AppContext): Promise<void> {
  const captures = context.stores.pendingCaptures.takeInterruptedCaptures();
  return settleTasks(
    context,
    captures.map(capture => resumeCapture(context, capture)),
  );
}
