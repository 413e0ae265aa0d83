import sharp from 'sharp';
import {expect, it} from 'vitest';
import {normalizeResult} from '../../src/aiJobs/imageProcessing.js';
import {createImage, createJpeg, drawMarker, findMarker} from '../support/images.js';

it('crops a model output of another aspect ratio instead of stretching it', async () => {
  const squareOutput = await drawMarker(200, 200, 80, 80);

  const result = await normalizeResult(squareOutput, await createJpeg(200, 100));

  expect(await findMarker(result)).toEqual({left: 80, top: 30, width: 40, height: 40});
});

it('does not transcode a JPEG that matches the upload size', async () => {
  const output = await drawMarker(210, 140, 16, 24);

  expect(await normalizeResult(output, await createJpeg(201, 134))).toBe(output);
});

it('converts a PNG output to JPEG', async () => {
  const output = await createImage(200, 100).png().toBuffer();

  const result = await normalizeResult(output, await createJpeg(200, 100));

  expect((await sharp(result).metadata()).format).toBe('jpeg');
});

it('rejects a truncated JPEG that matches the upload size', async () => {
  const upload = await createJpeg(2048, 1365);

  await expect(normalizeResult(upload.subarray(0, -20), upload)).rejects.toThrow(/premature end/i);
});
