import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PressableScale} from '../../components/PressableScale';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/layout';
import type {SelfTimer} from './useSelfTimer';

export function SelfTimerButton({timer}: {timer: SelfTimer}): ReactNode {
  const {delaySeconds, selectNextDelay} = timer;
  const isOn = delaySeconds > 0;
  return (
    <PressableScale
      aria-label="Timer"
      aria-valuetext={isOn ? `${delaySeconds} seconds` : 'Off'}
      onPress={selectNextDelay}
      style={styles.centered}
    >
      <Icon name="timer-outline" size={isOn ? 20 : 24} color={isOn ? 'accent' : 'textPrimary'} />
      {isOn && (
        <AppText variant="label" color="accent" allowFontScaling={false}>
          {delaySeconds} s
        </AppText>
      )}
    </PressableScale>
  );
}

/** Covers the viewfinder, with a number that is legible from a few steps away. */
export function Countdown({remainingSeconds}: {remainingSeconds: number}): ReactNode {
  useAnnouncement(String(remainingSeconds));
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered, styles.overlay]}>
      <View role="timer" accessible style={[styles.centered, styles.disc]}>
        <AppText
          variant="display"
          color="overlayText"
          allowFontScaling={false}
          style={styles.number}
        >
          {remainingSeconds}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  overlay: {pointerEvents: 'none'},
  disc: {width: 128, height: 128, borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.scrim},
  number: {fontSize: 76, lineHeight: 92},
});
