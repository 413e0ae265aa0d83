import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';
import {useAppContext} from '../providers/AppContextProvider';
import {loadImage} from '../workflows/images/imageFiles';

export interface ImageLoad {
  path: string;
  image?: SkImage;
  error?: unknown;
}

/** Returns null while `path` is loading, and for a null `path`. */
export function useStoredImage(path: string | null): ImageLoad | null {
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
