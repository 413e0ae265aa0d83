import {getErrorCode} from '../api/getErrorCode';
import {findPresetName} from '../project/applyEditPreset';
import {createEditPreset} from '../project/editPreset';
import {isAwaitingResult} from '../project/pendingJob';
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

/** The day of a project's latest save, or of a draft's latest edit. */
export function formatProjectDate({savedAt, updatedAt}: Project, today?: Date): string {
  return formatRelativeDate(savedAt ?? updatedAt, today);
}

/** "Today · 3 edits", of the version that Prints shows. */
export function describeProject(project: Project, today?: Date): string {
  const date = formatProjectDate(project, today);
  const opCount = (project.savedVersion ?? project).ops.length;
  return opCount > 0 ? `${date} · ${formatCount(opCount, 'edit')}` : date;
}

/** `project` is undefined while its record loads. */
export function describeDraft(project: Project | undefined, today: Date): string {
  return project?.ops.length ? describeProject(project, today) : 'Pick up where you left off';
}

/** The warning before a deletion of `projects`. An unreadable project is undefined. */
export function describeDeletion(projects: (Project | undefined)[]): string {
  const resultCount = projects.flatMap(project => project?.aiResults ?? []).length;
  const jobs = projects.flatMap(project => project?.pendingJobs ?? []);
  return [
    resultCount > 0 && `You also lose ${formatCount(resultCount, 'paid result')}.`,
    jobs.some(isAwaitingResult) && 'The AI edit in progress is cancelled and refunded.',
    "This can't be undone. The photos in your gallery stay as they are.",
  ]
    .filter(Boolean)
    .join(' ');
}

/** `selectedCount` is undefined outside selection mode. */
export function getPrintsTitle(selectedCount: number | undefined): string {
  if (selectedCount === undefined) {
    return 'Prints';
  }
  return selectedCount === 0 ? 'Select prints' : `${selectedCount} selected`;
}
