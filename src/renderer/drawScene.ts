import {BlendMode, ClipOp, type SkCanvas, Skia} from '@shopify/react-native-skia';
import {type Rect, scaleSize, type Size} from '../project/geometry';
import {computeStickerEdge} from '../project/sticker';
import {composeColorMatrix} from './colorMatrix';
import {drawPhoto} from './drawPhoto';
import type {Scene} from './scene';
import {STICKER_PICTURE_EDGE} from './stickers/stickerPictures';

/** Maps frame units to output pixels: multiplies by the scale, then adds the offset. */
interface FrameTransform {
  offsetX: number;
  offsetY: number;
  scaleX: number;
  scaleY: number;
}

/**
 * Puts the edges of the first slot on whole pixels. A full-size export then copies the photo
 * without resampling, and the border meets it with no seam at any scale.
 */
function computeFrameTransform(scene: Scene, scale: number): FrameTransform {
  'worklet';
  const {rect} = scene.frame.layout.slots[0];
  const photoSize = scaleSize(scene.photoSize, scale);
  const scaleX = photoSize.width / rect.width;
  const scaleY = photoSize.height / rect.height;
  const x = rect.x * scaleX;
  const y = rect.y * scaleY;
  return {offsetX: Math.round(x) - x, offsetY: Math.round(y) - y, scaleX, scaleY};
}

function convertToPixels(rect: Rect, {offsetX, offsetY, scaleX, scaleY}: FrameTransform): Rect {
  'worklet';
  return {
    x: Math.round(rect.x * scaleX + offsetX),
    y: Math.round(rect.y * scaleY + offsetY),
    width: Math.round(rect.width * scaleX),
    height: Math.round(rect.height * scaleY),
  };
}

/** Multiplies each row of `colorMatrix` by the matching channel of `color`. */
function maskColorMatrix(colorMatrix: number[], color: string): number[] {
  'worklet';
  const channels = Skia.Color(color);
  return colorMatrix.map((value, index) => value * (channels[Math.floor(index / 5)] ?? 1));
}

function drawPhotoSlots(canvas: SkCanvas, scene: Scene, transform: FrameTransform): void {
  'worklet';
  const colorMatrix = composeColorMatrix(scene.filter, scene.adjust);
  for (const {rect, clip, fringeColor} of scene.frame.layout.slots) {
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

function drawFrame(canvas: SkCanvas, {frame}: Scene, transform: FrameTransform): void {
  'worklet';
  canvas.save();
  canvas.translate(transform.offsetX, transform.offsetY);
  canvas.scale(transform.scaleX, transform.scaleY);
  canvas.drawPicture(frame.picture);
  canvas.restore();
}

function drawStickers(canvas: SkCanvas, scene: Scene, outputSize: Size): void {
  'worklet';
  for (const sticker of scene.stickers) {
    const scale = computeStickerEdge(sticker, outputSize) / STICKER_PICTURE_EDGE;
    canvas.save();
    canvas.translate(sticker.x * outputSize.width, sticker.y * outputSize.height);
    canvas.rotate((sticker.rotation * 180) / Math.PI, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-STICKER_PICTURE_EDGE / 2, -STICKER_PICTURE_EDGE / 2);
    canvas.drawPicture(scene.stickerPictures[sticker.stickerId]);
    canvas.restore();
  }
}

/**
 * Draws base, crop, filter, adjust, frame and stickers, for the canvas, thumbnails and export
 * alike. The output starts at (0, 0) and measures `scaleSize(scene.size, scale)` pixels.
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
  drawPhotoSlots(canvas, scene, transform);
  drawFrame(canvas, scene, transform);
  drawStickers(canvas, scene, outputSize);
  canvas.restore();
}
