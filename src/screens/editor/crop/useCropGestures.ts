import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  type CropHandle,
  type CropLimits,
  findCropHandle,
  moveCrop,
  resizeCrop,
  scaleCrop,
} from '../../../project/cropDragging';
import {type Crop, NO_CROP} from '../../../project/cropParams';
import {computeCropView, type CropView} from '../../../project/cropView';
import type {Size} from '../../../project/geometry';
import {MOTION} from '../../../theme/motion';

/** The largest distance from an edge at which a touch selects it. Also the margin of the crop. */
const HANDLE_HIT_SLOP = 24;
const MIN_CROP_EDGE_POINTS = 48;
/** Of the image's short edge. It limits the zoom. */
const MIN_CROP_EDGE_FRACTION = 0.05;

interface CropGestureOptions {
  liveCrop: SharedValue<Crop>;
  imageSize: Size;
  viewSize: Size;
  onChange: (crop: Crop) => void;
}

interface HandleDrag {
  handle: CropHandle;
  startCrop: Crop;
  pointsPerPixel: number;
}

export function computeCropLimits(imageSize: Size, pointsPerPixel: number): CropLimits {
  'worklet';
  const shortEdge = Math.min(imageSize.width, imageSize.height);
  return {
    imageSize,
    minEdge: Math.max(MIN_CROP_EDGE_POINTS / pointsPerPixel, MIN_CROP_EDGE_FRACTION * shortEdge),
  };
}

/** A drag at an edge resizes the crop. Any other drag, and a pinch, move the photo under it. */
export function useCropGestures({liveCrop, imageSize, viewSize, onChange}: CropGestureOptions): {
  gesture: ComposedGesture;
  view: DerivedValue<CropView>;
} {
  const bounds = {
    x: HANDLE_HIT_SLOP,
    y: HANDLE_HIT_SLOP,
    width: Math.max(viewSize.width - 2 * HANDLE_HIT_SLOP, 1),
    height: Math.max(viewSize.height - 2 * HANDLE_HIT_SLOP, 1),
  };
  const handleDrag = useSharedValue<HandleDrag | null>(null);
  const lockedCrop = useSharedValue(NO_CROP);
  const lockStrength = useSharedValue(0);
  const view = useDerivedValue(() => {
    const lock = {crop: lockedCrop.get(), strength: lockStrength.get()};
    return computeCropView(liveCrop.get(), lock, imageSize, bounds);
  });

  const endHandleDrag = (): void => {
    'worklet';
    handleDrag.set(null);
    lockStrength.set(withTiming(0, {duration: MOTION.cardDurationMs}));
  };

  const pan = usePanGesture({
    testID: 'crop-pan',
    minDistance: 0,
    averageTouches: true,
    onBegin: ({x, y}) => {
      const {cropRect, pointsPerPixel} = view.get();
      const handle = findCropHandle({x, y}, cropRect, HANDLE_HIT_SLOP);
      if (handle) {
        handleDrag.set({handle, startCrop: liveCrop.get(), pointsPerPixel});
        lockedCrop.set(liveCrop.get());
        lockStrength.set(1);
      }
    },
    onUpdate: ({translationX, translationY, changeX, changeY}) => {
      const drag = handleDrag.get();
      if (drag) {
        const {handle, startCrop, pointsPerPixel} = drag;
        const delta = {x: translationX / pointsPerPixel, y: translationY / pointsPerPixel};
        const limits = computeCropLimits(imageSize, pointsPerPixel);
        liveCrop.set(resizeCrop(startCrop, handle, delta, limits));
      } else {
        const {pointsPerPixel} = view.get();
        const delta = {x: -changeX / pointsPerPixel, y: -changeY / pointsPerPixel};
        liveCrop.set(moveCrop(liveCrop.get(), delta, imageSize));
      }
    },
    onFinalize: () => {
      endHandleDrag();
      scheduleOnRN(onChange, liveCrop.get());
    },
  });
  const pinch = usePinchGesture({
    onActivate: () => endHandleDrag(),
    onUpdate: ({scaleChange}) => {
      const limits = computeCropLimits(imageSize, view.get().pointsPerPixel);
      liveCrop.set(scaleCrop(liveCrop.get(), 1 / scaleChange, limits));
    },
  });
  return {gesture: useSimultaneousGestures(pan, pinch), view};
}
