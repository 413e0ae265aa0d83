import {NO_CROP} from '../../src/project/cropParams';
import {planUploadDownscale} from '../../src/project/uploadDownscale';

const PHOTO_SIZE = {width: 4000, height: 3000};

it('sizes the photo so that a square crop has 2048 px plus the inset', () => {
  const crop = {...NO_CROP, rect: {x: 0.125, y: 0, w: 0.75, h: 1}};

  expect(planUploadDownscale(crop, PHOTO_SIZE)?.maxEdgePx).toBe(2741);
});

it.each([
  ['the whole photo', NO_CROP.rect],
  ['a crop of about the size of an upload', {x: 0, y: 0, w: 0.55, h: 0.7}],
  ['a narrow crop', {x: 0, y: 0, w: 1, h: 0.3}],
])('plans no downscale for %s', (_description, rect) => {
  expect(planUploadDownscale({...NO_CROP, rect}, PHOTO_SIZE)).toBeNull();
});
