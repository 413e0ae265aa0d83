import {BlendMode, ClipOp, type SkCanvas, Skia} from '@shopify/react-native-skia';
import {composeColorMatrix} from './colorMatrix';
import {drawPhoto} from './drawPhoto';
import type {PhotoSlot} from './frames/FrameDesign';
import {convertToPixels, type FrameTransform} from './frames/frameTransform';
import type {Scene} from './scene';

/** Multiplies each row of `colorMatrix` by the matching channel of `color`. */
function maskColorMatrix(colorMatrix: number[], color: string): number[] {
  'worklet';
  const channels = Skia.Color(color);
  return colorMatrix.map((value, index) => value * (channels[Math.floor(index / 5)] ?? 1));
}

export function drawPhotoSlots(
  canvas: SkCanvas,
  scene: Scene,
  slots: readonly PhotoSlot[],
  transform: FrameTransform,
): void {
  'worklet';
  const colorMatrix = composeColorMatrix(scene.filter, scene.adjust);
  for (const {rect, clip, fringeColor} of slots) {
    const colorFilter = Skia.ColorFilter.MakeMatrix(
      fringeColor ? maskColorMatrix(colorMatrix, fringeColor) : colorMatrix,
    );
    const paint = Skia.Paint();
    paint.setColorFilter(colorFilter);
    paint.setBlendMode(fringeColor ? BlendMode.Lighten : BlendMode.SrcOver);
    canvas.save();
    if (clip) {
      canvas.clipRect(convertToPixels(clip, transform), ClipOp.Intersect, false);
    }
    drawPhoto(canvas, scene, convertToPixels(rect, transform), paint);
    canvas.restore();
    paint.dispose();
    colorFilter.dispose();
  }
}
