import fc from 'fast-check';
import {computeDownscaleFactor, fitRect, scaleSize} from '../../src/project/geometry';
import {PROPERTY_OPTIONS} from './arbitraries';

const LIMIT = {maxEdgePx: 8192, maxPixelCount: 25_000_000};

describe('computeDownscaleFactor', () => {
  it.each([
    {width: 1, height: 1},
    {width: 5000, height: 5000},
    {width: 8192, height: 3000},
  ])('is 1 for $width × $height, which is within the limit', size => {
    expect(computeDownscaleFactor(size, LIMIT)).toBe(1);
  });

  it('brings any size within the limit after rounding', () => {
    const edgeArbitrary = fc.integer({min: 1, max: 16_000});
    fc.assert(
      fc.property(fc.record({width: edgeArbitrary, height: edgeArbitrary}), size => {
        const {width, height} = scaleSize(size, computeDownscaleFactor(size, LIMIT));

        expect(Math.max(width, height)).toBeLessThanOrEqual(8192);
        expect(width * height).toBeLessThanOrEqual(25_000_000);
      }),
      {...PROPERTY_OPTIONS, numRuns: 2000},
    );
  });
});

it('fitRect centres the content at its largest size', () => {
  expect(fitRect({width: 4, height: 3}, {width: 200, height: 400})).toEqual({
    x: 0,
    y: 125,
    width: 200,
    height: 150,
  });
});
