import {ClipOp, type SkCanvas, Skia} from '@shopify/react-native-skia';
import {type Rect, scaleSize, type Size} from '../project/geometry';
import {computeStickerEdge} from '../project/sticker';
import {composeColorMatrix} from './colorMatrix';
import {drawPhoto} from './drawPhoto';
import type {Scene} from './scene';
import {STICKER_PICTURE_EDGE} from './stickers/stickerPictures';

/** Whole-pixel edges let a full-size export copy the photo's pixels without resampling. */
function convertToPixels(rect: Rect, pixelsPerUnit: number): Rect {
  'worklet';
  return {
    x: Math.round(rect.x * pixelsPerUnit),
    y: Math.round(rect.y * pixelsPerUnit),
    ...scaleSize(rect, pixelsPerUnit),
  };
}

function drawPhotoSlots(canvas: SkCanvas, scene: Scene, pixelsPerUnit: number): void {
  'worklet';
  const colorFilter = Skia.ColorFilter.MakeMatrix(composeColorMatrix(scene.filter, scene.adjust));
  const paint = Skia.Paint();
  paint.setColorFilter(colorFilter);
  for (const slot of scene.frame.layout.slots) {
    canvas.save();
    if (slot.clip) {
      canvas.clipRect(convertToPixels(slot.clip, pixelsPerUnit), ClipOp.Intersect, false);
    }
    drawPhoto(canvas, scene, convertToPixels(slot.rect, pixelsPerUnit), paint);
    canvas.restore();
  }
  paint.dispose();
  colorFilter.dispose();
}

function drawFrame(canvas: SkCanvas, {frame}: Scene, outputSize: Size): void {
  'worklet';
  canvas.save();
  canvas.scale(
    outputSize.width / frame.layout.size.width,
    outputSize.height / frame.layout.size.height,
  );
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
  const pixelsPerUnit = (scale * scene.photoSize.width) / scene.frame.layout.slots[0].rect.width;
  canvas.save();
  canvas.clipRect({x: 0, y: 0, ...outputSize}, ClipOp.Intersect, false);
  drawPhotoSlots(canvas, scene, pixelsPerUnit);
  drawFrame(canvas, scene, outputSize);
  drawStickers(canvas, scene, outputSize);
  canvas.restore();
}
