import type {SkPicture} from '@shopify/react-native-skia';
import type {Rect, Size} from '../project/geometry';
import {drawScene} from './drawScene';
import {recordPicture} from './recordPicture';
import type {Scene} from './scene';

/** Records `scene` into `rect` of a view of `viewSize`, both in points, at the screen's resolution. */
export function recordScreenPicture(
  scene: Scene,
  rect: Rect,
  viewSize: Size,
  pixelRatio: number,
): SkPicture {
  'worklet';
  return recordPicture(viewSize, canvas => {
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    canvas.translate(Math.round(rect.x * pixelRatio), Math.round(rect.y * pixelRatio));
    drawScene(canvas, scene, (rect.width * pixelRatio) / scene.size.width);
  });
}
