import {FILTER_IDS} from '../../src/catalog/filters';
import {
  type AdjustParams,
  type FilterParams,
  NO_ADJUST,
  NO_FILTER,
} from '../../src/project/colorParams';
import {createBitmap, getPixel, type Pixel} from '../support/pixels';
import {renderScene} from '../support/scenes';

const SKIN_TONE: Pixel = [200, 140, 110];
const GREY: Pixel = [100, 100, 100];

async function gradePixel(
  pixel: Pixel,
  adjust: Partial<AdjustParams>,
  filter: FilterParams = NO_FILTER,
): Promise<Pixel> {
  const photo = createBitmap({width: 1, height: 1}, () => pixel);
  return getPixel(await renderScene(photo, {filter, adjust: {...NO_ADJUST, ...adjust}}), 0, 0);
}

it('gives each of the eight filters its own result', async () => {
  const results = await Promise.all(
    FILTER_IDS.map(filterId =>
      gradePixel(SKIN_TONE, {}, {filterId, strength: 100, grain: 0, isGrainCustom: false}),
    ),
  );

  expect(new Set(results.map(String)).size).toBe(8);
});

it('leaves a pixel unchanged at filter strength 0', async () => {
  expect(
    await gradePixel(
      SKIN_TONE,
      {},
      {filterId: 'sepia', strength: 0, grain: 0, isGrainCustom: false},
    ),
  ).toEqual(SKIN_TONE);
});

it('brightens every channel with exposure', async () => {
  expect(await gradePixel(GREY, {exposure: 100})).toEqual([180, 180, 180]);
});

it('raises red and lowers blue with warmth', async () => {
  expect(await gradePixel(GREY, {warmth: 100})).toEqual([117, 102, 78]);
});

it('moves a pixel away from middle grey with contrast', async () => {
  expect(await gradePixel(GREY, {contrast: 100})).toEqual([81, 81, 81]);
});

it('leaves only the luminance at saturation -100', async () => {
  expect(await gradePixel(SKIN_TONE, {saturation: -100})).toEqual([151, 151, 151]);
});

it('applies the sliders after the filter', async () => {
  const [red, , blue] = await gradePixel(
    GREY,
    {warmth: 100},
    {filterId: 'noir', strength: 100, grain: 0, isGrainCustom: false},
  );

  expect(red - blue).toBe(35);
});
