import type {SkImage} from '@shopify/react-native-skia';
import {computeCroppedSize} from '../project/crop';
import type {EffectParams} from '../project/frameParams';
import type {Size} from '../project/geometry';
import type {Project} from '../project/project';
import type {VisibleEdits} from '../project/visibleEdits';
import type {ColorResources} from './color/colorResources';
import {computeFramedSize, type RecordedFrame, recordFrame} from './frames/recordFrame';
import type {RenderResources} from './renderResources';
import type {StickerPictures} from './stickers/stickerPictures';

/** The visible edits with their Skia objects: everything that `drawScene` needs on any thread. */
export interface Scene extends Omit<VisibleEdits, 'frame'> {
  /** The base at any resolution. */
  image: SkImage;
  /** The framed output at full resolution, in pixels. */
  size: Size;
  /** The cropped photo at full resolution, in pixels. */
  photoSize: Size;
  frame: RecordedFrame;
  /** Apart from `frame`, so that a gesture changes an amount without a new recording. */
  effects: EffectParams[];
  colorResources: ColorResources;
  stickerPictures: StickerPictures;
}

type SceneSource = Pick<Project, 'capturedAt' | 'randomSeed'>;

/** Returns the pixel size of the framed output at full resolution. */
export function computeSceneSize({base, crop, frame}: VisibleEdits): Size {
  return computeFramedSize(frame.borderId, computeCroppedSize(crop, base.size));
}

/** Returns a scene without its image. The caller passes `frame` to `disposeFrame`. */
export function prepareScene(
  edits: VisibleEdits,
  {capturedAt, randomSeed}: SceneSource,
  resources: RenderResources,
): Omit<Scene, 'image'> {
  const photoSize = computeCroppedSize(edits.crop, edits.base.size);
  return {
    ...edits,
    size: computeSceneSize(edits),
    photoSize,
    frame: recordFrame({frame: edits.frame, photoSize, capturedAt, randomSeed}, resources),
    effects: edits.frame.effects,
    colorResources: resources.colorResources,
    stickerPictures: resources.stickerPictures,
  };
}

/** The caller disposes `image`, and passes `frame` to `disposeFrame`. */
export function createScene(
  edits: VisibleEdits,
  image: SkImage,
  source: SceneSource,
  resources: RenderResources,
): Scene {
  return {...prepareScene(edits, source, resources), image};
}
