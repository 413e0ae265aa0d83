import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PressableScale} from '../../components/PressableScale';
import {Spinner} from '../../components/Spinner';
import {useAppContext} from '../../providers/AppContextProvider';
import type {CameraDevice} from '../../services/Camera';
import {FIXED_COLORS} from '../../theme/colors';
import {PAGE_MARGIN, RADIUS, SPACING} from '../../theme/layout';

const SHUTTER_DIAMETER = 78;

interface ShutterBarProps extends PropsWithChildren {
  position: CameraDevice['position'] | undefined;
  isFlashOn: boolean;
  isReady: boolean;
  isBusy: boolean;
  /** The shutter then cancels the timer. */
  isCountingDown: boolean;
  /** Undefined hides the button. */
  onToggleFlash: (() => void) | undefined;
  onCapture: () => void;
  /** Undefined hides the button. */
  onSwitchDevice: (() => void) | undefined;
}

/** `children` are on the left of the shutter. */
export function ShutterBar({
  position,
  isFlashOn,
  isReady,
  isBusy,
  isCountingDown,
  onToggleFlash,
  onCapture,
  onSwitchDevice,
  children,
}: ShutterBarProps): ReactNode {
  const {haptics} = useAppContext().services;

  function runWithHaptic(action: () => void): void {
    haptics.playEffect('selection');
    action();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.start}>{children}</View>
      <PressableScale
        aria-label={isCountingDown ? 'Cancel timer' : 'Take photo'}
        aria-busy={isBusy}
        disabled={!isReady || isBusy}
        onPress={() => onCapture()}
        style={styles.shutterRing}
      >
        <View style={[styles.shutterFill, isCountingDown && styles.stopFill]}>
          {isBusy && <Spinner color="buttonText" />}
        </View>
      </PressableScale>
      <View style={styles.end}>
        {onToggleFlash && (
          <IconButton
            role="switch"
            aria-checked={isFlashOn}
            label="Flash"
            icon={isFlashOn ? 'flash' : 'flash-off'}
            color={isFlashOn ? 'paperText' : 'textPrimary'}
            fill={isFlashOn ? 'accent' : 'surface'}
            onPress={() => runWithHaptic(onToggleFlash)}
            style={styles.sideButton}
          />
        )}
        {onSwitchDevice && (
          <IconButton
            label={`Switch to ${position === 'back' ? 'front' : 'back'} camera`}
            icon="camera-reverse"
            fill="surface"
            disabled={isBusy}
            onPress={() => runWithHaptic(onSwitchDevice)}
            style={styles.sideButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  start: {flex: 1, flexDirection: 'row'},
  end: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm},
  sideButton: {width: 46, height: 46},
  shutterRing: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: FIXED_COLORS.buttonText,
  },
  shutterFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.shutterFill,
  },
  stopFill: {margin: SPACING.lg, borderRadius: 6},
});
