import fc from 'fast-check';
import {computeHandleOffsets, dragResizeHandle} from '../../src/project/stickerHandles';
import {createStickerParams} from '../support/edits';
import {PROPERTY_OPTIONS} from './arbitraries';

const HANDLE_EDGE = 44;
const VIEW_SIZE = {width: 390, height: 420};
const SQUARE_RECT = {x: 12, y: 27, width: 366, height: 366};
const PANORAMA_RECT = {x: 12, y: 180, width: 366, height: 60};

const fractionArbitrary = fc.nat(100).map(percent => percent / 100);
const stickerArbitrary = fc
  .record({
    x: fractionArbitrary,
    y: fractionArbitrary,
    scale: fc.integer({min: 20, max: 150}).map(percent => percent / 100),
    rotation: fractionArbitrary.map(fraction => fraction * 2 * Math.PI),
  })
  .map(createStickerParams);

it('puts the handles outside the top left and bottom right corners', () => {
  const sticker = createStickerParams({scale: 0.2});

  expect(computeHandleOffsets(sticker, SQUARE_RECT, VIEW_SIZE, HANDLE_EDGE)).toEqual({
    remove: {x: -44, y: -44},
    resize: {x: 44, y: 44},
  });
});

it("moves the remove handle to a free corner when the sticker is in the view's corner", () => {
  const sticker = createStickerParams({x: 0, y: 0, scale: 0.2});

  expect(computeHandleOffsets(sticker, SQUARE_RECT, VIEW_SIZE, HANDLE_EDGE).remove).toEqual({
    x: 44,
    y: -5,
  });
});

it.each([
  ['a square photo', SQUARE_RECT],
  ['a panorama', PANORAMA_RECT],
])(
  'leaves the middle of a sticker on %s free, and keeps the handles apart',
  (_photo, outputRect) => {
    fc.assert(
      fc.property(stickerArbitrary, sticker => {
        const {remove, resize} = computeHandleOffsets(sticker, outputRect, VIEW_SIZE, HANDLE_EDGE);

        const gap = {x: remove.x - resize.x, y: remove.y - resize.y};
        for (const {x, y} of [remove, resize, gap]) {
          expect(Math.max(Math.abs(x), Math.abs(y))).toBeGreaterThanOrEqual(HANDLE_EDGE - 1);
        }
      }),
      {...PROPERTY_OPTIONS, numRuns: 2000},
    );
  },
);

it('grows and turns the sticker with its resize handle', () => {
  const outputSize = {width: 1000, height: 1000};

  const dragged = dragResizeHandle(
    createStickerParams(),
    {x: 172, y: 172},
    {x: -494, y: 150},
    outputSize,
  );

  expect(dragged).toMatchObject({scale: expect.closeTo(2), rotation: expect.closeTo(Math.PI / 2)});
});
