import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {LiveText} from '../../../components/LiveText';
import {FIXED_COLORS} from '../../../theme/colors';
import {RADIUS, SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {Slider} from '../Slider';
import type {EditSession} from '../useEditSession';

interface FilterOptionsProps {
  session: EditSession;
}

export function FilterOptions({
  session: {edits, liveEdits, commitEdit},
}: FilterOptionsProps): ReactNode {
  const liveStrength = useDerivedValue(() => liveEdits.get().filter.strength);
  const liveText = useDerivedValue(() => String(liveStrength.get()));
  const previewStrength = (strength: number): void => {
    'worklet';
    const previous = liveEdits.get();
    liveEdits.set({...previous, filter: {...previous.filter, strength}});
  };

  if (edits.filter.filterId === 'none') {
    return null;
  }
  return (
    <View style={styles.pill}>
      <AppText
        variant="footnote"
        color="overlayText"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        aria-hidden
      >
        Strength
      </AppText>
      <View style={styles.slider}>
        <Slider
          label="Strength"
          minValue={0}
          defaultValue={100}
          value={edits.filter.strength}
          liveValue={liveStrength}
          onPreview={previewStrength}
          onCommit={strength => commitEdit({kind: 'filter', params: {...edits.filter, strength}})}
        />
      </View>
      <LiveText text={liveText} variant="captionStrong" color="overlayText" style={styles.value} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
    boxShadow: `inset 0 0 0 1px ${FIXED_COLORS.overlayBorder}`,
  },
  slider: {flex: 1},
  value: {width: 36},
});
