import {MipmapMode, type SkCanvas} from '@shopify/react-native-skia';
import type {EditPreset} from '../project/editPreset';
import type {CameraFrame} from '../services/Camera';
import {createAestheticShader, createImageShader} from './aesthetics/drawAesthetic';
import {computeColorGrade} from './color/colorGrade';
import {createGradeShader} from './color/gradeShader';
import {drawGrain} from './color/grain';
import {fillWithShader} from './drawing/shaders';
import type {RenderResources} from './renderResources';

/** Larger seeds would exceed the precision of the aesthetic shader's noise. */
const GRAIN_SEED_COUNT = 100;

/** Draws a viewfinder frame upright, with the preset's aesthetic, filter, sliders and grain. */
export function drawCameraFrame(
  canvas: SkCanvas,
  {image, matrix, outputSize}: CameraFrame,
  {aestheticId, filter, adjust}: EditPreset,
  {aesthetics, colorResources}: Pick<RenderResources, 'aesthetics' | 'colorResources'>,
): void {
  'worklet';
  const source = {image, matrix, mipmapMode: MipmapMode.None};
  // A new seed for each frame animates the aesthetic's own grain.
  const grainSeed = Math.floor(Math.random() * GRAIN_SEED_COUNT);
  const base = aestheticId
    ? createAestheticShader(source, outputSize, aestheticId, aesthetics, grainSeed)
    : createImageShader(source, 0);
  const grade = computeColorGrade(filter, adjust);
  const shader = grade ? createGradeShader(colorResources.gradeEffect, base, grade) : base;
  fillWithShader(canvas, outputSize, shader);
  drawGrain(canvas, colorResources.grainTile, {x: 0, y: 0, ...outputSize}, filter.grain);
}
