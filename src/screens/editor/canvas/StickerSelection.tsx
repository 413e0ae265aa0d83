import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {PressableScale} from '../../../components/PressableScale';
import type {Point, Rect, Size} from '../../../project/geometry';
import {computeStickerRect} from '../../../project/sticker';
import {
  computeHandleOffsets,
  dragResizeHandle,
  type HandleOffsets,
} from '../../../project/stickerHandles';
import type {StickerParams} from '../../../project/stickerParams';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADIUS, SIZE} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';
import type {StickerTransform} from './useStickerTransform';

const HANDLE_SIZE = SIZE.touchTarget;
/** Puts the corners of the outline under the knobs. */
const OUTLINE_MARGIN = 14;

interface StickerSelectionProps {
  session: EditSession;
  transform: StickerTransform;
  outputRect: DerivedValue<Rect>;
  viewSize: Size;
  isHidden: DerivedValue<boolean>;
}

/** The selected sticker as the view shows it, in points. */
interface SelectionLayout {
  sticker: StickerParams;
  center: Point;
  outlineEdge: number;
  handleOffsets: HandleOffsets;
}

function computeSelectionLayout(
  sticker: StickerParams,
  outputRect: Rect,
  viewSize: Size,
): SelectionLayout {
  'worklet';
  const {x, y, width} = computeStickerRect(sticker, outputRect);
  return {
    sticker,
    center: {x: x + width / 2, y: y + width / 2},
    outlineEdge: Math.max(width, HANDLE_SIZE) + 2 * OUTLINE_MARGIN,
    handleOffsets: computeHandleOffsets(sticker, outputRect, viewSize, HANDLE_SIZE),
  };
}

function computeHandleStyle(
  selection: SelectionLayout | null,
  handle: keyof HandleOffsets,
): ViewStyle {
  'worklet';
  if (!selection) {
    return {display: 'none'};
  }
  const {center, handleOffsets} = selection;
  return {
    display: 'flex',
    left: center.x + handleOffsets[handle].x - HANDLE_SIZE / 2,
    top: center.y + handleOffsets[handle].y - HANDLE_SIZE / 2,
  };
}

function computeOutlineStyle(selection: SelectionLayout | null): ViewStyle {
  'worklet';
  if (!selection) {
    return {display: 'none'};
  }
  const {sticker, center, outlineEdge} = selection;
  return {
    display: 'flex',
    left: center.x - outlineEdge / 2,
    top: center.y - outlineEdge / 2,
    width: outlineEdge,
    height: outlineEdge,
    transform: [{rotate: `${sticker.rotation}rad`}],
  };
}

/** The outline of the selected sticker, its remove handle, and its resize-and-rotate handle. */
export function StickerSelection({
  session,
  transform,
  outputRect,
  viewSize,
  isHidden,
}: StickerSelectionProps): ReactNode {
  const {selectedSticker, beginTransform, updateTransform, endTransform} = transform;
  const selection = useDerivedValue(() => {
    const sticker = selectedSticker.get();
    return sticker && !isHidden.get()
      ? computeSelectionLayout(sticker, outputRect.get(), viewSize)
      : null;
  });
  const outlineStyle = useAnimatedStyle(() => computeOutlineStyle(selection.get()));
  const removeHandleStyle = useAnimatedStyle(() => computeHandleStyle(selection.get(), 'remove'));
  const cornerHandleStyle = useAnimatedStyle(() => computeHandleStyle(selection.get(), 'resize'));

  const startSelection = useSharedValue<SelectionLayout | null>(null);
  const cornerDrag = usePanGesture({
    minDistance: 0,
    onBegin: () => {
      const start = selection.get();
      startSelection.set(start);
      if (start) {
        beginTransform(start.sticker);
      }
    },
    onUpdate: ({translationX, translationY}) => {
      const start = startSelection.get();
      if (start) {
        const delta = {x: translationX, y: translationY};
        updateTransform(
          dragResizeHandle(start.sticker, start.handleOffsets.resize, delta, outputRect.get()),
        );
      }
    },
    onFinalize: () => endTransform(),
  });

  function removeSticker(): void {
    const instanceId = session.selectedStickerId.get();
    const sticker = session.edits.stickers.find(other => other.instanceId === instanceId);
    if (sticker) {
      session.commitEdit({kind: 'sticker', params: {...sticker, action: 'remove'}});
    }
  }

  return (
    <>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View style={[styles.handle, removeHandleStyle]}>
        <PressableScale
          aria-label="Remove sticker"
          onPress={removeSticker}
          style={styles.touchArea}
        >
          <View style={styles.knob}>
            <Icon name="close" size={16} color="paperText" />
          </View>
        </PressableScale>
      </Animated.View>
      <Animated.View style={[styles.handle, cornerHandleStyle]}>
        <GestureDetector gesture={cornerDrag}>
          <View testID="sticker-corner-handle" style={styles.touchArea}>
            <View style={styles.knob}>
              <Icon name="resize" size={16} color="paperText" />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: FIXED_COLORS.overlayAccent,
    pointerEvents: 'none',
  },
  handle: {position: 'absolute'},
  touchArea: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayText,
    boxShadow: `0 1px 4px ${FIXED_COLORS.scrim}`,
  },
});
