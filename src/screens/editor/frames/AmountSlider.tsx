import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {FRAME_NAMES} from '../../../catalog/frames';
import {AppText} from '../../../components/AppText';
import {LiveText} from '../../../components/LiveText';
import {
  type EffectParams,
  getEffectAmount,
  MAX_EFFECT_AMOUNT,
  setEffectAmount,
} from '../../../project/frameParams';
import type {LocalEdit} from '../../../project/op';
import {SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {Slider} from '../Slider';
import type {EditSession} from '../useEditSession';

interface AmountSliderProps {
  session: EditSession;
  effect: EffectParams;
}

export function AmountSlider({session, effect: {effectId, amount}}: AmountSliderProps): ReactNode {
  const {edits, liveEdits} = session;
  const liveAmount = useDerivedValue(
    () => getEffectAmount(liveEdits.get().effects, effectId) ?? amount,
  );
  const liveText = useDerivedValue(() => String(liveAmount.get()));

  const previewAmount = (nextAmount: number): void => {
    'worklet';
    const previous = liveEdits.get();
    liveEdits.set({...previous, effects: setEffectAmount(previous.effects, effectId, nextAmount)});
  };

  function createEdit(nextAmount: number): LocalEdit {
    const effects = setEffectAmount(edits.frame.effects, effectId, nextAmount);
    return {kind: 'frame', params: {effects}};
  }

  return (
    <View style={styles.row}>
      <AppText
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        aria-hidden
        style={styles.name}
      >
        {FRAME_NAMES[effectId]}
      </AppText>
      <View style={styles.slider}>
        <Slider
          session={session}
          label={`${FRAME_NAMES[effectId]} amount`}
          minValue={0}
          defaultValue={MAX_EFFECT_AMOUNT}
          value={amount}
          liveValue={liveAmount}
          onPreview={previewAmount}
          createEdit={createEdit}
        />
      </View>
      <LiveText text={liveText} variant="captionStrong" style={styles.value} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  name: {width: 88},
  slider: {flex: 1},
  value: {width: 36},
});
