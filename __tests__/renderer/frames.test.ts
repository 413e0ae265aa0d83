import {EFFECT_IDS, FRAME_IDS, type FrameId, type FrameOption} from '../../src/catalog/frames';
import {createFrame, type FrameParams, hasFrameOption} from '../../src/project/frameParams';
import type {Rect} from '../../src/project/geometry';
import {
  type Bitmap,
  computeMeanDifference,
  convertToSharp,
  createBitmap,
  createQuadrantBitmap,
  getPixel,
  GREEN,
  RED,
} from '../support/pixels';
import {renderScene} from '../support/scenes';

/** `edgePx` is the width of the inner shadow or of the rounded corners on `photo`. */
const BORDERED_FRAMES: {frameId: FrameId; x: number; y: number; edgePx: number}[] = [
  {frameId: 'instant-film', x: 7, y: 8, edgePx: 1},
  {frameId: 'film-strip', x: 6, y: 20, edgePx: 1},
  {frameId: 'booth-strip', x: 7, y: 7, edgePx: 0},
  {frameId: 'instant-black', x: 7, y: 8, edgePx: 1},
  {frameId: 'medium-format', x: 11, y: 8, edgePx: 1},
  {frameId: 'slide-mount', x: 19, y: 39, edgePx: 3},
  {frameId: 'contact-sheet', x: 29, y: 31, edgePx: 0},
  {frameId: 'super-8', x: 27, y: 10, edgePx: 4},
  {frameId: 'cinema-bars', x: 0, y: 18, edgePx: 0},
  {frameId: 'gallery-mat', x: 23, y: 23, edgePx: 0},
  {frameId: 'deckle-edge', x: 17, y: 17, edgePx: 0},
  {frameId: 'postage-stamp', x: 16, y: 16, edgePx: 0},
  {frameId: 'taped-print', x: 20, y: 20, edgePx: 0},
];

const photo = createBitmap({width: 140, height: 100}, (x, y) => [
  (x * 37) % 256,
  (y * 59) % 256,
  90,
]);

const PHOTOS_BY_RATIO = {
  '1:5': createQuadrantBitmap({width: 41, height: 205}),
  '9:16': createQuadrantBitmap({width: 63, height: 112}),
  '1:1': createQuadrantBitmap({width: 77, height: 77}),
  '16:9': createQuadrantBitmap({width: 112, height: 63}),
  '5:1': createQuadrantBitmap({width: 205, height: 41}),
};

function countTranslucentPixels({pixels}: Bitmap): number {
  return pixels.filter((value, index) => index % 4 === 3 && value < 255).length;
}

async function cropBitmap(bitmap: Bitmap, {x, y, width, height}: Rect): Promise<Bitmap> {
  const pixels = await convertToSharp(bitmap)
    .extract({left: x, top: y, width, height})
    .raw()
    .toBuffer();
  return {width, height, pixels};
}

describe.each(Object.entries(PHOTOS_BY_RATIO))('on a %s photo', (_ratio, ratioPhoto) => {
  it.each(FRAME_IDS)('%s is opaque at a fractional scale', async frameId => {
    const output = await renderScene(ratioPhoto, {frame: createFrame(frameId), scale: 0.63});

    expect(countTranslucentPixels(output)).toBe(0);
  });
});

it.each(FRAME_IDS)('%s is opaque on a photo that is one pixel high', async frameId => {
  const output = await renderScene(createQuadrantBitmap({width: 600, height: 1}), {
    frame: createFrame(frameId),
  });

  expect(countTranslucentPixels(output)).toBe(0);
});

it.each(BORDERED_FRAMES)(
  '$frameId leaves the pixels of the photo intact',
  async ({frameId, x, y, edgePx}) => {
    const size = {width: photo.width - 2 * edgePx, height: photo.height - 2 * edgePx};

    const output = await renderScene(photo, {frame: createFrame(frameId)});

    const actual = await cropBitmap(output, {x: x + edgePx, y: y + edgePx, ...size});
    const expected = await cropBitmap(photo, {x: edgePx, y: edgePx, ...size});
    expect(computeMeanDifference(actual, expected)).toBe(0);
  },
);

