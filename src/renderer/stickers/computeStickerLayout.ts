import {computeCroppedSize} from '../../project/crop';
import {createStickerLayout, type StickerLayout} from '../../project/stickerLayout';
import type {VisibleEdits} from '../../project/visibleEdits';
import {computeFrameLayout} from '../frames/recordFrame';

/** Returns where the photo lies in the output of `edits`, in frame units. */
export function computeStickerLayout(edits: VisibleEdits): StickerLayout {
  const photoSize = computeCroppedSize(edits.crop, edits.base.size);
  return createStickerLayout(edits, computeFrameLayout(edits.frame.borderId, photoSize));
}
