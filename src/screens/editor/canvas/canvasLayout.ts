import {PixelRatio, type ViewStyle} from 'react-native';
import {fitRect, type Rect, type Size} from '../../../project/geometry';

const CANVAS_MARGIN = 12;
/** A canvas lower than this has `SHORT_CANVAS_MARGIN` above and below the scene. */
const MIN_REGULAR_HEIGHT = 320;
const SHORT_CANVAS_MARGIN = 4;

export const PIXEL_RATIO = PixelRatio.get();

/** Returns where the canvas shows a scene of `sceneSize` when it is not zoomed. */
export function computeUnzoomedRect(sceneSize: Size, viewSize: Size): Rect {
  'worklet';
  const marginY = viewSize.height < MIN_REGULAR_HEIGHT ? SHORT_CANVAS_MARGIN : CANVAS_MARGIN;
  const rect = fitRect(sceneSize, {
    width: viewSize.width - 2 * CANVAS_MARGIN,
    height: viewSize.height - 2 * marginY,
  });
  return {...rect, x: rect.x + CANVAS_MARGIN, y: rect.y + marginY};
}

export function convertToPosition({x, y, width, height}: Rect): ViewStyle {
  'worklet';
  return {position: 'absolute', left: x, top: y, width, height};
}