it.each([0.71, 0.83, 0.97])('leaves no seam between photo and border at scale %d', async scale => {
  const output = await renderScene(
    createBitmap(photo, () => GREEN),
    {frame: createFrame('taped-print'), scale},
  );

  const row = Array.from({length: output.width}, (_pixel, x) =>
    getPixel(output, x, output.height / 2).join(),
  );
  expect(row[row.indexOf('0,255,0') - 1]).toBe('253,251,246');
  expect(row[row.lastIndexOf('0,255,0') + 1]).toBe('253,251,246');
});

it.each(EFFECT_IDS)('%s keeps the size of the photo', async frameId => {
  expect(await renderScene(photo, {frame: createFrame(frameId)})).toMatchObject({
    width: 140,
    height: 100,
  });
});

it.each(FRAME_IDS)('%s is identical for the same seed', async frameId => {
  const first = await renderScene(photo, {frame: createFrame(frameId), randomSeed: 5});
  const second = await renderScene(photo, {frame: createFrame(frameId), randomSeed: 5});

  expect(computeMeanDifference(first, second)).toBe(0);
});

it('has other random marks for another seed', async () => {
  const first = await renderScene(photo, {frame: createFrame('light-leak'), randomSeed: 5});
  const second = await renderScene(photo, {frame: createFrame('light-leak'), randomSeed: 6});

  expect(computeMeanDifference(first, second)).toBeGreaterThan(0);
});

it.each<[FrameOption, Partial<FrameParams>]>([
  ['date', {date: {mode: 'picked', day: '2028-11-23'}}],
  ['date', {date: {mode: 'none'}}],
  ['caption', {caption: 'Lisbon'}],
  ['shuffle', {shuffleCount: 1}],
])('offers %s for exactly the frames that %j changes', async (option, change) => {
  const changedIds: FrameId[] = [];
  for (const frameId of FRAME_IDS) {
    const first = await renderScene(photo, {frame: createFrame(frameId)});
    const second = await renderScene(photo, {frame: {...createFrame(frameId), ...change}});
    if (computeMeanDifference(first, second) > 0) {
      changedIds.push(frameId);
    }
  }

  expect(changedIds).toEqual(FRAME_IDS.filter(id => hasFrameOption(createFrame(id), option)));
});

it('draws a different picture for each frame and for none', async () => {
  const outputs = await Promise.all(
    [...FRAME_IDS, 'none' as const].map(frameId =>
      renderScene(photo, {frame: createFrame(frameId)}),
    ),
  );

  expect(new Set(outputs.map(({pixels}) => Buffer.from(pixels).toString('base64'))).size).toBe(20);
});

it('gives a white edge a magenta fringe above the VHS tracking band', async () => {
  const edgePhoto = createBitmap({width: 500, height: 500}, x =>
    x < 250 ? [255, 255, 255] : [0, 0, 0],
  );

  const output = await renderScene(edgePhoto, {frame: createFrame('vhs')});

  expect(getPixel(output, 251, 344)).toEqual([255, 0, 255]);
});

describe('with a black and white filter', () => {
  const redPhoto = createBitmap(photo, () => RED);
  const filter = {filterId: 'noir', strength: 100, grain: 0, isGrainCustom: false} as const;

  it('leaves the colour of the frame unchanged', async () => {
    const filtered = await renderScene(redPhoto, {frame: createFrame('postage-stamp'), filter});
    const unfiltered = await renderScene(redPhoto, {frame: createFrame('postage-stamp')});

    expect(getPixel(filtered, 2, 2)).toEqual(getPixel(unfiltered, 2, 2));
  });

  it('filters all three photos of a booth strip', async () => {
    const output = await renderScene(redPhoto, {frame: createFrame('booth-strip'), filter});

    const centerPixels = [57, 162, 267].map(y => getPixel(output, 77, y));
    expect(centerPixels.map(([red, green]) => red - green)).toEqual([0, 0, 0]);
  });
});
