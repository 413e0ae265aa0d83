import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Pulse} from '../../components/Pulse';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {fitRect} from '../../project/geometry';
import {CAMERA_ASPECT} from '../../services/Camera';
import {DARK_PALETTE} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';
import {MOTION} from '../../theme/motion';

const STARTING_LABEL = 'Starting the camera';

interface ViewfinderContainerProps extends PropsWithChildren {
  isStarting: boolean;
  isCapturing: boolean;
}

/**
 * Gives its children the largest area that has the photo's proportions. It covers them while the
 * camera starts, and blacks out briefly when a capture begins.
 */
export function ViewfinderContainer({
  isStarting,
  isCapturing,
  children,
}: ViewfinderContainerProps): ReactNode {
  const [availableSize, handleLayout] = useLayoutSize();
  const {width, height} = fitRect(CAMERA_ASPECT, availableSize ?? {width: 0, height: 0});
  const blackoutOpacity = useSharedValue(0);
  const blackoutStyle = useAnimatedStyle(() => ({opacity: blackoutOpacity.get()}));
  useAnnouncement(isStarting ? STARTING_LABEL : 'Camera ready');

  useEffect(() => {
    if (isCapturing) {
      blackoutOpacity.set(
        withSequence(
          withTiming(1, {duration: 0}),
          withTiming(0, {duration: MOTION.pageDurationMs}),
        ),
      );
    }
  }, [isCapturing, blackoutOpacity]);

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.clip, {width, height}]}>
        {/* Flattening this view when `aria-hidden` changes would detach the camera's surface. */}
        <View collapsable={false} aria-hidden={isStarting} style={StyleSheet.absoluteFill}>
          {children}
        </View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.blackout, blackoutStyle]} />
        {isStarting && (
          <View
            accessible
            role="progressbar"
            aria-label={STARTING_LABEL}
            style={[StyleSheet.absoluteFill, styles.starting]}
          >
            <Pulse color="surface" style={StyleSheet.absoluteFill} />
            <Icon name="aperture" size={48} color="accent" />
            <AppText variant="caption" color="textSecondary">
              {STARTING_LABEL}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.sm,
  },
  clip: {position: 'absolute', borderRadius: RADIUS.banner, overflow: 'hidden'},
  blackout: {pointerEvents: 'none', backgroundColor: DARK_PALETTE.overlayOpaque},
  starting: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: DARK_PALETTE.sheetSurface,
  },
});
