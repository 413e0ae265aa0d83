import {straightenCrop} from '../../src/project/cropEditing';
import {NO_CROP} from '../../src/project/cropParams';
import {type Bitmap, createBitmap, getPixel, type Pixel, WHITE} from '../support/pixels';
import {renderScene} from '../support/scenes';

const SIZE = {width: 400, height: 300};

function createGreyPixel(level: number): Pixel {
  return [level, level, level];
}

function renderStraightened(photo: Bitmap, degrees: number): Promise<Bitmap> {
  return renderScene(photo, {crop: straightenCrop(NO_CROP, degrees, SIZE)});
}

/** Returns the mean y of column `x`, weighted by brightness. */
function findLineY(bitmap: Bitmap, x: number): number {
  const levels = Array.from({length: bitmap.height}, (_level, y) => getPixel(bitmap, x, y)[0]);
  const total = levels.reduce((sum, level) => sum + level);
  return levels.reduce((sum, level, y) => sum + level * y, 0) / total;
}

/** Returns the standard deviation of the red channel. */
function computeContrast({pixels}: Bitmap): number {
  const levels = [...pixels.filter((_value, index) => index % 4 === 0)];
  const mean = levels.reduce((sum, level) => sum + level) / levels.length;
  return Math.sqrt(levels.reduce((sum, level) => sum + (level - mean) ** 2, 0) / levels.length);
}

it('levels a line that rises by 4° to within 0.1°', async () => {
  const slope = Math.tan((4 * Math.PI) / 180);
  const photo = createBitmap(SIZE, (x, y) =>
    createGreyPixel(255 * Math.max(0, 1 - Math.abs(y - 150 + (x - 200) * slope) / 3)),
  );

  const output = await renderStraightened(photo, 4);

  const rise = findLineY(output, 0) - findLineY(output, output.width - 1);
  expect(Math.abs((Math.atan2(rise, output.width - 1) * 180) / Math.PI)).toBeLessThan(0.1);
});

it('keeps the resolution of the part that shows', async () => {
  const output = await renderStraightened(
    createBitmap(SIZE, () => WHITE),
    4,
  );

  expect(output).toMatchObject({width: 367, height: 275});
});

it('keeps the contrast of stripes that are two pixels wide', async () => {
  const photo = createBitmap(SIZE, x => createGreyPixel(x % 4 < 2 ? 64 : 192));

  const output = await renderStraightened(photo, 4);

  // Linear sampling keeps 82 % of it.
  expect(computeContrast(output) / computeContrast(photo)).toBeGreaterThan(0.92);
});
