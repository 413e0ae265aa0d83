import isEqual from 'fast-deep-equal';
import {hasSameRect} from '../project/crop';
import {flipCrop, rotateCrop, straightenCrop} from '../project/cropEditing';
import {type Crop, NO_CROP} from '../project/cropParams';
import type {Size} from '../project/geometry';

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
export function describeCropChange(previous: Crop, next: Crop, imageSize: Size): string {
  if (isEqual(next, NO_CROP) && !isEqual(previous, NO_CROP)) {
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
  // What the steps above do not explain is a change of the crop itself.
  if (names.length === 0 || crop.ratio !== next.ratio || !hasSameRect(crop, next)) {
    names.push(next.ratio === 'free' ? 'crop' : `crop to ${next.ratio}`);
  }
  return names.join(', ').replace(/^./, letter => letter.toUpperCase());
}
