import {composeCrops, computeCroppedSize} from '../../src/project/crop';
import {applyCropRatio, flipCrop, rotateCrop, straightenCrop} from '../../src/project/cropEditing';
import {type Crop, NO_CROP} from '../../src/project/cropParams';
import {createCropOnlyEdits} from '../../src/project/visibleEdits';
import {describeCropOp} from '../../src/text/cropText';
import {LEFT_HALF} from '../support/edits';

const SIZE = {width: 4000, height: 3000};
const FLIPPED = flipCrop(NO_CROP);
const STRAIGHTENED = straightenCrop(NO_CROP, 2.4, SIZE);

it.each<[string, Crop, Crop]>([
  ['Flip', NO_CROP, FLIPPED],
  ['Flip', STRAIGHTENED, flipCrop(STRAIGHTENED)],
  ['Rotate', FLIPPED, rotateCrop(FLIPPED, SIZE)],
  ['Rotate 180°', NO_CROP, {...NO_CROP, quarterTurnCount: 2}],
  ['Straighten −0.5°', STRAIGHTENED, straightenCrop(STRAIGHTENED, -0.5, SIZE)],
  ['Flip, straighten 2.4°', NO_CROP, straightenCrop(FLIPPED, 2.4, SIZE)],
  ['Crop', NO_CROP, {...NO_CROP, rect: LEFT_HALF}],
  ['Straighten 2.4°, crop to 4:5', NO_CROP, applyCropRatio(STRAIGHTENED, '4:5', SIZE)],
  ['Reset crop', STRAIGHTENED, NO_CROP],
])('names a crop op "%s"', (expectedName, previous, next) => {
  expect(describeCropOp(next, createCropOnlyEdits(SIZE, previous))).toBe(expectedName);
});

it('names the angle on the dial when the base is the result of a straightened upload', () => {
  const size = computeCroppedSize(STRAIGHTENED, SIZE);
  const edits = createCropOnlyEdits(size, NO_CROP);
  const crop = composeCrops(STRAIGHTENED, straightenCrop(NO_CROP, 1, size), SIZE);

  const name = describeCropOp(crop, {...edits, base: {...edits.base, sourceRegion: STRAIGHTENED}});

  expect(name).toBe('Straighten 1°');
});
