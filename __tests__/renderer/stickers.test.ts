import {STICKER_IDS, type StickerId} from '../../src/catalog/stickers';
import {createFrame} from '../../src/project/frameParams';
import {createStickerParams} from '../support/edits';
import {
  type Bitmap,
  BLUE,
  countGreenPixels,
  createBitmap,
  getPixel,
  GREEN,
  type Pixel,
  WHITE,
} from '../support/pixels';
import {renderScene, type SceneOptions} from '../support/scenes';

const EDGE_PX = 120;
const photo = createBitmap({width: EDGE_PX, height: EDGE_PX}, () => BLUE);

/** The sticker's square covers the photo exactly. */
function renderSticker(stickerId: StickerId): Promise<Bitmap> {
  return renderScene(photo, {stickers: [createStickerParams({stickerId, scale: 10 / 3})]});
}

function getColumn(bitmap: Bitmap, x: number): Pixel[] {
  return Array.from({length: bitmap.height}, (_pixel, y) => getPixel(bitmap, x, y));
}

function getRow(bitmap: Bitmap, y: number): Pixel[] {
  return Array.from({length: bitmap.width}, (_pixel, x) => getPixel(bitmap, x, y));
}

function isWhite(pixel: Pixel): boolean {
  return pixel.every(value => value === 255);
}

describe.each(STICKER_IDS)('%s', stickerId => {
  it('has a white outline', async () => {
    const column = getColumn(await renderSticker(stickerId), 54);

    // A slanted edge is antialiased over its first two pixels.
    const edgeY = column.findIndex(([red]) => red > 128);
    expect(column.slice(edgeY + 2, edgeY + 4)).toEqual([WHITE, WHITE]);
  });

  it('casts a shadow below its outline', async () => {
    const column = getColumn(await renderSticker(stickerId), 54);

    const blueValues = column.slice(column.findLastIndex(isWhite)).map(pixel => pixel[2]);
    expect(Math.min(...blueValues)).toBeLessThan(225);
  });

  it('stays inside its square', async () => {
    const output = await renderSticker(stickerId);

    const edgePixels = [0, EDGE_PX - 1].flatMap(index => [
      ...getRow(output, index),
      ...getColumn(output, index),
    ]);
    expect(new Set(edgePixels.map(String))).toEqual(new Set(['0,0,255']));
  });
});

it('draws a different picture for each sticker', async () => {
  const outputs = await Promise.all(STICKER_IDS.map(renderSticker));

  expect(new Set(outputs.map(({pixels}) => pixels.join())).size).toBe(8);
});

it('has an edge of at most one blended pixel at scale 5', async () => {
  const widePhoto = createBitmap({width: 720, height: 480}, () => BLUE);

  const output = await renderScene(widePhoto, {
    stickers: [createStickerParams({stickerId: 'smiley', scale: 5})],
  });

  const row = getRow(output, 240);
  expect(row.findIndex(isWhite) - row.findIndex(([red]) => red > 16)).toBeLessThanOrEqual(1);
});

describe('render order', () => {
  const heart = createStickerParams({stickerId: 'heart', scale: 3});

  it('does not apply the filter to a sticker', async () => {
    const filtered = await renderScene(photo, {
      stickers: [heart],
      filter: {filterId: 'sepia', strength: 100, grain: 0, isGrainCustom: false},
    });
    const unfiltered = await renderScene(photo, {stickers: [heart]});

    expect(getPixel(filtered, 60, 60)).toEqual(getPixel(unfiltered, 60, 60));
  });

  it('draws a sticker over the frame', async () => {
    const output = await renderScene(photo, {
      frame: createFrame('cinema-bars'),
      stickers: [{...heart, y: 0}],
    });

    const [redOverBlackBar] = getPixel(output, 60, 2);
    expect(redOverBlackBar).toBeGreaterThan(200);
  });

  it('draws a later sticker over an earlier one', async () => {
    const stacked = await renderScene(photo, {
      stickers: [createStickerParams({stickerId: 'smiley', scale: 3}), heart],
    });
    const heartOnly = await renderScene(photo, {stickers: [heart]});

    expect(getPixel(stacked, 60, 60)).toEqual(getPixel(heartOnly, 60, 60));
  });
});

describe('a sticker on the photo', () => {
  const photoWithFace = createBitmap({width: 160, height: 120}, (x, y) =>
    Math.hypot(x - 56, y - 42) < 10 ? GREEN : BLUE,
  );
  const smiley = createStickerParams({stickerId: 'smiley', anchor: 'photo', x: 0.35, y: 0.35});

  it.each<[string, SceneOptions]>([
    ['a flip', {crop: {isFlipped: true}}],
    ['a 1:1 crop', {crop: {ratio: '1:1', rect: {x: 0.25, y: 0, w: 0.75, h: 1}}}],
    ['Slide Mount', {frame: createFrame('slide-mount')}],
    ['the three copies of Booth Strip', {frame: createFrame('booth-strip')}],
  ])('still covers a face after %s', async (_edit, options) => {
    const uncovered = await renderScene(photoWithFace, options);

    const covered = await renderScene(photoWithFace, {...options, stickers: [smiley]});

    expect(countGreenPixels(uncovered)).toBeGreaterThan(200);
    expect(countGreenPixels(covered)).toBe(0);
  });

  it.each([
    ['overlaps the border while its centre shows', 0.34, true],
    ['is clipped to the photo when its centre is cropped away', 0.36, false],
  ])('%s', async (_title, cropLeft, expectedOverlap) => {
    const options = {
      crop: {rect: {x: cropLeft, y: 0, w: 0.6, h: 1}},
      frame: createFrame('instant-film'),
    };
    const plain = await renderScene(photoWithFace, options);

    const output = await renderScene(photoWithFace, {...options, stickers: [smiley]});

    const hasChangedColumn = (x: number): boolean =>
      getColumn(output, x).join() !== getColumn(plain, x).join();
    expect({photo: hasChangedColumn(10), border: hasChangedColumn(2)}).toEqual({
      photo: true,
      border: expectedOverlap,
    });
  });
});
