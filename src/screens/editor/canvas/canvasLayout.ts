import {PixelRatio, type ViewStyle} from 'react-native';
import {fitRect, type Rect, type Size} from '../../../project/geometry';

const CANVAS_MARGIN = 12;

export const PIXEL_RATIO = PixelRatio.get();

/** Returns the largest centred rect with the aspect ratio of `content` and `margin` around it. */
export function fitRectWithMargin(content: Size, viewSize: Size, margin: number): Rect {
  'worklet';
  const rect = fitRect(content, {
    width: viewSize.width - 2 * margin,
    height: viewSize.height - 2 * margin,
  });
  return {...rect, x: rect.x + margin, y: rect.y + margin};
}

/** Returns where the canvas shows a scene of `sceneSize` when it is not zoomed. */
export function computeUnzoomedRect(sceneSize: Size, viewSize: Size): Rect {
  'worklet';
  return fitRectWithMargin(sceneSize, viewSize, CANVAS_MARGIN);
}

export function convertToPosition({x, y, width, height}: Rect): ViewStyle {
  'worklet';
  return {position: 'absolute', left: x, top: y, width, height};
}
