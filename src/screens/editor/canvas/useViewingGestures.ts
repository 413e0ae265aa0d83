import {
  type ComposedGesture,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {type SharedValue, withTiming} from 'react-native-reanimated';
import type {Rect} from '../../../project/geometry';
import type {StickerParams} from '../../../project/stickerParams';
import {NO_ZOOM, panZoom, scaleZoom, type Zoom} from '../../../project/zoom';
import {MOTION} from '../../../theme/motion';

const DOUBLE_TAP_SCALE = 2.5;
const COMPARE_DELAY_MS = 300;
const MAX_TAP_DISTANCE = 24;

interface ViewingValues {
  zoom: SharedValue<Zoom>;
  isComparing: SharedValue<boolean>;
  unzoomedRect: Rect;
  /** These gestures do nothing while the touch belongs to a sticker. */
  draggedSticker: SharedValue<StickerParams | null>;
}

/** Pinch, pan and double-tap to zoom, and hold to compare with the original. */
export function useViewingGestures({
  zoom,
  isComparing,
  unzoomedRect,
  draggedSticker,
}: ViewingValues): ComposedGesture {
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      if (!draggedSticker.get()) {
        zoom.set(scaleZoom(zoom.get(), scaleChange, {x: focalX, y: focalY}, unzoomedRect));
      }
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      if (!draggedSticker.get() && zoom.get().scale > 1) {
        zoom.set(panZoom(zoom.get(), {x: changeX, y: changeY}, unzoomedRect));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      const target =
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, {x, y}, unzoomedRect);
      zoom.set(withTiming({...target}, {duration: MOTION.cardDurationMs}));
    },
  });
  const longPress = useLongPressGesture({
    minDuration: COMPARE_DELAY_MS,
    onActivate: () => isComparing.set(!draggedSticker.get()),
    onFinalize: () => isComparing.set(false),
  });
  return useSimultaneousGestures(pinch, pan, doubleTap, longPress);
}
