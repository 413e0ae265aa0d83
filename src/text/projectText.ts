import {getErrorCode} from '../api/getErrorCode';
import {findPresetName} from '../project/applyEditPreset';
import {createEditPreset} from '../project/editPreset';
import {getSavedEdits, type Project} from '../project/project';
import {formatCount, formatRelativeDate} from './formatting';
import {getPresetName} from './presetText';

export const DRAFT_TITLE = 'Unsaved edit';

/** `project` is undefined when its record is unreadable. */
export function getProjectTitle(project: Project | undefined): string {
  if (!project) {
    return 'Print';
  }
  const edits = getSavedEdits(project);
  return findPresetName(project, edits) ?? getPresetName(createEditPreset(edits)) ?? 'Print';
}

/** Short enough for one line of a cell. The actions sheet shows the full message. */
export function getUnreadableLabel(error: unknown): string {
  return getErrorCode(error) === 'file_missing' ? 'Photo file missing' : "Can't be opened";
}

/** `project` is undefined while its record loads. */
export function describeDraft(project: Project | undefined): string {
  return project?.ops.length
    ? `${formatRelativeDate(project.updatedAt)} · ${formatCount(project.ops.length, 'edit')}`
    : 'Pick up where you left off';
}
