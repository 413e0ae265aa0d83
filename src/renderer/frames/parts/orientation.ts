import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '../../../project/geometry';
import {drawWithTransform, type Transform} from '../../drawing/shapes';
import type {BorderDesign} from '../FrameDesign';
import {getRight, isPortrait} from './layouts';

type DrawBorder = BorderDesign['drawBorder'];

/** The origin is the side's first corner, x runs clockwise along it, and y points inward. */
interface Side extends Required<Transform> {
  name: 'top' | 'right' | 'bottom' | 'left';
  length: number;
}

export type SideColors = Record<Side['name'], string>;

export function getSides(rect: Rect): Side[] {
  const {x, y, width, height} = rect;
  return [
    {name: 'top', x, y, rotationDegrees: 0, length: width},
    {name: 'right', x: x + width, y, rotationDegrees: 90, length: height},
    {name: 'bottom', x: x + width, y: y + height, rotationDegrees: 180, length: width},
    {name: 'left', x, y: y + height, rotationDegrees: 270, length: height},
  ];
}

/** Runs `draw` in the coordinates of each side of `rect`. */
export function drawOnEachSide(canvas: SkCanvas, rect: Rect, draw: (side: Side) => void): void {
  getSides(rect).forEach(side => drawWithTransform(canvas, side, () => draw(side)));
}

/** Adapts a drawing for landscape photos to portrait photos, by a clockwise quarter turn. */
export function createOrientedDrawFunction(drawLandscape: DrawBorder): DrawBorder {
  return (canvas, context) => {
    const {bounds, photoRect, slotRects} = context;
    if (!isPortrait(photoRect)) {
      drawLandscape(canvas, context);
      return;
    }
    const rotateRect = (rect: Rect): Rect => ({
      x: rect.y,
      y: bounds.width - getRight(rect),
      width: rect.height,
      height: rect.width,
    });
    drawWithTransform(canvas, {x: bounds.width, y: 0, rotationDegrees: 90}, () =>
      drawLandscape(canvas, {
        ...context,
        bounds: rotateRect(bounds),
        photoRect: rotateRect(photoRect),
        slotRects: slotRects.map(rotateRect),
      }),
    );
  };
}
