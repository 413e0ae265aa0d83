import {Skia} from '@shopify/react-native-skia';
import {BORDER_IDS, EFFECT_IDS, type EffectId, FRAME_OPTIONS} from '../../src/catalog/frames';
import {createFrame, type FrameParams, NO_FRAME} from '../../src/project/frameParams';
import type {Rect} from '../../src/project/geometry';
import {createArray} from '../../src/renderer/drawing/createArray';
import {
  type Bitmap,
  computeMeanDifference,
  createBitmap,
  createQuadrantBitmap,
  getPixel,
} from '../support/pixels';
import {renderScene} from '../support/scenes';

import * as textDrawing from '../../src/renderer/drawing/text';

const blackPhoto = createBitmap({width: 200, height: 200}, () => [0, 0, 0]);

/** Returns the red channel of the pixels in `rect`, row by row. */
function listRedRows(bitmap: Bitmap, rect: Rect): number[][] {
  return createArray(rect.height, y =>
    createArray(rect.width, x => getPixel(bitmap, rect.x + x, rect.y + y)[0]),
  );
}

function findMaxRed(bitmap: Bitmap, rect: Rect): number {
  return Math.max(...listRedRows(bitmap, rect).map(row => Math.max(...row)));
}

function createEffectFrame(effectId: EffectId, amount: number): FrameParams {
  return {...NO_FRAME, effects: [{effectId, amount}]};
}

async function listPrintedTexts(frame: FrameParams): Promise<string[]> {
  const drawText = jest.spyOn(textDrawing, 'drawText').mockClear();
  await renderScene(blackPhoto, {frame, capturedAt: '2019-07-04T23:30:00'});
  return [...new Set(drawText.mock.calls.map(([, text]) => text))];
}

it('draws Light Leak, Date Stamp and Instant Film together', async () => {
  const frame = createFrame('light-leak', 'date-stamp', 'instant-film');

  const output = await renderScene(blackPhoto, {frame});

  const areas = {
    leak: {x: 18, y: 60, width: 10, height: 40},
    stamp: {x: 120, y: 186, width: 80, height: 16},
    border: {x: 100, y: 230, width: 10, height: 10},
    middle: {x: 110, y: 100, width: 10, height: 10},
  };
  const litAreas = Object.entries(areas).filter(([, rect]) => findMaxRed(output, rect) > 200);
  expect(litAreas.map(([name]) => name)).toEqual(['leak', 'stamp', 'border']);
});

it('draws an effect on each photo of a booth strip', async () => {
  const output = await renderScene(blackPhoto, {frame: createFrame('booth-strip', 'film-burn')});

  const clearFilm = [255, 250, 236];
  expect([114, 325, 535].map(y => getPixel(output, 210, y))).toEqual([
    clearFilm,
    clearFilm,
    clearFilm,
  ]);
});

it.each(EFFECT_IDS)('keeps %s off the border', async effectId => {
  const bottomBar = {x: 0, y: 236, width: 200, height: 36};

  const layered = await renderScene(blackPhoto, {frame: createFrame('cinema-bars', effectId)});
  const plain = await renderScene(blackPhoto, {frame: createFrame('cinema-bars')});

  expect(listRedRows(layered, bottomBar)).toEqual(listRedRows(plain, bottomBar));
});

describe('Amount', () => {
  it.each(['light-leak', 'dust-and-scratches', 'film-burn'] as const)(
    'removes %s at 0',
    async effectId => {
      const photo = createQuadrantBitmap({width: 80, height: 80});

      const output = await renderScene(photo, {frame: createEffectFrame(effectId, 0)});

      expect(computeMeanDifference(output, photo)).toBe(0);
    },
  );

  it('halves the light of Film Burn at 50', async () => {
    const output = await renderScene(blackPhoto, {frame: createEffectFrame('film-burn', 50)});

    expect(getPixel(output, 198, 100)[1]).toBe(125);
  });

  it('keeps the lettering of VHS at 0', async () => {
    const output = await renderScene(blackPhoto, {frame: createEffectFrame('vhs', 0)});

    expect(findMaxRed(output, {x: 10, y: 10, width: 50, height: 25})).toBeGreaterThan(200);
  });
});

describe('lettering', () => {
  // The seven-segment typeface draws "!" as a blank digit.
  it('stamps the day of the capture', async () => {
    expect(await listPrintedTexts(createFrame('date-stamp'))).toEqual(['19!7!04']);
  });

  it('shows the time of the capture on VHS', async () => {
    expect(await listPrintedTexts(createFrame('vhs'))).toEqual([
      'PLAY',
      'SP',
      'PM 11:30',
      'JUL. 04 2019',
    ]);
  });

  it('leaves the corners to Camcorder when VHS is on too', async () => {
    expect(await listPrintedTexts(createFrame('vhs', 'camcorder'))).not.toContain('PLAY');
  });

  it.each(BORDER_IDS.filter(id => FRAME_OPTIONS[id].includes('caption')))(
    'replaces the brand of %s with the caption',
    async borderId => {
      const texts = await listPrintedTexts({...createFrame(borderId), caption: 'Lisbon'});

      expect(texts.join()).not.toContain('SAFELIGHT');
    },
  );

  it.each(['W'.repeat(40), 'آخر يوم في لشبونة'.repeat(2), '🌊'.repeat(20)])(
    'shrinks the caption %s to the width of the photo',
    async caption => {
      const output = await renderScene(blackPhoto, {
        frame: {...createFrame('instant-black'), caption},
      });

      const isInked = (x: number, width: number): boolean =>
        findMaxRed(output, {x, y: 222, width, height: 36}) > 90;
      expect([isInked(2, 12), isInked(14, 200), isInked(214, 11)]).toEqual([false, true, false]);
    },
  );

  it("draws a caption with a phone's paragraph builder, which has no dispose method", async () => {
    const makeBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
    jest
      .spyOn(Skia.ParagraphBuilder, 'Make')
      .mockImplementationOnce((...args) => Object.assign(makeBuilder(...args), {dispose: null}));

    const output = await renderScene(blackPhoto, {
      frame: {...createFrame('instant-black'), caption: 'Lisbon'},
    });

    expect(findMaxRed(output, {x: 14, y: 222, width: 200, height: 36})).toBeGreaterThan(90);
  });
});

describe('Dust & Scratches', () => {
  const frame = createFrame('dust-and-scratches');

  it.each([1, 2, 3, 4, 5])('keeps clear of the middle with seed %d', async randomSeed => {
    const output = await renderScene(blackPhoto, {frame, randomSeed});

    expect(findMaxRed(output, {x: 60, y: 44, width: 80, height: 92})).toBeLessThan(8);
  });

  it('has grain on every row, not on some rows like linen', async () => {
    const grayPhoto = createBitmap({width: 900, height: 900}, () => [128, 128, 128]);

    const output = await renderScene(grayPhoto, {frame});

    const rowDeviations = listRedRows(output, {x: 300, y: 400, width: 300, height: 40}).map(
      row => row.reduce((sum, value) => sum + Math.abs(value - 128), 0) / row.length,
    );
    expect(Math.min(...rowDeviations)).toBeGreaterThan(0.6 * Math.max(...rowDeviations));
  });
});
