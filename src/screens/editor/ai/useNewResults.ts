import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {AiResult} from '../../../project/aiResult';
import type {Project} from '../../../project/project';
import {getBaseResult, markBaseResultSeen} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import {getResultName} from '../../../text/aiJobText';
import type {AppContext} from '../../../workflows/AppContext';
import {changeProject} from '../../../workflows/projects/editProject';
import {showToast} from '../../../workflows/toasts';

/** The result that the canvas shows is no longer new. */
export function useSeenResult(project: Project): void {
  const context = useAppContext();
  const isUnseen = useIsFocused() && getBaseResult(project)?.isNew;
  useEffect(() => {
    if (isUnseen) {
      changeProject(context, project.id, markBaseResultSeen);
    }
  }, [context, project.id, project.baseUri, isUnseen]);
}

export function showLateResultToast(context: AppContext, result: AiResult): void {
  showToast(context, {
    tone: 'success',
    title: `${getResultName(result)} is ready`,
    detail: 'Find it in Results, under Re-shoot.',
  });
}

/** Shows a toast for a result that arrives while the Editor is open and does not become the base. */
export function useLateResultToast({aiResults, baseUri}: Project): void {
  const context = useAppContext();
  const previousResultCount = useRef(aiResults.length);
  useEffect(() => {
    const addedResults = aiResults.slice(previousResultCount.current);
    previousResultCount.current = aiResults.length;
    const lateResult = addedResults.find(result => result.path !== baseUri);
    if (lateResult) {
      showLateResultToast(context, lateResult);
    }
  }, [context, aiResults, baseUri]);
}
