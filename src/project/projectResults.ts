import isEqual from 'fast-deep-equal';
import type {AestheticId} from '../catalog/aiEditIds';
import type {AiEditChoice} from '../catalog/aiEdits';
import {selectAiInput} from './aiInput';
import {type AiResult, findResult} from './aiResult';
import {computeCroppedSize, isSameRegion} from './crop';
import {type EditState, getEditState} from './editState';
import {appendOp} from './history';
import {createAiOp, isAiOp, type Op} from './op';
import {getSavedEdits, type Project, type ProjectVersion, updateHistory} from './project';
import {getSourceCrop, getVisibleEdits, type VisibleEdits} from './visibleEdits';

export function getBaseResult(project: Project): AiResult | undefined {
  return findResult(project.aiResults, project.baseUri);
}

/** Returns the base when `edit` made it, or else the newest result that a job of `edit` would repeat. */
export function findMatchingResult(project: Project, edit: AiEditChoice): AiResult | undefined {
  const results = project.aiResults.filter(result => isEqual(result.edit, edit));
  if (results.length === 0) {
    return undefined;
  }
  const {inputBasePath, sourceRegion} = selectAiInput(project, edit);
  const repeatedResults = results.filter(
    result =>
      result.inputBasePath === inputBasePath && isSameRegion(result.sourceRegion, sourceRegion),
  );
  return findResult(results, project.baseUri) ?? repeatedResults.at(-1);
}

/** Makes `result` the base, as an op. Without a `result`, the source photo becomes the base. */
export function selectResult(project: Project, result: AiResult | undefined): Project {
  return updateHistory(project, history => appendOp(history, createAiOp(result)));
}

/** Returns the state with the base that preceded the current one. */
export function getPreviousBaseState(project: Project): EditState {
  const resultPaths = [
    project.baseState.resultPath,
    ...project.ops.filter(isAiOp).map(op => op.resultUri),
  ];
  return {...getEditState(project), resultPath: resultPaths.at(-2) ?? null};
}

/** Returns what the picture would be if the aesthetic's result were the base. */
export function getPredictedEdits(project: Project, aestheticId: AestheticId): VisibleEdits {
  const state = getEditState(project);
  const {base, crop} = getVisibleEdits(project, state);
  const result = {
    path: aestheticId,
    size: computeCroppedSize(crop, base.size),
    sourceRegion: getSourceCrop(project, state),
    aestheticId,
  };
  return getVisibleEdits({...project, aiResults: [result]}, {...state, resultPath: result.path});
}

export function markBaseResultSeen(project: Project): Project {
  const baseResult = getBaseResult(project);
  if (!baseResult?.isNew) {
    return project;
  }
  const aiResults = project.aiResults.map(result =>
    result === baseResult ? {...result, isNew: false} : result,
  );
  return {...project, aiResults};
}

export function isShownBySavedVersion(project: Project, path: string): boolean {
  return project.savedVersion !== null && getSavedEdits(project).base.path === path;
}

/**
 * Removes the result at `path`, and every op that makes it the base. Returns `project` unchanged
 * when its saved version shows that result, because only Save changes that version.
 */
export function removeResult(project: Project, path: string): Project {
  if (isShownBySavedVersion(project, path)) {
    return project;
  }
  const isKept = (op: Op): boolean => !isAiOp(op) || op.resultUri !== path;
  const removeFromVersion = ({baseState, ops}: ProjectVersion): ProjectVersion => ({
    baseState: baseState.resultPath === path ? {...baseState, resultPath: null} : baseState,
    ops: ops.filter(isKept),
  });
  const aiResults = project.aiResults.filter(result => result.path !== path);
  const savedVersion = project.savedVersion && removeFromVersion(project.savedVersion);
  return updateHistory({...project, aiResults, savedVersion}, history => ({
    ...history,
    ...removeFromVersion(history),
    redo: history.redo.filter(isKept),
  }));
}
