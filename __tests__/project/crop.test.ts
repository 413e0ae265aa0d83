import fc from 'fast-check';
import {ASPECT_RATIOS, CROP_RATIOS} from '../../src/catalog/cropRatios';
import {
  composeCrops,
  computeCroppedSize,
  computePixelRect,
  convertToOrientedRect,
  convertToUprightRect,
} from '../../src/project/crop';
import {type Crop, NO_CROP} from '../../src/project/cropParams';
import type {Point, Size} from '../../src/project/geometry';
import {LEFT_HALF, TOP_HALF} from '../support/edits';
import {cropArbitrary, PROPERTY_OPTIONS, rectArbitrary} from './arbitraries';

const GEOMETRY_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 2000};
const THREE_CORNERS = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 0, y: 1},
];

const edgeArbitrary = fc.integer({min: 1, max: 8192});
const sizeArbitrary = fc.record({width: edgeArbitrary, height: edgeArbitrary});
const fixedRatioArbitrary = fc.constantFrom(...CROP_RATIOS.filter(ratio => ratio !== 'free'));

/** Returns the point of the input that `crop` shows at `outputPoint`. Both are normalized. */
function getInputPoint({rect, quarterTurnCount, isFlipped}: Crop, outputPoint: Point): Point {
  let {x, y} = outputPoint;
  for (let turnIndex = 0; turnIndex < quarterTurnCount; turnIndex++) {
    [x, y] = [y, 1 - x];
  }
  return {x: rect.x + (isFlipped ? 1 - x : x) * rect.w, y: rect.y + y * rect.h};
}

/** Shrinks one edge of the rect so that the crop's result has exactly the crop's ratio. */
function shrinkToRatio(crop: Crop, {width, height}: Size): Crop {
  const outputRatio = ASPECT_RATIOS[crop.ratio]!;
  const uprightRatio = crop.quarterTurnCount % 2 === 0 ? outputRatio : 1 / outputRatio;
  const widthPx = Math.min(crop.rect.w * width, crop.rect.h * height * uprightRatio);
  return {...crop, rect: {...crop.rect, w: widthPx / width, h: widthPx / uprightRatio / height}};
}

function computeMaxDifference<Key extends string>(
  first: Record<Key, number>,
  second: Record<Key, number>,
): number {
  return Math.max(...(Object.keys(first) as Key[]).map(key => Math.abs(first[key] - second[key])));
}

describe('composeCrops', () => {
  it('shows the same points as the two crops in sequence', () => {
    fc.assert(
      fc.property(
        cropArbitrary,
        cropArbitrary,
        fc.constantFrom(...THREE_CORNERS),
        (first, second, corner) => {
          const composedPoint = getInputPoint(composeCrops(first, second), corner);
          const sequentialPoint = getInputPoint(first, getInputPoint(second, corner));

          expect(computeMaxDifference(composedPoint, sequentialPoint)).toBeLessThan(1e-9);
        },
      ),
      GEOMETRY_OPTIONS,
    );
  });

  it('has the ratio of the second crop', () => {
    expect(composeCrops({...NO_CROP, ratio: '1:1'}, {...NO_CROP, ratio: '4:5'}).ratio).toBe('4:5');
  });
});

describe('convertToOrientedRect', () => {
  it('moves the left half to the top with one clockwise turn', () => {
    expect(convertToOrientedRect(LEFT_HALF, {quarterTurnCount: 1, isFlipped: false})).toEqual(
      TOP_HALF,
    );
  });

  it('is reversed by convertToUprightRect', () => {
    fc.assert(
      fc.property(rectArbitrary, cropArbitrary, (rect, orientation) => {
        const restoredRect = convertToUprightRect(
          convertToOrientedRect(rect, orientation),
          orientation,
        );

        expect(computeMaxDifference(restoredRect, rect)).toBeLessThan(1e-9);
      }),
      GEOMETRY_OPTIONS,
    );
  });
});

describe('computePixelRect', () => {
  it('keeps every pixel without a crop', () => {
    expect(computePixelRect(NO_CROP, {width: 4031, height: 3023})).toEqual({
      x: 0,
      y: 0,
      width: 4031,
      height: 3023,
    });
  });

  it('scales the rect to the image', () => {
    const crop = {...NO_CROP, rect: {x: 0.25, y: 0.1, w: 0.5, h: 0.4}};

    expect(computePixelRect(crop, {width: 1800, height: 1200})).toEqual({
      x: 450,
      y: 120,
      width: 900,
      height: 480,
    });
  });

  it('keeps at least one whole pixel, and only pixels inside the image', () => {
    fc.assert(
      fc.property(
        cropArbitrary,
        fc.constantFrom(...CROP_RATIOS),
        sizeArbitrary,
        (crop, ratio, size) => {
          const {x, y, width, height} = computePixelRect({...crop, ratio}, size);

          expect([x, y, width, height].every(Number.isInteger)).toBe(true);
          expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
          expect(
            Math.min(x, y, size.width - x - width, size.height - y - height),
          ).toBeGreaterThanOrEqual(0);
        },
      ),
      GEOMETRY_OPTIONS,
    );
  });
});

describe('computeCroppedSize', () => {
  it('swaps the edges after a quarter turn', () => {
    const crop = {...NO_CROP, rect: LEFT_HALF, quarterTurnCount: 3};

    expect(computeCroppedSize(crop, {width: 1800, height: 1200})).toEqual({
      width: 1200,
      height: 900,
    });
  });

  it('makes a 1:1 crop square when its edges round differently', () => {
    const crop: Crop = {...NO_CROP, ratio: '1:1', rect: {x: 0, y: 0, w: 0.5004, h: 0.5006}};

    expect(computeCroppedSize(crop, {width: 1000, height: 1000})).toEqual({
      width: 500,
      height: 500,
    });
  });

  it('keeps every column for a full-width 16:9 crop', () => {
    const crop: Crop = {...NO_CROP, ratio: '16:9', rect: {x: 0, y: 0, w: 1, h: 0.5625}};

    const size = computeCroppedSize(crop, {width: 1007, height: 1007});

    expect(size).toEqual({width: 1007, height: 566});
  });

  it('keeps a fixed ratio exact to one pixel on both edges', () => {
    fc.assert(
      fc.property(cropArbitrary, fixedRatioArbitrary, sizeArbitrary, (crop, ratio, size) => {
        const {width, height} = computeCroppedSize(shrinkToRatio({...crop, ratio}, size), size);

        expect(Math.abs(width - height * ASPECT_RATIOS[ratio]!)).toBeLessThan(1);
        expect(Math.abs(height - width / ASPECT_RATIOS[ratio]!)).toBeLessThan(1);
      }),
      GEOMETRY_OPTIONS,
    );
  });
});
