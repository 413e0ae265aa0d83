import {BlendMode, ClipOp, type SkCanvas, Skia, type SkPaint} from '@shopify/react-native-skia';
import type {Rect} from '../project/geometry';
import {computeColorGrade} from './color/colorGrade';
import {createGradeShader} from './color/gradeShader';
import {drawGrain} from './color/grain';
import {createPhotoShader, drawPhoto} from './drawPhoto';
import type {PhotoSlot} from './frames/FrameDesign';
import {convertToPixels, type FrameTransform} from './frames/frameTransform';
import type {Scene} from './scene';

function drawGradedPhoto(canvas: SkCanvas, scene: Scene, target: Rect, paint: SkPaint): void {
  'worklet';
  const grade = computeColorGrade(scene.filter, scene.adjust);
  if (!grade) {
    drawPhoto(canvas, scene, target, paint);
    return;
  }
  const photo = createPhotoShader(scene, target);
  const shader = createGradeShader(scene.colorResources.gradeEffect, photo, grade);
  paint.setShader(shader);
  canvas.drawRect(target, paint);
  shader.dispose();
}

/** Makes `paint` draw only the channels of `color`, and only where they lighten the canvas. */
function setFringeColor(paint: SkPaint, color: string): void {
  'worklet';
  const channelMask = Skia.ColorFilter.MakeBlend(Skia.Color(color), BlendMode.Modulate);
  paint.setColorFilter(channelMask);
  paint.setBlendMode(BlendMode.Lighten);
  channelMask.dispose();
}

export function drawPhotoSlots(
  canvas: SkCanvas,
  scene: Scene,
  slots: readonly PhotoSlot[],
  transform: FrameTransform,
): void {
  'worklet';
  for (const {rect, clip, fringeColor} of slots) {
    const target = convertToPixels(rect, transform);
    const paint = Skia.Paint();
    canvas.save();
    if (clip) {
      canvas.clipRect(convertToPixels(clip, transform), ClipOp.Intersect, false);
    }
    if (fringeColor) {
      setFringeColor(paint, fringeColor);
      drawGradedPhoto(canvas, scene, target, paint);
    } else {
      drawGradedPhoto(canvas, scene, target, paint);
      drawGrain(canvas, scene.colorResources.grainTile, target, scene.filter.grain);
    }
    canvas.restore();
    paint.dispose();
  }
}
