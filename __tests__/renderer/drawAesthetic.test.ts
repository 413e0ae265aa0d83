import sharp from 'sharp';
import {AESTHETIC_IDS, type AestheticId} from '../../src/catalog/aiEditIds';
import {loadAestheticResources} from '../../src/renderer/aesthetics/aestheticResources';
import {drawAesthetic} from '../../src/renderer/aesthetics/drawAesthetic';
import {
  type Bitmap,
  BLUE,
  computeMeanDifference,
  convertToImage,
  createBitmap,
  decodeBitmap,
  getPixel,
  type Pixel,
  renderBitmap,
  WHITE,
} from '../support/pixels';

const OUTPUT_SIZE = {width: 64, height: 64};
const BLACK: Pixel = [0, 0, 0];
const GRAY: Pixel = [128, 128, 128];
const GRAY_PHOTO = createBitmap(OUTPUT_SIZE, () => GRAY);
/** The one aesthetic that has no grain and no vignette. */
const UNIFORM_AESTHETIC_ID = 'hyper-digital';

const resourcesPromise = loadAestheticResources();

async function renderAesthetic(
  photo: Bitmap,
  aestheticId: AestheticId,
  grainSeed?: number,
): Promise<Bitmap> {
  const resources = await resourcesPromise;
  return renderBitmap(OUTPUT_SIZE, canvas =>
    drawAesthetic(canvas, convertToImage(photo), OUTPUT_SIZE, aestheticId, resources, grainSeed),
  );
}

describe('on a portrait', () => {
  let portrait: Bitmap;
  const resultById = new Map<AestheticId, Bitmap>();

  beforeAll(async () => {
    const file = await sharp('dev/photos/portrait.jpg').resize(OUTPUT_SIZE).png().toBuffer();
    portrait = await decodeBitmap(file);
    for (const aestheticId of AESTHETIC_IDS) {
      resultById.set(aestheticId, await renderAesthetic(portrait, aestheticId));
    }
  });

  // A mean difference of 8 in 255 is obvious side by side.
  it.each(AESTHETIC_IDS)('%s differs from the source', aestheticId => {
    expect(computeMeanDifference(resultById.get(aestheticId)!, portrait)).toBeGreaterThan(8);
  });

  it.each(AESTHETIC_IDS)('%s resembles no other aesthetic', aestheticId => {
    const similarIds = AESTHETIC_IDS.filter(
      otherId => computeMeanDifference(resultById.get(aestheticId)!, resultById.get(otherId)!) <= 8,
    );

    expect(similarIds).toEqual([aestheticId]);
  });
});

it('lets the flash fall off from the centre to a dark corner', async () => {
  const result = await renderAesthetic(GRAY_PHOTO, 'paparazzi-night-out');

  expect(getPixel(result, 32, 32)[1]).toBeGreaterThan(110);
  expect(getPixel(result, 0, 63)[1]).toBeLessThan(20);
});

it('lights the left edge blue and the right edge magenta in euphoria-neon', async () => {
  const result = await renderAesthetic(GRAY_PHOTO, 'euphoria-neon');

  expect(getPixel(result, 2, 32).map(value => value > 128)).toEqual([false, false, true]);
  expect(getPixel(result, 61, 32).map(value => value > 128)).toEqual([true, false, true]);
});

it('raises black to the level and tint that are baked into the LUT', async () => {
  const result = await renderAesthetic(
    createBitmap(OUTPUT_SIZE, () => BLACK),
    UNIFORM_AESTHETIC_ID,
  );

  expect(getPixel(result, 32, 32)).toEqual([8, 0, 18]);
});

it('separates red from blue at an edge in hyper-digital', async () => {
  const photo = createBitmap(OUTPUT_SIZE, x => (x < 32 ? WHITE : BLACK));

  const [red, , blue] = getPixel(await renderAesthetic(photo, 'hyper-digital'), 32, 32);

  expect(red - blue).toBeGreaterThan(30);
});

it('draws the same grain for the same seed', async () => {
  const first = await renderAesthetic(GRAY_PHOTO, 'indie-sleaze', 1);
  const second = await renderAesthetic(GRAY_PHOTO, 'indie-sleaze', 1);

  expect(computeMeanDifference(first, second)).toBe(0);
});

it('draws other grain for another seed', async () => {
  const first = await renderAesthetic(GRAY_PHOTO, 'indie-sleaze', 1);
  const second = await renderAesthetic(GRAY_PHOTO, 'indie-sleaze', 2);

  expect(computeMeanDifference(first, second)).toBeGreaterThan(8);
});

it('crops the sides of a wide image instead of stretching it', async () => {
  const widePhoto = createBitmap({width: 192, height: 64}, x => (x < 60 || x > 131 ? BLUE : GRAY));

  const result = await renderAesthetic(widePhoto, 'movie-still');

  expect(computeMeanDifference(result, await renderAesthetic(GRAY_PHOTO, 'movie-still'))).toBe(0);
});

it('averages fine detail when it scales a large image down', async () => {
  const stripes = createBitmap({width: 512, height: 512}, x => ((x + 1) % 4 < 2 ? BLACK : WHITE));

  const result = await renderAesthetic(stripes, UNIFORM_AESTHETIC_ID);
  const expected = await renderAesthetic(GRAY_PHOTO, UNIFORM_AESTHETIC_ID);

  // A mipmap rounds the mean of 0 and 255 down to 127.
  expect(computeMeanDifference(result, expected)).toBeLessThan(3);
});
