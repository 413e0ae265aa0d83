import fc from 'fast-check';
import {ASPECT_RATIOS, CROP_RATIOS} from '../../src/catalog/cropRatios';
import {
  composeCrops,
  computeCroppedSize,
  computePixelRect,
  computeRelativeCrop,
  containsCrop,
} from '../../src/project/crop';
import {straightenCrop} from '../../src/project/cropEditing';
import {type Crop, NO_CROP} from '../../src/project/cropParams';
import type {Point, Size} from '../../src/project/geometry';
import {computeExactSize, computeInputPoint, CORNERS} from '../support/cropPoints';
import {LEFT_HALF} from '../support/edits';
import {
  createSizeArbitrary,
  cropArbitrary,
  cropSessionArbitrary,
  PROPERTY_OPTIONS,
} from './arbitraries';

const GEOMETRY_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 2000};
const IMAGE_SIZE = {width: 4000, height: 3000};

const edgeArbitrary = fc.integer({min: 1, max: 8192});
const sizeArbitrary = fc.record({width: edgeArbitrary, height: edgeArbitrary});
const fixedRatioArbitrary = fc.constantFrom(...CROP_RATIOS.filter(ratio => ratio !== 'free'));

/** `second` is a crop of the result of `first`. */
const cropPairArbitrary = fc
  .tuple(createSizeArbitrary(200, 8192), cropSessionArbitrary, cropSessionArbitrary)
  .map(([size, editFirst, editSecond]) => {
    const first = editFirst(NO_CROP, size);
    return {size, first, second: editSecond(NO_CROP, computeExactSize(first, size))};
  });

/** Shrinks one edge of the rect so that the crop's result has exactly the crop's ratio. */
function shrinkToRatio(crop: Crop, {width, height}: Size): Crop {
  const outputRatio = ASPECT_RATIOS[crop.ratio]!;
  const uprightRatio = crop.quarterTurnCount % 2 === 0 ? outputRatio : 1 / outputRatio;
  const widthPx = Math.min(crop.rect.w * width, crop.rect.h * height * uprightRatio);
  return {...crop, rect: {...crop.rect, w: widthPx / width, h: widthPx / uprightRatio / height}};
}

function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

describe('composeCrops', () => {
  it('shows the same points as the two crops in sequence', () => {
    fc.assert(
      fc.property(
        cropPairArbitrary,
        fc.constantFrom(...CORNERS),
        ({size, first, second}, corner) => {
          const composedPoint = computeInputPoint(composeCrops(first, second, size), size, corner);
          const middlePoint = computeInputPoint(second, computeExactSize(first, size), corner);

          expect(
            computeDistance(composedPoint, computeInputPoint(first, size, middlePoint)),
          ).toBeLessThan(1e-9);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('has the ratio of the second crop', () => {
    const composed = composeCrops(
      {...NO_CROP, ratio: '1:1'},
      {...NO_CROP, ratio: '4:5'},
      IMAGE_SIZE,
    );

    expect(composed.ratio).toBe('4:5');
  });

  it('carries an angle beyond 45° into a quarter turn', () => {
    const crop = straightenCrop(NO_CROP, 30, IMAGE_SIZE);

    expect(composeCrops(crop, crop, IMAGE_SIZE)).toMatchObject({
      quarterTurnCount: 1,
      straightenDegrees: -30,
    });
  });
});

describe('computeRelativeCrop', () => {
  it('reverses composeCrops', () => {
    fc.assert(
      fc.property(
        cropPairArbitrary,
        fc.constantFrom(...CORNERS),
        ({size, first, second}, corner) => {
          const relative = computeRelativeCrop(first, composeCrops(first, second, size), size);

          const middleSize = computeExactSize(first, size);
          const expectedPoint = computeInputPoint(second, middleSize, corner);
          expect(
            computeDistance(computeInputPoint(relative, middleSize, corner), expectedPoint),
          ).toBeLessThan(1e-9);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('is exactly the whole image for the region itself', () => {
    fc.assert(
      fc.property(cropPairArbitrary, ({size, first}) => {
        expect(computeRelativeCrop(first, first, size)).toEqual({...NO_CROP, ratio: first.ratio});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('containsCrop', () => {
  it('is true for any further crop of the region', () => {
    fc.assert(
      fc.property(cropPairArbitrary, ({size, first, second}) => {
        expect(containsCrop(first, composeCrops(first, second, size), size)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is false for the same rect at another angle', () => {
    const region = {...NO_CROP, rect: {x: 0.25, y: 0.25, w: 0.5, h: 0.5}};

    expect(containsCrop(region, {...region, straightenDegrees: 0.1}, IMAGE_SIZE)).toBe(false);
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
