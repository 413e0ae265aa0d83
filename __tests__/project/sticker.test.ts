import {
  computeStickerEdge,
  constrainSticker,
  createSticker,
  findStickerAt,
  hasEnteredSnap,
} from '../../src/project/sticker';
import {createStickerParams} from '../support/edits';

const OUTPUT_SIZE = {width: 2000, height: 1000};

it('starts the first sticker at the centre', () => {
  expect(createSticker('daisy', 0)).toMatchObject({x: 0.5, y: 0.5, scale: 1, rotation: 0});
});

it('offsets the second sticker from the first', () => {
  expect(createSticker('daisy', 1)).toMatchObject({x: 0.58, y: 0.58});
});

it("sizes a sticker by the output's short edge", () => {
  expect(computeStickerEdge(createStickerParams({scale: 2}), OUTPUT_SIZE)).toBe(600);
});

describe('constrainSticker', () => {
  it.each([
    ['keeps the centre inside the output', {x: -0.3, y: 1.4}, {x: 0, y: 1}],
    ['limits the scale to 0.2', {scale: 0.01}, {scale: 0.2}],
    ['limits the scale to 5', {scale: 9}, {scale: 5}],
    ['snaps only the coordinate that is near the centre', {x: 0.51, y: 0.55}, {x: 0.5, y: 0.55}],
    ['snaps to a near right angle', {rotation: -1.53}, {rotation: -Math.PI / 2}],
    ['keeps any other angle', {rotation: 0.2}, {rotation: 0.2}],
  ])('%s', (_title, input, expected) => {
    expect(constrainSticker(createStickerParams(input))).toMatchObject(expected);
  });
});

describe('hasEnteredSnap', () => {
  it.each([
    [true, 'on reaching a centre line', {x: 0.4}, {x: 0.5}],
    [true, 'on reaching a right angle', {rotation: 1.4}, {rotation: Math.PI / 2}],
    [false, 'along a centre line', {y: 0.2}, {y: 0.3}],
    [false, 'on leaving a right angle', {rotation: 0}, {rotation: 0.2}],
  ])('is %s %s', (expected, _condition, previous, next) => {
    expect(hasEnteredSnap(createStickerParams(previous), createStickerParams(next))).toBe(expected);
  });
});

describe('findStickerAt', () => {
  it('returns the topmost of overlapping stickers', () => {
    const stickers = [createStickerParams(), createStickerParams({instanceId: 'second'})];

    expect(findStickerAt(stickers, {x: 1000, y: 500}, OUTPUT_SIZE, 0)?.instanceId).toBe('second');
  });

  it("follows the sticker's rotation", () => {
    const sticker = createStickerParams({rotation: Math.PI / 8});

    expect(findStickerAt([sticker], {x: 1075, y: 680}, OUTPUT_SIZE, 0)).toBe(sticker);
    expect(findStickerAt([sticker], {x: 1180, y: 575}, OUTPUT_SIZE, 0)).toBeUndefined();
  });

  it('widens a small sticker to minEdge', () => {
    const sticker = createStickerParams({scale: 0.2});

    expect(findStickerAt([sticker], {x: 1049, y: 500}, OUTPUT_SIZE, 100)).toBe(sticker);
    expect(findStickerAt([sticker], {x: 1051, y: 500}, OUTPUT_SIZE, 100)).toBeUndefined();
  });
});
