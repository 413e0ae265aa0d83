import sharp from 'sharp';
import {NO_FILTER, setGrain} from '../../src/project/colorParams';
import {NO_CROP} from '../../src/project/cropParams';
import {createFrame} from '../../src/project/frameParams';
import type {Size} from '../../src/project/geometry';
import {createCropOnlyEdits} from '../../src/project/visibleEdits';
import {createGrainTile} from '../../src/renderer/color/grain';
import {type Bitmap, convertToSharp, createBitmap, renderBitmap} from '../support/pixels';
import {renderScene, type SceneOptions} from '../support/scenes';

const POST_SIZE: Size = {width: 1080, height: 1080};

/** Draws a plain photo of `size`. Its image is one pixel, because a scene takes any resolution. */
function renderGrain(size: Size, level: number, options: SceneOptions = {}): Promise<Bitmap> {
  const photo = createBitmap({width: 1, height: 1}, () => [level, level, level]);
  const {base} = createCropOnlyEdits(size, NO_CROP);
  return renderScene(photo, {base, filter: setGrain(NO_FILTER, 100), ...options});
}

/** Returns the standard deviation of the centre of `bitmap`, scaled to 1080 px, from 0 to 1. */
async function measureDeviation(bitmap: Bitmap): Promise<number> {
  const center = await convertToSharp(bitmap)
    .resize({height: 1080})
    .extract({left: 440, top: 440, width: 200, height: 200})
    .png()
    .toBuffer();
  const {channels} = await sharp(center).stats();
  return channels[1]!.stdev / 255;
}

it('has a deviation of 0.07 in middle grey at 100', async () => {
  expect(await measureDeviation(await renderGrain(POST_SIZE, 128))).toBeCloseTo(0.07);
});

it.each([0, 255])('leaves level %d unchanged', async level => {
  const {pixels} = await renderGrain({width: 300, height: 300}, level);

  expect(new Set(pixels)).toEqual(new Set([level, 255]));
});

it('has the same deviation, within 25%, in a 2 MP and a 12 MP export scaled to 1080 px', async () => {
  const smallDeviation = await measureDeviation(
    await renderGrain({width: 1632, height: 1224}, 128),
  );
  const largeDeviation = await measureDeviation(
    await renderGrain({width: 4032, height: 3024}, 128),
  );

  expect(Math.abs(largeDeviation / smallDeviation - 1)).toBeLessThan(0.25);
});

it('is in the photo inside a border', async () => {
  const bitmap = await renderGrain({width: 900, height: 900}, 128, {
    frame: createFrame('cinema-bars'),
  });

  expect(await measureDeviation(bitmap)).toBeGreaterThan(0.04);
});

it('has the same pattern in every render', async () => {
  const first = await renderGrain({width: 300, height: 300}, 128);
  const second = await renderGrain({width: 300, height: 300}, 128);

  expect(Buffer.compare(first.pixels, second.pixels)).toBe(0);
});

it('has the same tile after a restart', () => {
  const renderTile = (): Bitmap =>
    renderBitmap({width: 32, height: 32}, canvas => canvas.drawImage(createGrainTile(), 0, 0));

  expect(renderTile()).toEqual(renderTile());
});
