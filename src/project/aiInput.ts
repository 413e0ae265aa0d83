import isEqual from 'fast-deep-equal';
import {isAestheticId} from '../catalog/aiEditIds';
import type {AiEditChoice} from '../catalog/aiEdits';
import {type AiResult, findResult} from './aiResult';
import type {Crop} from './cropParams';
import {getEditState} from './editState';
import type {Project} from './project';
import {getSourceCrop, getVisibleEdits} from './visibleEdits';

/** The edit that is about to run, and the projects whose images it would send. */
export type AiEditSubject = {edit: AiEditChoice; projectIds: string[]};

/** The image at `path` is sent with `crop` applied. */
export interface AiInput extends Pick<AiResult, 'inputBasePath' | 'sourceRegion' | 'aestheticId'> {
  path: string;
  crop: Crop;
}

/** An aesthetic replaces an aesthetic, and an edit replaces its own result. Others compound. */
function replacesResult(edit: AiEditChoice, result: AiResult): boolean {
  return (
    isEqual(edit, result.edit) || (isAestheticId(edit.editId) && isAestheticId(result.edit.editId))
  );
}

/** Returns what a job of `edit` starts from: the base, or the input of the result that it replaces. */
export function selectAiInput(project: Project, edit: AiEditChoice): AiInput {
  const state = getEditState(project);
  const {base, crop} = getVisibleEdits(project, state);
  const result = findResult(project.aiResults, state.resultPath);
  const replacedResult = result && replacesResult(edit, result) ? result : undefined;
  return {
    path: replacedResult?.inputPath ?? base.path,
    crop,
    inputBasePath: replacedResult?.inputBasePath ?? base.path,
    sourceRegion: getSourceCrop(project, state),
    aestheticId: isAestheticId(edit.editId) ? edit.editId : base.aestheticId,
  };
}
