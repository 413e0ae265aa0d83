import fc from 'fast-check';
import {ASPECT_RATIOS, CROP_RATIOS} from '../../src/catalog/cropRatios';
import {computeCroppedSize, rotateSize} from '../../src/project/crop';
import {
  applyCropRatio,
  dragCrop,
  findCropHandle,
  flipCrop,
  rotateCrop,
} from '../../src/project/cropEditing';
import {type Crop, NO_CROP} from '../../src/project/cropParams';
import type {Size} from '../../src/project/geometry';
import {PROPERTY_OPTIONS} from './arbitraries';

const MIN_SIZE = {width: 0.125, height: 0.125};
const IMAGE_SIZE = {width: 4032, height: 3024};
const SEQUENCE_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 500};

type CropAction = (crop: Crop, imageSize: Size) => Crop;

const edgeArbitrary = fc.constantFrom(-1, 0, 1);
const deltaArbitrary = fc.double({min: -1.5, max: 1.5, noNaN: true});
const actionArbitrary = fc.oneof(
  fc.constantFrom<CropAction>(rotateCrop, flipCrop),
  fc.constantFrom(...CROP_RATIOS).map(
    (ratio): CropAction =>
      (crop, size) =>
        applyCropRatio(crop, ratio, size),
  ),
  fc
    .tuple(
      fc.record({x: edgeArbitrary, y: edgeArbitrary}),
      fc.record({x: deltaArbitrary, y: deltaArbitrary}),
    )
    .map(
      ([handle, delta]): CropAction =>
        crop =>
          dragCrop(crop, handle, delta, MIN_SIZE),
    ),
);
const edgeLengthArbitrary = fc.integer({min: 200, max: 8192});
const editedCropArbitrary = fc
  .tuple(
    fc.record({width: edgeLengthArbitrary, height: edgeLengthArbitrary}),
    fc.array(actionArbitrary, {maxLength: 30}),
  )
  .map(([size, actions]) => ({
    size,
    crop: actions.reduce((crop, action) => action(crop, size), NO_CROP),
  }));

it('keeps the rect inside the image through any sequence of crop actions', () => {
  fc.assert(
    fc.property(editedCropArbitrary, ({crop: {rect}}) => {
      expect(Math.min(rect.x, rect.y)).toBeGreaterThan(-1e-9);
      expect(Math.max(rect.x + rect.w, rect.y + rect.h)).toBeLessThan(1 + 1e-9);
      expect(Math.min(rect.w, rect.h)).toBeGreaterThan(0);
    }),
    SEQUENCE_OPTIONS,
  );
});

it('keeps a fixed ratio through any sequence of crop actions', () => {
  fc.assert(
    fc.property(editedCropArbitrary, ({crop, size}) => {
      fc.pre(crop.ratio !== 'free');
      const uprightSize = {width: crop.rect.w * size.width, height: crop.rect.h * size.height};
      const {width, height} = rotateSize(uprightSize, crop.quarterTurnCount);
      expect(width / height).toBeCloseTo(ASPECT_RATIOS[crop.ratio]!, 6);
    }),
    SEQUENCE_OPTIONS,
  );
});

it('selects the largest centred rect of a ratio', () => {
  expect(applyCropRatio(NO_CROP, '1:1', IMAGE_SIZE).rect).toEqual({x: 0.125, y: 0, w: 0.75, h: 1});
});

it('swaps the pixel size of a manual crop when it rotates', () => {
  expect(computeCroppedSize(rotateCrop(NO_CROP, IMAGE_SIZE), IMAGE_SIZE)).toEqual({
    width: 3024,
    height: 4032,
  });
});

it('keeps the opposite corner in place during a corner drag', () => {
  const {rect} = dragCrop(NO_CROP, {x: -1, y: -1}, {x: 0.25, y: 0.5}, MIN_SIZE);

  expect(rect).toEqual({x: 0.25, y: 0.5, w: 0.75, h: 0.5});
});

it('stops an edge at the minimum size', () => {
  expect(dragCrop(NO_CROP, {x: 1, y: 0}, {x: -2, y: 0}, MIN_SIZE).rect.w).toBe(0.125);
});

it('maps a drag of the right edge of a rotated image to the top of the base', () => {
  const rotated = rotateCrop(NO_CROP, IMAGE_SIZE);

  const {rect} = dragCrop(rotated, {x: 1, y: 0}, {x: -0.25, y: 0}, MIN_SIZE);

  expect(rect).toEqual({x: 0, y: 0.25, w: 1, h: 0.75});
});

it.each([
  [
    {x: 95, y: 105},
    {x: -1, y: -1},
  ],
  [
    {x: 310, y: 200},
    {x: 1, y: 0},
  ],
  [
    {x: 200, y: 200},
    {x: 0, y: 0},
  ],
  [{x: 200, y: 330}, null],
])('maps a touch at %j to the handle %j', (point, expectedHandle) => {
  expect(findCropHandle(point, {x: 100, y: 100, width: 200, height: 200}, 24)).toEqual(
    expectedHandle,
  );
});
