import {createSticker} from '../../src/project/createSticker';
import {flipCrop} from '../../src/project/cropEditing';
import {type Crop, NO_CROP} from '../../src/project/cropParams';
import {
  anchorSticker,
  createStickerLayout,
  findStickerAt,
  listStickerCopies,
  type StickerLayout,
} from '../../src/project/stickerLayout';
import type {StickerParams} from '../../src/project/stickerParams';
import {createCropOnlyEdits} from '../../src/project/visibleEdits';
import {computeStickerLayout} from '../../src/renderer/stickers/computeStickerLayout';
import {createStickerParams} from '../support/edits';

const PHOTO_SIZE = {width: 2000, height: 1000};
const PHOTO_RECT = {x: 0, y: 0, ...PHOTO_SIZE};

function createLayout(crop: Crop = NO_CROP): StickerLayout {
  return computeStickerLayout(createCropOnlyEdits(PHOTO_SIZE, crop));
}

/** The photo at the top, and a border of the same size below it. */
const BORDER_LAYOUT = createStickerLayout(createCropOnlyEdits(PHOTO_SIZE, NO_CROP), {
  size: {width: 2000, height: 2000},
  slots: [{rect: PHOTO_RECT}],
});

describe('anchorSticker', () => {
  it('anchors a sticker whose centre is on the photo to the photo', () => {
    const sticker = anchorSticker(createStickerParams({y: 0.25}), BORDER_LAYOUT);

    expect(sticker).toMatchObject({anchor: 'photo', x: 0.5, y: 0.5, scale: 2});
  });

  it('anchors a sticker whose centre is on the border to the output', () => {
    const sticker = anchorSticker(createStickerParams({y: 0.75}), BORDER_LAYOUT);

    expect(sticker).toMatchObject({anchor: 'output', x: 0.5, y: 0.75, scale: 1});
  });
});

describe('listStickerCopies', () => {
  const sticker = createStickerParams({anchor: 'photo', x: 0.25, y: 0.25, rotation: 0.5});

  it('mirrors the position and the tilt with the photo', () => {
    expect(listStickerCopies(sticker, createLayout(flipCrop(NO_CROP)))).toMatchObject([
      {sticker: {x: 0.75, y: 0.25, scale: 1, rotation: -0.5}, clip: null},
    ]);
  });

  it('keeps the size relative to the subject through a crop', () => {
    const layout = createLayout({...NO_CROP, rect: {x: 0, y: 0, w: 0.5, h: 0.5}});

    expect(listStickerCopies(sticker, layout)).toMatchObject([
      {sticker: {x: 0.5, y: 0.5, scale: 2}},
    ]);
  });

  it('is empty for a sticker that is cropped away', () => {
    const layout = createLayout({...NO_CROP, rect: {x: 0.5, y: 0, w: 0.5, h: 1}});

    expect(listStickerCopies(sticker, layout)).toEqual([]);
  });
});

describe('findStickerAt', () => {
  const layout = createLayout();

  it('returns the topmost of overlapping stickers', () => {
    const stickers = [createStickerParams(), createStickerParams({instanceId: 'second'})];

    expect(findStickerAt(stickers, layout, {x: 1000, y: 500}, 0)?.instanceId).toBe('second');
  });

  it("follows the sticker's rotation", () => {
    const sticker = createStickerParams({rotation: Math.PI / 8});

    expect(findStickerAt([sticker], layout, {x: 1075, y: 680}, 0)).toBe(sticker);
    expect(findStickerAt([sticker], layout, {x: 1180, y: 575}, 0)).toBeUndefined();
  });

  it('widens a small sticker to minEdge', () => {
    const sticker = createStickerParams({scale: 0.2});

    expect(findStickerAt([sticker], layout, {x: 1049, y: 500}, 100)).toBe(sticker);
    expect(findStickerAt([sticker], layout, {x: 1051, y: 500}, 100)).toBeUndefined();
  });
});

describe('createSticker', () => {
  const layout = createLayout();

  it('starts the first sticker on the photo, near its top right corner', () => {
    expect(createSticker('daisy', [], layout)).toMatchObject({
      anchor: 'photo',
      x: 0.8875,
      y: 0.225,
      scale: 1,
      rotation: 0,
    });
  });

  it('starts upright on a turned and flipped photo', () => {
    const turnedLayout = createLayout({...NO_CROP, quarterTurnCount: 1, isFlipped: true});

    const [copy] = listStickerCopies(createSticker('daisy', [], turnedLayout), turnedLayout);

    expect(copy!.sticker.rotation).toBeCloseTo(0, 9);
  });

  it('does not hide a sticker after an earlier one was removed', () => {
    const heart = createSticker('heart', [], layout);
    const daisy = createSticker('daisy', [heart], layout);

    const smiley = createSticker('smiley', [daisy], layout);

    expect([daisy, smiley]).toMatchObject([
      {x: 0.1125, y: 0.225},
      {x: 0.8875, y: 0.225},
    ]);
  });

  it('gives each of 50 stickers its own position', () => {
    const stickers: StickerParams[] = [];
    while (stickers.length < 50) {
      stickers.push(createSticker('heart', stickers, layout));
    }

    expect(new Set(stickers.map(({x, y}) => `${x} ${y}`)).size).toBe(50);
  });
});
