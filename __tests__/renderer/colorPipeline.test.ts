import path from 'node:path';
import sharp from 'sharp';
import {FILTER_IDS} from '../../src/catalog/filters';
import {
  ADJUST_KEYS,
  type AdjustParams,
  createFilter,
  type FilterChoice,
  NO_ADJUST,
} from '../../src/project/colorParams';
import {expectCanvasToMatchExport} from '../support/exportComparison';
import {type Bitmap, createBitmap, decodeBitmap, getPixel, type Pixel} from '../support/pixels';
import {renderScene} from '../support/scenes';

const BROWN_SKIN: Pixel = [176, 116, 82];
const GREY: Pixel = [100, 100, 100];
const NEAR_WHITE: Pixel = [245, 245, 245];
const GREY_RAMP = createBitmap({width: 256, height: 1}, x => [x, x, x]);
const COLOR_CHART = createBitmap({width: 16, height: 16}, (x, y) => [
  x * 17,
  y * 17,
  (x * y) % 256,
]);
const SLIDER_EXTREMES = ADJUST_KEYS.flatMap(key => [{[key]: -100}, {[key]: 100}]);

interface ColorOptions extends Partial<AdjustParams> {
  filterId?: FilterChoice;
  strength?: number;
  grain?: number;
}

async function gradeBitmap(
  photo: Bitmap,
  {filterId = 'none', strength = 100, grain = 0, ...adjust}: ColorOptions,
): Promise<Pixel[]> {
  const filter = {...createFilter(filterId), strength, grain};
  const output = await renderScene(photo, {filter, adjust: {...NO_ADJUST, ...adjust}});
  return listPixels(output);
}

function listPixels(bitmap: Bitmap): Pixel[] {
  return Array.from({length: bitmap.width * bitmap.height}, (_value, index) =>
    getPixel(bitmap, index % bitmap.width, index / bitmap.width),
  );
}

async function gradePixel(pixel: Pixel, options: ColorOptions): Promise<Pixel> {
  const [result] = await gradeBitmap(
    createBitmap({width: 1, height: 1}, () => pixel),
    options,
  );
  return result!;
}

function computeChroma(pixel: Pixel): number {
  return Math.max(...pixel) - Math.min(...pixel);
}

describe('neutral values', () => {
  it('change no pixel', async () => {
    expect(await gradeBitmap(COLOR_CHART, {})).toEqual(listPixels(COLOR_CHART));
  });

  it('change no channel that only the shader passes through', async () => {
    expect(await gradeBitmap(GREY_RAMP, {saturation: 100})).toEqual(listPixels(GREY_RAMP));
  });
});

describe('Strength', () => {
  it('changes no pixel at 0', async () => {
    const pixels = await gradeBitmap(COLOR_CHART, {filterId: 'sepia', strength: 0});

    expect(pixels).toEqual(listPixels(COLOR_CHART));
  });

  it('leaves half of the chroma at 50 with a monochrome filter', async () => {
    const pixel = await gradePixel(BROWN_SKIN, {filterId: 'noir', strength: 50});

    expect(computeChroma(pixel) / computeChroma(BROWN_SKIN)).toBeCloseTo(0.5, 0.8);
  });
});

