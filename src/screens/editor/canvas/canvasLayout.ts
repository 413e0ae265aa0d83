import {PixelRatio, type ViewStyle} from 'react-native';
import {fitRect, type Rect, type Size} from '../../../project/geometry';
import {SIZE} from '../../../theme/layout';

const CANVAS_MARGIN = 12;
const MIN_SLIDER_ROW_WIDTH = 280;
const MIN_OVERLAID_PICTURE_HEIGHT = 160;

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

/** Places the floating controls on the picture's bottom edge, or below a panorama. */
export function computeControlsPosition(
  unzoomedRect: Rect,
  viewSize: Size,
  hasSlider: boolean,
): ViewStyle {
  const width = Math.max(
    unzoomedRect.width - 2 * CANVAS_MARGIN,
    hasSlider ? MIN_SLIDER_ROW_WIDTH : SIZE.touchTarget,
  );
  const belowOffset = unzoomedRect.y - CANVAS_MARGIN - SIZE.touchTarget;
  const isBelow = unzoomedRect.height < MIN_OVERLAID_PICTURE_HEIGHT && belowOffset >= 0;
  const bottom = isBelow ? belowOffset : unzoomedRect.y + CANVAS_MARGIN;
  return {position: 'absolute', left: (viewSize.width - width) / 2, bottom, width};
}

export function convertToPosition({x, y, width, height}: Rect): ViewStyle {
  'worklet';
  return {position: 'absolute', left: x, top: y, width, height};
}
