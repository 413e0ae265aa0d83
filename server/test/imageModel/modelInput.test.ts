import fc from 'fast-check';
import {expect, it} from 'vitest';
import {normalizeResult} from '../../src/aiJobs/imageProcessing.js';
import {createModelInput, getModelSize} from '../../src/imageModel/modelInput.js';
import {isAllowedSize} from '../mocks/modelServer.js';
import {drawMarker, findMarker} from '../support/images.js';

const PROTOCOL_MAX_PIXEL_COUNT = 8_294_400;

it('chooses an allowed size within the pixel limit for every upload size', () => {
  const edgeArbitrary = fc.integer({min: 1, max: 2048});
  const sizeArbitrary = fc.record({width: edgeArbitrary, height: edgeArbitrary});
  const limitArbitrary = fc.integer({min: 1_000_000, max: 5_000_000});

  fc.assert(
    fc.property(sizeArbitrary, limitArbitrary, (uploadSize, maxPixelCount) => {
      const {width, height} = getModelSize(uploadSize, maxPixelCount);
      expect(`${width}x${height}`).toSatisfy(isAllowedSize);
      expect(width * height).toBeLessThanOrEqual(maxPixelCount);
    }),
    {seed: 1, numRuns: 20_000},
  );
});

it.for([
  {ratio: '4:3', upload: {width: 2048, height: 1536}, expected: {width: 2048, height: 1536}},
  {ratio: '3:2', upload: {width: 2048, height: 1365}, expected: {width: 2064, height: 1376}},
  {ratio: '4:5', upload: {width: 1638, height: 2048}, expected: {width: 1664, height: 2080}},
  {ratio: '1:1', upload: {width: 128, height: 128}, expected: {width: 816, height: 816}},
])('chooses a size with the exact ratio $ratio', ({upload, expected}) => {
  expect(getModelSize(upload, PROTOCOL_MAX_PIXEL_COUNT)).toEqual(expected);
});

it.for([
  {shape: 'a nearly square image', width: 1024, height: 1016},
  {shape: 'a 5:1 panorama', width: 2000, height: 400},
  {shape: 'a 1:5 panorama', width: 400, height: 2000},
])('restores the geometry of $shape after padding it', async ({width, height}) => {
  const upload = await drawMarker(width, height, 16, 24);

  const result = await normalizeResult(
    (await createModelInput(upload, PROTOCOL_MAX_PIXEL_COUNT)).jpeg,
    upload,
  );

  expect(await findMarker(result)).toEqual({left: 16, top: 24, width: 40, height: 40});
});
