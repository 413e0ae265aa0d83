import fc from 'fast-check';
import type {Crop, NormalizedRect} from '../../src/project/cropParams';

export const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 200};

/** A start and a length inside 0 to 1, in steps of 1/1000. */
const intervalArbitrary = fc
  .uniqueArray(fc.nat(1000), {minLength: 2, maxLength: 2})
  .map(bounds => ({
    start: Math.min(...bounds) / 1000,
    length: (Math.max(...bounds) - Math.min(...bounds)) / 1000,
  }));

export const rectArbitrary: fc.Arbitrary<NormalizedRect> = fc
  .tuple(intervalArbitrary, intervalArbitrary)
  .map(([columns, rows]) => ({x: columns.start, y: rows.start, w: columns.length, h: rows.length}));

export const cropArbitrary: fc.Arbitrary<Crop> = fc
  .tuple(rectArbitrary, fc.nat(3), fc.boolean())
  .map(([rect, quarterTurnCount, isFlipped]) => ({
    ratio: 'free',
    rect,
    quarterTurnCount,
    isFlipped,
  }));
