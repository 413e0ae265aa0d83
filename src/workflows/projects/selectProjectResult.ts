import type {AiResult} from '../../project/aiResult';
import {isSameRegion} from '../../project/crop';
import {getEditState} from '../../project/editState';
import type {Project} from '../../project/project';
import {selectResult} from '../../project/projectResults';
import {getSourceCrop} from '../../project/visibleEdits';
import type {AppContext} from '../AppContext';
import {showToast} from '../toasts';
import {changeProject} from './editProject';

/** Makes `result` the base, or the source photo without one. It costs nothing and works offline. */
export async function selectProjectResult(
  context: AppContext,
  project: Project,
  result: AiResult | undefined,
): Promise<void> {
  const state = getEditState(project);
  const selectedCrop = getSourceCrop(project, {...state, resultPath: result?.path ?? null});
  if (!isSameRegion(getSourceCrop(project, state), selectedCrop)) {
    const detail = isSameRegion(selectedCrop, state.crop)
      ? 'Your own crop fits again.'
      : 'This result was made from another part of the photo, so all of it shows.';
    showToast(context, {tone: 'info', title: 'The crop changed', detail});
  }
  await changeProject(context, project.id, latest => selectResult(latest, result));
}
