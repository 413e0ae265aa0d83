import fc from 'fast-check';
import {ASPECT_RATIOS} from '../../src/catalog/cropRatios';
import {computeCroppedSize} from '../../src/project/crop';
import {findCropHandle, resizeCrop} from '../../src/project/cropDragging';
import {applyCropRatio, flipCrop, rotateCrop, straightenCrop} from '../../src/project/cropEditing';
import {type Crop, NO_CROP} from '../../src/project/cropParams';
import {computeExactSize, computeInputPoint, CORNERS} from '../support/cropPoints';
import {LEFT_HALF} from '../support/edits';
import {createSizeArbitrary, cropSessionArbitrary, PROPERTY_OPTIONS} from './arbitraries';

const IMAGE_SIZE = {width: 4000, height: 3000};
const LIMITS = {imageSize: IMAGE_SIZE, minEdge: 500};
const SEQUENCE_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 1000};
/** 800 × 1000 pixels around the point (1200, 900). */
const FACE_CROP: Crop = {...NO_CROP, ratio: '4:5', rect: {x: 0.2, y: 2 / 15, w: 0.2, h: 1 / 3}};

const editedCropArbitrary = fc
  .tuple(createSizeArbitrary(200, 8192), cropSessionArbitrary)
  .map(([size, editCrop]) => ({size, crop: editCrop(NO_CROP, size)}));

it('keeps every corner inside the image through any sequence of crop actions', () => {
  fc.assert(
    fc.property(editedCropArbitrary, ({crop, size}) => {
      const coordinates = CORNERS.flatMap(corner =>
        Object.values(computeInputPoint(crop, size, corner)),
      );

      expect(Math.min(...coordinates)).toBeGreaterThan(-1e-7);
      expect(Math.max(...coordinates)).toBeLessThan(1 + 1e-7);
    }),
    SEQUENCE_OPTIONS,
  );
});

it('keeps a fixed ratio exact to one pixel through any sequence of crop actions', () => {
  fc.assert(
    fc.property(editedCropArbitrary, ({crop, size}) => {
      fc.pre(crop.ratio !== 'free');
      const aspectRatio = ASPECT_RATIOS[crop.ratio]!;
      const exactSize = computeExactSize(crop, size);
      const {width, height} = computeCroppedSize(crop, size);

      expect(exactSize.width / exactSize.height).toBeCloseTo(aspectRatio, 6);
      expect(Math.abs(width - height * aspectRatio)).toBeLessThan(1);
    }),
    SEQUENCE_OPTIONS,
  );
});

it('changes nothing when the selected ratio is applied again', () => {
  expect(applyCropRatio(FACE_CROP, '4:5', IMAGE_SIZE)).toEqual(FACE_CROP);
});

it.each<[string, Crop]>([
  ['a quarter turn', rotateCrop(FACE_CROP, IMAGE_SIZE)],
  ['a flip', flipCrop(FACE_CROP)],
  ['straightening', straightenCrop(FACE_CROP, 10, IMAGE_SIZE)],
])('keeps the centre and the size of a hand-framed crop through %s', (_action, crop) => {
  expect(computeCroppedSize(crop, IMAGE_SIZE)).toEqual({width: 800, height: 1000});
  expect(computeInputPoint(crop, IMAGE_SIZE, {x: 0.5, y: 0.5})).toEqual({
    x: expect.closeTo(0.3),
    y: expect.closeTo(0.3),
  });
});

it('restores the whole image when the angle returns to 0', () => {
  expect(straightenCrop(straightenCrop(NO_CROP, 12, IMAGE_SIZE), 0, IMAGE_SIZE)).toMatchObject({
    rect: {
      x: expect.closeTo(0, 9),
      y: expect.closeTo(0, 9),
      w: expect.closeTo(1, 9),
      h: expect.closeTo(1, 9),
    },
  });
});

it('selects the largest centred rect of a ratio', () => {
  expect(applyCropRatio(NO_CROP, '1:1', IMAGE_SIZE).rect).toEqual({x: 0.125, y: 0, w: 0.75, h: 1});
});

it('swaps the pixel size of a manual crop when it rotates', () => {
  expect(computeCroppedSize(rotateCrop(NO_CROP, IMAGE_SIZE), IMAGE_SIZE)).toEqual({
    width: 3000,
    height: 4000,
  });
});

it('keeps the opposite corner in place during a corner drag', () => {
  const {rect} = resizeCrop(NO_CROP, {x: -1, y: -1}, {x: 1000, y: 1500}, LIMITS);

  expect(rect).toEqual({x: 0.25, y: 0.5, w: 0.75, h: 0.5});
});

it("slides a corner along the image's edge", () => {
  const {rect} = resizeCrop({...NO_CROP, rect: LEFT_HALF}, {x: 1, y: 1}, {x: 1000, y: 300}, LIMITS);

  expect(rect).toEqual({x: 0, y: 0, w: 0.75, h: 1});
});

it("grows a fixed ratio away from the image's edge that it touches", () => {
  const crop: Crop = {...NO_CROP, ratio: '1:1', rect: {x: 0, y: 0, w: 0.375, h: 0.5}};

  expect(resizeCrop(crop, {x: 0, y: 1}, {x: 0, y: 1500}, LIMITS).rect).toEqual({
    x: 0,
    y: 0,
    w: 0.75,
    h: 1,
  });
});

it('stops an edge at the minimum size', () => {
  expect(resizeCrop(NO_CROP, {x: 1, y: 0}, {x: -8000, y: 0}, LIMITS).rect.w).toBe(0.125);
});

it('maps a drag of the right edge of a rotated image to the top of the base', () => {
  const rotated = rotateCrop(NO_CROP, IMAGE_SIZE);

  const {rect} = resizeCrop(rotated, {x: 1, y: 0}, {x: -750, y: 0}, LIMITS);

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
  [{x: 200, y: 200}, null],
  [{x: 200, y: 330}, null],
])('maps a touch at %j to the handle %j', (point, expectedHandle) => {
  expect(findCropHandle(point, {x: 100, y: 100, width: 200, height: 200}, 24)).toEqual(
    expectedHandle,
  );
});
