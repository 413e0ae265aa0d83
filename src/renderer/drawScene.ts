import {ClipOp, type SkCanvas, Skia} from '@shopify/react-native-skia';
import {scaleSize} from '../project/geometry';
import {drawPhotoSlots} from './drawPhotoSlots';
import {addEffectGrain, drawEffects} from './frames/drawEffects';
import {computeFrameTransform, type FrameTransform} from './frames/frameTransform';
import type {Scene} from './scene';
import {drawStickers} from './stickers/drawStickers';

function drawBorder(canvas: SkCanvas, {frame}: Scene, transform: FrameTransform): void {
  'worklet';
  canvas.save();
  canvas.translate(transform.offsetX, transform.offsetY);
  canvas.scale(transform.scaleX, transform.scaleY);
  canvas.drawPicture(frame.border);
  canvas.restore();
}

/**
 * Draws base, crop, filter, adjust, effects, border and stickers, for the canvas, thumbnails and
 * export alike. The output starts at (0, 0) and measures `scaleSize(scene.size, scale)` pixels.
 */
export function drawScene(canvas: SkCanvas, scene: Scene, scale: number): void {
  'worklet';
  const outputSize = scaleSize(scene.size, scale);
  const transform = computeFrameTransform(scene, scale);
  const {backgroundColor} = scene.frame.layout;
  canvas.save();
  canvas.clipRect({x: 0, y: 0, ...outputSize}, ClipOp.Intersect, false);
  if (backgroundColor) {
    canvas.drawColor(Skia.Color(backgroundColor));
  }
  const grainedScene = addEffectGrain(scene);
  drawPhotoSlots(canvas, grainedScene, scene.frame.layout.slots, transform);
  drawEffects(canvas, grainedScene, transform);
  drawBorder(canvas, scene, transform);
  drawStickers(canvas, scene, outputSize, transform);
  canvas.restore();
}
