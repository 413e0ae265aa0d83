import {ClipOp, type SkCanvas, Skia} from '@shopify/react-native-skia';
import {mergePresetEdits} from '../project/applyEditPreset';
import {computeCroppedSize} from '../project/crop';
import {type Crop, NO_CROP} from '../project/cropParams';
import type {EditPreset} from '../project/editPreset';
import {scaleSize, type Size} from '../project/geometry';
import {createCropOnlyEdits} from '../project/visibleEdits';
import {formatWallClockTime} from '../project/wallClockTime';
import {CAMERA_ASPECT} from '../services/Camera';
import {FIXED_COLORS} from '../theme/colors';
import {drawEffectPictures} from './frames/drawEffects';
import type {FrameResources} from './frames/FrameDesign';
import {recordFrame} from './frames/recordFrame';
import type {Scene} from './scene';

const PHOTO_SIZE = scaleSize(CAMERA_ASPECT, 1000);
const MASK_COLOR = FIXED_COLORS.overlayFill;

/** A preset's crop ratio and effects, as they will be on a photo that is taken upright. */
export interface CameraOverlay extends Pick<Scene, 'frame' | 'effects'> {
  cropRect: Crop['rect'];
}

/** Omits the border, which lies outside the photo. The garbage collector releases the pictures. */
export function createCameraOverlay(preset: EditPreset, resources: FrameResources): CameraOverlay {
  const {crop} = mergePresetEdits(createCropOnlyEdits(PHOTO_SIZE, NO_CROP), preset);
  const frame = recordFrame(
    {
      frame: {...preset.frame, borderId: 'none'},
      photoSize: computeCroppedSize(crop, PHOTO_SIZE),
      capturedAt: formatWallClockTime(new Date()),
      randomSeed: 0,
    },
    resources,
  );
  return {cropRect: crop.rect, frame, effects: preset.frame.effects};
}

/** Draws the effects inside the crop, and darkens the rest of (0, 0, `outputSize`). */
export function drawCameraOverlay(
  canvas: SkCanvas,
  overlay: CameraOverlay,
  outputSize: Size,
): void {
  'worklet';
  const {x, y, w, h} = overlay.cropRect;
  const {width, height} = outputSize;
  const rect = {x: x * width, y: y * height, width: w * width, height: h * height};
  const scale = rect.width / overlay.frame.layout.size.width;

  canvas.save();
  canvas.clipRect(rect, ClipOp.Intersect, false);
  canvas.translate(rect.x, rect.y);
  canvas.scale(scale, scale);
  drawEffectPictures(canvas, overlay);
  canvas.restore();

  canvas.save();
  canvas.clipRect(rect, ClipOp.Difference, false);
  canvas.drawColor(Skia.Color(MASK_COLOR));
  canvas.restore();
}
