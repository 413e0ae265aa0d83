import {ClipOp, type SkCanvas, Skia} from '@shopify/react-native-skia';
import {getEffectAmount, MAX_EFFECT_AMOUNT} from '../../project/frameParams';
import {drawPhotoSlots} from '../drawPhotoSlots';
import type {Scene} from '../scene';
import type {PhotoSlot} from './FrameDesign';
import {convertToPixels, type FrameTransform} from './frameTransform';
import type {RecordedEffect} from './recordFrame';

/** Returns the effect's Amount from 0 to 1. */
function getStrength(scene: Pick<Scene, 'effects'>, {effectId}: RecordedEffect): number {
  'worklet';
  return (getEffectAmount(scene.effects, effectId) ?? 0) / MAX_EFFECT_AMOUNT;
}

/** Returns the scene with the grain of its effects added to that of its filter. */
export function addEffectGrain(scene: Scene): Scene {
  'worklet';
  const grain = scene.frame.effects.reduce(
    (sum, effect) => sum + effect.grain * getStrength(scene, effect),
    scene.filter.grain,
  );
  return {...scene, filter: {...scene.filter, grain: Math.min(grain, 100)}};
}

function listBandSlots(scene: Scene, {rect, clip = rect}: PhotoSlot): PhotoSlot[] {
  'worklet';
  return scene.frame.effects.flatMap(effect =>
    effect.bands.map(({y, height, shift, fringeColor}) => ({
      rect: {...rect, x: rect.x + shift * getStrength(scene, effect)},
      clip: {...clip, y: clip.y + y, height},
      fringeColor,
    })),
  );
}

/** Marks at full strength need no layer, which would cost as much memory as the photo. */
function drawMarks(canvas: SkCanvas, {marks, blendMode}: RecordedEffect, strength: number): void {
  'worklet';
  if (strength === 1) {
    canvas.drawPicture(marks);
    return;
  }
  const paint = Skia.Paint();
  paint.setAlphaf(strength);
  paint.setBlendMode(blendMode);
  canvas.saveLayer(paint);
  canvas.drawPicture(marks);
  canvas.restore();
  paint.dispose();
}

/** Draws the lettering and the marks, in frame units from the photo's corner. */
export function drawEffectPictures(
  canvas: SkCanvas,
  scene: Pick<Scene, 'frame' | 'effects'>,
): void {
  'worklet';
  for (const effect of scene.frame.effects) {
    canvas.drawPicture(effect.lettering);
    drawMarks(canvas, effect, getStrength(scene, effect));
  }
}

/** Draws every effect on every copy of the photo. */
export function drawEffects(canvas: SkCanvas, scene: Scene, transform: FrameTransform): void {
  'worklet';
  for (const slot of scene.frame.layout.slots) {
    const target = convertToPixels(slot.clip ?? slot.rect, transform);
    canvas.save();
    canvas.clipRect(target, ClipOp.Intersect, false);
    drawPhotoSlots(canvas, scene, listBandSlots(scene, slot), transform);
    canvas.translate(target.x, target.y);
    canvas.scale(transform.scaleX, transform.scaleY);
    drawEffectPictures(canvas, scene);
    canvas.restore();
  }
}
