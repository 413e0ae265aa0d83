import fc from 'fast-check';
import {CROP_RATIOS} from '../../src/catalog/cropRatios';
import {type CropLimits, moveCrop, resizeCrop, scaleCrop} from '../../src/project/cropDragging';
import {applyCropRatio, flipCrop, rotateCrop, straightenCrop} from '../../src/project/cropEditing';
import type {Crop} from '../../src/project/cropParams';
import type {Point, Size} from '../../src/project/geometry';

export const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 200};

/** A start and a length inside 0 to 1, in steps of 1/1000. */
const intervalArbitrary = fc
  .uniqueArray(fc.nat(1000), {minLength: 2, maxLength: 2})
  .map(bounds => ({
    start: Math.min(...bounds) / 1000,
    length: (Math.max(...bounds) - Math.min(...bounds)) / 1000,
  }));

const rectArbitrary: fc.Arbitrary<Crop['rect']> = fc
  .tuple(intervalArbitrary, intervalArbitrary)
  .map(([columns, rows]) => ({x: columns.start, y: rows.start, w: columns.length, h: rows.length}));

export const cropArbitrary: fc.Arbitrary<Crop> = fc
  .tuple(rectArbitrary, fc.nat(3), fc.boolean())
  .map(([rect, quarterTurnCount, isFlipped]) => ({
    ratio: 'free',
    rect,
    quarterTurnCount,
    straightenDegrees: 0,
    isFlipped,
  }));

export type CropAction = (crop: Crop, imageSize: Size) => Crop;

const edgeArbitrary = fc.constantFrom(-1, 0, 1);
const handleArbitrary = fc
  .record({x: edgeArbitrary, y: edgeArbitrary})
  .filter(({x, y}) => x !== 0 || y !== 0);
const fractionArbitrary = fc.integer({min: -100, max: 100}).map(percent => percent / 100);
const deltaArbitrary = fc.record({x: fractionArbitrary, y: fractionArbitrary});

function convertToPixelDelta({x, y}: Point, {width, height}: Size): Point {
  return {x: x * width, y: y * height};
}

function createLimits(imageSize: Size): CropLimits {
  return {imageSize, minEdge: Math.min(imageSize.width, imageSize.height) / 4};
}

/** Any one step that the Crop screen offers. */
const cropActionArbitrary = fc.oneof(
  fc.constantFrom<CropAction>(rotateCrop, flipCrop),
  fc.constantFrom(...CROP_RATIOS).map(
    (ratio): CropAction =>
      (crop, size) =>
        applyCropRatio(crop, ratio, size),
  ),
  fc.integer({min: -450, max: 450}).map(
    (tenths): CropAction =>
      (crop, size) =>
        straightenCrop(crop, tenths / 10, size),
  ),
  deltaArbitrary.map(
    (delta): CropAction =>
      (crop, size) =>
        moveCrop(crop, convertToPixelDelta(delta, size), size),
  ),
  fractionArbitrary.map(
    (exponent): CropAction =>
      (crop, size) =>
        scaleCrop(crop, 2 ** exponent, createLimits(size)),
  ),
  fc.tuple(handleArbitrary, deltaArbitrary).map(
    ([handle, delta]): CropAction =>
      (crop, size) =>
        resizeCrop(crop, handle, convertToPixelDelta(delta, size), createLimits(size)),
  ),
);

/** One visit to the Crop screen. */
export const cropSessionArbitrary: fc.Arbitrary<CropAction> = fc
  .array(cropActionArbitrary, {maxLength: 10})
  .map(actions => (start, size) => actions.reduce((crop, action) => action(crop, size), start));

export function createSizeArbitrary(min: number, max: number): fc.Arbitrary<Size> {
  return fc.record({width: fc.integer({min, max}), height: fc.integer({min, max})});
}
