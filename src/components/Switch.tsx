import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';
import {RADIUS} from '../theme/layout';
import {MOTION} from '../theme/motion';
import {PressableScale} from './PressableScale';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.7;
const TRACK_BORDER_WIDTH = 2;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Unlike the platform's switch, its thumb moves only when `isOn` changes. */
export function Switch({label, isOn, onChange}: SwitchProps): ReactNode {
  const {haptics} = useAppContext().services;
  const {palette} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: MOTION.pressDurationMs})},
      {scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, {duration: MOTION.pressDurationMs})},
    ],
  }));
  const thumbColor = isOn ? palette.overlayText : palette.textSecondary;
  const trackColors = isOn
    ? {backgroundColor: palette.buttonFill, borderColor: palette.buttonFill}
    : {backgroundColor: palette.tileSurface, borderColor: palette.textSecondary};
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        haptics.playEffect('selection');
        onChange(!isOn);
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.track, trackColors]}>
        <Animated.View style={[styles.thumb, {backgroundColor: thumbColor}, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {justifyContent: 'center', marginVertical: -3},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_BORDER_WIDTH,
    borderWidth: TRACK_BORDER_WIDTH,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
  },
});
