import type {SkImage} from '@shopify/react-native-skia';
import {computeCroppedSize} from '../project/crop';
import {type EditState, getCrop, getVisibleFrameId} from '../project/editState';
import type {Size} from '../project/geometry';
import type {Project} from '../project/project';
import type {CroppedImage} from './drawPhoto';
import {computeFramedSize, type RecordedFrame, recordFrame} from './frames/recordFrame';
import type {RenderResources} from './renderResources';
import type {StickerPictures} from './stickers/stickerPictures';

/** An edit state with its Skia objects: everything that `drawScene` needs on any thread. */
export interface Scene extends CroppedImage, Pick<EditState, 'filter' | 'adjust' | 'stickers'> {
  /** The framed output at full resolution, in pixels. */
  size: Size;
  /** The cropped photo at full resolution, in pixels. */
  photoSize: Size;
  frame: RecordedFrame;
  stickerPictures: StickerPictures;
}

/** Returns the pixel size of the framed output at full resolution. */
export function computeSceneSize(state: EditState): Size {
  const photoSize = computeCroppedSize(getCrop(state), state.baseSize);
  return computeFramedSize(getVisibleFrameId(state), photoSize);
}

/** `image` is the base at any resolution. The caller disposes it and `frame.picture`. */
export function createScene(
  state: EditState,
  image: SkImage,
  {createdAt, randomSeed}: Pick<Project, 'createdAt' | 'randomSeed'>,
  resources: RenderResources,
): Scene {
  const {filter, adjust, stickers} = state;
  const {stickerPictures} = resources;
  const crop = getCrop(state);
  const photoSize = computeCroppedSize(crop, state.baseSize);
  const frameId = getVisibleFrameId(state);
  const frame = recordFrame({frameId, photoSize, createdAt, randomSeed}, resources);
  const size = computeSceneSize(state);
  return {image, crop, filter, adjust, stickers, size, photoSize, frame, stickerPictures};
}
