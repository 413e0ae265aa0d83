import fc from 'fast-check';
import {computeComparisonLayout} from '../../src/screens/comparison/comparisonLayout';

const sizeArbitrary = fc.record({
  width: fc.integer({min: 200, max: 8000}),
  height: fc.integer({min: 200, max: 8000}),
});

it('keeps Before clear of After for any two shapes', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (before, after) => {
      const {beforeRect, afterRect} = computeComparisonLayout(before, after);

      const horizontalGap = afterRect.x - (beforeRect.x + beforeRect.width);
      const verticalGap = afterRect.y - (beforeRect.y + beforeRect.height);
      expect(Math.max(horizontalGap, verticalGap)).toBeGreaterThan(13);
    }),
    {seed: 1},
  );
});

it('gives a square After 280 of the 360 units of width', () => {
  const square = {width: 1000, height: 1000};

  expect(computeComparisonLayout(square, square).afterRect).toMatchObject({
    width: 280,
    height: 280,
  });
});

it("gives a strip 470 of the card's 540 units of height, and Before the rest of the width", () => {
  const layout = computeComparisonLayout({width: 1000, height: 1000}, {width: 1000, height: 2500});

  expect(layout).toMatchObject({
    cardSize: {width: 360, height: 540},
    afterRect: {width: 188, height: 470},
    beforeRect: {width: 122},
  });
});
