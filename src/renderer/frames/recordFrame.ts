import type {SkPicture} from '@shopify/react-native-skia';
import {scaleSize, type Size} from '../../project/geometry';
import type {FrameChoice} from '../../project/params';
import {recordPicture} from '../recordPicture';
import type {Typefaces} from '../typefaces';
import {type FrameLayout, PHOTO_SHORT_EDGE_UNITS} from './FrameDesign';
import {getFrameDesign} from './frameDesigns';

export interface FrameRequest {
  frameId: FrameChoice;
  /** The cropped photo, in pixels. */
  photoSize: Size;
  createdAt: string;
  randomSeed: number;
}

/** The caller disposes `picture`. */
export interface RecordedFrame {
  layout: FrameLayout;
  picture: SkPicture;
}

function computePixelsPerUnit(photoSize: Size): number {
  return Math.min(photoSize.width, photoSize.height) / PHOTO_SHORT_EDGE_UNITS;
}

function computeFrameLayout(frameId: FrameChoice, photoSize: Size): FrameLayout {
  const pixelsPerUnit = computePixelsPerUnit(photoSize);
  return getFrameDesign(frameId).computeLayout({
    width: photoSize.width / pixelsPerUnit,
    height: photoSize.height / pixelsPerUnit,
  });
}

/** Returns the pixel size of a photo of `photoSize` pixels plus the frame's border. */
export function computeFramedSize(frameId: FrameChoice, photoSize: Size): Size {
  return scaleSize(computeFrameLayout(frameId, photoSize).size, computePixelsPerUnit(photoSize));
}

export function recordFrame(request: FrameRequest, typefaces: Typefaces): RecordedFrame {
  const {frameId, photoSize, createdAt, randomSeed} = request;
  const layout = computeFrameLayout(frameId, photoSize);
  const context = {layout, typefaces, date: new Date(createdAt), randomSeed};
  const picture = recordPicture(layout.size, canvas =>
    getFrameDesign(frameId).drawFrame(canvas, context),
  );
  return {layout, picture};
}
