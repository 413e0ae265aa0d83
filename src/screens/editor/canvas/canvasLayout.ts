import {PixelRatio, type ViewStyle} from 'react-native';
import {fitRect, type Rect, type Size} from '../../../project/geometry';

const CANVAS_MARGIN = 12;

export const PIXEL_RATIO = PixelRatio.get();

/** Returns where the canvas shows a scene of `sceneSize` when it is not zoomed. */
export function computeUnzoomedRect(sceneSize: Size, viewSize: Size): Rect {
  'worklet';
  const rect = fitRect(sceneSize, {
    width: viewSize.width - 2 * CANVAS_MARGIN,
    height: viewSize.height - 2 * CANVAS_MARGIN,
  });
  return {...rect, x: rect.x + CANVAS_MARGIN, y: rect.y + CANVAS_MARGIN};
}

export function convertToPosition({x, y, width, height}: Rect): ViewStyle {
  'worklet';
  return {position: 'absolute', left: x, top: y, width, height};
}
