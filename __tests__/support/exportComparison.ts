import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {scaleSize, type Size} from '../../src/project/geometry';
import {drawScene} from '../../src/renderer/drawScene';
import {createCpuSurface} from '../../src/renderer/drawing/images';
import {encodePicture} from '../../src/renderer/encodePicture';
import {recordPicture} from '../../src/renderer/recordPicture';
import type {Scene} from '../../src/renderer/scene';
import {EXPORT_ENCODING} from '../../src/workflows/images/renderProject';
import {
  type Bitmap,
  computeMeanDifference,
  convertToImage,
  convertToSharp,
  createBitmap,
  decodeBitmap,
  renderBitmap,
} from './pixels';
import {createTestScene, disposeScene, type SceneOptions} from './scenes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../test-results/renderer');
const PREVIEW_SCALE = 0.75;
const CANVAS_SCALE = 0.5;
const COMPARISON_SCALE = 0.1;

/**
 * Tolerances in levels of 255. Each image snaps the photo and its own size to whole pixels, which
 * moves an edge by up to one canvas pixel. That is a fifth of a compared pixel, or 51 levels at an
 * edge from black to white. Such edges are few, so the mean, with JPEG error, stays low.
 */
const MAX_CHANNEL_DIFFERENCE = 51;
const MAX_MEAN_DIFFERENCE = 3;

const photo = createBitmap({width: 500, height: 400}, (x, y) => [x / 2, y / 2, 200 - x / 4]);

async function resizeBitmap(bitmap: Bitmap, size: Size): Promise<Bitmap> {
  const pixels = await convertToSharp(bitmap)
    .resize({...size, fit: 'fill', kernel: 'linear'})
    .raw()
    .toBuffer();
  return {...size, pixels};
}

async function renderCanvas(scene: Scene): Promise<Bitmap> {
  const image = convertToImage(await resizeBitmap(photo, scaleSize(photo, PREVIEW_SCALE)));
  const bitmap = renderBitmap(scaleSize(scene.size, CANVAS_SCALE), canvas =>
    drawScene(canvas, {...scene, image}, CANVAS_SCALE),
  );
  image.dispose();
  return bitmap;
}

function renderExport(scene: Scene): Promise<Bitmap> {
  const picture = recordPicture(scene.size, canvas => drawScene(canvas, scene, 1));
  const base64 = encodePicture(createCpuSurface(scene.size), picture, EXPORT_ENCODING);
  return decodeBitmap(Buffer.from(base64, 'base64'));
}

async function writeBitmap(bitmap: Bitmap, suffix: string): Promise<void> {
  const testName = expect.getState().currentTestName?.replace(/\W+/g, '-');
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await convertToSharp(bitmap).toFile(path.join(OUTPUT_DIRECTORY, `${testName}.${suffix}.png`));
}

/** On failure, writes both images to test-results/renderer/. */
export async function expectCanvasToMatchExport(options: SceneOptions): Promise<void> {
  const scene = await createTestScene(photo, options);
  const canvasBitmap = await renderCanvas(scene);
  const exportBitmap = await renderExport(scene);
  disposeScene(scene);

  const size = scaleSize(scene.size, COMPARISON_SCALE);
  const actual = await resizeBitmap(exportBitmap, size);
  const expected = await resizeBitmap(canvasBitmap, size);
  const meanDifference = computeMeanDifference(actual, expected);
  const maxDifference = Math.max(
    ...actual.pixels.map((value, index) => Math.abs(value - expected.pixels[index]!)),
  );
  if (meanDifference > MAX_MEAN_DIFFERENCE || maxDifference > MAX_CHANNEL_DIFFERENCE) {
    await writeBitmap(canvasBitmap, 'canvas');
    await writeBitmap(exportBitmap, 'export');
  }
  expect(maxDifference).toBeLessThanOrEqual(MAX_CHANNEL_DIFFERENCE);
  expect(meanDifference).toBeLessThanOrEqual(MAX_MEAN_DIFFERENCE);
}
