import {ClipOp, type SkCanvas, Skia} from '@shopify/react-native-skia';
import type {CropView} from '../project/cropView';
import {scaleSize} from '../project/geometry';
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  listMatrixValues,
} from '../project/matrix';
import {FIXED_COLORS} from '../theme/colors';
import {drawScene} from './drawScene';
import type {Scene} from './scene';

/** Draws all of `scene` where `view` puts it, and dims it outside the crop. `canvas` is in points. */
export function drawUncroppedScene(
  canvas: SkCanvas,
  scene: Scene,
  {pointsPerPixel, imageCenter, cropRect}: CropView,
  straightenDegrees: number,
  pixelRatio: number,
): void {
  'worklet';
  const scale = pointsPerPixel * pixelRatio;
  const size = scaleSize(scene.size, scale);
  const matrixValues = listMatrixValues(
    composeMatrices(
      createTranslation(-size.width / 2, -size.height / 2),
      createScaling(1 / pixelRatio, 1 / pixelRatio),
      createRotation(straightenDegrees),
      createTranslation(imageCenter.x, imageCenter.y),
    ),
  );
  canvas.save();
  canvas.concat(matrixValues);
  drawScene(canvas, scene, scale);
  canvas.restore();

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(FIXED_COLORS.scrim));
  canvas.save();
  canvas.clipRect(cropRect, ClipOp.Difference, true);
  canvas.concat(matrixValues);
  canvas.drawRect({x: 0, y: 0, ...size}, paint);
  canvas.restore();
  paint.dispose();
}
