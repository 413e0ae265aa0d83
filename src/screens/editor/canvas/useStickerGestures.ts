import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {DerivedValue} from 'react-native-reanimated';
import type {Point, Rect} from '../../../project/geometry';
import {findStickerAt} from '../../../project/stickerLayout';
import type {StickerParams} from '../../../project/stickerParams';
import {SIZE} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';
import type {StickerTransform} from './useStickerTransform';

/** A finger moves about this far during a tap, which must not become an op. */
const TOUCH_SLOP = 4;

/** Tap to select, and simultaneous drag, pinch and rotate. The pan spans the whole touch. */
export function useStickerGestures(
  {liveEdits, selectedStickerId}: EditSession,
  {
    layout,
    selectedSticker,
    draggedSticker,
    beginTransform,
    updateTransform,
    endTransform,
  }: StickerTransform,
  outputRect: DerivedValue<Rect>,
): ComposedGesture {
  const findTouchedSticker = ({x, y}: Point): StickerParams | undefined => {
    'worklet';
    const rect = outputRect.get();
    const unitsPerPoint = layout.outputSize.width / rect.width;
    const point = {x: (x - rect.x) * unitsPerPoint, y: (y - rect.y) * unitsPerPoint};
    return findStickerAt(liveEdits.get().stickers, layout, point, SIZE.touchTarget * unitsPerPoint);
  };

  // Two fingers rarely fit on a small sticker, so they act on the selected one from anywhere.
  const beginTwoFingerTransform = (): void => {
    'worklet';
    const sticker = selectedSticker.get();
    if (sticker && !draggedSticker.get()) {
      beginTransform(sticker);
    }
  };

  const pan = usePanGesture({
    testID: 'sticker-pan',
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: event => {
      const sticker = findTouchedSticker(event);
      if (sticker) {
        beginTransform(sticker);
      }
    },
    onUpdate: ({changeX, changeY}) => {
      const sticker = draggedSticker.get();
      const {width, height} = outputRect.get();
      if (sticker) {
        updateTransform({
          ...sticker,
          x: sticker.x + changeX / width,
          y: sticker.y + changeY / height,
        });
      }
    },
    onFinalize: () => endTransform(),
  });
  const pinch = usePinchGesture({
    onActivate: () => beginTwoFingerTransform(),
    onUpdate: ({scaleChange}) => {
      const sticker = draggedSticker.get();
      if (sticker) {
        updateTransform({...sticker, scale: sticker.scale * scaleChange});
      }
    },
  });
  const rotation = useRotationGesture({
    onActivate: () => beginTwoFingerTransform(),
    onUpdate: ({rotationChange}) => {
      const sticker = draggedSticker.get();
      if (sticker) {
        updateTransform({...sticker, rotation: sticker.rotation + rotationChange});
      }
    },
  });
  const tap = useTapGesture({
    maxDistance: 2 * TOUCH_SLOP,
    onActivate: event => selectedStickerId.set(findTouchedSticker(event)?.instanceId ?? null),
  });
  return useSimultaneousGestures(pan, pinch, rotation, tap);
}
