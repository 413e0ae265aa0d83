import type {AiResult} from '../../project/aiResult';
import {isSameRegion} from '../../project/crop';
import {getEditState} from '../../project/editState';
import {selectResult} from '../../project/projectResults';
import {getSourceCrop} from '../../project/visibleEdits';
import type {AppContext} from '../AppContext';
import {showToast} from '../toasts';
import {changeProject} from './editProject';

/** Makes `result` the base, or the source photo without one. It costs nothing and works offline. */
export async function selectProjectResult(
  context: AppContext,
  projectId: string,
  result: AiResult | undefined,
): Promise<void> {
  const project = await context.stores.projects.getProject(projectId);
  const state = getEditState(project);
  const selectedCrop = getSourceCrop(project, {...state, resultPath: result?.path ?? null});
  if (!isSameRegion(getSourceCrop(project, state), selectedCrop)) {
    const detail = isSameRegion(selectedCrop, state.crop)
      ? 'Your own crop fits again.'
      : 'This result was made from another part of the photo, so all of it shows.';
    showToast(context, {tone: 'info', title: 'The crop changed', detail});
  }
  await changeProject(context, projectId, latest => selectResult(latest, result));
}