describe('the filters', () => {
  it('differ from each other', async () => {
    const results = await Promise.all(
      FILTER_IDS.map(filterId => gradePixel(BROWN_SKIN, {filterId})),
    );

    expect(new Set(results.map(String)).size).toBe(8);
  });

  it.each([...FILTER_IDS, 'none'] as const)(
    '%s has monotonic curves at every slider extreme',
    async filterId => {
      for (const adjust of [{}, ...SLIDER_EXTREMES, {exposure: 100, warmth: 100, contrast: 100}]) {
        const pixels = await gradeBitmap(GREY_RAMP, {filterId, ...adjust});

        for (const channel of [0, 1, 2]) {
          const levels = pixels.map(pixel => pixel[channel]!);
          expect(levels).toEqual([...levels].sort((first, second) => first - second));
        }
      }
    },
  );

  it.each(['noir', 'drama'] as const)(
    '%s keeps the shadow detail of a dark photo',
    async filterId => {
      const file = sharp(path.join(__dirname, '../../dev/photos/coffee.jpg')).resize(80);
      const pixels = await gradeBitmap(await decodeBitmap(await file.png().toBuffer()), {filterId});

      const darkestFifth = pixels
        .map(([, green]) => green)
        .sort((first, second) => first - second)
        .slice(0, pixels.length / 5);
      expect(darkestFifth[0]).toBeGreaterThan(4);
      expect(new Set(darkestFifth).size).toBeGreaterThan(5);
    },
  );

  it.each(['golden-hour', 'vivid'] as const)(
    '%s adds at most 25% chroma to brown skin',
    async filterId => {
      const pixel = await gradePixel(BROWN_SKIN, {filterId});

      expect(computeChroma(pixel) / computeChroma(BROWN_SKIN)).toBeLessThan(1.25);
    },
  );

  it.each(FILTER_IDS.filter(filterId => filterId !== 'sepia'))(
    '%s keeps white within 24 levels of neutral',
    async filterId => {
      expect(computeChroma(await gradePixel(NEAR_WHITE, {filterId}))).toBeLessThanOrEqual(24);
    },
  );

  it('Pastel adds no lilac to a shadow', async () => {
    const [red, green] = await gradePixel([20, 20, 20], {filterId: 'pastel'});

    expect(green).toBeGreaterThanOrEqual(red);
  });

  it('Noir stays monochrome under Exposure, Contrast, Saturation and grain', async () => {
    const options = {exposure: 40, contrast: 100, saturation: 100, grain: 100};
    const pixels = await gradeBitmap(COLOR_CHART, {filterId: 'noir', ...options});

    expect(Math.max(...pixels.map(computeChroma))).toBe(0);
  });
});

describe('the sliders', () => {
  it('Exposure +100 brightens grey', async () => {
    expect(await gradePixel(GREY, {exposure: 100})).toEqual([157, 157, 157]);
  });

  it('Exposure +100 adds one level of a grey ramp to pure white', async () => {
    const pixels = await gradeBitmap(GREY_RAMP, {exposure: 100});

    expect(pixels.filter(([red]) => red === 255)).toHaveLength(2);
  });

  it('Exposure -100 dims white', async () => {
    expect(await gradePixel([255, 255, 255], {exposure: -100})).toEqual([217, 217, 217]);
  });

  it('Warmth moves grey toward amber', async () => {
    expect(await gradePixel(GREY, {warmth: 100})).toEqual([117, 100, 82]);
  });

  it.each([-100, 100])('Warmth %d makes no grey green', async warmth => {
    const pixels = await gradeBitmap(GREY_RAMP, {warmth});

    const greenExcess = pixels.map(([red, green, blue]) => green - (red + blue) / 2);
    expect(Math.max(...greenExcess)).toBeLessThanOrEqual(2);
  });

  it('Warmth tones Noir', async () => {
    const [red, , blue] = await gradePixel(GREY, {filterId: 'noir', warmth: 100});

    expect(red - blue).toBeGreaterThan(30);
  });

  it('Contrast moves a pixel away from middle grey', async () => {
    expect(await gradePixel(GREY, {contrast: 100})).toEqual([87, 87, 87]);
  });

  it('Saturation -100 leaves only the luminance', async () => {
    expect(await gradePixel(BROWN_SKIN, {saturation: -100})).toEqual([126, 126, 126]);
  });
});

it('exports what the canvas shows with a filter, the sliders and grain', async () => {
  await expectCanvasToMatchExport({
    filter: createFilter('vintage'),
    adjust: {exposure: 30, warmth: -40, contrast: 50, saturation: 20},
  });
});
