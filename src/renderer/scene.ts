import type {SkImage} from '@shopify/react-native-skia';
import {computeCroppedSize} from '../project/crop';
import type {Size} from '../project/geometry';
import type {Project} from '../project/project';
import type {VisibleEdits} from '../project/visibleEdits';
import {computeFramedSize, type RecordedFrame, recordFrame} from './frames/recordFrame';
import type {RenderResources} from './renderResources';
import type {StickerPictures} from './stickers/stickerPictures';

/** The visible edits with their Skia objects: everything that `drawScene` needs on any thread. */
export interface Scene extends VisibleEdits {
  /** The base at any resolution. */
  image: SkImage;
  /** The framed output at full resolution, in pixels. */
  size: Size;
  /** The cropped photo at full resolution, in pixels. */
  photoSize: Size;
  frame: RecordedFrame;
  stickerPictures: StickerPictures;
}

/** Returns the pixel size of the framed output at full resolution. */
export function computeSceneSize({base, crop, frameId}: VisibleEdits): Size {
  return computeFramedSize(frameId, computeCroppedSize(crop, base.size));
}

/** The caller disposes `image` and `frame.picture`. */
export function createScene(
  edits: VisibleEdits,
  image: SkImage,
  {createdAt, randomSeed}: Pick<Project, 'createdAt' | 'randomSeed'>,
  resources: RenderResources,
): Scene {
  const photoSize = computeCroppedSize(edits.crop, edits.base.size);
  return {
    ...edits,
    image,
    size: computeSceneSize(edits),
    photoSize,
    frame: recordFrame({frameId: edits.frameId, photoSize, createdAt, randomSeed}, resources),
    stickerPictures: resources.stickerPictures,
  };
}
