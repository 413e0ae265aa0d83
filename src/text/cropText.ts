import {computeRelativeCrop, hasSameRect, isSameRegion} from '../project/crop';
import {flipCrop, rotateCrop, straightenCrop} from '../project/cropEditing';
import {type Crop, NO_CROP} from '../project/cropParams';
import type {Size} from '../project/geometry';
import {computeScaledSourceSize} from '../project/photoTransform';
import type {VisibleEdits} from '../project/visibleEdits';

/** The rounded size of an AI result moves a crop by less than this fraction of the image. */
const RECT_TOLERANCE = 0.002;

/** "2.4°", "−0.5°" or "0°". */
export function formatDegrees(degrees: number): string {
  'worklet';
  const magnitude = Math.round(Math.abs(degrees) * 10) / 10;
  return `${degrees < 0 ? '−' : ''}${magnitude}°`;
}

function describeRotation(quarterTurnCount: number): string {
  return quarterTurnCount === 1 ? 'rotate' : `rotate ${90 * quarterTurnCount}°`;
}

/** Names the steps from `previous` to `next`, crops of one image: "Flip, straighten 2.4°". */
function describeCropChange(previous: Crop, next: Crop, imageSize: Size): string {
  if (next.ratio === 'free' && isSameRegion(next, NO_CROP)) {
    return 'Reset crop';
  }
  const names: string[] = [];
  let crop = previous;
  if (crop.isFlipped !== next.isFlipped) {
    names.push('flip');
    crop = flipCrop(crop);
  }
  const quarterTurnCount = (next.quarterTurnCount - crop.quarterTurnCount + 4) % 4;
  if (quarterTurnCount > 0) {
    names.push(describeRotation(quarterTurnCount));
  }
  for (let turnIndex = 0; turnIndex < quarterTurnCount; turnIndex++) {
    crop = rotateCrop(crop, imageSize);
  }
  if (crop.straightenDegrees !== next.straightenDegrees) {
    names.push(`straighten ${formatDegrees(next.straightenDegrees)}`);
    crop = straightenCrop(crop, next.straightenDegrees, imageSize);
  }
  // Any remaining difference is a change of the rect or the ratio.
  if (names.length === 0 || crop.ratio !== next.ratio || !hasSameRect(crop, next, RECT_TOLERANCE)) {
    names.push(next.ratio === 'free' ? 'crop' : `crop to ${next.ratio}`);
  }
  return names.join(', ').replace(/^./, letter => letter.toUpperCase());
}

/** Names `sourceCrop`, a crop of the source photo, by what the user changed on the base. */
export function describeCropOp(sourceCrop: Crop, previousEdits: VisibleEdits): string {
  const {base, crop} = previousEdits;
  const sourceSize = computeScaledSourceSize(previousEdits);
  return describeCropChange(
    crop,
    computeRelativeCrop(base.sourceRegion, sourceCrop, sourceSize),
    base.size,
  );
}
