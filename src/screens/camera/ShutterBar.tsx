import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PressableScale} from '../../components/PressableScale';
import {Spinner} from '../../components/Spinner';
import {useAppContext} from '../../providers/AppContextProvider';
import type {CameraDevice} from '../../services/Camera';
import {FIXED_COLORS} from '../../theme/colors';
import {PAGE_MARGIN, RADIUS, SIZE} from '../../theme/layout';

const SHUTTER_DIAMETER = 78;

interface ShutterBarProps {
  position: CameraDevice['position'] | undefined;
  isFlashOn: boolean;
  isReady: boolean;
  isBusy: boolean;
  /** Undefined hides the button. */
  onToggleFlash: (() => void) | undefined;
  onCapture: () => void;
  /** Undefined hides the button. */
  onSwitchDevice: (() => void) | undefined;
}

export function ShutterBar({
  position,
  isFlashOn,
  isReady,
  isBusy,
  onToggleFlash,
  onCapture,
  onSwitchDevice,
}: ShutterBarProps): ReactNode {
  const {haptics} = useAppContext().services;

  function runWithHaptic(action: () => void): void {
    haptics.playEffect('selection');
    action();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.sideButton}>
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
      </View>
      <PressableScale
        aria-label="Take photo"
        aria-busy={isBusy}
        disabled={!isReady || isBusy}
        onPress={() => onCapture()}
        style={styles.shutterRing}
      >
        <View style={styles.shutterFill}>{isBusy && <Spinner color="buttonText" />}</View>
      </PressableScale>
      <View style={styles.sideButton}>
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
    justifyContent: 'space-around',
    paddingHorizontal: PAGE_MARGIN,
  },
  sideButton: {width: SIZE.button, height: SIZE.button},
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
});
