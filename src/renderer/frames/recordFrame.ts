import type {SkPicture} from '@shopify/react-native-skia';
import type {FrameId} from '../../catalog/frames';
import {type FrameParams, listFrameIds} from '../../project/frameParams';
import {scaleSize, type Size} from '../../project/geometry';
import {createRandom} from '../drawing/random';
import {recordPicture} from '../recordPicture';
import {
  type FrameContext,
  type FrameLayout,
  type FrameResources,
  PHOTO_SHORT_EDGE_UNITS,
} from './FrameDesign';
import {FRAME_DESIGNS} from './frameDesigns';

interface FrameRequest {
  frame: FrameParams;
  /** The cropped photo, in pixels. */
  photoSize: Size;
  capturedAt: string;
  randomSeed: number;
}

/** The caller disposes `picture`. */
export interface RecordedFrame {
  layout: FrameLayout;
  picture: SkPicture;
}

/** Limits the number of marks on a photo beyond 20:1, whose short edge then has fewer units. */
const MAX_PHOTO_LONG_EDGE_UNITS = 20 * PHOTO_SHORT_EDGE_UNITS;

function computePixelsPerUnit({width, height}: Size): number {
  return Math.max(
    Math.min(width, height) / PHOTO_SHORT_EDGE_UNITS,
    Math.max(width, height) / MAX_PHOTO_LONG_EDGE_UNITS,
  );
}

function computeFrameLayout(frameId: FrameId | 'none', photoSize: Size): FrameLayout {
  const pixelsPerUnit = computePixelsPerUnit(photoSize);
  return FRAME_DESIGNS[frameId].computeLayout({
    width: photoSize.width / pixelsPerUnit,
    height: photoSize.height / pixelsPerUnit,
  });
}

/** Returns the pixel size of a photo of `photoSize` pixels plus the frame's border. */
export function computeFramedSize(frameId: FrameId | 'none', photoSize: Size): Size {
  return scaleSize(computeFrameLayout(frameId, photoSize).size, computePixelsPerUnit(photoSize));
}

export function recordFrame(request: FrameRequest, resources: FrameResources): RecordedFrame {
  const {frame, photoSize, capturedAt, randomSeed} = request;
  const [frameId = 'none'] = listFrameIds(frame);
  const layout = computeFrameLayout(frameId, photoSize);
  const context: FrameContext = {
    ...resources,
    bounds: {x: 0, y: 0, ...layout.size},
    photoRect: layout.slots[0].rect,
    slotRects: layout.slots.map(slot => slot.clip ?? slot.rect),
    createdAt: new Date(capturedAt),
    getRandom: createRandom(randomSeed),
  };
  const picture = recordPicture(layout.size, canvas =>
    FRAME_DESIGNS[frameId].drawFrame(canvas, context),
  );
  return {layout, picture};
}
