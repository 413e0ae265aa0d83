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
import {clamp, type Rect, type Size} from '../../../project/geometry';
import {computeCornerOffset, computeStickerRect, dragStickerCorner} from '../../../project/sticker';
import type {StickerParams} from '../../../project/stickerParams';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADIUS, SIZE} from '../../../theme/layout';
import type {EditSession} from '../useEditSession';
import {convertToPosition} from './canvasLayout';
import type {StickerTransform} from './useStickerTransform';

const HANDLE_SIZE = SIZE.touchTarget;

interface StickerSelectionProps {
  session: EditSession;
  transform: StickerTransform;
  outputRect: DerivedValue<Rect>;
  viewSize: Size;
  isHidden: DerivedValue<boolean>;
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
  const stickerAtDragStart = useSharedValue<StickerParams | undefined>(undefined);

  const cornerDrag = usePanGesture({
    minDistance: 0,
    onBegin: () => {
      const sticker = selectedSticker.get();
      stickerAtDragStart.set(sticker);
      if (sticker) {
        beginTransform(sticker);
      }
    },
    onUpdate: ({translationX, translationY}) => {
      const sticker = stickerAtDragStart.get();
      if (sticker) {
        updateTransform(
          dragStickerCorner(sticker, {x: translationX, y: translationY}, outputRect.get()),
        );
      }
    },
    onFinalize: () => endTransform(),
  });

  /** `direction` is 1 for the bottom right corner and -1 for the top left. A handle stays in view. */
  const computeHandleStyle = (
    sticker: StickerParams | undefined,
    rect: Rect,
    direction: number,
  ): ViewStyle => {
    'worklet';
    if (!sticker) {
      return {display: 'none'};
    }
    const corner = computeCornerOffset(sticker, rect);
    const x = rect.x + sticker.x * rect.width + direction * corner.x - HANDLE_SIZE / 2;
    const y = rect.y + sticker.y * rect.height + direction * corner.y - HANDLE_SIZE / 2;
    return {
      display: 'flex',
      left: clamp(x, 0, viewSize.width - HANDLE_SIZE),
      top: clamp(y, 0, viewSize.height - HANDLE_SIZE),
    };
  };
  const visibleSticker = useDerivedValue(() =>
    isHidden.get() ? undefined : selectedSticker.get(),
  );
  const removeHandleStyle = useAnimatedStyle(() =>
    computeHandleStyle(visibleSticker.get(), outputRect.get(), -1),
  );
  const cornerHandleStyle = useAnimatedStyle(() =>
    computeHandleStyle(visibleSticker.get(), outputRect.get(), 1),
  );
  const outlineStyle = useAnimatedStyle((): ViewStyle => {
    const sticker = visibleSticker.get();
    if (!sticker) {
      return {display: 'none'};
    }
    return {
      ...convertToPosition(computeStickerRect(sticker, outputRect.get())),
      display: 'flex',
      transform: [{rotate: `${sticker.rotation}rad`}],
    };
  });

  function removeSticker(): void {
    const sticker = selectedSticker.get();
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
