import fc from 'fast-check';
import {computeShareLayout} from '../../src/project/shareFormat';

const sizeArbitrary = fc.record({
  width: fc.integer({min: 1, max: 16_384}),
  height: fc.integer({min: 1, max: 16_384}),
});
const formatArbitrary = fc.constantFrom('post' as const, 'story' as const);

it.each([
  ['post', {width: 2160, height: 2700}],
  ['story', {width: 2160, height: 3840}],
] as const)('gives a %s of a large image the size %j', (format, expectedSize) => {
  expect(computeShareLayout({width: 3024, height: 4032}, format).canvasSize).toEqual(expectedSize);
});

it('shrinks the canvas around a small image', () => {
  expect(computeShareLayout({width: 704, height: 400}, 'post')).toEqual({
    canvasSize: {width: 800, height: 1000},
    imageRect: {x: 48, y: 300, width: 704, height: 400},
  });
});

it('neither crops nor upscales the image', () => {
  fc.assert(
    fc.property(sizeArbitrary, formatArbitrary, (size, format) => {
      const {canvasSize, imageRect} = computeShareLayout(size, format);

      expect(imageRect.x + imageRect.width).toBeLessThanOrEqual(canvasSize.width);
      expect(imageRect.y + imageRect.height).toBeLessThanOrEqual(canvasSize.height);
      expect(imageRect.width).toBeLessThanOrEqual(size.width);
    }),
    {seed: 1},
  );
});
