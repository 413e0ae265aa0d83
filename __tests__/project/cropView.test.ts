import {NO_CROP} from '../../src/project/cropParams';
import {computeCropView} from '../../src/project/cropView';

const IMAGE_SIZE = {width: 1000, height: 1000};
const BOUNDS = {x: 20, y: 20, width: 200, height: 200};
const TOP_LEFT_QUARTER = {...NO_CROP, rect: {x: 0, y: 0, w: 0.5, h: 0.5}};

it('zooms to the crop', () => {
  expect(
    computeCropView(TOP_LEFT_QUARTER, {crop: NO_CROP, strength: 0}, IMAGE_SIZE, BOUNDS),
  ).toEqual({
    pointsPerPixel: 0.4,
    imageCenter: {x: 220, y: 220},
    cropRect: BOUNDS,
  });
});

it('keeps the photo still while a handle shrinks the crop', () => {
  expect(
    computeCropView(TOP_LEFT_QUARTER, {crop: NO_CROP, strength: 1}, IMAGE_SIZE, BOUNDS),
  ).toEqual({
    pointsPerPixel: 0.2,
    imageCenter: {x: 120, y: 120},
    cropRect: {x: 20, y: 20, width: 100, height: 100},
  });
});

it('zooms out while a handle grows the crop past the view', () => {
  const view = computeCropView(NO_CROP, {crop: TOP_LEFT_QUARTER, strength: 1}, IMAGE_SIZE, BOUNDS);

  expect(view.cropRect).toEqual(BOUNDS);
});
