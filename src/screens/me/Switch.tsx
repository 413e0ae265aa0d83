import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {PressableScale} from '../../components/PressableScale';
import {useAppContext} from '../../providers/AppContextProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/layout';
import {MOTION} from '../../theme/motion';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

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
    ],
  }));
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
      <View style={[styles.track, {backgroundColor: isOn ? palette.buttonFill : palette.track}]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {justifyContent: 'center', marginVertical: -3},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayText,
    boxShadow: `0 1px 3px ${FIXED_COLORS.shadow}`,
  },
});
