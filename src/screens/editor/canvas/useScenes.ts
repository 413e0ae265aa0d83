import {useMemo, useState} from 'react';
import {useStableValue} from '../../../hooks/useStableValue';
import {type ImageLoad, useStoredImage} from '../../../hooks/useStoredImage';
import {findResult} from '../../../project/aiResult';
import {getEditState, UNEDITED_STATE} from '../../../project/editState';
import {normalizeCaption} from '../../../project/frameParams';
import type {Project} from '../../../project/project';
import {getPredictedEdits, getPreviousBaseState} from '../../../project/projectResults';
import {getSourceCrop, getVisibleEdits} from '../../../project/visibleEdits';
import {useAppContext} from '../../../providers/AppContextProvider';
import {createScene, type Scene} from '../../../renderer/scene';
import {getResultName} from '../../../text/aiJobText';
import type {Approximation} from '../../../workflows/images/renderApproximation';
import type {EditSession} from '../useEditSession';

/**
 * The UI thread may still be drawing a scene that React has replaced, so the garbage collector
 * releases these Skia objects, and nothing calls `dispose` on them.
 */
export interface Scenes {
  edited: Scene;
  /** What shows while the user compares, and its name. */
  compared: Scene;
  comparedName: string;
  /** The last scene of the base image before this one, which fades out. */
  previous: Scene | null;
}

/** Shares `source`, the load of the source photo's preview, when that is the image at `path`. */
function useBaseImage(project: Project, path: string, source: ImageLoad | null): ImageLoad | null {
  const resultLoad = useStoredImage(path === project.sourceUri ? null : path);
  return path === project.sourceUri ? source : resultLoad;
}

interface SceneOptions {
  /** Shown in place of the base. */
  approximation: Approximation | undefined;
  /** Compares with the previous base instead of the unedited photo. */
  comparesResults: boolean;
}

/** `scenes` is null until the first image has loaded, and keeps its value while another loads. */
export function useScenes(
  {project, edits, typedCaption}: EditSession,
  {approximation, comparesResults}: SceneOptions,
): {scenes: Scenes | null; error: unknown} {
  const {renderResources} = useAppContext();
  const state = getEditState(project);
  const comparedState = comparesResults
    ? getPreviousBaseState(project)
    : {...UNEDITED_STATE, crop: getSourceCrop(project, state)};
  const comparedEdits = useStableValue(getVisibleEdits(project, comparedState));
  const caption = typedCaption === null ? edits.frame.caption : normalizeCaption(typedCaption);
  const shownEdits = useStableValue(
    approximation
      ? getPredictedEdits(project, approximation.aestheticId)
      : {...edits, frame: {...edits.frame, caption}},
  );
  const comparedName = getResultName(findResult(project.aiResults, comparedState.resultPath));

  const sourceLoad = useStoredImage(project.previewUri);
  const baseLoad = useBaseImage(project, edits.base.path, sourceLoad);
  const comparedImage = useBaseImage(project, comparedEdits.base.path, sourceLoad)?.image;
  const shownImage = approximation?.image ?? baseLoad?.image;

  const sceneSource = useStableValue({
    capturedAt: project.capturedAt,
    randomSeed: project.randomSeed,
  });
  const edited = useMemo(
    () => shownImage && createScene(shownEdits, shownImage, sceneSource, renderResources),
    [shownEdits, shownImage, sceneSource, renderResources],
  );
  const compared = useMemo(
    () => comparedImage && createScene(comparedEdits, comparedImage, sceneSource, renderResources),
    [comparedEdits, comparedImage, sceneSource, renderResources],
  );

  const [scenes, setScenes] = useState<Scenes | null>(null);
  if (edited && (edited !== scenes?.edited || (compared ?? edited) !== scenes.compared)) {
    const hasSameBase = scenes?.edited.image === edited.image;
    const previous = (hasSameBase ? scenes.previous : scenes?.edited) ?? null;
    setScenes({edited, compared: compared ?? edited, comparedName, previous});
  }
  return {scenes, error: sourceLoad?.error ?? baseLoad?.error};
}
