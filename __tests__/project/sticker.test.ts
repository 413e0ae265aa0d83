import {computeStickerEdge, constrainSticker, hasEnteredSnap} from '../../src/project/sticker';
import {createStickerParams} from '../support/edits';

const OUTPUT_SIZE = {width: 2000, height: 1000};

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
    expect(constrainSticker(createStickerParams(input), 1)).toMatchObject(expected);
  });

  it('keeps the scale of a sticker that a crop has enlarged past the limit', () => {
    expect(constrainSticker(createStickerParams({scale: 9}), 8).scale).toBe(8);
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
