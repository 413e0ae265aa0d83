import {Blur, Canvas, Group, Paint, Picture, Rect as RectShape} from '@shopify/react-native-skia';
import {type ReactNode, useLayoutEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Size} from '../../../project/geometry';
import {computeZoomedRect, type Zoom} from '../../../project/zoom';
import {useTheme} from '../../../providers/ThemeProvider';
import {recordScreenPicture} from '../../../renderer/recordScreenPicture';
import {MOTION} from '../../../theme/motion';
import type {LiveEdits} from '../useEditSession';
import {computeUnzoomedRect, PIXEL_RATIO} from './canvasLayout';
import type {Scenes} from './useScenes';

const BLUR_SIGMA = 14;

interface SceneCanvasProps {
  scenes: Scenes;
  viewSize: Size;
  liveEdits: SharedValue<LiveEdits>;
  zoom: SharedValue<Zoom>;
  isComparing: SharedValue<boolean>;
  isBlurred: boolean;
}

/** Redraws on the UI thread whenever one of its shared values changes. */
export function SceneCanvas({
  scenes: {edited, compared, previous},
  viewSize,
  liveEdits,
  zoom,
  isComparing,
  isBlurred,
}: SceneCanvasProps): ReactNode {
  const {palette} = useTheme();
  const rect = useDerivedValue(() => {
    const sceneSize = isComparing.get() ? compared.size : edited.size;
    return computeZoomedRect(computeUnzoomedRect(sceneSize, viewSize), zoom.get());
  });
  const picture = useDerivedValue(() => {
    const scene = isComparing.get() ? compared : {...edited, ...liveEdits.get()};
    return recordScreenPicture(scene, rect.get(), viewSize, PIXEL_RATIO);
  });

  const previousPicture = useMemo(
    () =>
      previous &&
      recordScreenPicture(
        previous,
        computeUnzoomedRect(previous.size, viewSize),
        viewSize,
        PIXEL_RATIO,
      ),
    [previous, viewSize],
  );
  const previousOpacity = useSharedValue(0);
  useLayoutEffect(() => {
    if (previous) {
      previousOpacity.set(1);
      previousOpacity.set(withTiming(0, {duration: MOTION.crossFadeDurationMs}));
    }
  }, [previous, previousOpacity]);

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      {/* The outline shows where a black frame ends on the dark background. */}
      <RectShape rect={rect} style="stroke" strokeWidth={2} color={palette.border} />
      <Picture picture={picture} />
      {previousPicture && (
        <Group layer={<Paint opacity={previousOpacity} />}>
          <Picture picture={previousPicture} />
        </Group>
      )}
      {isBlurred && (
        <Group clip={rect}>
          <Group
            layer={
              <Paint>
                <Blur blur={BLUR_SIGMA} mode="clamp" />
              </Paint>
            }
          >
            <RectShape {...viewSize} color={palette.tileSurface} />
            <Picture picture={picture} />
          </Group>
        </Group>
      )}
    </Canvas>
  );
}
