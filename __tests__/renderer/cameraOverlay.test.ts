import {Skia} from '@shopify/react-native-skia';
import {EMPTY_CHOICE} from '../../src/project/cameraChoices';
import type {EditPreset} from '../../src/project/editPreset';
import {createFrame} from '../../src/project/frameParams';
import {createCameraOverlay, drawCameraOverlay} from '../../src/renderer/cameraOverlay';
import {loadRenderResources} from '../../src/renderer/renderResources';
import {
  type Bitmap,
  computeMeanDifference,
  createBitmap,
  getPixel,
  renderBitmap,
} from '../support/pixels';
import {renderScene} from '../support/scenes';

const OUTPUT_SIZE = {width: 60, height: 80};
const GREY_PHOTO = createBitmap(OUTPUT_SIZE, () => [128, 128, 128]);

async function renderOverlay(overrides: Partial<EditPreset>): Promise<Bitmap> {
  const overlay = createCameraOverlay(
    {...EMPTY_CHOICE.preset, ...overrides},
    await loadRenderResources(),
  );
  return renderBitmap(OUTPUT_SIZE, canvas => {
    canvas.drawColor(Skia.Color('#808080'));
    drawCameraOverlay(canvas, overlay, OUTPUT_SIZE);
  });
}

it('changes no pixel for a preset without a ratio or an effect', async () => {
  expect(computeMeanDifference(await renderOverlay({}), GREY_PHOTO)).toBe(0);
});

it('darkens what a square crop removes', async () => {
  const bitmap = await renderOverlay({cropRatio: '1:1'});

  const isDarkened = [9, 10, 69, 70].map(y => getPixel(bitmap, 30, y)[0] < 64);
  expect(isDarkened).toEqual([true, false, false, true]);
});

it('draws an effect as the Editor does', async () => {
  const frame = createFrame('light-leak');

  const bitmap = await renderOverlay({frame});

  expect(computeMeanDifference(bitmap, await renderScene(GREY_PHOTO, {frame, randomSeed: 0}))).toBe(
    0,
  );
});
