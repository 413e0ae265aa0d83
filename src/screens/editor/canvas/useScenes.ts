import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useMemo, useState} from 'react';
import {createCropOnlyState, getSourceCrop} from '../../../project/editState';
import {getPreviewPath} from '../../../project/projectFiles';
import {useAppContext} from '../../../providers/AppContextProvider';
import {getImageSize} from '../../../renderer/drawPhoto';
import {createScene, type Scene} from '../../../renderer/scene';
import {loadImage} from '../../../workflows/images/imageFiles';
import type {EditSession} from '../useEditSession';

/**
 * The UI thread may still be drawing a scene that React has replaced, so the garbage collector
 * releases these Skia objects, and nothing calls `dispose` on them.
 */
export interface Scenes {
  edited: Scene;
  /** The source photo, cropped to the region that `edited` shows. */
  original: Scene;
  /** The last scene of the base image before this one, which fades out. */
  previous: Scene | null;
}

interface ImageLoad {
  path: string;
  image?: SkImage;
  error?: unknown;
}

/** Returns null while `path` is loading, and for a null `path`. */
function useStoredImage(path: string | null): ImageLoad | null {
  const context = useAppContext();
  const [load, setLoad] = useState<ImageLoad | null>(null);
  useEffect(() => {
    let isCurrent = true;
    if (path) {
      loadImage(context, context.services.fileStorage.getUri(path)).then(
        image => isCurrent && setLoad({path, image}),
        error => isCurrent && setLoad({path, error}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [context, path]);
  return load?.path === path ? load : null;
}

/** `scenes` is null until the first image has loaded, and keeps its value while another loads. */
export function useScenes({project, state}: EditSession): {scenes: Scenes | null; error: unknown} {
  const {renderResources} = useAppContext();
  const {previewUri, createdAt, randomSeed} = project;
  const basePath = getPreviewPath(project, state.baseUri);
  const sourceLoad = useStoredImage(previewUri);
  const resultLoad = useStoredImage(basePath === previewUri ? null : basePath);
  const sourceImage = sourceLoad?.image;
  const baseImage = basePath === previewUri ? sourceImage : resultLoad?.image;

  const loadedScenes = useMemo(() => {
    if (!sourceImage || !baseImage) {
      return null;
    }
    const originalState = createCropOnlyState(getImageSize(sourceImage), getSourceCrop(state));
    return {
      edited: createScene(state, baseImage, {createdAt, randomSeed}, renderResources),
      original: createScene(originalState, sourceImage, {createdAt, randomSeed}, renderResources),
    };
  }, [state, sourceImage, baseImage, createdAt, randomSeed, renderResources]);

  const [scenes, setScenes] = useState<Scenes | null>(null);
  if (loadedScenes && loadedScenes.edited !== scenes?.edited) {
    const hasSameBase = scenes?.edited.image === loadedScenes.edited.image;
    setScenes({
      ...loadedScenes,
      previous: (hasSameBase ? scenes.previous : scenes?.edited) ?? null,
    });
  }
  return {scenes, error: sourceLoad?.error ?? resultLoad?.error};
}
