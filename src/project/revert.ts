import isEqual from 'fast-deep-equal';
import {UNEDITED_STATE} from './editState';
import type {EditHistory} from './history';
import {type Project, updateHistory} from './project';

export function revertToSaved(project: Project): Project {
  const {savedVersion} = project;
  return savedVersion
    ? updateHistory(project, history => ({...history, ...savedVersion, redo: []}))
    : project;
}

/** Clears the history. The saved version and the AI results stay. */
export function revertToOriginal(project: Project): Project {
  return updateHistory(project, history => ({
    ...history,
    baseState: UNEDITED_STATE,
    ops: [],
    redo: [],
  }));
}

/** True when the op cap has merged ops that undo cannot reach. */
export function hasMergedOps({baseState}: EditHistory): boolean {
  return !isEqual(baseState, UNEDITED_STATE);
}

export function canRevertToOriginal(history: EditHistory): boolean {
  return history.ops.length > 0 || hasMergedOps(history);
}
