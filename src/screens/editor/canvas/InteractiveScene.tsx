import {type ReactNode, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useSimultaneousGestures} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Pulse} from '../../../components/Pulse';
import type {Size} from '../../../project/geometry';
import {computeZoomedRect, NO_ZOOM} from '../../../project/zoom';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADIUS, SPACING} from '../../../theme/layout';
import type {PanelTool} from '../dock/tools';
import type {EditSession} from '../useEditSession';
import {computeControlsPosition, computeUnzoomedRect, convertToPosition} from './canvasLayout';
import {SceneCanvas} from './SceneCanvas';
import {StickerAccessibilityTargets} from './StickerAccessibilityTargets';
import {StickerSelection} from './StickerSelection';
import {StrengthSlider} from './StrengthSlider';
import type {Scenes} from './useScenes';
import {useStickerGestures} from './useStickerGestures';
import {useStickerTransform} from './useStickerTransform';
import {useViewingGestures} from './useViewingGestures';

interface InteractiveSceneProps {
  tool: PanelTool;
  session: EditSession;
  scenes: Scenes;
  viewSize: Size;
  isProcessing: boolean;
}

/** The picture with its gestures and floating controls. */
export function InteractiveScene({
  session,
  scenes,
  viewSize,
  isProcessing,
  tool,
}: InteractiveSceneProps): ReactNode {
  const {width, height} = scenes.edited.size;
  const unzoomedRect = useMemo(
    () => computeUnzoomedRect({width, height}, viewSize),
    [width, height, viewSize],
  );
  const zoom = useSharedValue(NO_ZOOM);
  const isComparing = useSharedValue(false);
  const outputRect = useDerivedValue(() => computeZoomedRect(unzoomedRect, zoom.get()));
  useEffect(() => zoom.set(NO_ZOOM), [zoom, unzoomedRect, isProcessing]);

  const stickerTransform = useStickerTransform(session);
  const gesture = useSimultaneousGestures(
    useStickerGestures(session, stickerTransform, outputRect),
    useViewingGestures({
      zoom,
      isComparing,
      unzoomedRect,
      draggedSticker: stickerTransform.draggedSticker,
    }),
  );
  const originalLabelStyle = useAnimatedStyle(() => ({
    display: isComparing.get() ? 'flex' : 'none',
  }));

  const hasStrengthSlider = tool === 'filters' && session.state.filter.filterId !== 'none';
  // The button would cover a frame's corner or a sticker. Holding the photo still compares.
  const hasCompareButton =
    session.project.ops.length > 0 && tool !== 'frames' && tool !== 'stickers';

  return (
    <>
      <SceneCanvas
        scenes={scenes}
        viewSize={viewSize}
        liveEdits={session.liveEdits}
        zoom={zoom}
        isComparing={isComparing}
        isBlurred={isProcessing}
      />
      {isProcessing ? (
        <Pulse color="overlayGlow" style={convertToPosition(unzoomedRect)} />
      ) : (
        <>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label="Your photo"
              accessibilityActions={[
                {name: 'zoom', label: 'Zoom in or out'},
                {name: 'compare', label: 'Show or hide the original'},
              ]}
              onAccessibilityAction={({nativeEvent}) =>
                nativeEvent.actionName === 'zoom'
                  ? zoom.set({...NO_ZOOM, scale: zoom.get().scale > 1 ? 1 : 2})
                  : isComparing.set(!isComparing.get())
              }
              style={styles.gestureArea}
            />
          </GestureDetector>
          <StickerAccessibilityTargets session={session} unzoomedRect={unzoomedRect} />
          <Animated.View style={[styles.originalLabel, originalLabelStyle]}>
            <AppText variant="captionStrong" color="overlayText">
              Original
            </AppText>
          </Animated.View>
          <View
            style={[
              styles.controls,
              computeControlsPosition(unzoomedRect, viewSize, hasStrengthSlider),
            ]}
          >
            {hasStrengthSlider && <StrengthSlider session={session} />}
            {hasCompareButton && (
              <IconButton
                icon="contrast"
                label="Hold to see the original"
                iconSize={20}
                color="overlayText"
                fill="overlayFill"
                style={styles.compareButton}
                onPressIn={() => isComparing.set(true)}
                onPressOut={() => isComparing.set(false)}
              />
            )}
          </View>
          <StickerSelection
            session={session}
            transform={stickerTransform}
            outputRect={outputRect}
            viewSize={viewSize}
            isHidden={isComparing}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gestureArea: {flex: 1},
  originalLabel: {
    position: 'absolute',
    top: SPACING.xxl,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
  compareButton: {borderWidth: 1, borderColor: FIXED_COLORS.overlayBorder},
  controls: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
