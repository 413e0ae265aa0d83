import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {LiveText} from '../../components/LiveText';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useTheme} from '../../providers/ThemeProvider';
import {RADIUS, SPACING} from '../../theme/layout';
import {Slider, type SliderProps} from './Slider';

/** A slider from 0 to 100 and its value, for the options row. `children` name it, on the left. */
export function SliderPill({
  children,
  ...sliderProps
}: PropsWithChildren<Omit<SliderProps, 'minValue'>>): ReactNode {
  const {palette} = useTheme();
  // On a narrow screen the track needs the value's space.
  const hasValueText = !useIsNarrowScreen();
  const {liveValue} = sliderProps;
  const liveText = useDerivedValue(() => String(liveValue.get()));
  const colors = {backgroundColor: palette.surface, boxShadow: `inset 0 0 0 1px ${palette.border}`};
  return (
    <View style={[styles.pill, colors]}>
      {children}
      <View style={styles.slider}>
        <Slider {...sliderProps} minValue={0} />
      </View>
      {hasValueText && <LiveText text={liveText} variant="captionStrong" style={styles.value} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  slider: {flex: 1, marginLeft: SPACING.xs},
  value: {width: 32, marginLeft: SPACING.xs},
});
